import type { QueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_SCOPE } from '@/contexts/SessionContext';

export const QUEUE_KEY = [ACCOUNT_QUERY_SCOPE, 'moderation', 'queue'];
export const QUEUE_ITEM_KEY = [ACCOUNT_QUERY_SCOPE, 'moderation', 'queueItem'];
export const INBOX_KEY = [ACCOUNT_QUERY_SCOPE, 'moderation', 'inbox'];
export const INBOX_THREAD_KEY = [ACCOUNT_QUERY_SCOPE, 'moderation', 'inboxThread'];

/** The map, place search, and the account's saved points, contributions and queue. */
const POINT_QUERY_SCOPES = ['points', 'places', ACCOUNT_QUERY_SCOPE];

export function invalidatePointQueries(queryClient: QueryClient): void {
  for (const scope of POINT_QUERY_SCOPES) void queryClient.invalidateQueries({ queryKey: [scope] });
}
