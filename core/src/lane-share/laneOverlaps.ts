import type { LaneKind } from '../api/lanes';
import type { LineEdge } from '../geometry/measuredLine';
import {
  computeMetersPerLngDegree,
  METERS_PER_LAT_DEGREE,
  type Position,
} from '../geometry/position';
import { LANE_MATCH_DISTANCE_M } from '../limits';
import type { LaneEdge } from './laneIndex';

const SQUARED_MATCH_DISTANCE = LANE_MATCH_DISTANCE_M ** 2;

/** The part of a route edge, in metres from its start, within the match distance of a lane edge. */
export interface LaneOverlap {
  kind: LaneKind;
  startM: number;
  endM: number;
  /** Lowest for the lane that the route follows; higher for one that crosses it or runs beside it. */
  mismatch: number;
}

/** Metres in the frame of a route edge: `x` runs along the edge and `y` across it. */
interface LocalVertex {
  x: number;
  y: number;
}

export function findLaneOverlaps(routeEdge: LineEdge, laneEdges: LaneEdge[]): LaneOverlap[] {
  const { start, end, lengthM } = routeEdge;
  const metersPerLngDegree = computeMetersPerLngDegree((start.lat + end.lat) / 2);
  const directionEast = ((end.lng - start.lng) * metersPerLngDegree) / lengthM;
  const directionNorth = ((end.lat - start.lat) * METERS_PER_LAT_DEGREE) / lengthM;

  function projectVertex(vertex: Position): LocalVertex {
    const northM = (vertex.lat - start.lat) * METERS_PER_LAT_DEGREE;
    const eastM = (vertex.lng - start.lng) * metersPerLngDegree;
    return {
      x: eastM * directionEast + northM * directionNorth,
      y: northM * directionEast - eastM * directionNorth,
    };
  }

  const overlaps: LaneOverlap[] = [];
  for (const laneEdge of laneEdges) {
    const from = projectVertex(laneEdge.start);
    const to = projectVertex(laneEdge.end);
    const gapM = Math.max(Math.min(from.y, to.y), -Math.max(from.y, to.y), 0);
    if (gapM >= LANE_MATCH_DISTANCE_M) continue;

    const startM = Math.max(0, findMatchLimit(from, to, -1));
    if (startM >= lengthM) continue;
    const endM = Math.min(lengthM, findMatchLimit(from, to, 1));
    if (startM >= endM) continue;

    const crossingSine = Math.abs(Math.sin(Math.atan2(to.y - from.y, to.x - from.x)));
    const mismatch = gapM + crossingSine * LANE_MATCH_DISTANCE_M;
    overlaps.push({ kind: laneEdge.kind, startM, endM, mismatch });
  }
  return overlaps;
}

/**
 * Returns the least (`direction` -1) or greatest (`direction` 1) x at which the x axis is within
 * the match distance of the lane edge. A circle of that radius, moved along the lane edge, reaches
 * farthest along the axis where its radius to the axis is perpendicular to the lane edge.
 */
function findMatchLimit(from: LocalVertex, to: LocalVertex, direction: -1 | 1): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  let fraction = direction * deltaX > 0 ? 1 : 0;
  if (deltaY !== 0) {
    const cosine = deltaX / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const farthestY = direction * Math.sign(deltaY) * cosine * LANE_MATCH_DISTANCE_M;
    fraction = Math.min(1, Math.max(0, (farthestY - from.y) / deltaY));
  }
  const centerY = from.y + fraction * deltaY;
  const halfChordM = Math.sqrt(Math.max(0, SQUARED_MATCH_DISTANCE - centerY * centerY));
  return from.x + fraction * deltaX + direction * halfChordM;
}
