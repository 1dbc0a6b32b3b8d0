import noop from 'lodash/noop';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { z } from 'zod';

import { useHttpClient } from '@/contexts/ApiContext';
import { useLocalStore, useStoredValue } from '@/contexts/LocalStoreContext';
import { useServices } from '@/contexts/ServicesContext';
import { fetchRoutes } from '@/lib/api/routes';
import { providesPosition, type LocationAccess } from '@/lib/device/location';
import { ridePlanSchema, type RidePlan } from '@/lib/ride/ridePlan';
import { createRideSession, type RideSession } from '@/lib/ride/rideSession';
import type { RideState } from '@/lib/ride/rideState';
import { hasWeakSignal } from '@/lib/ride/selectors';
import type { StoreEntry } from '@/lib/storage/localStore';

import { useDistanceUnits } from './useDistanceUnits';
import { useLocationAccess } from './useLocationAccess';

const ACCESS_POLL_INTERVAL_MS = 3000;

/** Set from the start of a ride until End or arrival. */
export const activeRideEntry: StoreEntry<RidePlan | null> = {
  key: 'activeRide.v1',
  schema: ridePlanSchema.nullable(),
  defaultValue: null,
};

export const voiceMutedEntry: StoreEntry<boolean> = {
  key: 'voiceMuted.v1',
  schema: z.boolean(),
  defaultValue: false,
};

export interface RunningRide {
  session: RideSession;
  state: RideState;
  access: LocationAccess | undefined;
}

/** Guides the rider along `plan` for as long as the calling component is mounted. */
export function useRideSession(plan: RidePlan): RunningRide {
  const services = useServices();
  const client = useHttpClient();
  const store = useLocalStore();
  const [session] = useState(() =>
    createRideSession(plan, {
      services,
      fetchRoutes: (request) => fetchRoutes(client, request),
      // Full storage costs only the offer to resume, and must not interrupt the guidance.
      savePlan: (savedPlan) => void store.updateValue(activeRideEntry, () => savedPlan).catch(noop),
    }),
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);

  const units = useDistanceUnits();
  const isMuted = useStoredValue(voiceMutedEntry);
  useEffect(() => session.configureVoice({ units, isMuted }), [session, units, isMuted]);

  // Android's quick settings switch location off and on while the app stays in the foreground.
  const access = useLocationAccess(hasWeakSignal(state) ? ACCESS_POLL_INTERVAL_MS : undefined);
  useEffect(() => {
    session.startGuidance(providesPosition(access));
    return session.stopGuidance;
  }, [session, access]);

  return { session, state, access };
}
