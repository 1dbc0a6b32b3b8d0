import { THREAD_MESSAGE_LENGTH, THREAD_SUBJECT_LENGTH, threadRequestSchema } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useOutboxForm } from '@/lib/hooks/useOutboxForm';
import { t } from '@/lib/i18n';
import type { OutboxRecord, WriteOfKind } from '@/lib/outbox/outboxItem';

type ThreadFormProps = StaticScreenProps<{
  /** The unsent thread to edit. */
  record?: OutboxRecord<WriteOfKind<'thread'>>;
}>;

export function ThreadFormScreen({ route }: ThreadFormProps): ReactNode {
  const { record } = route.params;
  const user = useSignedInUser();
  const { submitWrite, revertWrite } = useOutboxForm({
    editedRecord: record,
    requiresSignIn: false,
  });

  const form = useValidatedForm({
    schema: threadRequestSchema,
    initialValues: record?.write.body ?? { subject: '', text: '' },
    onSubmit: async (body) => {
      const refusal = await submitWrite({ kind: 'thread', body });
      form.setStatus(refusal?.message);
    },
  });

  return (
    <FormPage
      form={form}
      title={t(record ? 'contact.editMessage' : 'contact.newMessage')}
      submitLabel={t(record ? 'contributions.form.saveChanges' : 'contact.send')}
      onDiscard={revertWrite}
    >
      <TextField
        name="subject"
        label={t('contact.subject')}
        placeholder={t('contact.subjectPlaceholder')}
        length={THREAD_SUBJECT_LENGTH}
        autoFocus={!record}
      />
      <TextField
        name="text"
        label={t('contact.message')}
        placeholder={t('contact.messagePlaceholder')}
        hint={t(user ? 'contact.userHint' : 'contact.guestHint')}
        length={THREAD_MESSAGE_LENGTH}
        multiline
      />
    </FormPage>
  );
}
