import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useSessionStore } from '@/contexts/SessionContext';
import { useAccountActions } from '@/lib/hooks/useAccountActions';
import type { Session } from '@/lib/session/credentials';

/** After a 401, completes an account deletion, or else opens sign-in, but never over a ride. */
export function SessionExpiryHandler(): ReactNode {
  const navigation = useNavigation();
  const sessionStore = useSessionStore();
  const { deleteLocalData } = useAccountActions();

  const handleExpiry = useEffectEvent(({ user, isDeletionSent }: Session) => {
    const isRiding = navigation.getState()?.routes.some(({ name }) => name === 'Ride');
    if (isDeletionSent) void deleteLocalData(user.id);
    else if (!isRiding) navigation.navigate('SignIn', { reason: 'expired', email: user.email });
  });

  useEffect(() => sessionStore.subscribeToExpiry(handleExpiry), [sessionStore]);

  return null;
}
