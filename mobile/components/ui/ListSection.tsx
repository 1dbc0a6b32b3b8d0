import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';

import { AppText } from './AppText';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  /** True for free content. Rows bring their own padding and get a divider between them. */
  isPadded?: boolean;
}

/** A card with an optional caption above it. */
export function ListSection({ title, isPadded = false, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="sectionTitle" color="secondaryText" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, isPadded && styles.padded]}>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            {index > 0 && !isPadded && <View style={styles.divider} />}
            {child}
          </>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.md },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  padded: { gap: spacing.smd, padding: spacing.md },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.md,
    backgroundColor: colors.divider,
  },
}));
