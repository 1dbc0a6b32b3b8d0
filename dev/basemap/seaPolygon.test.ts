import { expect, it } from 'vitest';

import { computeBounds } from './bounds';
import { createSeaPolygon } from './seaPolygon';

// prettier-ignore
const NORTHWARD_COAST = [[[0, 0], [0, 0.1]], [[0, -0.1], [0, 0]]];
// prettier-ignore
const ISLAND = [[0.1, 0], [0.2, 0], [0.2, 0.1], [0.1, 0]];

it('joins coastline ways in any order into one sea', () => {
  expect(createSeaPolygon(NORTHWARD_COAST).coordinates).toHaveLength(1);
});

it('puts the sea on the right of the coastline', () => {
  const [[outline]] = createSeaPolygon(NORTHWARD_COAST).coordinates;

  const [west, , east] = computeBounds(outline);
  expect(west).toBeCloseTo(0);
  expect(east).toBeGreaterThan(0.5);
});

it('leaves a hole for an island', () => {
  const [[, hole]] = createSeaPolygon([ISLAND, ...NORTHWARD_COAST]).coordinates;

  expect(hole).toEqual(ISLAND);
});

it('returns undefined without a coastline', () => {
  expect(createSeaPolygon([])).toBeUndefined();
});
