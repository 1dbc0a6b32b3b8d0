import {
  computeLaneShare,
  createLaneIndex,
  decodePolyline,
  measureLine,
  type LaneSegment,
  type LaneShare,
} from '@pedalane/core';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchCorridorLanes } from '@/lib/api/lanes';

export type LaneSharesByPolyline = ReadonlyMap<string, LaneShare>;

/** Loads the lanes along `polylines` in one request, and computes the lane share of each. */
export function useLaneShares(polylines: string[]): UseQueryResult<LaneSharesByPolyline> {
  const client = useHttpClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['laneShares', polylines],
    queryFn: async ({ signal }) =>
      computeLaneShares(polylines, await fetchCorridorLanes(client, polylines, signal)),
    // Ride view reuses the planner's result, so a ride that starts offline keeps its colours.
    initialData: () =>
      queryClient
        .getQueriesData<LaneSharesByPolyline>({ queryKey: ['laneShares'] })
        .map(([, shares]) => shares)
        .find((shares) => polylines.every((polyline) => shares?.has(polyline))),
    enabled: polylines.length > 0,
    staleTime: Infinity,
  });
}

/** Returns undefined while the lanes load, or if they failed to. Retries on reconnection. */
export function useLaneShare(polyline: string): LaneShare | undefined {
  return useLaneShares([polyline]).data?.get(polyline);
}

function computeLaneShares(polylines: string[], lanes: LaneSegment[]): LaneSharesByPolyline {
  const laneIndex = createLaneIndex(lanes);
  return new Map(
    polylines.map((polyline) => [
      polyline,
      computeLaneShare(measureLine(decodePolyline(polyline)), laneIndex),
    ]),
  );
}
