import { z } from 'zod';

import {
  POINT_ADDRESS_LENGTH,
  POINT_HOURS_LENGTH,
  POINT_NAME_LENGTH,
  POINT_NOTES_LENGTH,
} from '../limits';
import {
  boundingBoxSchema,
  createTextSchema,
  idSchema,
  positionSchema,
  timestampSchema,
} from './fields';

export const pointCategorySchema = z.enum([
  'bikeShare',
  'guardedParking',
  'rack',
  'repair',
  'store',
  'fuelAir',
]);
export type PointCategory = z.infer<typeof pointCategorySchema>;

/** The fields of a Point that a contributor or a moderator types. */
export const pointDraftSchema = positionSchema.extend({
  category: z.enum(pointCategorySchema.options, 'Choose a category.'),
  name: createTextSchema(POINT_NAME_LENGTH),
  address: createTextSchema(POINT_ADDRESS_LENGTH).default(''),
  hours: createTextSchema(POINT_HOURS_LENGTH).default(''),
  notes: createTextSchema(POINT_NOTES_LENGTH).default(''),
});
export type PointDraft = z.infer<typeof pointDraftSchema>;

export const stationStatusSchema = z.object({
  pointId: idSchema,
  bikesAvailable: z.int().nonnegative(),
  docksAvailable: z.int().nonnegative().nullable().describe('Null when the feed counts no docks'),
  reportedAt: timestampSchema,
});
export type StationStatus = z.infer<typeof stationStatusSchema>;

export const pointSchema = positionSchema.extend({
  id: idSchema,
  category: pointCategorySchema,
  name: z.string().describe('Empty for an imported point without a name'),
  geohash: z.string(),
  address: z.string(),
  hours: z.string(),
  notes: z.string(),
  verified: z.boolean(),
  status: z.enum(['active', 'retired']),
  source: z.enum(['team', 'contribution', 'business', 'import']),
  createdBy: idSchema.nullable().optional().describe('Sent only to moderators'),
  updatedAt: timestampSchema,
  stationStatus: stationStatusSchema.nullable(),
});
export type Point = z.infer<typeof pointSchema>;

export const pointsQuerySchema = z.object({
  bbox: boundingBoxSchema,
  categories: z
    .string()
    .max(120)
    .describe('Comma-separated; every category when empty or absent')
    .default('')
    .transform((text) => [...new Set(text.split(/[\s,]+/))].filter(Boolean))
    .pipe(z.array(pointCategorySchema)),
});

export const pointsResponseSchema = z.object({
  points: z.array(pointSchema),
  isTruncated: z.boolean(),
});
export type PointsResponse = z.infer<typeof pointsResponseSchema>;
