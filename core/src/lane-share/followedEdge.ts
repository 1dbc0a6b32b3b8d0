import type { LineEdge } from '../geometry/measuredLine';
import {
  computeMetersPerLngDegree,
  METERS_PER_LAT_DEGREE,
  type Position,
} from '../geometry/position';
import type { LaneEdge } from './laneIndex';

/** Allows for the rounding of a polyline and the simplification of a lane. */
const MAX_OFFSET_M = 3;

/** Returns a lane edge on which the whole of `routeEdge` lies, if `candidates` has one. */
export function findFollowedEdge(
  { start, end }: LineEdge,
  candidates: (LaneEdge | undefined)[],
): LaneEdge | undefined {
  const metersPerLngDegree = computeMetersPerLngDegree(start.lat);
  return candidates.find(
    (edge) =>
      edge && isOnEdge(end, edge, metersPerLngDegree) && isOnEdge(start, edge, metersPerLngDegree),
  );
}

function isOnEdge(
  position: Position,
  { start, end }: LaneEdge,
  metersPerLngDegree: number,
): boolean {
  const edgeX = (end.lng - start.lng) * metersPerLngDegree;
  const edgeY = (end.lat - start.lat) * METERS_PER_LAT_DEGREE;
  const x = (position.lng - start.lng) * metersPerLngDegree;
  const y = (position.lat - start.lat) * METERS_PER_LAT_DEGREE;
  // NaN for an edge of length 0, which then fails the comparison.
  const projection = (x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY);
  const fraction = Math.min(1, Math.max(0, projection));
  const offsetX = x - fraction * edgeX;
  const offsetY = y - fraction * edgeY;
  return offsetX * offsetX + offsetY * offsetY <= MAX_OFFSET_M * MAX_OFFSET_M;
}
