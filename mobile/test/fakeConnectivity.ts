import type { ConnectivityService } from '@/lib/device/services';
import { createEmitter } from '@/lib/emitter';

export interface FakeConnectivity extends ConnectivityService {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline: (value) => {
      isOnline = value;
      changes.emit();
    },
  };
}
