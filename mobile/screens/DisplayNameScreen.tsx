import { DISPLAY_NAME_LENGTH, userUpdateSchema } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useOutboxForm } from '@/lib/hooks/useOutboxForm';
import { t } from '@/lib/i18n';
import { createProfileRecord } from '@/lib/outbox/outboxItem';

const nameFormSchema = userUpdateSchema.pick({ displayName: true }).required();

export function DisplayNameScreen({
  route,
}: StaticScreenProps<{ displayName: string }>): ReactNode {
  const { displayName } = route.params;
  const { submitWrite, revertWrite } = useOutboxForm({
    editedRecord: createProfileRecord('displayName', displayName),
    requiresSignIn: true,
  });

  const form = useValidatedForm({
    schema: nameFormSchema,
    initialValues: { displayName },
    onSubmit: async (body) => {
      const refusal = await submitWrite({ kind: 'profile', body });
      form.setStatus(refusal?.message);
    },
  });

  return (
    <FormPage
      form={form}
      title={t('account.name.title')}
      submitLabel={t('contributions.form.saveChanges')}
      onDiscard={revertWrite}
    >
      <TextField
        name="displayName"
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        length={DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormPage>
  );
}
