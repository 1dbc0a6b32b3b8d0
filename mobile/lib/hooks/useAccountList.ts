import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useHttpClient } from '@/contexts/ApiContext';
import { ACCOUNT_QUERY_SCOPE, useSignedInUser } from '@/contexts/SessionContext';
import type { WriteKind } from '@/lib/outbox/outboxItem';

type ListName = 'contributions' | 'threads' | 'savedPoints';

const listNames: Record<Exclude<WriteKind, 'units'>, ListName> = {
  submission: 'contributions',
  report: 'contributions',
  thread: 'threads',
  reply: 'threads',
  savedPoint: 'savedPoints',
};

/** `entries` include the outbox, so they can exist while `query` is loading or has failed. */
export interface AccountList<Entry> {
  entries: Entry[];
  query: UseQueryResult;
}

/** Loads a list that belongs to the user or guest, and that the outbox changes. */
export function useAccountList<Resource>(
  name: ListName,
  fetchList: (client: AxiosInstance, signal: AbortSignal) => Promise<Resource[]>,
  options: { enabled?: boolean; refetchInterval?: number },
): UseQueryResult<Resource[]> {
  const client = useHttpClient();
  const user = useSignedInUser();
  return useQuery({
    queryKey: [ACCOUNT_QUERY_SCOPE, name, user?.id ?? null],
    queryFn: ({ signal }) => fetchList(client, signal),
    // The list stays readable offline for as long as the app runs.
    gcTime: Infinity,
    ...options,
  });
}

export async function refreshAccountList(
  queryClient: QueryClient,
  kind: WriteKind,
  userId: string | null,
): Promise<void> {
  if (kind === 'units') return;
  await queryClient.invalidateQueries({
    queryKey: [ACCOUNT_QUERY_SCOPE, listNames[kind], userId],
    refetchType: 'all',
  });
}
