import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createHttpClient } from '@/lib/api/httpClient';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const HttpClientContext = createContext<AxiosInstance | null>(null);

export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [httpClient] = useState(() => createHttpClient(services));
  const [queryClient] = useState(createQueryClient);
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, []);

  return (
    <HttpClientContext value={httpClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </HttpClientContext>
  );
}

export function useHttpClient(): AxiosInstance {
  return useRequiredContext(HttpClientContext);
}

/** By default React Query pauses offline and retries, which would delay "No connection". */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
