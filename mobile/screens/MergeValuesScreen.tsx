import type { Point, QueueItem } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { DecisionFormPage } from '@/components/moderation/DecisionFormPage';
import { MergeFieldChoice } from '@/components/moderation/MergeFieldChoice';
import { AppText } from '@/components/ui/AppText';
import { useItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';
import {
  buildMergedDraft,
  DEFAULT_MERGE_CHOICES,
  listMergeFields,
  mergeChoicesSchema,
} from '@/lib/moderation/mergeFields';
import { getItemPoint } from '@/lib/moderation/queueItem';

type MergeValuesScreenProps = StaticScreenProps<{ item: QueueItem; target: Point }>;

/** Merges a submission or a reported duplicate into `target`, field by field. */
export function MergeValuesScreen({ route }: MergeValuesScreenProps): ReactNode {
  const { item, target } = route.params;
  const review = useItemReview(item);
  const source = item.type === 'report' ? 'report' : 'submission';
  const drafts = { existing: target, proposed: getItemPoint(review.item) };
  const form = useValidatedForm({
    schema: mergeChoicesSchema,
    initialValues: DEFAULT_MERGE_CHOICES[source],
    onSubmit: (choices) =>
      review.submitDecision({
        action: 'merge',
        pointId: target.id,
        draft: buildMergedDraft(drafts, choices),
      }),
  });

  return (
    <DecisionFormPage
      review={review}
      form={form}
      title={t('moderation.merge.title')}
      submitLabel={t('moderation.merge.submit')}
    >
      <AppText color="secondaryText">{t(`moderation.merge.${source}Message`)}</AppText>
      {listMergeFields(drafts, form.values).map((mergeField) => (
        <MergeFieldChoice
          key={mergeField.field}
          {...mergeField}
          drafts={drafts}
          sideLabels={t(`moderation.merge.${source}Sides`, { returnObjects: true })}
          onSelect={(side) => void form.setFieldValue(mergeField.field, side)}
        />
      ))}
    </DecisionFormPage>
  );
}
