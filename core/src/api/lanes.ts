import { z } from 'zod';

import { measureLine } from '../geometry/measuredLine';
import { decodePolyline } from '../geometry/polyline';
import { MAX_POLYLINE_LENGTH, MAX_ROUTE_OPTION_COUNT, MAX_TRIP_DISTANCE_M } from '../limits';
import { boundingBoxSchema } from './fields';

/** Leaves room for the longest trip with a detour around a bay or a mountain range. */
const MAX_CORRIDOR_LENGTH_M = 5 * MAX_TRIP_DISTANCE_M;
/** Pairs of numbers. A number is up to five continuation characters and one final character. */
const POLYLINE_PATTERN = /^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])+$/;

export const laneKindSchema = z.enum(['path', 'lane', 'signedRoute']);
export type LaneKind = z.infer<typeof laneKindSchema>;

export const laneSegmentSchema = z.object({
  id: z.string(),
  kind: laneKindSchema,
  coords: z.array(z.tuple([z.number(), z.number()])).describe('[lat, lng] pairs'),
  geohash: z.string(),
  name: z.string().optional(),
});
export type LaneSegment = z.infer<typeof laneSegmentSchema>;

export const lanesQuerySchema = z.object({ bbox: boundingBoxSchema });

export const lanesResponseSchema = z.object({
  lanes: z.array(laneSegmentSchema),
  isTruncated: z.boolean(),
});
export type LanesResponse = z.infer<typeof lanesResponseSchema>;

const polylineSchema = z
  .string()
  .max(MAX_POLYLINE_LENGTH, { abort: true })
  .regex(POLYLINE_PATTERN, { error: 'must be an encoded polyline', abort: true })
  .superRefine((polyline, context) => {
    const coords = decodePolyline(polyline);
    if (coords.some(([lat, lng]) => Math.abs(lat) > 90 || Math.abs(lng) > 180)) {
      context.addIssue('must hold valid positions, encoded with precision 5');
    } else if (measureLine(coords).lengthM > MAX_CORRIDOR_LENGTH_M) {
      context.addIssue(`must be at most ${MAX_CORRIDOR_LENGTH_M} m long`);
    }
  });

export const corridorRequestSchema = z.object({
  polylines: z.array(polylineSchema).min(1).max(MAX_ROUTE_OPTION_COUNT),
});
export type CorridorRequest = z.infer<typeof corridorRequestSchema>;

export const corridorResponseSchema = z.object({ lanes: z.array(laneSegmentSchema) });
export type CorridorResponse = z.infer<typeof corridorResponseSchema>;
