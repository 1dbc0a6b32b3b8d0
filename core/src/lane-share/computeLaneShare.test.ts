import { describe, expect, it } from 'vitest';

import { measureLine } from '../geometry/measuredLine';
import { convertToCoordinate, offsetPosition } from '../geometry/position';
import { computeLaneShare } from './computeLaneShare';
import { createLaneIndex } from './laneIndex';

type Offset = [eastM: number, northM: number];

function createCoords(...offsets: Offset[]) {
  return offsets.map(([eastM, northM]) =>
    convertToCoordinate(offsetPosition({ lat: 50, lng: 8 }, { eastM, northM })),
  );
}

function createLane(kind, ...offsets: Offset[]) {
  return { kind, coords: createCoords(...offsets) };
}

/** The route runs 1000 m north. */
function computeShare(...lanes) {
  const route = measureLine(createCoords([0, 0], [0, 400], [0, 1000]));
  return computeLaneShare(route, createLaneIndex(lanes));
}

function getSections({ sections }) {
  return sections.map(({ kind, startM, endM }) => [kind, Math.round(startM), Math.round(endM)]);
}

describe('percent', () => {
  it('is 0 without lanes', () => {
    expect(computeShare().percent).toBe(0);
  });

  it.each([
    [14.9, 100],
    [15.1, 0],
  ])('for a parallel lane %d m away is %d', (eastM, expected) => {
    const { percent } = computeShare(createLane('path', [eastM, 0], [eastM, 1000]));

    expect(percent).toBeCloseTo(expected);
  });

  it('includes 15 m beyond each end of a lane', () => {
    expect(computeShare(createLane('path', [0, 300], [0, 500])).percent).toBeCloseTo(23);
  });

  it('includes 30 m for a lane that crosses the route', () => {
    expect(computeShare(createLane('path', [-99, 500], [99, 500])).percent).toBeCloseTo(3);
  });

  it('counts overlapping lanes once', () => {
    const { percent } = computeShare(
      createLane('path', [3, 0], [3, 1000]),
      createLane('lane', [-3, 0], [-3, 1000]),
    );

    expect(percent).toBeCloseTo(100);
  });

  it('treats a lane of length 0 as a position', () => {
    expect(computeShare(createLane('path', [9, 500], [9, 500])).percent).toBeCloseTo(2.4);
  });

  it('is 0 for a route of length 0', () => {
    const route = measureLine(createCoords([0, 0], [0, 0]));

    expect(computeLaneShare(route, createLaneIndex([])).percent).toBe(0);
  });
});

describe('sections', () => {
  it('cover the route in riding order', () => {
    const share = computeShare(
      createLane('lane', [0, 715], [0, 1000]),
      createLane('path', [0, 0], [0, 485]),
    );

    expect(getSections(share)).toEqual([
      ['path', 0, 500],
      ['noLane', 500, 700],
      ['lane', 700, 1000],
    ]);
  });

  it('take the kind of the nearest parallel lane', () => {
    const share = computeShare(
      createLane('path', [10, 0], [10, 1000]),
      createLane('signedRoute', [0, 0], [0, 1000]),
    );

    expect(getSections(share)).toEqual([['signedRoute', 0, 1000]]);
  });

  it('keep their kind where another lane crosses', () => {
    const share = computeShare(
      createLane('path', [-99, 500], [99, 500]),
      createLane('lane', [4, 0], [4, 1000]),
    );

    expect(getSections(share)).toEqual([['lane', 0, 1000]]);
  });
});
