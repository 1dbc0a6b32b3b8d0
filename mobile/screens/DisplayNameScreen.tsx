import { DISPLAY_NAME_LENGTH, userUpdateSchema } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useAccountActions } from '@/lib/hooks/useAccountActions';
import { t } from '@/lib/i18n';

const nameFormSchema = userUpdateSchema.pick({ displayName: true }).required();

export function DisplayNameScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useSignedInUser();
  const { setDisplayName } = useAccountActions();

  const form = useValidatedForm({
    schema: nameFormSchema,
    initialValues: { displayName: user?.displayName ?? '' },
    onSubmit: async ({ displayName }) => {
      await setDisplayName(displayName);
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormPage
      form={form}
      title={t('account.name.title')}
      submitLabel={t('contributions.form.saveChanges')}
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
