import { codeRequestSchema } from '@pedalane/core';
import type { ReactNode } from 'react';

import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useAccountActions } from '@/lib/hooks/useAccountActions';
import { t } from '@/lib/i18n';

import { SignInQuestion } from './SignInQuestion';

interface EmailStepProps {
  initialEmail: string;
  message: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, message, onCodeSent }: EmailStepProps): ReactNode {
  const { requestCode } = useAccountActions();
  const form = useValidatedForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await requestCode(email);
      onCodeSent(email);
    },
  });

  return (
    <FormPage
      form={form}
      title={t('account.signIn.title')}
      submitLabel={t('account.signIn.sendCode')}
      hasUnsavedInput={false}
    >
      <SignInQuestion title={t('account.signIn.emailQuestion')} message={message} />
      <TextField
        name="email"
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => {
          if (!form.isSubmitting) void form.submitForm();
        }}
      />
    </FormPage>
  );
}
