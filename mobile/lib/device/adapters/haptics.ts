import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticsService } from '@/lib/device/services';

/** iOS ignores the duration, and vibrates for about 400 ms. */
const WARNING_VIBRATION_MS = 800;

export const deviceHaptics: HapticsService = {
  playWarning: () => void playWarning(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};

/**
 * The haptic pattern alone is too weak on Android, and iOS skips it in the background and in Low
 * Power Mode. The vibration comes second, because on Android each effect cancels the previous one.
 */
async function playWarning(): Promise<void> {
  await notificationAsync(NotificationFeedbackType.Warning);
  Vibration.vibrate(WARNING_VIBRATION_MS);
}
