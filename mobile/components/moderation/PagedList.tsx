import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ui/ListSection';
import { InlineNotice } from '@/components/ui/Notice';
import { usePageContentStyle } from '@/components/ui/Page';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { spacing } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';
import { describeRequestError } from '@/lib/api/requestError';
import type { Identifiable, PagedQuery } from '@/lib/hooks/usePagedQuery';
import { t } from '@/lib/i18n';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderCard: (item: Item) => ReactElement;
  /** Shown above the first card. */
  header?: ReactNode;
  emptyState: ReactNode;
  onScrollBeginDrag?: () => void;
}

/** Fills a `Page` with cards. It loads the next page near the end, and reloads on a pull. */
export function PagedList<Item extends Identifiable>({
  query,
  renderCard,
  header,
  emptyState,
  onScrollBeginDrag,
}: PagedListProps<Item>): ReactNode {
  const { colors } = useAppTheme();
  const contentStyle = usePageContentStyle();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = query.data?.items ?? [];

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // fetchNextPage would cancel the refetch in progress, and leave the loaded pages outdated.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accentFill]}
      onRefresh={refreshList}
    />
  );

  if (items.length === 0) {
    if (query.isError) return <ErrorState error={query.error} onRetry={refreshList} />;
    if (query.isPending || query.hasNextPage) return <LoadingState />;
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
      ListHeaderComponent={
        <>
          {query.isRefetchError && (
            <FailureCard
              title={t('moderation.refreshFailed')}
              error={query.error}
              onRetry={refreshList}
            />
          )}
          {header}
        </>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <LoadingState />}
          {query.isFetchNextPageError && !query.isFetching && (
            <FailureCard
              title={t('moderation.nextPageFailed')}
              error={query.error}
              onRetry={() => void loadNextPage()}
            />
          )}
        </>
      }
      // Otherwise a new first card is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => void loadNextPage()}
      onScrollBeginDrag={onScrollBeginDrag}
      contentContainerStyle={contentStyle}
    />
  );
}

interface FailureCardProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

function FailureCard({ title, error, onRetry }: FailureCardProps): ReactNode {
  return (
    <View style={styles.row}>
      <ListSection isPadded>
        <InlineNotice
          icon="cloud-alert-outline"
          tone="warning"
          title={title}
          message={describeRequestError(error)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingBottom: spacing.xxl },
  row: { paddingBottom: spacing.smd },
});
