import {
  boundingBoxSchema,
  containsPosition,
  formatBoundingBox,
  offsetPosition,
} from '@pedalane/core';

import { computeMapArea, computeScreenBox } from './mapArea';

const SCREEN = { width: 400, height: 800 };
const center = { lat: 60, lng: 10 };

it('covers the screen at the scale of the zoom', () => {
  // At latitude 60 and zoom 16, 400 screen points are 477 m.
  const box = computeScreenBox({ center, zoom: 16 }, SCREEN);

  expect(containsPosition(box, offsetPosition(center, { northM: 470, eastM: 235 }))).toBe(true);
  expect(containsPosition(box, offsetPosition(center, { northM: 485 }))).toBe(false);
});

it('returns an equal area after a small pan', () => {
  const pannedCenter = offsetPosition(center, { eastM: 2 });

  expect(computeMapArea({ center: pannedCenter, zoom: 16 }, SCREEN)).toEqual(
    computeMapArea({ center, zoom: 16 }, SCREEN),
  );
});

it('reads a zoom of 12.999999 as level 13', () => {
  expect(computeMapArea({ center, zoom: 12.999999 }, SCREEN).zoomLevel).toBe(13);
});

it('wraps across the antimeridian', () => {
  const { box } = computeMapArea({ center: { lat: -17, lng: 179.999 }, zoom: 14 }, SCREEN);

  expect(box).toMatchObject({ west: expect.closeTo(179.97, 1), east: expect.closeTo(-179.97, 1) });
});

it('gives the world view a valid box with every longitude', () => {
  const { box } = computeMapArea({ center, zoom: 0 }, SCREEN);

  expect(boundingBoxSchema.parse(formatBoundingBox(box))).toMatchObject({ west: -180, east: 180 });
});
