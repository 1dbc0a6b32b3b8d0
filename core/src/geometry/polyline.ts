import polylineCodec from '@mapbox/polyline';

import type { Coordinate } from './position';

const API_PRECISION = 5;

export function decodePolyline(polyline: string, precision: number = API_PRECISION): Coordinate[] {
  return polylineCodec.decode(polyline, precision);
}

export function encodePolyline(coords: Coordinate[]): string {
  return polylineCodec.encode(coords, API_PRECISION);
}
