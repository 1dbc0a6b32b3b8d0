import type { QueueItem } from '@pedalane/core';

import { ResponseError } from '@/lib/api/requestError';

/** A change that the owner or another moderator made to an item under review. */
export type ItemConflict = 'edited' | 'decided' | 'withdrawn';

/** Compares `seenItem` with the result of loading it again. */
export function findConflict(
  seenItem: QueueItem,
  { data: item = seenItem, error }: { data?: QueueItem; error: Error | null },
): ItemConflict | undefined {
  if (isNotFoundError(error)) return 'withdrawn';
  if (item.status !== 'pending' && item.status !== 'open') return 'decided';
  return item.version === seenItem.version ? undefined : 'edited';
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ResponseError && error.response?.code === 'not_found';
}
