import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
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
// The test renderer gives a scroll view no native handle for the sheet to register.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notifyObserver) => act(() => void notifyObserver()));

// React Query's cache timers run for minutes, and must not keep Jest's workers alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  mockApi.reset();
  await AsyncStorage.clear();
});
