import type { LaneKind } from '../api/lanes';
import type { LineEdge, MeasuredLine } from '../geometry/measuredLine';
import { findFollowedEdge } from './followedEdge';
import type { LaneEdge, LaneIndex } from './laneIndex';
import { findLaneOverlaps, type LaneOverlap } from './laneOverlaps';

export type SectionKind = LaneKind | 'noLane';

/** A maximal part of a route with one kind, by distance along the route. */
export interface LaneSection {
  kind: SectionKind;
  startM: number;
  endM: number;
}

export interface LaneShare {
  /** From 0 to 100, not rounded. */
  percent: number;
  /** In riding order; together they cover the route exactly once. */
  sections: LaneSection[];
}

/** Computes, without sampling, how much of `route` is within `LANE_MATCH_DISTANCE_M` of a lane. */
export function computeLaneShare(route: MeasuredLine, laneIndex: LaneIndex): LaneShare {
  const sections: LaneSection[] = [];
  let followed: LaneEdge | undefined;
  for (const edge of route.edges) {
    // Most edges continue along the lane of the edge before, and need no search.
    followed &&= findFollowedEdge(edge, [followed, followed.next, followed.previous]);
    const nearbyEdges = followed ? [] : laneIndex.findNearbyEdges(edge);
    followed ??= findFollowedEdge(edge, nearbyEdges);

    if (followed) extendSections(sections, followed.kind, edge.startDistanceM + edge.lengthM);
    else addSplitEdge(sections, edge, findLaneOverlaps(edge, nearbyEdges));
  }

  const laneLengthM = sections
    .filter(({ kind }) => kind !== 'noLane')
    .reduce((sumM, { startM, endM }) => sumM + endM - startM, 0);
  return { percent: route.lengthM > 0 ? (100 * laneLengthM) / route.lengthM : 0, sections };
}

function addSplitEdge(sections: LaneSection[], edge: LineEdge, overlaps: LaneOverlap[]): void {
  let offsetM = 0;
  while (offsetM < edge.lengthM) {
    const kind = findKind(overlaps, offsetM);
    offsetM = findNextBoundaryM(overlaps, offsetM, edge.lengthM);
    extendSections(sections, kind, edge.startDistanceM + offsetM);
  }
}

function findKind(overlaps: LaneOverlap[], offsetM: number): SectionKind {
  let best: LaneOverlap | undefined;
  for (const overlap of overlaps) {
    const containsOffset = overlap.startM <= offsetM && offsetM < overlap.endM;
    if (containsOffset && (!best || overlap.mismatch < best.mismatch)) best = overlap;
  }
  return best?.kind ?? 'noLane';
}

function findNextBoundaryM(overlaps: LaneOverlap[], offsetM: number, edgeLengthM: number): number {
  let boundaryM = edgeLengthM;
  for (const { startM, endM } of overlaps) {
    if (startM > offsetM && startM < boundaryM) boundaryM = startM;
    if (endM > offsetM && endM < boundaryM) boundaryM = endM;
  }
  return boundaryM;
}

function extendSections(sections: LaneSection[], kind: SectionKind, endM: number): void {
  const last = sections.at(-1);
  if (last?.kind === kind) last.endM = endM;
  else sections.push({ kind, startM: last?.endM ?? 0, endM });
}
