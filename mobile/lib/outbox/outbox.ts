import { isSameResource, type OutboxItem, type OutboxRecord, type OutboxWrite } from './outboxItem';
import { createOutboxSender, type OutboxSender, type SenderDependencies } from './outboxSender';
import { outboxEntry, updateItems } from './outboxStore';

/** The promise of a change resolves once the change is stored, before it is sent. */
export interface Outbox extends OutboxSender {
  findItem: (record: OutboxRecord) => OutboxItem | undefined;
  addRecord: (write: OutboxWrite) => Promise<OutboxRecord>;
  /** Sends the values of `record`, also after a refusal, and also if it was delivered meanwhile. */
  saveRecord: (record: OutboxRecord) => Promise<void>;
  deleteRecord: (record: OutboxRecord) => Promise<void>;
  /** Drops the unsent edit or deletion of `record`, and leaves the server's copy as it is. */
  discardChange: (record: OutboxRecord) => Promise<void>;
  assignGuestItems: (userId: string) => Promise<void>;
  clearUserItems: (userId: string) => Promise<void>;
}

export function createOutbox(dependencies: SenderDependencies, generateId: () => string): Outbox {
  const { store, sessionStore } = dependencies;
  const sender = createOutboxSender(dependencies);

  function getOwnerId({ userId = sessionStore.getUserId() }: OutboxRecord): string | null {
    return userId;
  }

  function createItem(record: OutboxRecord): OutboxItem {
    const { key, resourceId, write } = record;
    return {
      id: generateId(),
      userId: getOwnerId(record),
      key,
      resourceId,
      write,
      isDeleted: false,
      revision: 1,
      sentRevision: null,
      refusal: null,
      createdAt: new Date().toISOString(),
    };
  }

  function createMatcher(record: OutboxRecord): (item: OutboxItem) => boolean {
    const userId = getOwnerId(record);
    return (item) => item.userId === userId && isSameResource(item, record);
  }

  async function updateAndFlush(update: (items: OutboxItem[]) => OutboxItem[]): Promise<void> {
    await updateItems(store, update);
    void sender.flushItems();
  }

  function queueChange(record: OutboxRecord, { isDeleted }: { isDeleted: boolean }): Promise<void> {
    const isMatch = createMatcher(record);
    // A record that is not in the outbox was delivered, so the server has an earlier revision.
    const newItem = { ...createItem(record), isDeleted, sentRevision: 0 };
    const change = { write: record.write, isDeleted, refusal: null };

    return updateAndFlush((items) => {
      if (!items.some(isMatch)) return [...items, newItem];
      return items.map((item) =>
        isMatch(item) ? { ...item, ...change, revision: item.revision + 1 } : item,
      );
    });
  }

  return {
    ...sender,
    findItem: (record) => store.getValue(outboxEntry).find(createMatcher(record)),
    addRecord: async (write) => {
      const record = { key: generateId(), resourceId: null, write };
      const item = createItem(record);
      await updateAndFlush((items) => [...items, item]);
      return record;
    },
    saveRecord: (record) => queueChange(record, { isDeleted: false }),
    deleteRecord: (record) => queueChange(record, { isDeleted: true }),
    discardChange: (record) => {
      const isMatch = createMatcher(record);
      return updateItems(store, (items) => items.filter((item) => !isMatch(item)));
    },
    assignGuestItems: (userId) =>
      updateAndFlush((items) => items.map((item) => ({ ...item, userId: item.userId ?? userId }))),
    clearUserItems: (userId) =>
      updateItems(store, (items) => items.filter((item) => item.userId !== userId)),
  };
}
