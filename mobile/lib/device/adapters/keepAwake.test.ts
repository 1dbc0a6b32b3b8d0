import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake');

beforeEach(() => {
  jest.clearAllMocks();
  activateKeepAwakeAsync.mockResolvedValue();
});

it('deactivates the tag that it activated', async () => {
  const releaseWakeLock = deviceKeepAwake.acquireWakeLock();

  releaseWakeLock();
  await jest.runAllTimersAsync();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

it('gives each lock its own tag, so that a late release cannot end the next lock', () => {
  deviceKeepAwake.acquireWakeLock();
  deviceKeepAwake.acquireWakeLock();

  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
});
