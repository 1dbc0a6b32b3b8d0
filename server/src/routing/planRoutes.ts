import {
  computeDistanceM,
  interpolatePosition,
  type NoRouteReason,
  type RouteRequest,
  type RouteResponse,
} from '@pedalane/core';

import type { ServerDependencies } from '../http/types';
import { isPositionCovered } from '../osm-import/coverage';
import { searchPaths } from './pathSearch';
import { selectPaths, selectProfilePath } from './pathSelection';
import { createRouteOption } from './routeOption';
import type { RoutingEngine } from './routingEngine';
import type { Path } from './types';
import type { TripEndpoints } from './valhallaRequest';

type RoutingDependencies = Pick<ServerDependencies, 'database' | 'routingEngine'>;

const MIN_TRIP_DISTANCE_M = 10;
/** A rider would rather turn round than ride this much farther. */
const MAX_HEADING_DETOUR_M = 400;

export async function planRoutes(
  dependencies: RoutingDependencies,
  { routingProfile, ...trip }: RouteRequest,
): Promise<RouteResponse> {
  const { routingEngine } = dependencies;
  if (computeDistanceM(trip.origin, trip.destination) < MIN_TRIP_DISTANCE_M)
    return { options: [], noRouteReason: 'sameOriginAndDestination' };

  let paths = await searchPaths(routingEngine, await dropCostlyHeading(routingEngine, trip));
  if (paths.length === 0) paths = await searchFromConnectedWays(routingEngine, trip);
  if (paths.length === 0)
    return { options: [], noRouteReason: await findNoRouteReason(dependencies, trip) };
  // Positions on opposite sides of a street snap to the same position.
  if (paths.some(({ distanceM }) => distanceM < MIN_TRIP_DISTANCE_M))
    return { options: [], noRouteReason: 'sameOriginAndDestination' };

  const selection = routingProfile ? selectProfilePath(paths, routingProfile) : selectPaths(paths);
  return { options: selection.map(createRouteOption) };
}

/** Valhalla treats a heading as binding, however long the route becomes. */
async function dropCostlyHeading(
  engine: RoutingEngine,
  trip: TripEndpoints,
): Promise<TripEndpoints> {
  if (trip.origin.headingDeg === undefined) return trip;
  const [onward, direct] = await Promise.all(
    [trip, dropHeading(trip)].map((endpoints) => engine.findPath({ ...endpoints, laneWeight: 0 })),
  );
  const detourM = onward && direct ? onward.distanceM - direct.distanceM : Infinity;
  return detourM <= MAX_HEADING_DETOUR_M ? trip : dropHeading(trip);
}

function dropHeading({ origin: { lat, lng }, destination }: TripEndpoints): TripEndpoints {
  return { origin: { lat, lng }, destination };
}

/** Moves an endpoint whose nearest way is isolated to a connected way nearby, and searches again. */
async function searchFromConnectedWays(
  engine: RoutingEngine,
  trip: TripEndpoints,
): Promise<Path[]> {
  const path = await engine.findPath({
    ...dropHeading(trip),
    laneWeight: 0,
    hasWideSnapping: true,
  });
  if (!path || path.distanceM < MIN_TRIP_DISTANCE_M) return [];

  const origin = interpolatePosition(path.line, 0);
  const destination = interpolatePosition(path.line, path.line.lengthM);
  const gapM =
    computeDistanceM(trip.origin, origin) + computeDistanceM(trip.destination, destination);
  // A path that leaves more of the trip undone than it covers leads somewhere else.
  return gapM < path.distanceM ? searchPaths(engine, { origin, destination }) : [];
}

async function findNoRouteReason(
  { database, routingEngine }: RoutingDependencies,
  trip: TripEndpoints,
): Promise<NoRouteReason> {
  for (const endpoint of ['origin', 'destination'] as const) {
    if (await routingEngine.isNearNetwork(trip[endpoint])) continue;
    const isCovered = await isPositionCovered(database, trip[endpoint]);
    return isCovered ? `${endpoint}FarFromNetwork` : `${endpoint}OutsideCoverage`;
  }
  return 'notConnected';
}
