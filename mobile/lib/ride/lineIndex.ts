import {
  computeMetersPerLngDegree,
  METERS_PER_LAT_DEGREE,
  type LineEdge,
  type MeasuredLine,
  type Position,
} from '@pedalane/core';
import Flatbush from 'flatbush';

/** Smaller than the default, which suits queries that return only a few edges. */
const TREE_NODE_SIZE = 4;
const NEIGHBOR_LIMIT_FACTOR = 16;

/** An R-tree over the edges of a line, so that a query costs O(log n). */
export interface LineIndex {
  edges: LineEdge[];
  /** Its coordinates are metres east and north. */
  tree: Flatbush;
  metersPerLngDegree: number;
}

/** A point of the line that is locally nearest to a position. */
export interface Projection {
  /** Distance from the start of the line to the point. */
  alongM: number;
  /** Distance from the point to the position. */
  offsetM: number;
}

/** `line` must have at least one edge. */
export function createLineIndex({ edges }: MeasuredLine): LineIndex {
  const metersPerLngDegree = computeMetersPerLngDegree(edges[0]?.start.lat ?? 0);
  const tree = new Flatbush(edges.length, TREE_NODE_SIZE);
  for (const { start, end } of edges) {
    tree.add(
      Math.min(start.lng, end.lng) * metersPerLngDegree,
      Math.min(start.lat, end.lat) * METERS_PER_LAT_DEGREE,
      Math.max(start.lng, end.lng) * metersPerLngDegree,
      Math.max(start.lat, end.lat) * METERS_PER_LAT_DEGREE,
    );
  }
  tree.finish();
  return { edges, tree, metersPerLngDegree };
}

/** Returns a projection for each time that the line passes within `radiusM`, in line order. */
export function findProjections(
  { edges, tree, metersPerLngDegree }: LineIndex,
  position: Position,
  radiusM: number,
): Projection[] {
  const x = position.lng * metersPerLngDegree;
  const y = position.lat * METERS_PER_LAT_DEGREE;
  const radiusX = (radiusM * metersPerLngDegree) / computeMetersPerLngDegree(position.lat);
  const edgeIndexes = tree.search(x - radiusX, y - radiusM, x + radiusX, y + radiusM);
  const projectOntoEdge = createProjector(position);

  const projections: Projection[] = [];
  let isApproaching = true;
  let previousIndex = -1;
  for (const index of edgeIndexes.sort((left, right) => left - right)) {
    const { fraction, alongM, offsetM } = projectOntoEdge(edges[index] as LineEdge);
    if (index !== previousIndex + 1 || fraction > 0) isApproaching = true;
    // The distance to `position` has a minimum wherever the line stops approaching it.
    if (isApproaching && (fraction < 1 || index === edges.length - 1)) {
      if (offsetM <= radiusM) projections.push({ alongM, offsetM });
      isApproaching = false;
    }
    previousIndex = index;
  }
  return projections;
}

export function computeDistanceToLineM(
  { edges, tree, metersPerLngDegree }: LineIndex,
  position: Position,
): number {
  const x = position.lng * metersPerLngDegree;
  const y = position.lat * METERS_PER_LAT_DEGREE;
  const projectOntoEdge = createProjector(position);
  const computeOffsetM = (index: number): number =>
    projectOntoEdge(edges[index] as LineEdge).offsetM;

  // The tree ranks bounding boxes, so the nearest edge is known only once no nearer box is left.
  let distanceM = Infinity;
  for (let limit = 1; ; limit *= NEIGHBOR_LIMIT_FACTOR) {
    const edgeIndexes = tree.neighbors(x, y, limit, distanceM);
    distanceM = Math.min(distanceM, ...edgeIndexes.map(computeOffsetM));
    if (edgeIndexes.length < limit) return distanceM;
  }
}

/** Works in a plane around `position`. `fraction` is 0 at the edge's start and 1 at its end. */
function createProjector(
  position: Position,
): (edge: LineEdge) => Projection & { fraction: number } {
  const metersPerLngDegree = computeMetersPerLngDegree(position.lat);
  return ({ start, end, startDistanceM, lengthM }) => {
    const edgeX = (end.lng - start.lng) * metersPerLngDegree;
    const edgeY = (end.lat - start.lat) * METERS_PER_LAT_DEGREE;
    const x = (position.lng - start.lng) * metersPerLngDegree;
    const y = (position.lat - start.lat) * METERS_PER_LAT_DEGREE;
    const lineFraction = (x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    const fraction = Math.min(1, Math.max(0, lineFraction));
    return {
      fraction,
      alongM: startDistanceM + fraction * lengthM,
      offsetM: Math.hypot(x - fraction * edgeX, y - fraction * edgeY),
    };
  };
}
