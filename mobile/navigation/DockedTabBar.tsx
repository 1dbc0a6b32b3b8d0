import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { TAB_ROW_HEIGHT } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';

import { TabButton, type TabDescriptor } from './TabButton';
import { useTabBarClearance } from './useTabBarClearance';

const INDICATOR_HEIGHT = 32;
const INDICATOR_MARGIN = 3;

/** The Android tab bar, after Material 3's navigation bar. */
export function DockedTabBar({ tabs }: { tabs: TabDescriptor[] }): ReactNode {
  const styles = useStyles();
  const height = useTabBarClearance();
  return (
    <View role="tablist" style={[styles.bar, { height, paddingBottom: height - TAB_ROW_HEIGHT }]}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.label}
          tab={tab}
          iconAreaHeight={INDICATOR_HEIGHT + 2 * INDICATOR_MARGIN}
        >
          <SelectionIndicator isSelected={tab.isSelected} />
        </TabButton>
      ))}
    </View>
  );
}

function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const { springs } = useAppTheme();
  const growStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isSelected ? 1 : 0, springs.opacity),
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.5, springs.movement) }],
  }));
  return <Animated.View style={[styles.indicator, growStyle]} />;
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    backgroundColor: colors.tonalSurface,
  },
  indicator: {
    position: 'absolute',
    width: '100%',
    height: INDICATOR_HEIGHT,
    borderRadius: radii.capsule,
    backgroundColor: colors.tabIndicator,
  },
}));
