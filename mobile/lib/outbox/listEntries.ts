import { createRecord, type OutboxItem, type OutboxRecord, type OutboxWrite } from './outboxItem';

/** One row of a list. `record` has the user's latest values. */
export interface ListEntry<Write = OutboxWrite, Resource = unknown> {
  record: OutboxRecord<Write>;
  /** The server's copy, once it is loaded. */
  resource?: Resource;
  /** The change that the server does not have yet. */
  item?: OutboxItem<Write>;
}

/**
 * Applies `items` to the server's `resources`. Items that the server lacks come first, newest first.
 * A deleted resource is left out, unless the server refused the deletion.
 */
export function mergeListEntries<Write, Resource extends { id: string }>(
  resources: Resource[],
  items: OutboxItem<Write>[],
  convertToWrite: (resource: Resource) => Write,
): ListEntry<Write, Resource>[] {
  const unsentEntries = items
    .filter(({ resourceId }) => !resources.some(({ id }) => id === resourceId))
    .map((item) => ({ record: item, item }))
    .reverse();
  const storedEntries = resources.map((resource) => {
    const item = items.find(({ resourceId }) => resourceId === resource.id);
    return { record: item ?? createRecord(resource.id, convertToWrite(resource)), resource, item };
  });
  return [...unsentEntries, ...storedEntries].filter(
    ({ item }) => !item?.isDeleted || item.refusal,
  );
}
