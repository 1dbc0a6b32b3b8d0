import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { AppProviders } from '@/AppProviders';

import { createFakeServices, type FakeServices } from './fakeServices';

const phoneMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Launches the whole app. For a restart, call `screen.unmountAsync()` and pass the same services again. */
export async function renderApp(
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  await renderOnPhone(<App services={services} />);
  return services;
}

/** Renders one component that does not navigate. */
export async function renderWithProviders(
  element: ReactElement,
  services: FakeServices = createFakeServices(),
): Promise<void> {
  await renderOnPhone(<AppProviders services={services}>{element}</AppProviders>);
}

async function renderOnPhone(element: ReactElement): Promise<void> {
  await renderAsync(<SafeAreaProvider initialMetrics={phoneMetrics}>{element}</SafeAreaProvider>);
}
