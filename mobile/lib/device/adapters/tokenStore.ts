import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/lib/device/services';

// iOS can launch the app for a location update while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const deviceTokenStore: TokenStore = {
  readToken: (key) => SecureStore.getItemAsync(key, options),
  writeToken: (key, token) => SecureStore.setItemAsync(key, token, options),
};
