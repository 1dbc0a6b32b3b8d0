import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

import { mockApi } from './mockApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ measurementSystem: 'metric' }]),
}));
// jest-expo's stub of the native module returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
// The test renderer gives a scroll view no native handle for the sheet to register.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();

beforeEach(async () => {
  mockApi.reset();
  await AsyncStorage.clear();
});
