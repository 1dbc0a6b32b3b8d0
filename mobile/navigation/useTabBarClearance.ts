import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_ROW_HEIGHT } from '@/constants/layout';
import { useAppTheme } from '@/contexts/AppThemeContext';

/** Returns the distance from the top of the tab bar to the bottom of the screen, which it overlays. */
export function useTabBarClearance(): number {
  const { platformStyle } = useAppTheme();
  const insets = useSafeAreaInsets();
  if (platformStyle === 'android') return TAB_ROW_HEIGHT + insets.bottom;
  return TAB_ROW_HEIGHT + Math.max(insets.bottom - spacing.smd, spacing.md);
}
