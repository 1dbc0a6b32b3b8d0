import { SIGN_IN_CODE_LENGTH } from '@pedalane/core';
import times from 'lodash/times';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { FIELD_BORDER_WIDTH, FIELD_HEIGHT } from '@/components/forms/FilledInput';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, under one invisible input that takes typing, paste and autofill. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {times(SIGN_IN_CODE_LENGTH, (index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === value.length && styles.activeBox,
            ]}
          >
            <AppText variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.signIn.code')}
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

/** Keeps only digits. A whole code that is pasted after `previousCode` replaces it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: FIELD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: FIELD_BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.card },
}));
