import { z } from 'zod';

import { SEARCH_QUERY_LENGTH } from '../limits';
import { latitudeSchema, longitudeSchema, positionSchema, queryNumberSchema } from './fields';
import { pointCategorySchema } from './points';

export const reverseQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lng: queryNumberSchema.pipe(longitudeSchema),
});

export const reverseResponseSchema = z.object({ address: z.string().nullable() });
export type ReverseResponse = z.infer<typeof reverseResponseSchema>;

export const geocodeQuerySchema = reverseQuerySchema
  .partial()
  .extend({ q: z.string().max(SEARCH_QUERY_LENGTH.max) })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );

export const resultTypeSchema = z.enum([
  'address',
  'street',
  'district',
  'town',
  'station',
  'ferryTerminal',
  'park',
  'school',
  'shop',
  'food',
  'landmark',
  ...pointCategorySchema.options,
]);
export type ResultType = z.infer<typeof resultTypeSchema>;

export const geocodeResultSchema = positionSchema.extend({
  label: z.string(),
  secondaryLabel: z.string(),
  resultType: resultTypeSchema,
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const geocodeResponseSchema = z.object({ results: z.array(geocodeResultSchema) });
export type GeocodeResponse = z.infer<typeof geocodeResponseSchema>;
