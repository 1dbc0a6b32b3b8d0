import { describe, expect, it } from 'vitest';

import { containsPosition, createBoxAround } from './boundingBox';

const antimeridianBox = { west: 179, south: -20, east: -179, north: -15 };

describe('containsPosition', () => {
  it.each([179.5, -179.5])('includes lng %d in a box that crosses the antimeridian', (lng) => {
    expect(containsPosition(antimeridianBox, { lat: -17, lng })).toBe(true);
  });

  it('excludes the prime meridian from a box that crosses the antimeridian', () => {
    expect(containsPosition(antimeridianBox, { lat: -17, lng: 0 })).toBe(false);
  });
});

describe('createBoxAround', () => {
  it('stays within the valid coordinates at a pole', () => {
    const box = createBoxAround({ lat: 90, lng: 0 }, 200);

    expect(box).toMatchObject({ west: -180, east: 180, north: 90 });
  });
});
