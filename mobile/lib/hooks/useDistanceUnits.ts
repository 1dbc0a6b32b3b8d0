import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { useStoredValue } from '@/contexts/LocalStoreContext';
import type { DistanceUnits } from '@/lib/format/distance';
import type { StoreEntry } from '@/lib/storage/localStore';

/** Null until the rider chooses. */
export const distanceUnitsEntry: StoreEntry<DistanceUnits | null> = {
  key: 'distanceUnits.v1',
  schema: z.enum(['km', 'mi']).nullable(),
  defaultValue: null,
};

/** Returns the rider's choice, or the units of the phone's region. */
export function useDistanceUnits(): DistanceUnits {
  return useStoredValue(distanceUnitsEntry) ?? getRegionUnits();
}

function getRegionUnits(): DistanceUnits {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}
