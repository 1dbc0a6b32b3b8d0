import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { GUTTER, spacing, TAB_ROW_HEIGHT } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';

import { TabButton, type TabDescriptor } from './TabButton';
import { useTabBarClearance } from './useTabBarClearance';

const BAR_PADDING = spacing.xs;
const ICON_AREA_HEIGHT = 28;

/** The iOS tab bar: a floating capsule with an indicator that slides to the selected tab. */
export function CapsuleTabBar({ tabs }: { tabs: TabDescriptor[] }): ReactNode {
  const styles = useStyles();
  const { springs } = useAppTheme();
  const bottom = useTabBarClearance() - TAB_ROW_HEIGHT;
  const tabWidth = (useSafeAreaFrame().width - 2 * (GUTTER + BAR_PADDING)) / tabs.length;
  const indicatorX = tabWidth * tabs.findIndex((tab) => tab.isSelected);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorX, springs.movement) }],
  }));

  return (
    // React Native gives iOS no trait for the roles `tablist` and `tab`.
    <FloatingSurface
      accessibilityRole="tabbar"
      radius={TAB_ROW_HEIGHT / 2}
      style={[styles.bar, { bottom }]}
    >
      <Animated.View style={[styles.indicator, { width: tabWidth }, slideStyle]} />
      {tabs.map((tab) => (
        <TabButton key={tab.label} tab={tab} iconAreaHeight={ICON_AREA_HEIGHT} />
      ))}
    </FloatingSurface>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    height: TAB_ROW_HEIGHT,
    flexDirection: 'row',
    padding: BAR_PADDING,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    left: BAR_PADDING,
    height: TAB_ROW_HEIGHT - 2 * BAR_PADDING,
    borderRadius: radii.capsule,
    backgroundColor: colors.tabIndicator,
  },
}));
