import { computeDistanceM, convertToPosition, type Coordinate, type Position } from './position';

export interface LineEdge {
  start: Position;
  end: Position;
  /** Distance along the line from its first vertex to `start`. */
  startDistanceM: number;
  /** Always positive: a repeated vertex gives no edge. */
  lengthM: number;
}

/** A line that can be addressed by the distance along it. */
export interface MeasuredLine {
  edges: LineEdge[];
  lengthM: number;
}

export function measureLine(coords: Coordinate[]): MeasuredLine {
  const line: MeasuredLine = { edges: [], lengthM: 0 };
  let start: Position | undefined;
  for (const end of coords.map(convertToPosition)) {
    const lengthM = start ? computeDistanceM(start, end) : 0;
    if (start && lengthM > 0) {
      line.edges.push({ start, end, startDistanceM: line.lengthM, lengthM });
    }
    line.lengthM += lengthM;
    start = end;
  }
  return line;
}

/** Returns the index of the edge that contains `distanceM`, clamped to the line. O(log n). */
export function findEdgeIndex({ edges }: MeasuredLine, distanceM: number): number {
  let low = 0;
  let high = edges.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getEdge(edges, middle).startDistanceM <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function findEdge(line: MeasuredLine, distanceM: number): LineEdge {
  return getEdge(line.edges, findEdgeIndex(line, distanceM));
}

/** Returns the position at `distanceM` along `line`, clamped to its ends. */
export function interpolatePosition(line: MeasuredLine, distanceM: number): Position {
  const { start, end, startDistanceM, lengthM } = findEdge(line, distanceM);
  const fraction = Math.min(1, Math.max(0, (distanceM - startDistanceM) / lengthM));
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** Returns the vertices of the part of `line` between two distances along it. */
export function sliceLine(line: MeasuredLine, startM: number, endM: number): Position[] {
  const innerVertices = line.edges
    .slice(findEdgeIndex(line, startM), findEdgeIndex(line, endM))
    .map((edge) => edge.end);
  return [interpolatePosition(line, startM), ...innerVertices, interpolatePosition(line, endM)];
}

function getEdge(edges: LineEdge[], index: number): LineEdge {
  const edge = edges[index];
  if (!edge) throw new RangeError(`index ${index} is outside a line of ${edges.length} edges`);
  return edge;
}
