import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { fontAssets } from '@/constants/typography';
import { LocalStoreContext } from '@/contexts/LocalStoreContext';
import { openLocalStore, type LocalStore } from '@/lib/storage/localStore';

/** Loads the stored data and the fonts behind the splash screen, then renders `children`. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [store, setStore] = useState<LocalStore | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    // A marker that is drawn before the icon font has loaded stays blank.
    Promise.all([openLocalStore(), Font.loadAsync(fontAssets), MaterialCommunityIcons.loadFont()])
      .then(([openedStore]) => setStore(openedStore))
      .catch(showBoundary)
      .finally(SplashScreen.hide);
  }, [showBoundary]);

  return store && <LocalStoreContext value={store}>{children}</LocalStoreContext>;
}
