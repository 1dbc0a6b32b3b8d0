import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { useStoredValue } from '@/contexts/LocalStoreContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import type { DistanceUnits } from '@/lib/format/distance';
import type { StoreEntry } from '@/lib/storage/localStore';

/** Null until the rider chooses. */
export const distanceUnitsEntry: StoreEntry<DistanceUnits | null> = {
  key: 'distanceUnits.v1',
  schema: z.enum(['km', 'mi']).nullable(),
  defaultValue: null,
};

/** Returns the rider's choice on this phone, else the account's, else the units of the region. */
export function useDistanceUnits(): DistanceUnits {
  const user = useSignedInUser();
  return useStoredValue(distanceUnitsEntry) ?? user?.units ?? getRegionUnits();
}

function getRegionUnits(): DistanceUnits {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}
