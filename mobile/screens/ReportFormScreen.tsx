import { REPORT_COMMENT_LENGTH, reportFormSchema, type Point } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ReasonPicker } from '@/components/contributions/ReasonPicker';
import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { PointHeading } from '@/components/map/PointDetails';
import { ListSection } from '@/components/ui/ListSection';
import { useOutboxForm } from '@/lib/hooks/useOutboxForm';
import { t } from '@/lib/i18n';
import type { OutboxRecord, WriteOfKind } from '@/lib/outbox/outboxItem';

type ReportFormProps = StaticScreenProps<{
  point: Point;
  /** The report to edit. */
  record?: OutboxRecord<WriteOfKind<'report'>>;
}>;

export function ReportFormScreen({ route }: ReportFormProps): ReactNode {
  const { point, record } = route.params;
  const { submitWrite, revertWrite } = useOutboxForm({
    editedRecord: record,
    requiresSignIn: true,
    nextScreen: 'Contributions',
  });

  const form = useValidatedForm({
    schema: reportFormSchema,
    initialValues: { reason: record?.write.body.reason, comment: record?.write.body.comment ?? '' },
    onSubmit: async (values) => {
      const body = { ...values, pointId: point.id };
      const refusal = await submitWrite({ kind: 'report', body, point });
      form.setStatus(refusal?.message);
    },
  });

  return (
    <FormPage
      form={form}
      title={t(record ? 'contributions.report.editTitle' : 'contributions.report.title')}
      submitLabel={t(record ? 'contributions.form.saveChanges' : 'contributions.form.submit')}
      onDiscard={revertWrite}
    >
      <ListSection isPadded>
        <PointHeading point={point} riderPosition={null} />
      </ListSection>
      <ReasonPicker />
      <TextField
        name="comment"
        label={t('contributions.report.comment')}
        placeholder={t('contributions.report.commentPlaceholder')}
        length={REPORT_COMMENT_LENGTH}
        multiline
      />
    </FormPage>
  );
}
