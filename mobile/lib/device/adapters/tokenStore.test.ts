import * as SecureStore from 'expo-secure-store';

import { deviceTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('stores a token so that it can be read while the phone is locked', async () => {
  await deviceTokenStore.writeToken('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
