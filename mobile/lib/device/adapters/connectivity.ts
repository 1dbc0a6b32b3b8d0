import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '@/lib/device/services';
import { createEmitter } from '@/lib/emitter';

export function createDeviceConnectivity(): ConnectivityService {
  const changes = createEmitter();
  let isOnline = true;

  // The reachability check polls a Google host. Our own requests show whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown.
    isOnline = isConnected !== false;
    changes.emit();
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
