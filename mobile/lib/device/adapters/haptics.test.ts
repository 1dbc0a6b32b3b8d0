import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics');

it('plays the warning pattern and a long vibration for a warning', async () => {
  deviceHaptics.playWarning();
  await jest.advanceTimersByTimeAsync(0);

  expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Warning);
  expect(Vibration.vibrate).toHaveBeenCalledWith(800);
});

it('plays the success pattern', () => {
  deviceHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Success);
});
