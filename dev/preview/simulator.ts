import type { Services } from '@/lib/device/services';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { createFakeConnectivity } from '@/test/fakeConnectivity';
import { createFakeLocation } from '@/test/fakeLocation';

import { findVisibleMap } from './map/mountedMaps';
import { PreviewMapView } from './map/PreviewMapView';
import { createSimulatedRider, type SimulatedRider } from './simulatedRider';
import type { DeviceLog, DeviceSettings, LaunchOptions, PreviewConfig } from './simulatorTypes';

type DeviceState = DeviceSettings & DeviceLog;

const INITIAL_STATE: DeviceState = {
  platformStyle: 'ios',
  locationAccess: 'precise',
  isOnline: true,
  hasGpsSignal: true,
  accuracyM: 5,
  speedMps: 0,
  hapticCues: [],
  spokenTexts: [],
  wakeLockCount: 0,
  openSettingsCount: 0,
};

/** The simulated phone. The preview's controls and the e2e fixtures drive it. */
export interface Simulator {
  services: Omit<Services, 'platformStyle'>;
  rider: SimulatedRider;
  getState: () => DeviceState;
  subscribe: (onChange: () => void) => Unsubscribe;
  updateSettings: (settings: Partial<DeviceSettings>) => void;
  leaveAndResumeApp: () => void;
  findVisibleMap: typeof findVisibleMap;
}

declare global {
  interface Window {
    simulator: Simulator;
  }
}

export function createSimulator(
  { apiUrl, startPosition }: PreviewConfig,
  { position = startPosition, ...initialSettings }: LaunchOptions,
): Simulator {
  let state = INITIAL_STATE;
  const changes = createEmitter();
  const connectivity = createFakeConnectivity();
  const location = createFakeLocation(() =>
    updateState({ openSettingsCount: state.openSettingsCount + 1 }),
  );

  function updateState(update: Partial<DeviceState>): void {
    state = { ...state, ...update };
    changes.emit();
  }

  function updateSettings(settings: Partial<DeviceSettings>): void {
    updateState(settings);
    if (settings.isOnline !== undefined) connectivity.setOnline(settings.isOnline);
    if (settings.locationAccess) {
      // A rider changes the access in the system settings, and then returns to the app.
      location.setAccess(settings.locationAccess);
      leaveAndResumeApp();
    }
  }

  updateSettings(initialSettings);
  return {
    services: {
      apiUrl,
      MapView: PreviewMapView,
      location,
      connectivity,
      haptics: {
        playWarning: () => updateState({ hapticCues: [...state.hapticCues, 'warning'] }),
        playSuccess: () => updateState({ hapticCues: [...state.hapticCues, 'success'] }),
      },
      speech: {
        speakText: (text) => updateState({ spokenTexts: [...state.spokenTexts, text] }),
        stopSpeaking: () => {},
      },
      keepAwake: {
        acquireWakeLock: () => {
          updateState({ wakeLockCount: state.wakeLockCount + 1 });
          return () => updateState({ wakeLockCount: state.wakeLockCount - 1 });
        },
      },
      // AsyncStorage uses localStorage. Tokens stay apart from it, as they do on a phone.
      tokenStore: {
        readToken: (key) => Promise.resolve(sessionStorage.getItem(key)),
        writeToken: (key, token) => Promise.resolve(sessionStorage.setItem(key, token)),
      },
    },
    rider: createSimulatedRider(location, position, () => state),
    getState: () => state,
    subscribe: changes.subscribe,
    updateSettings,
    leaveAndResumeApp,
    findVisibleMap,
  };
}

/** react-native-web derives `AppState` from `document.visibilityState`. */
function leaveAndResumeApp(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}
