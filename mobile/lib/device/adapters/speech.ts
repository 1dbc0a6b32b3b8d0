import { reloadAppAsync } from 'expo';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { SpeechService } from '@/lib/device/services';
import { t } from '@/lib/i18n';

// On Android, setting the audio mode would switch a phone call to the loudspeaker.
const hasAudioSession = Platform.OS === 'ios';

/** Increases with each call, so that an utterance can tell that it was replaced or stopped. */
let latestCallId = 0;
let hasRootMounted = false;

export const deviceSpeech: SpeechService = {
  speakText: (text) => void speakText(text),
  stopSpeaking: () => void stopSpeaking(),
};

/**
 * Call it in the root component, which mounts a second time only when Android has destroyed the
 * activity and kept the process. expo-speech then has shut its engine down, and only a reload
 * creates another.
 */
export function useSpeechEngineRecovery(): void {
  useEffect(() => {
    if (hasRootMounted) void reloadAppAsync('The text-to-speech engine was shut down');
    hasRootMounted = true;
  }, []);
}

async function speakText(text: string): Promise<void> {
  const callId = ++latestCallId;
  await Promise.allSettled([Speech.stop(), configureAudioSession()]);
  if (callId !== latestCallId) return;

  const handleEnd = (): void => releaseAudioSession(callId);
  Speech.speak(text, { language: t('ride.voice.language'), onDone: handleEnd, onError: handleEnd });
}

async function stopSpeaking(): Promise<void> {
  const callId = ++latestCallId;
  await Speech.stop();
  releaseAudioSession(callId);
}

/** The default session is silent with the mute switch on, and with the screen locked. */
async function configureAudioSession(): Promise<void> {
  if (!hasAudioSession) return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
}

/** The synthesizer activates the session but never deactivates it, which leaves music ducked. */
function releaseAudioSession(callId: number): void {
  // iOS reports an error if audio is still playing, and deactivates the session nevertheless.
  if (hasAudioSession && callId === latestCallId) setIsAudioActiveAsync(false).catch(noop);
}
