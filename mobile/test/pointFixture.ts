import type { Point } from '@pedalane/core';
import uniqueId from 'lodash/uniqueId';

export function createPoint(overrides: Partial<Point> = {}): Point {
  return {
    id: `00000000-0000-4000-8000-${uniqueId().padStart(12, '0')}`,
    category: 'rack',
    name: 'Library rack',
    lat: 52,
    lng: 5,
    geohash: 'u15ry3',
    address: '',
    hours: '',
    notes: '',
    verified: false,
    status: 'active',
    source: 'import',
    updatedAt: '2026-01-01T00:00:00.000Z',
    stationStatus: null,
    ...overrides,
  };
}
