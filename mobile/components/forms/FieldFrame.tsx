import { createContext, use, useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';

import { ErrorText } from './ErrorText';

/** The view of each field by name, in page order, so that the page can scroll to an error. */
export const FieldViewsContext = createContext<Map<string, View | null> | null>(null);

interface FieldFrameProps extends PropsWithChildren {
  name: string;
  label: string;
  /** Shown opposite the label, such as "Optional" or a character count. */
  note?: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
}

/** The label above a control and the hint or error below it. */
export function FieldFrame({
  name,
  label,
  note,
  hint,
  error,
  children,
}: FieldFrameProps): ReactNode {
  const fieldViews = use(FieldViewsContext);
  const registerView = useCallback(
    (view: View | null) => void fieldViews?.set(name, view),
    [fieldViews, name],
  );

  return (
    <View ref={registerView} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {note}
        </AppText>
      </View>
      {children}
      <ErrorText message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs },
});
