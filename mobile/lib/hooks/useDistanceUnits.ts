import { unitsSchema, type Units } from '@pedalane/core';
import { getLocales } from 'expo-localization';

import { useStoredValue } from '@/contexts/LocalStoreContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import type { StoreEntry } from '@/lib/storage/localStore';

/** Null until the rider chooses. */
export const distanceUnitsEntry: StoreEntry<Units | null> = {
  key: 'distanceUnits.v1',
  schema: unitsSchema.nullable(),
  defaultValue: null,
};

/** Returns the rider's choice on this phone, else the account's, else the units of the region. */
export function useDistanceUnits(): Units {
  const user = useSignedInUser();
  return useStoredValue(distanceUnitsEntry) ?? user?.units ?? getRegionUnits();
}

function getRegionUnits(): Units {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}
