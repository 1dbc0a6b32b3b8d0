import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { spacing } from '@/constants/layout';
import { inputFont, MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';

export const FIELD_HEIGHT = 56;
export const FIELD_BORDER_WIDTH = 1.5;

interface FilledInputProps extends TextInputProps {
  isInvalid?: boolean;
}

/** A text input on the page's background. Its border shows focus and error. */
export function FilledInput({ isInvalid, style, onBlur, ...props }: FilledInputProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  input: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
    borderRadius: radii.lg,
    borderWidth: FIELD_BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...inputFont,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
