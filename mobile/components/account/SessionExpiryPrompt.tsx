import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useSessionStore } from '@/contexts/SessionContext';

/** Opens the sign-in screen over the current one after a 401, but never over a ride. */
export function SessionExpiryPrompt(): ReactNode {
  const navigation = useNavigation();
  const sessionStore = useSessionStore();

  useEffect(
    () =>
      sessionStore.subscribeToExpiry(({ email }) => {
        const isRiding = navigation.getState()?.routes.some(({ name }) => name === 'Ride');
        if (!isRiding) navigation.navigate('SignIn', { reason: 'expired', email });
      }),
    [navigation, sessionStore],
  );

  return null;
}
