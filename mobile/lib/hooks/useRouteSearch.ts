import type { NoRouteReason } from '@pedalane/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';

import { useHttpClient } from '@/contexts/ApiContext';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { useServices } from '@/contexts/ServicesContext';
import { fetchRoutes } from '@/lib/api/routes';
import { rankRoutes, type RankedRoute } from '@/lib/planner/rankRoutes';
import { resolveTrip, type Trip } from '@/lib/planner/resolveTrip';

import { useLaneShares } from './useLaneShares';

export interface FoundRoutes {
  status: 'found';
  trip: Trip;
  routes: RankedRoute[];
  selectedRoute: RankedRoute;
  isReloadingLanes: boolean;
  reloadLanes: () => void;
}

export interface FailedRouteSearch {
  status: 'failed';
  error?: Error;
  noRouteReason?: NoRouteReason;
}

export type RouteSearch = { status: 'idle' | 'searching' } | FailedRouteSearch | FoundRoutes;

/** Runs the plan's search. Each search has its own query, so a late response cannot replace a newer one. */
export function useRouteSearch(): RouteSearch {
  const client = useHttpClient();
  const { location } = useServices();
  const { origin, destination, searchId, selectedPolyline } = useRoutePlan().plan;

  const { data, error, isFetching } = useQuery({
    queryKey: ['routes', searchId],
    queryFn:
      searchId && origin && destination
        ? async ({ signal }) => {
            const trip = await resolveTrip(origin, destination, location);
            const request = mapValues(trip, ({ lat, lng }) => ({ lat, lng }));
            return { trip, ...(await fetchRoutes(client, request, signal)) };
          }
        : skipToken,
    staleTime: Infinity,
  });
  const laneShares = useLaneShares(data?.options.map(({ polyline }) => polyline) ?? []);
  const routes = useMemo(
    () => rankRoutes(data?.options ?? [], laneShares.data),
    [data, laneShares.data],
  );
  const selectedRoute =
    routes.find(({ option }) => option.polyline === selectedPolyline) ?? routes[0];

  if (error) return { status: 'failed', error };
  if (!data) return { status: isFetching ? 'searching' : 'idle' };
  if (!selectedRoute) return { status: 'failed', noRouteReason: data.noRouteReason };
  // Cards that appeared before their lane share would change order under the rider's finger.
  if (!laneShares.data && !laneShares.isFetched) return { status: 'searching' };
  return {
    status: 'found',
    trip: data.trip,
    routes,
    selectedRoute,
    isReloadingLanes: laneShares.isFetching,
    reloadLanes: () => void laneShares.refetch(),
  };
}
