import NetInfo from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("turns off NetInfo's requests to its default host", () => {
  createDeviceConnectivity();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const connectivity = createDeviceConnectivity();
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  reportState({ isConnected });

  expect(connectivity.isOnline()).toBe(expected);
});
