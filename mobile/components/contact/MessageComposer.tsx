import { replyRequestSchema } from '@pedalane/core';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { ErrorText } from '@/components/forms/ErrorText';
import { FilledInput } from '@/components/forms/FilledInput';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

const CONTROL_SIZE = 48;
const MAX_INPUT_HEIGHT = 128;

interface MessageComposerProps {
  /** The input's placeholder and accessibility label. */
  label: string;
  /** The input is cleared when this resolves. If it rejects, the text stays and the error shows. */
  onSend: (text: string) => Promise<unknown>;
}

export function MessageComposer({ label, onSend }: MessageComposerProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const form = useValidatedForm({
    schema: replyRequestSchema,
    initialValues: { text: '' },
    onSubmit: async ({ text }) => {
      await onSend(text);
      // Keeps what was typed while `onSend` ran.
      await form.setFieldValue('text', (input: string) => input.replace(text, '').trimStart());
    },
  });
  const hasText = form.values.text.trim() !== '';
  const lengthError = hasText ? form.errors.text : undefined;

  return (
    <View style={styles.composer}>
      <ErrorText message={lengthError ?? (form.status as string | undefined)} />
      <View style={styles.row}>
        <FilledInput
          aria-label={label}
          placeholder={label}
          multiline
          value={form.values.text}
          isInvalid={lengthError !== undefined}
          onChangeText={form.handleChange('text')}
          style={styles.input}
        />
        <PressTarget
          aria-label={t('contact.send')}
          disabled={!hasText || form.isSubmitting}
          onPress={() => void form.submitForm()}
          style={[styles.button, !hasText && styles.disabledButton]}
        >
          {form.isSubmitting ? (
            <ActivityIndicator color={colors.onFill} />
          ) : (
            <Icon name="arrow-up" color={hasText ? 'onFill' : 'neutral'} />
          )}
        </PressTarget>
      </View>
      <DiscardGuard hasUnsavedInput={hasText && !form.isSubmitting} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  composer: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    borderRadius: CONTROL_SIZE / 2,
  },
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accentFill,
  },
  disabledButton: { backgroundColor: colors.neutralTint },
}));
