import { pointDraftSchema, type SubmissionQueueItem } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { z } from 'zod';

import { PointDraftFields } from '@/components/forms/PointDraftFields';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { DecisionFormPage } from '@/components/moderation/DecisionFormPage';
import { VerifiedField } from '@/components/moderation/VerifiedField';
import { useItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';
import { pickChangedValues } from '@/lib/moderation/pickChangedValues';

const formSchema = pointDraftSchema.extend({ verified: z.boolean() });

export function CorrectSubmissionScreen({
  route,
}: StaticScreenProps<{ item: SubmissionQueueItem }>): ReactNode {
  const review = useItemReview(route.params.item);
  const { draft, type } = review.item;
  const form = useValidatedForm({
    schema: formSchema,
    initialValues: { ...draft, verified: false },
    onSubmit: ({ verified, ...correctedDraft }) =>
      review.submitDecision({ action: 'approve', draft: correctedDraft, verified }),
  });

  // The owner's edit replaces each value that the moderator has not corrected.
  const { setValues } = form;
  const previousDraft = useRef(draft);
  useEffect(() => {
    const baseDraft = previousDraft.current;
    previousDraft.current = draft;
    void setValues((values) => ({ ...values, ...draft, ...pickChangedValues(values, baseDraft) }));
  }, [draft, setValues]);

  return (
    <DecisionFormPage
      review={review}
      form={form}
      title={t('moderation.submission.correctTitle')}
      submitLabel={t('moderation.submission.correctSubmit')}
    >
      <PointDraftFields type={type} />
      <VerifiedField />
    </DecisionFormPage>
  );
}
