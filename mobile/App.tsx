import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { Services } from '@/lib/device/services';
import { AppNavigator } from '@/navigation/AppNavigator';

import { AppProviders } from './AppProviders';

/** The whole app. The entry point supplies `services`, and the safe area's frame and insets. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <StatusBar />
      <AppNavigator />
    </AppProviders>
  );
}
