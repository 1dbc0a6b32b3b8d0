import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { usePageContentStyle } from '@/components/ui/Page';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { spacing } from '@/constants/layout';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

import { FailureCard } from './FailureCard';

export interface CardListProps<Item> {
  items: Item[];
  /** The request that loads `items`. */
  query: { isLoading: boolean; error: Error | null; refetch: () => Promise<unknown> };
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactNode;
  header?: ReactNode;
  footer?: ReactElement;
  onEndReached?: () => void;
  onScrollBeginDrag?: () => void;
}

/** Fills a `Page` with one card for each item, or with the state of the request. A pull reloads it. */
export function CardList<Item>({
  items,
  query: { isLoading, error, refetch },
  getKey,
  renderCard,
  emptyState,
  header,
  footer,
  ...scrollCallbacks
}: CardListProps<Item>): ReactNode {
  const { colors } = useAppTheme();
  const contentStyle = usePageContentStyle();
  // Unlike the query's `isRefetching`, this is not pending during a background refetch.
  const refresh = useMutation({ mutationFn: () => refetch() });
  const refreshList = (): void => refresh.mutate();

  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isPending && !isLoading}
      tintColor={colors.accent}
      colors={[colors.accentFill]}
      onRefresh={refreshList}
    />
  );

  if (items.length === 0) {
    const settledState = error ? <ErrorState error={error} onRetry={refreshList} /> : emptyState;
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.stateContent]}
      >
        {isLoading ? <LoadingState /> : settledState}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      ListHeaderComponent={
        <>
          {error && (
            <FailureCard
              error={error}
              message={t('contributions.listOutdated')}
              onRetry={refreshList}
            />
          )}
          {header}
        </>
      }
      ListFooterComponent={footer}
      // By default, a card that is added at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      {...scrollCallbacks}
    />
  );
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1 },
  card: { paddingBottom: spacing.smd },
});
