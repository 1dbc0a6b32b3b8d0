import type { LocationService } from '@/lib/device/location';
import type { Unsubscribe } from '@/lib/emitter';
import { t } from '@/lib/i18n';

import { isPlace, type Place, type Waypoint, type WaypointField } from './place';

export const FIRST_FIX_TIMEOUT_MS = 15_000;

export type Trip = Record<WaypointField, Place>;

export class LocationTimeoutError extends Error {}

/** Replaces the current location with the rider's position, waiting for a fix if there is none. */
export async function resolveTrip(
  origin: Waypoint,
  destination: Waypoint,
  location: LocationService,
): Promise<Trip> {
  if (isPlace(origin) && isPlace(destination)) return { origin, destination };
  const currentPlace = await readCurrentPlace(location);
  return {
    origin: isPlace(origin) ? origin : currentPlace,
    destination: isPlace(destination) ? destination : currentPlace,
  };
}

function readCurrentPlace(location: LocationService): Promise<Place> {
  let timer: ReturnType<typeof setTimeout>;
  let stopWatching: Unsubscribe;
  return new Promise<Place>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new LocationTimeoutError(`No position fix within ${FIRST_FIX_TIMEOUT_MS} ms`)),
      FIRST_FIX_TIMEOUT_MS,
    );
    stopWatching = location.watchPosition(({ lat, lng }) =>
      resolve({ lat, lng, label: t('planner.currentLocation') }),
    );
  }).finally(() => {
    clearTimeout(timer);
    stopWatching();
  });
}
