import {
  computeBearingDeg,
  computeTurnAngleDeg,
  convertToPosition,
  type Coordinate,
} from '@pedalane/core';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

export interface Line {
  id: string;
  coords: Coordinate[];
}

/** A line as seen from one of its ends. */
interface LineEnd {
  line: Line;
  /** The line's vertices, starting at this end. */
  coords: Coordinate[];
  opposite?: LineEnd;
  /** The end of the line that continues this one across the junction. */
  partner?: LineEnd;
}

/** Joins lines that share an end into chains. At a junction, the straightest pair is joined first. */
export function joinLines(lines: Line[]): Line[] {
  const ends = lines.flatMap(createEnds);
  const junctions = groupBy(ends, ({ coords }) => coords[0]?.join());
  Object.values(junctions).forEach(pairEnds);

  // A chain starts at a free end. What remains after those chains is rings.
  const startEnds = [...ends.filter(({ partner }) => !partner), ...ends];
  const visitedLines = new Set<Line>();
  const chains: Line[] = [];
  for (const startEnd of startEnds) {
    if (!visitedLines.has(startEnd.line)) chains.push(traceChain(startEnd, visitedLines));
  }
  return chains;
}

function createEnds(line: Line): LineEnd[] {
  const first: LineEnd = { line, coords: line.coords };
  first.opposite = { line, coords: line.coords.toReversed(), opposite: first };
  return [first, first.opposite];
}

function pairEnds(ends: LineEnd[]): void {
  const pairs = ends.flatMap((from, index) => ends.slice(index + 1).map((to) => ({ from, to })));
  const straightestFirst = sortBy(
    pairs,
    ({ from, to }) =>
      -Math.abs(computeTurnAngleDeg(computeEndBearingDeg(from), computeEndBearingDeg(to))),
  );
  for (const { from, to } of straightestFirst) {
    if (from.partner || to.partner) continue;
    from.partner = to;
    to.partner = from;
  }
}

function computeEndBearingDeg({ coords: [first, second] }: LineEnd): number {
  return first && second
    ? computeBearingDeg(convertToPosition(first), convertToPosition(second))
    : 0;
}

function traceChain(startEnd: LineEnd, visitedLines: Set<Line>): Line {
  const coords = startEnd.coords.slice(0, 1);
  let end: LineEnd | undefined = startEnd;
  while (end && !visitedLines.has(end.line)) {
    visitedLines.add(end.line);
    coords.push(...end.coords.slice(1));
    end = end.opposite?.partner;
  }
  return { id: startEnd.line.id, coords };
}
