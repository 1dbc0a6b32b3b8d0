import times from 'lodash/times';

import { createPoint } from '@/test/pointFixture';

import {
  MAX_CACHED_POINT_COUNT,
  MAX_STORED_JSON_LENGTH,
  selectPointsToStore,
  updatePointCache,
} from './pointCache';

/** Returns a loaded area that spans 10 degrees from `west`, with a point at each of `lngs`. */
function createArea(west, lngs, overrides = {}) {
  return {
    box: { west, east: west + 10, south: 50, north: 60 },
    zoomLevel: 5,
    categories: [],
    points: lngs.map((lng) => createPoint({ lng })),
    isTruncated: false,
    ...overrides,
  };
}

function listCachedLngs(...areas) {
  return areas.reduce(updatePointCache, { points: [] }).points.map(({ lng }) => lng);
}

it('replaces the points inside the box, and keeps those outside', () => {
  expect(listCachedLngs(createArea(0, [1, 6]), createArea(5, [7]))).toEqual([7, 1]);
});

it('keeps the points of categories that were not requested', () => {
  expect(listCachedLngs(createArea(0, [1]), createArea(0, [], { categories: ['store'] }))).toEqual([
    1,
  ]);
});

it('keeps the earlier sample where a pan overlaps it', () => {
  const pannedArea = createArea(5, [7, 12], { isTruncated: true });

  expect(listCachedLngs(createArea(0, [6], { isTruncated: true }), pannedArea)).toEqual([12, 6]);
});

it('replaces a sample when the same box is loaded again', () => {
  const areas = [6, 7].map((lng) => createArea(0, [lng], { isTruncated: true }));

  expect(listCachedLngs(...areas)).toEqual([7]);
});

it('holds a point that has moved only once', () => {
  const firstArea = createArea(0, [1]);
  const secondArea = createArea(20, [], { points: [{ ...firstArea.points[0], lng: 21 }] });

  expect(listCachedLngs(firstArea, secondArea)).toEqual([21]);
});

it('evicts the least recently loaded points', () => {
  const lngs = times(MAX_CACHED_POINT_COUNT, () => 21);

  expect(listCachedLngs(createArea(0, [1]), createArea(20, lngs))).toEqual(lngs);
});

it('limits the size of the stored points', () => {
  const points = times(MAX_CACHED_POINT_COUNT, () => createPoint({ notes: 'x'.repeat(500) }));

  const { length } = JSON.stringify(selectPointsToStore(points));

  expect(length).toBeLessThanOrEqual(MAX_STORED_JSON_LENGTH);
});
