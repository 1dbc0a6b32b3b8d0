import type { ReportQueueItem } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PointDraftFields } from '@/components/forms/PointDraftFields';
import { DecisionFormPage } from '@/components/moderation/DecisionFormPage';
import { ReportFieldList } from '@/components/moderation/FieldList';
import { usePointUpdateForm } from '@/components/moderation/usePointUpdateForm';
import { VerifiedField } from '@/components/moderation/VerifiedField';
import { ListSection } from '@/components/ui/ListSection';
import { useItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';

/** Edits the reported point and resolves the report in one decision. */
export function ResolveReportScreen({
  route,
}: StaticScreenProps<{ item: ReportQueueItem }>): ReactNode {
  const review = useItemReview(route.params.item);
  const form = usePointUpdateForm(review.openedItem.point, (pointUpdate) =>
    review.submitDecision({ action: 'resolve', pointUpdate }),
  );

  return (
    <DecisionFormPage
      review={review}
      form={form}
      title={t('moderation.point.editTitle')}
      submitLabel={t('moderation.point.resolveSubmit')}
    >
      <ListSection>
        <ReportFieldList report={review.item} />
      </ListSection>
      <PointDraftFields />
      <VerifiedField />
    </DecisionFormPage>
  );
}
