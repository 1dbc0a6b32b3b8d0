import { MAX_SNAP_DISTANCE_M, type RouteRequest } from '@pedalane/core';

import { createCostingOptions } from './costModel';

export interface PathQuery extends Pick<RouteRequest, 'origin' | 'destination'> {
  /** From 0, which minimises time, to 1, which seeks lanes most strongly. */
  laneWeight: number;
  alternateCount?: number;
  /** Also considers ways beyond the nearest one, for an endpoint beside an isolated way. */
  hasWideSnapping?: boolean;
}

const WIDE_SNAPPING = { radius: 100, minimum_reachability: 500 };

export function createRouteRequest(query: PathQuery): object {
  return {
    locations: [query.origin, query.destination].map((endpoint) => ({
      ...createLocation(endpoint),
      ...(query.hasWideSnapping && WIDE_SNAPPING),
    })),
    costing: 'bicycle',
    costing_options: { bicycle: createCostingOptions(query.laneWeight) },
    alternates: query.alternateCount,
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
