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

type RoutingDependencies = Pick<ServerDependencies, 'database' | 'routingEngine'>;

const MIN_TRIP_DISTANCE_M = 10;

export async function planRoutes(
  dependencies: RoutingDependencies,
  request: RouteRequest,
): Promise<RouteResponse> {
  const { routingEngine } = dependencies;
  if (computeDistanceM(request.origin, request.destination) < MIN_TRIP_DISTANCE_M)
    return { options: [], noRouteReason: 'sameOriginAndDestination' };

  let paths = await searchPaths(routingEngine, request);
  if (paths.length === 0) paths = await searchFromConnectedWays(routingEngine, request);
  if (paths.length === 0)
    return { options: [], noRouteReason: await findNoRouteReason(dependencies, request) };

  // Positions on opposite sides of a street snap to the same spot.
  if (paths.some(({ distanceM }) => distanceM < MIN_TRIP_DISTANCE_M))
    return { options: [], noRouteReason: 'sameOriginAndDestination' };

  const { routingProfile } = request;
  const selection = routingProfile ? selectProfilePath(paths, routingProfile) : selectPaths(paths);
  return { options: selection.map(createRouteOption) };
}

/** Moves an endpoint whose nearest way is isolated to a connected way nearby, and searches again. */
async function searchFromConnectedWays(
  engine: RoutingEngine,
  request: RouteRequest,
): Promise<Path[]> {
  const path = await engine.findPath({
    origin: { ...request.origin, headingDeg: undefined },
    destination: request.destination,
    laneWeight: 0,
    hasWideSnapping: true,
  });
  if (!path || path.distanceM < MIN_TRIP_DISTANCE_M) return [];

  const { line } = path;
  return searchPaths(engine, {
    origin: interpolatePosition(line, 0),
    destination: interpolatePosition(line, line.lengthM),
  });
}

async function findNoRouteReason(
  { database, routingEngine }: RoutingDependencies,
  request: RouteRequest,
): Promise<NoRouteReason> {
  for (const endpoint of ['origin', 'destination'] as const) {
    if (await routingEngine.isNearNetwork(request[endpoint])) continue;
    const isCovered = await isPositionCovered(database, request[endpoint]);
    return isCovered ? `${endpoint}FarFromNetwork` : `${endpoint}OutsideCoverage`;
  }
  return 'notConnected';
}
