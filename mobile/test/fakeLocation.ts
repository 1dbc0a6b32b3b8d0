import type { Position } from '@pedalane/core';

import type { LocationAccess, LocationService, PositionFix } from '@/lib/device/location';
import { createEmitter } from '@/lib/emitter';

export interface FakeLocation extends LocationService {
  setAccess: (access: LocationAccess) => void;
  /** Reports a fix to every watcher. It is accurate to 5 m and current, unless `fix` says otherwise. */
  emitFix: (fix: Position & Partial<PositionFix>) => void;
  isTrackingRide: () => boolean;
}

export function createFakeLocation(openSettings: () => void): FakeLocation {
  const foregroundFixes = createEmitter<PositionFix>();
  const rideFixes = createEmitter<PositionFix>();
  let currentAccess: LocationAccess = 'precise';
  let lastFix: PositionFix | undefined;

  return {
    requestAccess: () => Promise.resolve(currentAccess),
    watchPosition: (onFix) => {
      if (lastFix) onFix(lastFix);
      return foregroundFixes.subscribe(onFix);
    },
    trackRide: rideFixes.subscribe,
    openSettings,
    setAccess: (access) => {
      currentAccess = access;
    },
    emitFix: (fix) => {
      lastFix = { timestampMs: Date.now(), accuracyM: 5, headingDeg: null, speedMps: null, ...fix };
      foregroundFixes.emit(lastFix);
      rideFixes.emit(lastFix);
    },
    isTrackingRide: () => rideFixes.getListenerCount() > 0,
  };
}
