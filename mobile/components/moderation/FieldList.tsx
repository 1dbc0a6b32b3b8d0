import type { PointDraft, Report, Submission } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/layout';
import { t } from '@/lib/i18n';
import { formatDraftField } from '@/lib/moderation/formatItemTexts';

/** Aligns the texts with the title of a `ListRow`. */
const ICON_COLUMN_WIDTH = 36;
/** The heading shows the name, and the map shows the position. */
const POINT_FIELDS = ['category', 'address', 'hours', 'notes'] as const;

const fieldIcons = {
  category: 'shape-outline',
  address: 'map-marker-outline',
  hours: 'clock-outline',
  notes: 'information-outline',
  contact: 'card-account-phone-outline',
  message: 'message-text-outline',
  reason: 'flag-outline',
  comment: 'message-text-outline',
} as const;

export function PointFieldList({ point }: { point: PointDraft }): ReactNode {
  return (
    <View style={styles.list}>
      {POINT_FIELDS.map((field) => (
        <FieldRow key={field} field={field} text={formatDraftField(point, field)} />
      ))}
    </View>
  );
}

export function BusinessFieldList({ submission }: { submission: Submission }): ReactNode {
  return (
    <View style={styles.list}>
      <FieldRow field="contact" text={submission.contact} />
      <FieldRow field="message" text={submission.message} />
    </View>
  );
}

export function ReportFieldList({ report }: { report: Report }): ReactNode {
  return (
    <View style={styles.list}>
      <FieldRow field="reason" text={t(`contributions.report.reasons.${report.reason}`)} />
      <FieldRow field="comment" text={report.comment} />
    </View>
  );
}

interface FieldRowProps {
  field: keyof typeof fieldIcons;
  text: string | null;
}

/** Renders nothing without `text`. A long press copies the text. */
function FieldRow({ field, text }: FieldRowProps): ReactNode {
  if (!text) return null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={fieldIcons[field]} color="secondaryText" />
      </View>
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText">
          {t(`moderation.fields.${field}`)}
        </AppText>
        <AppText selectable>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.smd, paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
  row: { flexDirection: 'row', gap: spacing.smd },
  icon: { width: ICON_COLUMN_WIDTH, alignItems: 'center', paddingTop: spacing.sm },
  texts: { flex: 1 },
});
