import { FormikProvider, type FormikContextType } from 'formik';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '@/components/ui/AppButton';
import { Page } from '@/components/ui/Page';
import { GUTTER, spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';

import { DiscardGuard } from './DiscardGuard';
import { ErrorText } from './ErrorText';
import { FieldViewsContext } from './FieldFrame';

interface FormPageProps<Values> extends PropsWithChildren {
  /** From `useValidatedForm`. The page does not ask when `onSubmit` navigates away. */
  form: FormikContextType<Values>;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  headerAction?: ReactNode;
  /** Whether leaving needs a confirmation. The default is whether any value has changed. */
  hasUnsavedInput?: boolean;
  onDiscard?: () => Promise<void>;
}

/** A page of Formik fields whose submit button stays above the keyboard. */
export function FormPage<Values>({
  form,
  title,
  submitLabel,
  isDestructive = false,
  headerAction,
  hasUnsavedInput = form.dirty,
  onDiscard,
  children,
}: FormPageProps<Values>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const contentView = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<string, View | null>());
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = Math.max(footerHeight - insets.bottom, 0);

  async function submitOrShowError(): Promise<void> {
    Keyboard.dismiss();
    const [errors] = await Promise.all([form.validateForm(), form.submitForm()]);
    const [, invalidView] = [...fieldViews].find(([name]) => name in errors) ?? [];
    if (!invalidView || !contentView.current) return;
    invalidView.measureLayout(contentView.current, (_left, top) => {
      scrollView.current?.scrollTo({ y: top - spacing.sm });
    });
  }

  return (
    <Page title={title} headerAction={headerAction}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={heightAboveKeyboard + spacing.xxl}
        extraKeyboardSpace={-insets.bottom}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentView} collapsable={false} style={styles.content}>
          <FormikProvider value={form}>
            <FieldViewsContext value={fieldViews}>{children}</FieldViewsContext>
          </FormikProvider>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.smd }]}
      >
        <ErrorText message={form.status as string | undefined} />
        <AppButton
          label={submitLabel}
          size="large"
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={form.isSubmitting}
          onPress={() => void submitOrShowError()}
        />
      </KeyboardStickyView>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput && !form.isSubmitting} onDiscard={onDiscard} />
    </Page>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flex: 1 },
  content: {
    gap: 20,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    backgroundColor: colors.page,
  },
}));
