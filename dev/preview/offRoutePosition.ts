import type { MeasuredLine, Position } from '@pedalane/core';
import CheapRuler from 'cheap-ruler';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

const CANDIDATE_BEARINGS_DEG = range(0, 360, 5);

/**
 * Returns the position `distanceM` from `origin` that is farthest from `route`. A step at a right
 * angle is not enough: before a turn, it lands on the route's next leg.
 */
export function findOffRoutePosition(
  route: MeasuredLine,
  origin: Position,
  distanceM: number,
): Position {
  if (distanceM === 0) return origin;
  const ruler = new CheapRuler(origin.lat, 'meters');
  const routePoints = route.edges.flatMap(({ start, end }) => [start, end].map(convertToPoint));
  const candidates = CANDIDATE_BEARINGS_DEG.map((bearingDeg) =>
    ruler.destination(convertToPoint(origin), distanceM, bearingDeg),
  );
  const [lng, lat] =
    maxBy(candidates, (point) =>
      ruler.distance(point, ruler.pointOnLine(routePoints, point).point),
    ) ?? convertToPoint(origin);
  return { lat, lng };
}

function convertToPoint({ lat, lng }: Position): [lng: number, lat: number] {
  return [lng, lat];
}
