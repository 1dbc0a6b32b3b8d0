import type { ReactNode } from 'react';

import { EntryActions } from '@/components/outbox/EntryActions';
import { EntryNote } from '@/components/outbox/EntryNote';
import { EntryStatusRow } from '@/components/outbox/EntryStatus';
import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import type { MessageEntry } from '@/lib/hooks/useThreads';
import { t } from '@/lib/i18n';

/** Keeps the text of a reply to a deleted thread available to copy. */
export function OrphanedReplyCard({ record, item }: MessageEntry): ReactNode {
  const { text } = record.write.body;

  return (
    <ListSection isPadded>
      <EntryStatusRow item={item} />
      <AppText selectable>{text}</AppText>
      {item?.refusal && (
        <EntryNote isError title={t('contributions.item.refused')} text={item.refusal.message} />
      )}
      <EntryActions record={record} title={text} />
    </ListSection>
  );
}
