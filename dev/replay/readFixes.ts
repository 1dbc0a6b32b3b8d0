import { positionSchema } from '@pedalane/core';
import { OperatorError } from '@pedalane/server/commands/runCommand';
import { z } from 'zod';

import type { PositionFix } from '@/lib/device/location';

import { parseJson, readText } from './jsonInput';

/** A recording from iOS has -1 for an unknown value. */
const measurementSchema = z
  .number()
  .nullable()
  .default(null)
  .transform((value) => (value !== null && value < 0 ? null : value));

const fixSchema = positionSchema.extend({
  timestampMs: z.number(),
  accuracyM: measurementSchema,
  headingDeg: measurementSchema,
  speedMps: measurementSchema,
});

export async function readFixes(filePath: string): Promise<PositionFix[]> {
  const fixes = parseFixes(await readText(filePath), filePath);
  if (fixes.length === 0) throw new OperatorError(`${filePath} holds no fix`);
  return clearPlaceholders(clearPlaceholders(fixes, 'speedMps'), 'headingDeg');
}

/** Parses one JSON array, or JSON Lines without the blank lines. */
function parseFixes(text: string, filePath: string): PositionFix[] {
  if (text.trimStart().startsWith('['))
    return parseJson(text, z.array(fixSchema), `${filePath} is not an array of fixes`);
  const lines = text.split(/\r\n|\r|\n/);
  return lines.flatMap((line, index) =>
    line.trim() ? [parseJson(line, fixSchema, `${filePath} line ${index + 1} is not a fix`)] : [],
  );
}

/** Android writes 0 for a value that it does not measure. */
function clearPlaceholders(fixes: PositionFix[], field: 'speedMps' | 'headingDeg'): PositionFix[] {
  const isMeasured = fixes.some((fix) => (fix[field] ?? 0) > 0);
  return isMeasured ? fixes : fixes.map((fix) => ({ ...fix, [field]: null }));
}
