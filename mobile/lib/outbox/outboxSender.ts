import type { AxiosInstance } from 'axios';

import type { ConnectivityService } from '@/lib/device/services';
import type { SessionStore } from '@/lib/session/sessionStore';
import type { LocalStore } from '@/lib/storage/localStore';

import { applyRefusal, computeRetryDelayMs, isRefusal } from './failures';
import { isDelivered, type OutboxItem, type WriteKind } from './outboxItem';
import { outboxEntry, updateItemById } from './outboxStore';
import { sendRequest } from './sendRequest';

export interface SenderDependencies {
  store: LocalStore;
  client: AxiosInstance;
  sessionStore: SessionStore;
  connectivity: ConnectivityService;
  /** Reloads the server's copy of `kind`. A delivered item is removed once this resolves. */
  refreshData: (kind: WriteKind) => Promise<void>;
}

export interface OutboxSender {
  /** Sends now and after each change of connection or user, until the returned function is called. */
  startSending: () => () => void;
  /** Sends the waiting items in order. Resolves when none is left or a retry is scheduled. */
  flushItems: () => Promise<void>;
}

export function createOutboxSender({
  store,
  client,
  sessionStore,
  connectivity,
  refreshData,
}: SenderDependencies): OutboxSender {
  let isStarted = false;
  let isFlushing = false;
  let lastFlush = Promise.resolve();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextItem(): OutboxItem | undefined {
    if (!isStarted || !connectivity.isOnline()) return undefined;
    const userId = sessionStore.getUserId();
    return store.getValue(outboxEntry).find((item) => item.userId === userId && !item.refusal);
  }

  /** Takes one step with `item`. Each step is stored, so a restart continues from it. */
  async function advanceItem(item: OutboxItem): Promise<void> {
    if (item.resourceId === null && item.sentRevision === null) {
      await updateItemById(store, item.id, (current) => ({
        ...current,
        sentRevision: current.revision,
      }));
    } else if (isDelivered(item)) {
      await refreshData(item.write.kind);
      await updateItemById(store, item.id, (current) => (isDelivered(current) ? null : current));
    } else {
      await sendItem(item);
    }
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    // No await separates this from `findNextItem`, so the token is that of the item's user.
    const token = sessionStore.getCredentials().session?.token;
    try {
      const resourceId = await sendRequest(client, item, token);
      // A replayed POST stores nothing, so the server may still have the values of the first one.
      const sentRevision = item.resourceId === null ? item.sentRevision : item.revision;
      await updateItemById(store, item.id, (current) => ({ ...current, resourceId, sentRevision }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await refreshData(item.write.kind);
      await updateItemById(store, item.id, (current) => applyRefusal(current, item, error));
    }
    failureCount = 0;
  }

  async function sendWaitingItems(): Promise<void> {
    isFlushing = true;
    clearTimeout(retryTimer);
    try {
      for (let item = findNextItem(); item; item = findNextItem()) await advanceItem(item);
    } catch (error) {
      if (!findNextItem()) return;
      failureCount += 1;
      retryTimer = setTimeout(() => void flushItems(), computeRetryDelayMs(failureCount, error));
    } finally {
      isFlushing = false;
    }
  }

  function flushItems(): Promise<void> {
    if (!isFlushing) lastFlush = sendWaitingItems();
    return lastFlush;
  }

  function resetBackoffAndFlush(): void {
    failureCount = 0;
    void flushItems();
  }

  function startSending(): () => void {
    const unsubscribeConnectivity = connectivity.subscribe(resetBackoffAndFlush);
    const unsubscribeSession = sessionStore.subscribe(resetBackoffAndFlush);
    isStarted = true;
    void flushItems();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribeConnectivity();
      unsubscribeSession();
    };
  }

  return { startSending, flushItems };
}
