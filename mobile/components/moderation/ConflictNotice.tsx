import type { QueueItem } from '@pedalane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InlineNotice, type NoticeProps } from '@/components/ui/Notice';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import type { ItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';
import { listFieldEdits, type FieldEdit } from '@/lib/moderation/formatItemTexts';
import type { ItemConflict } from '@/lib/moderation/itemConflict';

const conflictIcons: Record<ItemConflict, NoticeProps['icon']> = {
  edited: 'pencil-outline',
  decided: 'account-check-outline',
  withdrawn: 'undo-variant',
};

export type ConflictDescription = Pick<NoticeProps, 'icon' | 'tone' | 'title' | 'message'>;

export function describeConflict(conflict: ItemConflict, item: QueueItem): ConflictDescription {
  return {
    icon: conflictIcons[conflict],
    tone: 'warning',
    title: t(`moderation.conflict.${conflict}Title`),
    message: t(`moderation.conflict.${conflict}Message`, {
      status: t(`contributions.status.${item.status}`),
    }),
  };
}

/** Says what happened to the item since it was opened, with each text that its owner changed. */
export function ConflictNotice({ review }: { review: ItemReview }): ReactNode {
  const styles = useStyles();
  const { conflict, openedItem, item } = review;
  if (!conflict) return null;
  const edits = conflict === 'edited' ? listFieldEdits(openedItem, item) : [];

  return (
    <View style={styles.card}>
      <InlineNotice {...describeConflict(conflict, item)} />
      {edits.map((edit) => (
        <EditedField key={edit.field} {...edit} />
      ))}
    </View>
  );
}

function EditedField({ field, previousText, text }: FieldEdit): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.edit}>
      <AppText variant="captionStrong" color="warning">
        {t(`moderation.fields.${field}`)}
      </AppText>
      <AppText>{text || t('moderation.emptyValue')}</AppText>
      {previousText !== '' && (
        <AppText variant="secondary" color="secondaryText">
          {t('moderation.conflict.previousText', { text: previousText })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.smd,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.card,
  },
  edit: {
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
