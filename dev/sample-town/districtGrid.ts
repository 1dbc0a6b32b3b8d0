import type { Offset } from '@pedalane/server/test/osmFixture';
import range from 'lodash/range.js';

import {
  closeRing,
  computeAngleRad,
  computeCentroid,
  computeLengthM,
  computeNoise,
  createRectangle,
  findIntersections,
  interpolateOffset,
  listSegments,
  transformOffset,
  type Segment,
} from './geometry';
import type { District } from './layout';

export const BLOCK_DEPTH_M = 123;

const GRID_LINE_INDEXES = range(-20, 20);
const GRID_RADIUS_M = 3000;
const MIN_STREET_LENGTH_M = 150;

interface Grid {
  /** The centre of the middle block. */
  center: Offset;
  blockSizeM: Offset;
  angleRad: number;
}

export function createGridStreets(district: District): Segment[] {
  const { center, blockSizeM, angleRad } = createGrid(district);
  const edges = listSegments(closeRing(district.corners));
  const createLine = (start: Offset, end: Offset): Segment => [
    transformOffset(start, center, angleRad),
    transformOffset(end, center, angleRad),
  ];

  return GRID_LINE_INDEXES.flatMap((index) => {
    const [x, y] = [(index + 0.5) * blockSizeM[0], (index + 0.5) * blockSizeM[1]];
    return [
      createLine([-GRID_RADIUS_M, y], [GRID_RADIUS_M, y]),
      createLine([x, -GRID_RADIUS_M], [x, GRID_RADIUS_M]),
    ];
  })
    .map((line) => clipSegment(line, edges))
    .filter((segment) => computeLengthM(segment) > MIN_STREET_LENGTH_M);
}

export function createMiddleBlock(district: District): Offset[] {
  const { center, blockSizeM, angleRad } = createGrid(district);
  return createRectangle(center, blockSizeM, angleRad);
}

function createGrid({ corners }: District): Grid {
  const center = computeCentroid(corners);
  return {
    center,
    blockSizeM: [150 + 110 * computeNoise(center), BLOCK_DEPTH_M],
    angleRad: computeAngleRad(corners.slice(0, 2) as Segment),
  };
}

/** The result has length 0 when `segment` misses the convex polygon of `edges`. */
function clipSegment(segment: Segment, edges: Segment[]): Segment {
  const fractions = findIntersections(segment, edges);
  return [
    interpolateOffset(segment, fractions.at(0) ?? 0),
    interpolateOffset(segment, fractions.at(-1) ?? 0),
  ];
}
