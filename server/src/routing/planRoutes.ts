import {
  computeDistanceM,
  type NoRouteReason,
  type RouteRequest,
  type RouteResponse,
} from '@pedalane/core';

import type { ServerDependencies } from '../http/types';
import { isPositionCovered } from '../osm-import/coverage';
import { searchPaths } from './pathSearch';
import { selectPaths, selectProfilePath } from './pathSelection';
import { createRouteOption } from './routeOption';
import { dropCostlyHeading, moveToConnectedWays } from './tripAdjustment';
import { ENDPOINTS, type Trip } from './types';

type RoutingDependencies = Pick<ServerDependencies, 'database' | 'routingEngine'>;

const MIN_TRIP_DISTANCE_M = 10;

export async function planRoutes(
  dependencies: RoutingDependencies,
  { routingProfile, ...trip }: RouteRequest,
): Promise<RouteResponse> {
  const { routingEngine } = dependencies;
  if (computeDistanceM(trip.origin, trip.destination) < MIN_TRIP_DISTANCE_M)
    return { options: [], noRouteReason: 'sameOriginAndDestination' };

  let paths = await searchPaths(routingEngine, await dropCostlyHeading(routingEngine, trip));
  if (paths.length === 0) {
    const connectedTrip = await moveToConnectedWays(routingEngine, trip);
    if (connectedTrip) paths = await searchPaths(routingEngine, connectedTrip);
  }
  if (paths.length === 0)
    return { options: [], noRouteReason: await findNoRouteReason(dependencies, trip) };
  // Positions on opposite sides of a street snap to the same position.
  if (paths.some(({ distanceM }) => distanceM < MIN_TRIP_DISTANCE_M))
    return { options: [], noRouteReason: 'sameOriginAndDestination' };

  const selection = routingProfile ? selectProfilePath(paths, routingProfile) : selectPaths(paths);
  return { options: selection.map(createRouteOption) };
}

async function findNoRouteReason(
  { database, routingEngine }: RoutingDependencies,
  trip: Trip,
): Promise<NoRouteReason> {
  for (const endpoint of ENDPOINTS) {
    if (await routingEngine.isNearNetwork(trip[endpoint])) continue;
    const isCovered = await isPositionCovered(database, trip[endpoint]);
    return isCovered ? `${endpoint}FarFromNetwork` : `${endpoint}OutsideCoverage`;
  }
  return 'notConnected';
}
