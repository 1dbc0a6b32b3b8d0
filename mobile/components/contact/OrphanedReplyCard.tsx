import { useState, type ReactNode } from 'react';

import { DeleteRecordSheet } from '@/components/outbox/DeleteRecordSheet';
import { EntryNote } from '@/components/outbox/EntryNote';
import { EntryStatusRow } from '@/components/outbox/EntryStatus';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import type { MessageEntry } from '@/lib/hooks/useThreads';
import { t } from '@/lib/i18n';

/** Keeps the text of a reply to a deleted thread available to copy. */
export function OrphanedReplyCard({ record, item }: MessageEntry): ReactNode {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { text } = record.write.body;

  return (
    <ListSection isPadded>
      <EntryStatusRow item={item} />
      <AppText selectable>{text}</AppText>
      {item?.refusal && (
        <EntryNote isError title={t('contributions.item.refused')} text={item.refusal.message} />
      )}
      <ActionButton
        size="small"
        variant="dangerSecondary"
        icon="trash-can-outline"
        label={t('contributions.item.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <DeleteRecordSheet
          record={record}
          title={text}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ListSection>
  );
}
