import type { ReactNode } from 'react';

import { CardList, type CardListProps } from '@/components/lists/CardList';
import { FailureCard } from '@/components/lists/FailureCard';
import { LoadingState } from '@/components/ui/RequestStates';
import type { Identifiable, PagedQuery } from '@/lib/hooks/usePagedQuery';
import { t } from '@/lib/i18n';

type PagedListProps<Item> = { query: PagedQuery<Item> } & Pick<
  CardListProps<Item>,
  'renderCard' | 'emptyState' | 'header' | 'onScrollBeginDrag'
>;

/** A `CardList` that loads its next page near the end. */
export function PagedList<Item extends Identifiable>({
  query,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Waits for a refetch in progress, which fetchNextPage would cancel.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
  }

  const failureCard = query.isFetchNextPageError ? (
    <FailureCard
      error={query.error}
      message={t('moderation.nextPageFailed')}
      onRetry={() => void loadNextPage()}
    />
  ) : undefined;

  return (
    <CardList
      {...listProps}
      items={query.data?.items ?? []}
      query={{
        isLoading: query.isPending,
        error: query.isFetchNextPageError ? null : query.error,
        refetch: query.refetch,
      }}
      getKey={({ id }) => id}
      footer={query.isFetchingNextPage ? <LoadingState /> : failureCard}
      onEndReached={() => void loadNextPage()}
    />
  );
}
