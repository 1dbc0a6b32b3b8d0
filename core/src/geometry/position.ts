export interface Position {
  lat: number;
  lng: number;
}

/** A vertex of a line, in the order of the API. GeoJSON and cheap-ruler use the opposite order. */
export type Coordinate = [lat: number, lng: number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function convertToPosition([lat, lng]: Coordinate): Position {
  return { lat, lng };
}

export function convertToCoordinate({ lat, lng }: Position): Coordinate {
  return [lat, lng];
}

/** Returns the great-circle distance. Unlike cheap-ruler, it holds at any range. */
export function computeDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function computeMetersPerLngDegree(lat: number): number {
  return METERS_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the direction between two nearby positions, from 0 to 360, clockwise from north. */
export function computeBearingDeg(from: Position, to: Position): number {
  const eastM = (to.lng - from.lng) * computeMetersPerLngDegree(from.lat);
  const northM = (to.lat - from.lat) * METERS_PER_LAT_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the rotation from `fromDeg` to `toDeg`, from -180 to 180; positive is clockwise. */
export function computeTurnAngleDeg(fromDeg: number, toDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

export function offsetPosition(
  origin: Position,
  { eastM = 0, northM = 0 }: { eastM?: number; northM?: number },
): Position {
  return {
    lat: origin.lat + northM / METERS_PER_LAT_DEGREE,
    lng: origin.lng + eastM / computeMetersPerLngDegree(origin.lat),
  };
}
