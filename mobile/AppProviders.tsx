import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { StartupGate } from '@/components/StartupGate';
import { ApiProvider } from '@/contexts/ApiContext';
import { OutboxProvider } from '@/contexts/OutboxContext';
import { RoutePlanProvider } from '@/contexts/RoutePlanContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { SystemThemeProvider } from '@/contexts/AppThemeContext';
import type { Services } from '@/lib/device/services';
import { CrashScreen } from '@/screens/CrashScreen';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <SystemThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StartupGate>
                <ApiProvider>
                  <SessionProvider>
                    <OutboxProvider>
                      <RoutePlanProvider>{children}</RoutePlanProvider>
                    </OutboxProvider>
                  </SessionProvider>
                </ApiProvider>
              </StartupGate>
            </ErrorBoundary>
          </SystemThemeProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
