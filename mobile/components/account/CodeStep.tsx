import {
  sessionRequestSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@pedalane/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/forms/ErrorText';
import { FormPage } from '@/components/forms/FormPage';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { AppButton } from '@/components/ui/AppButton';
import { InlineNotice } from '@/components/ui/Notice';
import { spacing } from '@/constants/layout';
import { describeRequestError, ResponseError } from '@/lib/api/requestError';
import { useAccountActions } from '@/lib/hooks/useAccountActions';
import { t } from '@/lib/i18n';

import { CodeInput } from './CodeInput';
import { SignInQuestion } from './SignInQuestion';

const codeFormSchema = sessionRequestSchema.pick({ code: true });

export function CodeStep({ email }: { email: string }): ReactNode {
  const { requestCode, signIn } = useAccountActions();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  const form = useValidatedForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: async ({ code }) => {
      try {
        await signIn(email, code);
      } catch (error) {
        // After any other failure the code may still be valid, so it stays in the boxes.
        if (!(error instanceof ResponseError && error.status === 400)) throw error;
        form.resetForm();
        setRefusalMessage(describeRequestError(error));
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => {
      form.resetForm();
      setRefusalMessage(undefined);
    },
    onError: (error) => form.setStatus(describeRequestError(error)),
  });

  async function changeCode(code: string): Promise<void> {
    if (form.isSubmitting) return;
    setRefusalMessage(undefined);
    await form.setFieldValue('code', code);
    if (code.length === SIGN_IN_CODE_LENGTH) await form.submitForm();
  }

  const errorMessage = refusalMessage ?? (form.touched.code ? form.errors.code : undefined);

  return (
    <FormPage
      form={form}
      title={t('account.signIn.title')}
      submitLabel={t('account.signIn.confirmCode')}
      hasUnsavedInput={false}
    >
      <SignInQuestion
        title={t('account.signIn.codeQuestion')}
        message={t('account.signIn.codeMessage', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <View style={styles.code}>
        <CodeInput
          value={form.values.code}
          isInvalid={errorMessage !== undefined}
          onChange={(code) => void changeCode(code)}
        />
        <ErrorText message={errorMessage} />
        <AppButton
          variant="text"
          size="small"
          label={t('account.signIn.resend')}
          isLoading={resend.isPending}
          onPress={resend.mutate}
          style={styles.resend}
        />
        {resend.isSuccess && !errorMessage && (
          <InlineNotice icon="email-check-outline" title={t('account.signIn.resent')} />
        )}
      </View>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  code: { gap: spacing.sm },
  resend: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs },
});
