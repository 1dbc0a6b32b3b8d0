import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { refreshAccountData } from '@/lib/hooks/useAccountList';
import { createOutbox, type Outbox } from '@/lib/outbox/outbox';
import type { OutboxItem, WriteKind, WriteOfKind } from '@/lib/outbox/outboxItem';
import { outboxEntry } from '@/lib/outbox/outboxStore';

import { useHttpClient } from './ApiContext';
import { useLocalStore, useStoredValue } from './LocalStoreContext';
import { useServices } from './ServicesContext';
import { useSessionStore, useSignedInUser } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const OutboxContext = createContext<Outbox | null>(null);

export function OutboxProvider({ children }: PropsWithChildren): ReactNode {
  const { connectivity } = useServices();
  const store = useLocalStore();
  const client = useHttpClient();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const [outbox] = useState(() =>
    createOutbox(
      {
        store,
        client,
        sessionStore,
        connectivity,
        refreshData: (kind) => refreshAccountData(queryClient, kind, sessionStore.getUserId()),
      },
      randomUUID,
    ),
  );

  useEffect(() => outbox.startSending(), [outbox]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void outbox.flushItems();
    });
    return () => subscription.remove();
  }, [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext);
}

/** Returns the current user's items of `kinds`, oldest first. */
export function useOutboxItems<Kind extends WriteKind>(
  kinds: Kind[],
): OutboxItem<WriteOfKind<Kind>>[] {
  const userId = useSignedInUser()?.id ?? null;
  return useStoredValue(outboxEntry).filter(
    (item): item is OutboxItem<WriteOfKind<Kind>> =>
      item.userId === userId && kinds.some((kind) => kind === item.write.kind),
  );
}
