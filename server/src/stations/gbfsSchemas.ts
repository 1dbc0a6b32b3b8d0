import {
  latitudeSchema,
  longitudeSchema,
  POINT_ADDRESS_LENGTH,
  POINT_NAME_LENGTH,
  queryNumberSchema,
} from '@pedalane/core';
import { z } from 'zod';

import { normalizeImportedText } from '../points/importedText';

// These schemas accept GBFS 1.x to 3.0 as operators publish it, which is looser than the standard.

const feedIdSchema = z
  .union([z.string(), z.number()])
  .transform(String)
  .pipe(z.string().regex(/^[^\p{Cc}\p{Cs}]{1,200}$/u));
const numberSchema = z.union([z.number(), queryNumberSchema]);
const countSchema = numberSchema.pipe(z.int32().nonnegative());
const flagSchema = z
  .union([z.boolean(), z.number().transform(Boolean), z.stringbool()])
  .nullish()
  .transform((flag) => flag ?? true);

/** POSIX seconds before 3.0, RFC 3339 since. Null when it is missing or unreadable. */
const feedTimeSchema = z
  .union([numberSchema.pipe(z.number()).transform((seconds) => seconds * 1000), z.string()])
  .pipe(z.coerce.date())
  .nullable()
  .catch(null);

/** A plain string before 3.0, a list of translations since. */
function createFeedTextSchema(length: { max: number }): z.ZodType<string> {
  const translationsSchema = z
    .array(z.object({ text: z.string() }))
    .transform((translations) => translations.find(({ text }) => text.trim())?.text ?? '');
  return z
    .union([z.string(), translationsSchema])
    .catch('')
    .transform((text) => normalizeImportedText(text, length));
}

/** Omits the rows that `rowSchema` rejects. */
function createRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(z.unknown())
    .transform((rows) => rows.flatMap((row) => rowSchema.safeParse(row).data ?? []));
}

const fileListSchema = z.object({
  feeds: createRowsSchema(z.object({ name: z.string(), url: z.url({ protocol: /^https?$/ }) })),
});

/** Before 3.0, `gbfs.json` has one list of files for each language. */
export const discoverySchema = z.union([
  fileListSchema.transform(({ feeds }) => feeds),
  z
    .record(z.string(), fileListSchema)
    .transform((lists) => Object.values(lists).flatMap(({ feeds }) => feeds)),
]);

export const vehicleTypesSchema = z.object({
  vehicle_types: createRowsSchema(
    z.object({ vehicle_type_id: feedIdSchema, form_factor: z.string() }),
  ),
});

export const informationFileSchema = z.object({
  stations: createRowsSchema(
    z
      .object({
        station_id: feedIdSchema,
        name: createFeedTextSchema(POINT_NAME_LENGTH),
        address: createFeedTextSchema(POINT_ADDRESS_LENGTH),
        lat: numberSchema.pipe(latitudeSchema),
        lon: numberSchema.pipe(longitudeSchema),
      })
      .refine(({ lat, lon }) => lat !== 0 || lon !== 0, 'The position 0, 0 is a placeholder'),
  ),
});

const statusRowSchema = z.object({
  station_id: feedIdSchema,
  num_bikes_available: countSchema.nullish(),
  num_vehicles_available: countSchema.nullish(),
  vehicle_types_available: z
    .array(z.object({ vehicle_type_id: feedIdSchema, count: countSchema }))
    .nullish(),
  num_docks_available: countSchema.nullish(),
  is_installed: flagSchema,
  is_renting: flagSchema,
  is_returning: flagSchema,
  last_reported: feedTimeSchema,
});
export type StatusRow = z.infer<typeof statusRowSchema>;

export const statusFileSchema = z.object({ stations: createRowsSchema(statusRowSchema) });
