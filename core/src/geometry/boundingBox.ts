import { offsetPosition, type Position } from './position';

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns the box that reaches `radiusM` from `center`, cut at the poles and the antimeridian. */
export function createBoxAround(center: Position, radiusM: number): BoundingBox {
  const southWest = offsetPosition(center, { eastM: -radiusM, northM: -radiusM });
  const northEast = offsetPosition(center, { eastM: radiusM, northM: radiusM });
  return {
    west: Math.max(southWest.lng, -180),
    south: Math.max(southWest.lat, -90),
    east: Math.min(northEast.lng, 180),
    north: Math.min(northEast.lat, 90),
  };
}

/** Returns the value of a `bbox` query parameter. */
export function formatBoundingBox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].join(',');
}

/** Returns one or two boxes that cover `box`, each with `west` at most `east`. */
export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

export function containsPosition(box: BoundingBox, { lat, lng }: Position): boolean {
  return splitAtAntimeridian(box).some(
    ({ west, south, east, north }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}
