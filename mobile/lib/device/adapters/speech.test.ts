import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { deviceSpeech, useSpeechEngineRecovery } from './speech';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function speakText(text) {
  deviceSpeech.speakText(text);
  await jest.runAllTimersAsync();
}

it('speaks with an English voice', async () => {
  await speakText('Turn left.');

  expect(Speech.speak.mock.calls).toMatchObject([['Turn left.', { language: 'en' }]]);
});

it('stops the previous utterance first, which the library would queue behind', async () => {
  await speakText('Turn left.');

  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});

it('does not start an utterance that was stopped while it was being prepared', async () => {
  deviceSpeech.speakText('Turn left.');

  deviceSpeech.stopSpeaking();
  await jest.runAllTimersAsync();

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('sets the audio mode for silent mode and the background, only on iOS', async () => {
  await speakText('Turn left.');

  const mode = {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  };
  expect(setAudioModeAsync.mock.calls).toEqual(Platform.select({ ios: [[mode]], android: [] }));
});

it('releases the audio session after an utterance, only on iOS', async () => {
  await speakText('Turn left.');

  Speech.speak.mock.lastCall[1].onDone();

  expect(setIsAudioActiveAsync.mock.calls).toEqual(
    Platform.select({ ios: [[false]], android: [] }),
  );
});

it('keeps the audio session when an utterance ends after the next has started', async () => {
  await speakText('Turn left.');
  await speakText('Off route.');

  Speech.speak.mock.calls[0][1].onDone();

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

it('reloads the app only when its root mounts a second time', () => {
  renderHook(useSpeechEngineRecovery).unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  renderHook(useSpeechEngineRecovery);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
