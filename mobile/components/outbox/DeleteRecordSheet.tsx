import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';

import { ConfirmActionSheet } from '@/components/forms/ConfirmActionSheet';
import { useOutbox } from '@/contexts/OutboxContext';
import { t } from '@/lib/i18n';
import type { OutboxRecord } from '@/lib/outbox/outboxItem';

const MAX_TITLE_LENGTH = 50;

interface DeleteRecordSheetProps {
  record: OutboxRecord;
  /** Names the record in the question. */
  title: string;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteRecordSheet({
  record,
  title,
  onDeleted,
  onClose,
}: DeleteRecordSheetProps): ReactNode {
  const outbox = useOutbox();
  return (
    <ConfirmActionSheet
      title={t('contributions.item.deleteTitle', {
        title: truncate(title, { length: MAX_TITLE_LENGTH, omission: '…' }),
      })}
      message={t('contributions.item.deleteMessage')}
      confirmLabel={t('contributions.item.confirmDelete')}
      onConfirm={async () => {
        await outbox.deleteRecord(record);
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
