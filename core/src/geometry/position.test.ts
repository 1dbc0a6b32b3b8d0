import { describe, expect, it } from 'vitest';

import { computeDistanceM } from './position';

describe('computeDistanceM', () => {
  it('returns 111.2 km for one degree of latitude', () => {
    expect(computeDistanceM({ lat: 49, lng: 8 }, { lat: 50, lng: 8 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short arc across the antimeridian', () => {
    const distanceM = computeDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });

    expect(distanceM).toBeCloseTo(111_195, 0);
  });
});
