import { z } from 'zod';

import type { BoundingBox } from '../geometry/boundingBox';

const REQUIRED_MESSAGE = 'Fill in this field.';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

/** A number in a query string. `z.coerce.number()` would read an empty value as 0. */
export const queryNumberSchema = z.string().trim().min(1).transform(Number);

export const boundingBoxSchema = z
  .string()
  .max(120)
  .describe('west,south,east,north; west is greater than east across the antimeridian')
  .transform((text) => text.split(','))
  .pipe(z.array(queryNumberSchema))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]): BoundingBox => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, 'south must not be greater than north');

/**
 * Returns the schema of a text that a user types. Forms show its messages beside the field.
 * NUL characters and unpaired surrogates are dropped, because PostgreSQL cannot store them.
 */
export function createTextSchema({ min, max }: { min: number; max: number }): z.ZodString {
  return z
    .string({ error: ({ input }) => (input === undefined ? REQUIRED_MESSAGE : 'Enter a text.') })
    .overwrite((text) => text.replace(/[\0\ud800-\udfff]/gu, ''))
    .normalize()
    .trim()
    .min(min, min > 1 ? `Enter at least ${min} characters.` : REQUIRED_MESSAGE)
    .max(max, `Use at most ${max} characters.`);
}
