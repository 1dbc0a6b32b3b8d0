import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { iconSizes, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/AppThemeContext';

const CAPSULE_HEIGHT = 32;

/** A short status over the map. Without `icon`, it shows a spinner. */
export function MapHint({ text, icon }: { text: string; icon?: IconName }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <MapCapsule>
      {icon ? (
        <Icon name={icon} size={iconSizes.chip} />
      ) : (
        <ActivityIndicator color={colors.accent} />
      )}
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </MapCapsule>
  );
}

/** A small surface that lets gestures through to the map. */
export function MapCapsule({ children }: PropsWithChildren): ReactNode {
  return (
    <FloatingSurface radius={CAPSULE_HEIGHT / 2} style={styles.capsule}>
      {children}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: CAPSULE_HEIGHT,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
