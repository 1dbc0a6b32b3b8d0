import { z } from 'zod';

import { MAX_POLYLINE_LENGTH, MAX_ROUTE_OPTION_COUNT } from '../limits';
import { boundingBoxSchema } from './fields';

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

export const corridorRequestSchema = z.object({
  polylines: z.array(z.string().min(1).max(MAX_POLYLINE_LENGTH)).min(1).max(MAX_ROUTE_OPTION_COUNT),
});
export type CorridorRequest = z.infer<typeof corridorRequestSchema>;

export const corridorResponseSchema = z.object({ lanes: z.array(laneSegmentSchema) });
export type CorridorResponse = z.infer<typeof corridorResponseSchema>;
