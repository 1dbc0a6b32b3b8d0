import reject from 'lodash/reject';
import { z } from 'zod';

import type { LocalStore, StoreEntry } from '@/lib/storage/localStore';

import { isCancelled, type OutboxItem } from './outboxItem';

/** The items of every user, oldest first. */
export const outboxEntry: StoreEntry<OutboxItem[]> = {
  key: 'outbox.v1',
  // The values are not validated again: a tightened limit must cause a refusal, not empty the outbox.
  schema: z.array(z.custom<OutboxItem>()),
  defaultValue: [],
};

export function updateItems(
  store: LocalStore,
  update: (items: OutboxItem[]) => OutboxItem[],
): Promise<void> {
  return store.updateValue(outboxEntry, (items) => reject(update(items), isCancelled));
}

/** `update` receives the item as it is now, and returns null to remove it. */
export function updateItemById(
  store: LocalStore,
  id: string,
  update: (item: OutboxItem) => OutboxItem | null,
): Promise<void> {
  return updateItems(store, (items) =>
    items.flatMap((item) => (item.id === id ? (update(item) ?? []) : item)),
  );
}
