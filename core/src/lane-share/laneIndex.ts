import Flatbush from 'flatbush';

import type { LaneKind, LaneSegment } from '../api/lanes';
import type { BoundingBox } from '../geometry/boundingBox';
import type { Coordinate } from '../geometry/position';

export interface LaneEdge {
  kind: LaneKind;
  start: Coordinate;
  end: Coordinate;
}

export interface LaneIndex {
  findEdges: (box: BoundingBox) => LaneEdge[];
}

/** Indexes `lanes` once, for all the routes of a search. */
export function createLaneIndex(lanes: Pick<LaneSegment, 'kind' | 'coords'>[]): LaneIndex {
  const edges: LaneEdge[] = [];
  for (const { kind, coords } of lanes) {
    let start: Coordinate | undefined;
    for (const end of coords) {
      if (start) edges.push({ kind, start, end });
      start = end;
    }
  }
  // Flatbush rejects an item count of 0.
  if (edges.length === 0) return { findEdges: () => [] };

  const tree = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    tree.add(
      Math.min(start[1], end[1]),
      Math.min(start[0], end[0]),
      Math.max(start[1], end[1]),
      Math.max(start[0], end[0]),
    );
  }
  tree.finish();

  return {
    findEdges: ({ west, south, east, north }) =>
      tree.search(west, south, east, north).flatMap((index) => edges[index] ?? []),
  };
}
