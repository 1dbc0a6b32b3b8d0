import { positionSchema } from '@pedalane/core';
import { z } from 'zod';

export const placeSchema = positionSchema.extend({
  label: z.string(),
  secondaryLabel: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

/** The value of a planner field. The current location gets its position when a search runs. */
export type Waypoint = Place | 'currentLocation';

export type WaypointField = 'origin' | 'destination';
export type Waypoints = Record<WaypointField, Waypoint | null>;

export function isPlace(waypoint: Waypoint | null): waypoint is Place {
  return waypoint !== null && waypoint !== 'currentLocation';
}

export function includesCurrentLocation({ origin, destination }: Waypoints): boolean {
  return origin === 'currentLocation' || destination === 'currentLocation';
}

export function getOtherField(field: WaypointField): WaypointField {
  return field === 'origin' ? 'destination' : 'origin';
}
