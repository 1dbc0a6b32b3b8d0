import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ui/ListSection';
import { InlineNotice } from '@/components/ui/Notice';
import { usePageContentStyle } from '@/components/ui/Page';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { spacing } from '@/constants/layout';
import { ConnectionError, describeRequestError } from '@/lib/api/requestError';
import type { AccountList } from '@/lib/hooks/useAccountList';
import { t } from '@/lib/i18n';
import type { ListEntry } from '@/lib/outbox/listEntries';

interface EntryListProps<Entry> {
  list: AccountList<Entry>;
  renderEntry: (entry: Entry) => ReactElement;
  emptyState: ReactNode;
}

/** Fills a `Page` with one card for each entry, or with the state of the request. */
export function EntryList<Entry extends ListEntry>({
  list: { entries, query },
  renderEntry,
  emptyState,
}: EntryListProps<Entry>): ReactNode {
  const contentStyle = usePageContentStyle();
  // Unlike `query.isRefetching`, this is not pending during a background refetch.
  const refresh = useMutation({ mutationFn: () => query.refetch() });
  const refreshList = (): void => refresh.mutate();

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={[contentStyle, styles.stateContent]}>
        {query.isLoading && <LoadingState />}
        {query.isError && <ErrorState error={query.error} onRetry={refreshList} />}
        {!query.isLoading && !query.isError && emptyState}
      </ScrollView>
    );
  }

  const failureNotice = query.error && (
    <View style={styles.entry}>
      <ListSection isPadded>
        <InlineNotice
          icon={query.error instanceof ConnectionError ? 'wifi-off' : 'alert-circle-outline'}
          tone="neutral"
          title={describeRequestError(query.error)}
          message={t('contributions.listOutdated')}
          action={{ label: t('common.retry'), onPress: refreshList }}
        />
      </ListSection>
    </View>
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={({ record }) => record.resourceId ?? record.key}
      renderItem={({ item }) => <View style={styles.entry}>{renderEntry(item)}</View>}
      ListHeaderComponent={failureNotice}
      // By default, an entry that is added at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refresh.isPending}
      onRefresh={refreshList}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1 },
  entry: { paddingBottom: spacing.smd },
});
