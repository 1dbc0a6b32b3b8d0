import { computeDistanceM, interpolatePosition } from '@pedalane/core';
import compact from 'lodash/compact.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';

import type { RoutingEngine } from './routingEngine';
import { ENDPOINTS, type Endpoint, type Path, type Trip } from './types';

/** A rider would rather turn round than ride this much farther. */
const MAX_HEADING_DETOUR_M = 400;
const ENDPOINT_COMBINATIONS: Endpoint[][] = [
  ['origin'],
  ['destination'],
  ['origin', 'destination'],
];

/** Valhalla treats a heading as binding, however long the route becomes. */
export async function dropCostlyHeading(engine: RoutingEngine, trip: Trip): Promise<Trip> {
  if (trip.origin.headingDeg === undefined) return trip;
  const [onward, direct] = await Promise.all([
    engine.findPath({ ...trip, laneWeight: 0 }),
    engine.findPath({ ...dropHeading(trip), laneWeight: 0 }),
  ]);
  const detourM = onward && direct ? onward.distanceM - direct.distanceM : Infinity;
  return detourM <= MAX_HEADING_DETOUR_M ? trip : dropHeading(trip);
}

/** Moves an endpoint beside an isolated way to a connected one. Returns undefined if none is near. */
export async function moveToConnectedWays(
  engine: RoutingEngine,
  trip: Trip,
): Promise<Trip | undefined> {
  const paths = await Promise.all(
    ENDPOINT_COMBINATIONS.map((movableEndpoints) =>
      engine.findPath({ ...dropHeading(trip), laneWeight: 0, movableEndpoints }),
    ),
  );
  // A path that leaves more of the trip undone than it covers leads somewhere else.
  const usablePaths = compact(paths).filter(
    (path) => path.distanceM > 0 && computeGapM(path, trip) < path.distanceM,
  );
  const closestPath = minBy(usablePaths, (path) => computeGapM(path, trip));
  return closestPath && getPathEndpoints(closestPath);
}

function dropHeading({ origin: { lat, lng }, destination }: Trip): Trip {
  return { origin: { lat, lng }, destination };
}

/** Returns the summed distance from the endpoints of `trip` to those of `path`. */
function computeGapM(path: Path, trip: Trip): number {
  const pathEndpoints = getPathEndpoints(path);
  return sumBy(ENDPOINTS, (endpoint) => computeDistanceM(trip[endpoint], pathEndpoints[endpoint]));
}

function getPathEndpoints({ line }: Path): Trip {
  return {
    origin: interpolatePosition(line, 0),
    destination: interpolatePosition(line, line.lengthM),
  };
}
