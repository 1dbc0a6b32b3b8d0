import { describe, expect, it } from 'vitest';

import { interpolatePosition, measureLine, sliceLine } from './measuredLine';
import { computeDistanceM, convertToCoordinate, offsetPosition } from './position';

const start = { lat: 49, lng: 8 };
const corner = offsetPosition(start, { northM: 100 });
const end = offsetPosition(corner, { eastM: 100 });
const line = measureLine([start, corner, corner, end].map(convertToCoordinate));

describe('measureLine', () => {
  it('sums the lengths of the edges', () => {
    expect(line.lengthM).toBeCloseTo(200);
  });

  it('creates no edge for a repeated vertex', () => {
    expect(line.edges).toHaveLength(2);
  });
});

describe('interpolatePosition', () => {
  it('returns a position inside an edge', () => {
    expect(computeDistanceM(corner, interpolatePosition(line, 130))).toBeCloseTo(30);
  });

  it('clamps a distance beyond the end', () => {
    expect(interpolatePosition(line, 500)).toEqual(end);
  });
});

describe('sliceLine', () => {
  it('keeps the vertices between the two distances', () => {
    expect(sliceLine(line, 50, 150)).toEqual([
      interpolatePosition(line, 50),
      corner,
      interpolatePosition(line, 150),
    ]);
  });
});
