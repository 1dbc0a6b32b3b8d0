const WORLD_SIZE_AT_ZOOM_0 = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the degrees of longitude that one screen point covers. */
export function computeDegreesPerPoint(zoom: number): number {
  return 360 / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

/** Returns the Web Mercator ordinate of `lat`, on the scale of degrees of longitude. */
export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function unprojectLatitude(ordinateDeg: number): number {
  return Math.atan(Math.sinh(ordinateDeg * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}
