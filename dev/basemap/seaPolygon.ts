import type { MultiPolygon } from 'geojson';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';

import { computeBounds, type Vertex } from './bounds';

const SEA_RADIUS_DEG = 0.6;
const ARC_STEP_RAD = 0.1;
const FULL_TURN_RAD = 2 * Math.PI;

/**
 * OSM has no sea areas, only coastline ways with the water on their right, and an extract cuts
 * those off. This joins each cut end to the next cut start, clockwise on a circle around them.
 */
export function createSeaPolygon(coastlineWays: Vertex[][]): MultiPolygon | undefined {
  const [islands, coasts] = partition(joinLines(coastlineWays), isRing);
  if (coasts.length === 0) return undefined;

  const [west, south, east, north] = computeBounds(coasts.flat());
  const center: Vertex = [(west + east) / 2, (south + north) / 2];
  const starts = coasts.flatMap((coast) => coast.slice(0, 1));
  const ends = coasts.flatMap((coast) => coast.slice(-1));
  const arcs = ends.map((end) => {
    const nextStart = minBy(starts, (start) => computeSweepRad(center, end, start)) ?? end;
    return [end, ...createArc(center, end, nextStart), nextStart];
  });
  const outlines = joinLines([...coasts, ...arcs]);
  return { type: 'MultiPolygon', coordinates: outlines.map((outline) => [outline, ...islands]) };
}

/** Appends to each line the lines that continue it. */
function joinLines(lines: Vertex[][]): Vertex[][] {
  const linesByStart = new Map(lines.map((line) => [String(line[0]), [...line]]));
  for (const line of linesByStart.values()) {
    while (!isRing(line)) {
      const endKey = String(line.at(-1));
      const nextLine = linesByStart.get(endKey);
      if (!nextLine) break;
      line.push(...nextLine.slice(1));
      linesByStart.delete(endKey);
    }
  }
  return [...linesByStart.values()];
}

function isRing(line: Vertex[]): boolean {
  return String(line[0]) === String(line.at(-1));
}

function createArc(center: Vertex, from: Vertex, to: Vertex): Vertex[] {
  const startRad = computeAngleRad(center, from);
  const endRad = startRad - computeSweepRad(center, from, to);
  return [...range(startRad, endRad, -ARC_STEP_RAD), endRad].map((angleRad) => [
    center[0] + SEA_RADIUS_DEG * Math.cos(angleRad),
    center[1] + SEA_RADIUS_DEG * Math.sin(angleRad),
  ]);
}

/** Returns the clockwise angle from `from` to `to`, as seen from `center`. */
function computeSweepRad(center: Vertex, from: Vertex, to: Vertex): number {
  return (
    (computeAngleRad(center, from) - computeAngleRad(center, to) + FULL_TURN_RAD) % FULL_TURN_RAD
  );
}

function computeAngleRad(center: Vertex, [lng, lat]: Vertex): number {
  return Math.atan2(lat - center[1], lng - center[0]);
}
