import {
  businessFormSchema,
  pointDraftSchema,
  type BusinessForm,
  type PointDraft,
  type Position,
  type SubmissionRequest,
} from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { z } from 'zod';

import { BusinessContactFields } from '@/components/contributions/BusinessContactFields';
import { DuplicateSheet } from '@/components/contributions/DuplicateSheet';
import { FormPage } from '@/components/forms/FormPage';
import { PointDraftFields } from '@/components/forms/PointDraftFields';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useOutboxForm } from '@/lib/hooks/useOutboxForm';
import { t } from '@/lib/i18n';
import { parseDuplicateWarning, type DuplicateWarning } from '@/lib/outbox/duplicateWarning';
import type { OutboxRecord, WriteOfKind } from '@/lib/outbox/outboxItem';

type SubmissionType = SubmissionRequest['type'];

const EMPTY_DRAFT = { category: undefined, name: '', address: '', hours: '', notes: '' };

const schemas: Record<SubmissionType, z.ZodType<PointDraft | BusinessForm>> = {
  newPoint: pointDraftSchema,
  business: businessFormSchema,
};

type SubmissionFormProps = StaticScreenProps<{
  type: SubmissionType;
  /** The initial position of a new submission's pin. */
  position?: Position;
  /** The submission to edit. */
  record?: OutboxRecord<WriteOfKind<'submission'>>;
}>;

/** Add Point and the Business listing request. */
export function SubmissionFormScreen({ route }: SubmissionFormProps): ReactNode {
  const { type, position, record } = route.params;
  const { draft, contact, message } = record?.write.body ?? {};
  const [warning, setWarning] = useState<DuplicateWarning>();
  // Formik passes no argument from `submitForm` to `onSubmit`.
  const isDuplicateConfirmed = useRef(false);
  const { submitWrite, revertWrite } = useOutboxForm({
    editedRecord: record,
    requiresSignIn: true,
    nextScreen: 'Contributions',
  });

  const form = useValidatedForm({
    schema: schemas[type],
    initialValues: {
      ...(draft ?? { ...EMPTY_DRAFT, ...position }),
      contact: contact ?? '',
      message: message ?? '',
    },
    onSubmit: async (values) => {
      const body = { ...createRequest(values), duplicateConfirmed: isDuplicateConfirmed.current };
      const write = { kind: 'submission', body } as const;
      isDuplicateConfirmed.current = false;
      const refusal = await submitWrite(write);
      const duplicateWarning = parseDuplicateWarning(write, refusal);
      if (duplicateWarning) setWarning(duplicateWarning);
      else form.setStatus(refusal?.message);
    },
  });

  return (
    <>
      <FormPage
        form={form}
        title={t(record ? `contributions.${type}.editTitle` : `contributions.${type}.title`)}
        submitLabel={t(record ? 'contributions.form.saveChanges' : 'contributions.form.submit')}
        onDiscard={revertWrite}
      >
        {type === 'business' && !record && (
          <ListSection>
            <ListRow
              icon="storefront-outline"
              title={t('contributions.business.introductionTitle')}
              subtitle={t('contributions.business.introductionMessage')}
            />
          </ListSection>
        )}
        <PointDraftFields type={type} isAddressPrefilled={!record} />
        {type === 'business' && <BusinessContactFields />}
      </FormPage>
      {warning && (
        <DuplicateSheet
          warning={warning}
          onConfirm={() => {
            isDuplicateConfirmed.current = true;
            void form.submitForm();
          }}
          onClose={() => setWarning(undefined)}
        />
      )}
    </>
  );
}

function createRequest(values: PointDraft | BusinessForm): SubmissionRequest {
  if (!('contact' in values)) return { type: 'newPoint', draft: values };
  const { contact, message, ...draft } = values;
  return { type: 'business', draft, contact, message };
}
