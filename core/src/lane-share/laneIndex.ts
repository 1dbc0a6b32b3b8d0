import Flatbush from 'flatbush';

import type { LaneKind, LaneSegment } from '../api/lanes';
import type { LineEdge } from '../geometry/measuredLine';
import {
  computeMetersPerLngDegree,
  convertToPosition,
  METERS_PER_LAT_DEGREE,
  type Position,
} from '../geometry/position';
import { LANE_MATCH_DISTANCE_M } from '../limits';

/** Half of Flatbush's default, which suits an interpreter: Hermes has no JIT. */
const TREE_NODE_SIZE = 8;

export interface LaneEdge {
  kind: LaneKind;
  start: Position;
  end: Position;
  /** The adjacent edges of the same lane segment. */
  previous: LaneEdge | undefined;
  next: LaneEdge | undefined;
}

export interface LaneIndex {
  /** Returns every lane edge within `LANE_MATCH_DISTANCE_M` of `routeEdge`, and some beyond it. */
  findNearbyEdges: (routeEdge: LineEdge) => LaneEdge[];
}

type LaneGeometry = Pick<LaneSegment, 'kind' | 'coords'>;

/** Indexes `lanes` once, for all the routes of a search. */
export function createLaneIndex(lanes: LaneGeometry[]): LaneIndex {
  const edges = lanes.flatMap(splitIntoEdges);
  // Flatbush rejects an item count of 0.
  if (edges.length === 0) return { findNearbyEdges: () => [] };

  const tree = new Flatbush(edges.length, TREE_NODE_SIZE);
  const latMargin = LANE_MATCH_DISTANCE_M / METERS_PER_LAT_DEGREE;
  for (const { start, end } of edges) {
    const lngMargin = LANE_MATCH_DISTANCE_M / computeMetersPerLngDegree(start.lat);
    tree.add(
      Math.min(start.lng, end.lng) - lngMargin,
      Math.min(start.lat, end.lat) - latMargin,
      Math.max(start.lng, end.lng) + lngMargin,
      Math.max(start.lat, end.lat) + latMargin,
    );
  }
  tree.finish();

  return {
    findNearbyEdges: ({ start, end }) =>
      tree
        .search(
          Math.min(start.lng, end.lng),
          Math.min(start.lat, end.lat),
          Math.max(start.lng, end.lng),
          Math.max(start.lat, end.lat),
        )
        .map((index) => edges[index] as LaneEdge),
  };
}

function splitIntoEdges({ kind, coords }: LaneGeometry): LaneEdge[] {
  const edges: LaneEdge[] = [];
  let start: Position | undefined;
  for (const end of coords.map(convertToPosition)) {
    if (start) {
      const edge: LaneEdge = { kind, start, end, previous: edges.at(-1), next: undefined };
      if (edge.previous) edge.previous.next = edge;
      edges.push(edge);
    }
    start = end;
  }
  return edges;
}
