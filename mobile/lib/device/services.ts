import type { ComponentType } from 'react';

import type { PlatformStyle } from '@/constants/appTheme';
import type { Unsubscribe } from '@/lib/emitter';

import type { LocationService } from './location';
import type { MapViewProps } from './mapView';

export interface HapticsService {
  /** A cue that is strong enough to feel through a pocket or a handlebar mount. */
  playWarning: () => void;
  playSuccess: () => void;
}

export interface SpeechService {
  /** Replaces any utterance in progress. */
  speakText: (text: string) => void;
  stopSpeaking: () => void;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
}

/** Secure storage. A key holds only letters, digits, ".", "-" and "_". */
export interface TokenStore {
  readToken: (key: string) => Promise<string | null>;
  writeToken: (key: string, token: string) => Promise<void>;
}

export interface ConnectivityService {
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}

/** Everything that the app takes from the device. The entry point supplies it. */
export interface Services {
  apiUrl: string;
  platformStyle: PlatformStyle;
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  haptics: HapticsService;
  speech: SpeechService;
  keepAwake: KeepAwakeService;
  tokenStore: TokenStore;
  connectivity: ConnectivityService;
}
