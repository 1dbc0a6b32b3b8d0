import type { Position } from '@pedalane/core';

import type { Unsubscribe } from '@/lib/emitter';

export interface PositionFix extends Position {
  timestampMs: number;
  accuracyM: number | null;
  headingDeg: number | null;
  speedMps: number | null;
}

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'switchedOff';

export interface LocationService {
  /** Returns the current access. After the rider has answered, prompts at most once a launch. */
  requestAccess: () => Promise<LocationAccess>;
  /** Reports fixes while the app is in the foreground, starting with a recent one if there is any. */
  watchPosition: (onFix: (fix: PositionFix) => void) => Unsubscribe;
  /** Reports a fix about every second, also while the screen is locked. */
  trackRide: (onFix: (fix: PositionFix) => void) => Unsubscribe;
  /** Opens the system settings where the rider can change the access. */
  openSettings: () => void;
}

export function providesPosition(access: LocationAccess | undefined): boolean {
  return access === 'precise' || access === 'approximate';
}
