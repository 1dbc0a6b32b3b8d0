import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { SessionExpiryHandler } from '@/components/account/SessionExpiryHandler';
import { ResumeRideOffer } from '@/components/ride/ResumeRideOffer';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { MapScreen } from '@/screens/MapScreen';
import { PlannerScreen } from '@/screens/PlannerScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';

import { accountScreens } from './accountScreens';
import { moderationScreens } from './moderationScreens';
import { plannerScreens } from './plannerScreens';
import { rideScreens } from './rideScreens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  layout: ({ children }) => (
    <>
      {children}
      <ResumeRideOffer />
      <SessionExpiryHandler />
    </>
  ),
  screenOptions: { headerShown: false },
  screens: { Map: MapScreen, Planner: PlannerScreen, Profile: ProfileScreen },
});

const RootStack = createNativeStackNavigator({
  // By default iOS 26 goes back on a swipe anywhere, which competes with a pan of a screen's map.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: { Tabs, ...plannerScreens, ...rideScreens, ...accountScreens, ...moderationScreens },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function AppNavigator(): ReactNode {
  const { colors, colorScheme } = useAppTheme();
  return (
    <Navigation
      theme={{
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
    />
  );
}
