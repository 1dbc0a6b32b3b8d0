import { MAX_SNAP_DISTANCE_M, type RouteRequest } from '@pedalane/core';

import { createCostingOptions } from './costModel';
import { ENDPOINTS, type Endpoint, type Trip } from './types';

export interface PathQuery extends Trip {
  /** From 0, which minimises time, to 1, which seeks lanes most strongly. */
  laneWeight: number;
  /** The endpoints that may snap to a way beyond the nearest one, in case that one is isolated. */
  movableEndpoints?: Endpoint[];
}

/**
 * The nearest way, and the nearest one from which 10 nodes can be reached. Every search pays for
 * counting them, so the rare larger isolated network is left to `moveToConnectedWays`.
 */
const NARROW_SNAPPING = { radius: 0, minimum_reachability: 10 };
/** Every way in range. Valhalla charges for the distance to a way, and so prefers a near one. */
const WIDE_SNAPPING = { radius: MAX_SNAP_DISTANCE_M, minimum_reachability: 0 };

export function createRouteRequest(query: PathQuery): object {
  return {
    locations: ENDPOINTS.map((endpoint) => ({
      ...createLocation(query[endpoint]),
      ...(query.movableEndpoints?.includes(endpoint) ? WIDE_SNAPPING : NARROW_SNAPPING),
    })),
    costing: 'bicycle',
    costing_options: { bicycle: createCostingOptions(query.laneWeight) },
    directions_type: 'maneuvers',
  };
}

export function createLocation({ lat, lng, headingDeg }: RouteRequest['origin']): object {
  return {
    lat,
    lon: lng,
    heading: headingDeg === undefined ? undefined : Math.round(headingDeg),
    search_cutoff: MAX_SNAP_DISTANCE_M,
    // Stairs and ways to be walked have a lower road class than every rideable way.
    search_filter: { min_road_class: 'residential', exclude_ferry: true },
  };
}
