import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { t } from '@/lib/i18n';

import { FieldFrame } from './FieldFrame';
import { FilledInput } from './FilledInput';

/** The character count appears once the text has this fraction of its maximum length. */
const COUNTER_THRESHOLD = 0.8;

interface LengthLimit {
  min: number;
  max: number;
}

interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  name: string;
  label: string;
  hint?: string;
  /** Gives the "Optional" note and the character count. Longer text is refused, never cut. */
  length?: LengthLimit;
}

/** The Formik field `name`, as a text input. */
export function TextField({
  name,
  label,
  hint,
  length,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  const isTooLong = length !== undefined && value.length > length.max;
  const visibleError = touched || isTooLong ? error : undefined;

  return (
    <FieldFrame
      name={name}
      label={label}
      note={length && formatLengthNote(value, length)}
      hint={hint}
      error={visibleError}
    >
      <FilledInput
        aria-label={label}
        accessibilityHint={visibleError ?? hint}
        value={value}
        isInvalid={visibleError !== undefined}
        onChangeText={(text) => {
          void setValue(text);
          onChangeText?.(text);
        }}
        onBlur={() => void setTouched(touched || value !== '')}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </FieldFrame>
  );
}

function formatLengthNote(text: string, { min, max }: LengthLimit): string | undefined {
  const { length } = text.trim();
  if (length >= max * COUNTER_THRESHOLD) return t('contributions.form.length', { length, max });
  return min === 0 ? t('contributions.form.optional') : undefined;
}

const styles = StyleSheet.create({ multiline: { minHeight: 120, textAlignVertical: 'top' } });
