import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { spacing } from '@/constants/layout';
import { t } from '@/lib/i18n';
import type { OutboxRecord } from '@/lib/outbox/outboxItem';

import { DeleteRecordSheet } from './DeleteRecordSheet';

interface EntryActionsProps {
  record: OutboxRecord;
  /** Names the record in the question before a deletion. */
  title: string;
  /** Absent for a record that can only be deleted. */
  onEdit?: () => void;
}

export function EntryActions({ record, title, onEdit }: EntryActionsProps): ReactNode {
  // FlashList can recycle this component for another record while the question is open.
  const [deletion, setDeletion] = useState<{ record: OutboxRecord; title: string } | null>(null);

  return (
    <View style={styles.row}>
      {onEdit && (
        <AppButton
          size="small"
          variant="secondary"
          icon="pencil-outline"
          label={t('contributions.item.edit')}
          onPress={onEdit}
          style={styles.button}
        />
      )}
      <AppButton
        size="small"
        variant="dangerSecondary"
        icon="trash-can-outline"
        label={t('contributions.item.delete')}
        onPress={() => setDeletion({ record, title })}
        style={styles.button}
      />
      {deletion && <DeleteRecordSheet {...deletion} onClose={() => setDeletion(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 112 },
});
