import type { ReactElement, ReactNode } from 'react';

import { CardList } from '@/components/lists/CardList';
import type { AccountList } from '@/lib/hooks/useAccountList';
import type { ListEntry } from '@/lib/outbox/listEntries';

interface EntryListProps<Entry> {
  list: AccountList<Entry>;
  renderEntry: (entry: Entry) => ReactElement;
  emptyState: ReactNode;
}

export function EntryList<Entry extends ListEntry>({
  list,
  renderEntry,
  emptyState,
}: EntryListProps<Entry>): ReactNode {
  return (
    <CardList
      items={list.entries}
      query={list.query}
      getKey={({ record }) => record.resourceId ?? record.key}
      renderCard={renderEntry}
      emptyState={emptyState}
    />
  );
}
