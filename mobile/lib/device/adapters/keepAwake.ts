import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

import type { KeepAwakeService } from '@/lib/device/services';

export const deviceKeepAwake: KeepAwakeService = {
  acquireWakeLock: () => {
    const tag = uniqueId('wake-lock-');
    // Both calls reject once Android has destroyed the activity, which releases the lock too.
    const activation = activateKeepAwakeAsync(tag).catch(noop);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
  },
};
