import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { fetchUser, revokeToken } from '@/lib/api/account';
import { authorizeRequests } from '@/lib/api/httpClient';
import type { Credentials, SessionUser } from '@/lib/session/credentials';
import { savedPointsEntry } from '@/lib/session/savedPointsEntry';
import { openSessionStore, type SessionStore } from '@/lib/session/sessionStore';

import { useHttpClient } from './ApiContext';
import { useLocalStore } from './LocalStoreContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** The first element of each query key whose data is cleared when the user changes. */
export const ACCOUNT_QUERY_SCOPE = 'account';
export const USER_QUERY_SCOPE = 'signedInUser';

const SessionContext = createContext<SessionStore | null>(null);

/** Renders `children` once the stored session is read, which needs no connection. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { tokenStore } = useServices();
  const client = useHttpClient();
  const { showBoundary } = useErrorBoundary();
  const [sessionStore, setSessionStore] = useState<SessionStore | null>(null);

  useEffect(() => {
    openSessionStore(tokenStore, randomUUID)
      .then((openedStore) => {
        authorizeRequests(client, openedStore);
        setSessionStore(openedStore);
      })
      .catch(showBoundary);
  }, [client, showBoundary, tokenStore]);

  return (
    sessionStore && (
      <SessionContext value={sessionStore}>
        {children}
        <SessionSync />
      </SessionContext>
    )
  );
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext);
}

/** Returns null for a guest. */
export function useSignedInUser(): SessionUser | null {
  return useCredentials().session?.user ?? null;
}

function useCredentials(): Credentials {
  const { subscribe, getCredentials } = useSessionStore();
  return useSyncExternalStore(subscribe, getCredentials);
}

/** React Query repeats both queries when the connection returns or the app comes to the foreground. */
function SessionSync(): ReactNode {
  const client = useHttpClient();
  const queryClient = useQueryClient();
  const store = useLocalStore();
  const sessionStore = useSessionStore();
  const { session, unrevokedTokens } = useCredentials();
  const userId = session?.user.id;

  useEffect(() => {
    void queryClient.resetQueries({ queryKey: [ACCOUNT_QUERY_SCOPE] });
  }, [queryClient, userId]);

  useEffect(() => {
    // After a failed write the list stays hidden from other users, and the next launch clears it.
    if (!userId) store.updateValue(savedPointsEntry, () => null).catch(noop);
  }, [store, userId]);

  useQuery({
    queryKey: [USER_QUERY_SCOPE, userId],
    enabled: userId !== undefined,
    queryFn: async ({ signal }) => {
      await sessionStore.updateUser(await fetchUser(client, signal));
      return null;
    },
  });

  useQuery({
    queryKey: ['tokenRevocation', unrevokedTokens.length],
    enabled: unrevokedTokens.length > 0,
    queryFn: async () => {
      for (const token of unrevokedTokens) {
        await revokeToken(client, token);
        await sessionStore.markTokenRevoked(token);
      }
      return null;
    },
  });

  return null;
}
