import { POINT_HOURS_LENGTH, POINT_NAME_LENGTH, POINT_NOTES_LENGTH } from '@pedalane/core';
import type { ReactNode } from 'react';

import { t } from '@/lib/i18n';

import { AddressField } from './AddressField';
import { CategoryPicker } from './CategoryPicker';
import { PositionPicker } from './PositionPicker';
import { TextField } from './TextField';

interface PointDraftFieldsProps {
  /** Selects the wording of the labels and examples. */
  type?: 'newPoint' | 'business';
  /** True for a new point, whose address comes from a reverse lookup. */
  isAddressPrefilled?: boolean;
}

/** The Formik fields of `pointDraftSchema`. */
export function PointDraftFields({
  type = 'newPoint',
  isAddressPrefilled = false,
}: PointDraftFieldsProps): ReactNode {
  return (
    <>
      <PositionPicker />
      <CategoryPicker />
      <TextField
        name="name"
        label={t(`contributions.${type}.name`)}
        placeholder={t(`contributions.${type}.namePlaceholder`)}
        length={POINT_NAME_LENGTH}
        autoCapitalize="words"
      />
      <AddressField isPrefilled={isAddressPrefilled} />
      <TextField
        name="hours"
        label={t('contributions.fields.hours')}
        placeholder={t('contributions.fields.hoursPlaceholder')}
        length={POINT_HOURS_LENGTH}
      />
      <TextField
        name="notes"
        label={t('contributions.fields.notes')}
        placeholder={t(`contributions.${type}.notesPlaceholder`)}
        length={POINT_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
