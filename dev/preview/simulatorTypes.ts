import type { Position } from '@pedalane/core';

import type { PlatformStyle } from '@/constants/appTheme';
import type { LocationAccess } from '@/lib/device/location';

/** What the stand-in server tells the preview at start-up. */
export interface PreviewConfig {
  apiUrl: string;
  /** A position on a street of the imported region. */
  startPosition: Position;
}

/** The inputs of the simulated phone. */
export interface DeviceSettings {
  platformStyle: PlatformStyle;
  locationAccess: LocationAccess;
  isOnline: boolean;
  /** Without a signal, a ride receives no periodic fixes. */
  hasGpsSignal: boolean;
  accuracyM: number;
  /** The speed along the route during a ride. */
  speedMps: number;
}

/** What the app has asked of the simulated phone, oldest first. */
export interface DeviceLog {
  hapticCues: ('warning' | 'success')[];
  spokenTexts: string[];
  wakeLockCount: number;
  openSettingsCount: number;
}

/** The JSON value of the preview's `launch` query parameter. */
export interface LaunchOptions extends Partial<DeviceSettings> {
  position?: Position;
}
