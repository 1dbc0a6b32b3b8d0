import type { Position } from './position';

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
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
