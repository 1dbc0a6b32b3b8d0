import type { PointCategory } from '@pedalane/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { categoryIcons } from '@/constants/icons';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';

/** Room for the shadow, which also enlarges the touch target. */
const DISC_MARGIN = 6;
const BADGE_SIZE = 18;
const ICON_FRACTION = 0.41;

interface CategoryMarkerViewProps {
  category: PointCategory;
  size: number;
  badgeLabel?: string;
}

export function CategoryMarkerView({
  category,
  size,
  badgeLabel,
}: CategoryMarkerViewProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <MarkerDisc size={size} color={colors.category[category]}>
      <Icon name={categoryIcons[category]} size={Math.round(size * ICON_FRACTION)} color="onFill" />
      {badgeLabel !== undefined && (
        <View style={styles.badge}>
          <AppText variant="tabLabel" color="onFill" allowFontScaling={false}>
            {badgeLabel}
          </AppText>
        </View>
      )}
    </MarkerDisc>
  );
}

export function ClusterMarkerView({ label, size }: { label: string; size: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <MarkerDisc size={size} color={colors.accentFill}>
      <AppText variant="captionStrong" color="onFill" allowFontScaling={false}>
        {label}
      </AppText>
    </MarkerDisc>
  );
}

/** The shadow is part of the drawing, so that Android's bitmap of the marker includes it. */
function MarkerDisc({
  size,
  color,
  children,
}: PropsWithChildren<{ size: number; color: string }>): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const center = size / 2;
  const radius = center - DISC_MARGIN;
  return (
    <View>
      <Svg width={size} height={size}>
        <Circle cx={center} cy={center + 1} r={radius + 1.5} fill={colors.shadow} />
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill={color}
          stroke={colors.onFill}
          strokeWidth={2}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  content: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
  },
}));
