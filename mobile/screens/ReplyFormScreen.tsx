import { replyRequestSchema, THREAD_MESSAGE_LENGTH } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useOutboxForm } from '@/lib/hooks/useOutboxForm';
import { t } from '@/lib/i18n';
import type { OutboxRecord, WriteOfKind } from '@/lib/outbox/outboxItem';

/** Edits an unsent reply. */
export function ReplyFormScreen({
  route,
}: StaticScreenProps<{ record: OutboxRecord<WriteOfKind<'reply'>> }>): ReactNode {
  const { record } = route.params;
  const { submitWrite, revertWrite } = useOutboxForm({
    editedRecord: record,
    requiresSignIn: false,
  });

  const form = useValidatedForm({
    schema: replyRequestSchema,
    initialValues: record.write.body,
    onSubmit: async (body) => {
      const refusal = await submitWrite({ ...record.write, body });
      form.setStatus(refusal?.message);
    },
  });

  return (
    <FormPage
      form={form}
      title={t('contact.editReply')}
      submitLabel={t('contributions.form.saveChanges')}
      onDiscard={revertWrite}
    >
      <TextField
        name="text"
        label={t('contact.message')}
        length={THREAD_MESSAGE_LENGTH}
        autoFocus
        multiline
      />
    </FormPage>
  );
}
