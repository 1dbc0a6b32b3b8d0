import { DECISION_REASON_LENGTH, decisionReasonFormSchema, type QueueItem } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { DecisionFormPage } from '@/components/moderation/DecisionFormPage';
import { ItemHeading } from '@/components/moderation/ItemHeading';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';

/** Rejects a submission or dismisses a report. */
export function DecisionReasonScreen({ route }: StaticScreenProps<{ item: QueueItem }>): ReactNode {
  const review = useItemReview(route.params.item);
  const { item } = review;
  const action = item.type === 'report' ? 'dismiss' : 'reject';
  const form = useValidatedForm({
    schema: decisionReasonFormSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => review.submitDecision({ action, reason }),
  });
  const { reason } = form.values;

  function appendSuggestion(suggestion: string): void {
    if (reason.includes(suggestion)) return;
    void form.setFieldValue('reason', `${reason.trim()} ${suggestion}`.trim());
  }

  return (
    <DecisionFormPage
      review={review}
      form={form}
      title={t(`moderation.${action}.title`)}
      submitLabel={t(`moderation.${action}.submit`)}
      isDestructive
    >
      <ItemHeading item={item} />
      <TextField
        name="reason"
        label={t('moderation.reason.label')}
        placeholder={t('moderation.reason.placeholder')}
        hint={t('moderation.reason.hint', { authorName: item.authorName })}
        length={DECISION_REASON_LENGTH}
        multiline
      />
      <ListSection title={t('moderation.reason.suggestions')}>
        {t(`moderation.${action}.suggestions`, { returnObjects: true }).map((suggestion) => (
          <ListRow
            key={suggestion}
            title={suggestion}
            trailing={<Icon name={reason.includes(suggestion) ? 'check' : 'plus'} />}
            onPress={() => appendSuggestion(suggestion)}
          />
        ))}
      </ListSection>
    </DecisionFormPage>
  );
}
