import type { QueueItem } from '@pedalane/core';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchQueuePage } from '@/lib/api/moderation';
import { QUEUE_KEY } from '@/lib/moderation/queryKeys';

import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** Loads the undecided submissions and reports, oldest first. */
export function useModerationQueue(): PagedQuery<QueueItem> {
  const client = useHttpClient();
  return usePagedQuery(QUEUE_KEY, (cursor, signal) => fetchQueuePage(client, cursor, signal));
}
