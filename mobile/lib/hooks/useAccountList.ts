import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useHttpClient } from '@/contexts/ApiContext';
import { ACCOUNT_QUERY_SCOPE, USER_QUERY_SCOPE, useSignedInUser } from '@/contexts/SessionContext';
import type { WriteKind } from '@/lib/outbox/outboxItem';

type ListName = 'contributions' | 'threads' | 'savedPoints';

const listNames: Record<Exclude<WriteKind, 'profile'>, ListName> = {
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

/** Reloads the data that a write of `kind` changes, also while no screen shows it. */
export async function refreshAccountData(
  queryClient: QueryClient,
  kind: WriteKind,
  userId: string | null,
): Promise<void> {
  const scope = kind === 'profile' ? [USER_QUERY_SCOPE] : [ACCOUNT_QUERY_SCOPE, listNames[kind]];
  await queryClient.invalidateQueries({
    queryKey: [...scope, userId],
    refetchType: 'all',
  });
}
