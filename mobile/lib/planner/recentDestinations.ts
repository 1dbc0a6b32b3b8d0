import { computeDistanceM } from '@pedalane/core';
import { z } from 'zod';

import type { StoreEntry } from '@/lib/storage/localStore';

import { placeSchema, type Place } from './place';

const MAX_RECENT_COUNT = 8;
const SAME_PLACE_DISTANCE_M = 100;

/** Newest first. */
export const recentDestinationsEntry: StoreEntry<Place[]> = {
  key: 'recentDestinations.v1',
  schema: z.array(placeSchema),
  defaultValue: [],
};

export function addRecentDestination(recentPlaces: Place[], destination: Place): Place[] {
  const otherPlaces = recentPlaces.filter(
    (place) =>
      place.label !== destination.label ||
      computeDistanceM(place, destination) > SAME_PLACE_DISTANCE_M,
  );
  return [destination, ...otherPlaces].slice(0, MAX_RECENT_COUNT);
}
