import { createContext, useSyncExternalStore } from 'react';

import type { LocalStore, StoreEntry } from '@/lib/storage/localStore';

import { useRequiredContext } from './useRequiredContext';

export const LocalStoreContext = createContext<LocalStore | null>(null);

export function useLocalStore(): LocalStore {
  return useRequiredContext(LocalStoreContext);
}

/** Returns the value of `entry`, and renders again when it changes. */
export function useStoredValue<Value>(entry: StoreEntry<Value>): Value {
  const store = useLocalStore();
  return useSyncExternalStore(store.subscribe, () => store.getValue(entry));
}
