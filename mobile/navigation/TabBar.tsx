import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import get from 'lodash/get';
import type { ReactNode } from 'react';

import { useAppTheme } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

import { CapsuleTabBar } from './CapsuleTabBar';
import { DockedTabBar } from './DockedTabBar';
import type { TabDescriptor } from './TabButton';

const tabAppearances = {
  Map: { labelKey: 'common.tabs.map', icon: 'map-outline', selectedIcon: 'map' },
  Planner: { labelKey: 'common.tabs.planner', icon: 'directions', selectedIcon: 'directions' },
  Profile: {
    labelKey: 'common.tabs.profile',
    icon: 'account-circle-outline',
    selectedIcon: 'account-circle',
  },
} as const;

/** A screen hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { platformStyle } = useAppTheme();
  const selectedRoute = state.routes[state.index];
  const tabBarStyle = selectedRoute && descriptors[selectedRoute.key]?.options.tabBarStyle;
  if (get(tabBarStyle, 'display') === 'none') return null;

  const tabs = state.routes.map((route): TabDescriptor => {
    const { labelKey, icon, selectedIcon } =
      tabAppearances[route.name as keyof typeof tabAppearances];
    const isSelected = route === selectedRoute;
    return {
      label: t(labelKey),
      icon: isSelected ? selectedIcon : icon,
      isSelected,
      onPress: () => navigation.navigate(route.name),
    };
  });

  return platformStyle === 'ios' ? <CapsuleTabBar tabs={tabs} /> : <DockedTabBar tabs={tabs} />;
}
