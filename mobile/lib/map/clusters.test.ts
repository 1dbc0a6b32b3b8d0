import { offsetPosition } from '@pedalane/core';
import times from 'lodash/times';

import { createPoint } from '@/test/pointFixture';

import { clusterPoints, MAX_CLUSTER_COUNT } from './clusters';

const box = { west: 4, south: 51, east: 6, north: 53 };
const createPointAt = (eastM, northM = 0) =>
  createPoint(offsetPosition({ lat: 52, lng: 5 }, { eastM, northM }));
const gridPoints = times(400, (index) =>
  createPointAt((index % 20) * 100, Math.floor(index / 20) * 100),
);

it('stays under the marker limit without dropping a point', () => {
  const clusters = clusterPoints(gridPoints, { box, zoomLevel: 16 });

  expect(clusters.length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
  expect(new Set(clusters.flatMap(({ points }) => points)).size).toBe(gridPoints.length);
});

it('gives the same clusters for any order of the points', () => {
  const area = { box, zoomLevel: 14 };

  expect(clusterPoints([...gridPoints].reverse(), area)).toEqual(clusterPoints(gridPoints, area));
});

it('omits points outside the area', () => {
  expect(clusterPoints([createPoint({ lng: 7 })], { box, zoomLevel: 14 })).toEqual([]);
});

it.each([
  { distanceM: 0, zoomLevel: 14, isStack: true },
  { distanceM: 7, zoomLevel: 18, isStack: false },
  { distanceM: 7, zoomLevel: 19, isStack: true },
])(
  'has isStack $isStack for points $distanceM m apart at zoom $zoomLevel',
  ({ distanceM, zoomLevel, isStack }) => {
    const points = [createPointAt(0), createPointAt(distanceM)];

    expect(clusterPoints(points, { box, zoomLevel })).toMatchObject([{ isStack }]);
  },
);
