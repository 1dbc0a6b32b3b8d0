import type { Point } from '@pedalane/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormPage } from '@/components/forms/FormPage';
import { PointDraftFields } from '@/components/forms/PointDraftFields';
import { usePointUpdateForm } from '@/components/moderation/usePointUpdateForm';
import { VerifiedField } from '@/components/moderation/VerifiedField';
import { useUpdatePoint } from '@/lib/hooks/useUpdatePoint';
import { t } from '@/lib/i18n';

export function EditPointScreen({ route }: StaticScreenProps<{ point: Point }>): ReactNode {
  const { point } = route.params;
  const navigation = useNavigation();
  const updatePoint = useUpdatePoint(point.id);
  const form = usePointUpdateForm(point, async (update) => {
    await updatePoint(update);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormPage
      form={form}
      title={t('moderation.point.editTitle')}
      submitLabel={t('contributions.form.saveChanges')}
    >
      <PointDraftFields />
      <VerifiedField />
    </FormPage>
  );
}
