import { readFile } from 'node:fs/promises';

import {
  convertToPosition,
  decodePolyline,
  measureLine,
  positionSchema,
  routeOptionSchema,
  type RouteOption,
} from '@pedalane/core';
import { OperatorError } from '@pedalane/server/commands/runCommand';
import { z } from 'zod';

import type { PositionFix } from '@/lib/device/location';

const { polyline, steps, routingProfile, routeWarnings } = routeOptionSchema.shape;

/** The profile and the warnings do not affect a replay, so they may be absent. */
const routeFileSchema = routeOptionSchema.extend({
  polyline: polyline.refine(
    isRideablePolyline,
    'expected 2 or more distinct positions, encoded at precision 5',
  ),
  steps: steps.refine(
    (values) =>
      values.every(
        (step, index) => step.startDistanceM >= (values[index - 1]?.startDistanceM ?? 0),
      ),
    'expected startDistanceM in ascending order',
  ),
  routingProfile: routingProfile.default('balanced'),
  routeWarnings: routeWarnings.default([]),
});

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

export async function readRouteOption(filePath: string): Promise<RouteOption> {
  return parseJson(
    await readText(filePath),
    routeFileSchema,
    `${filePath} is not one route option`,
  );
}

/** Reads JSON Lines, and skips blank lines. */
export async function readFixes(filePath: string): Promise<PositionFix[]> {
  const lines = (await readText(filePath)).split(/\r\n|\r|\n/);
  return lines.flatMap((line, index) =>
    line.trim() ? [parseJson(line, fixSchema, `${filePath} line ${index + 1} is not a fix`)] : [],
  );
}

async function readText(filePath: string): Promise<string> {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

function parseJson<Value>(text: string, schema: z.ZodType<Value>, errorPrefix: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? error.issues
            .map(({ path, message }) => `${path.join('.') || 'value'}: ${message}`)
            .join('; ')
        : (error as Error).message;
    throw new OperatorError(`${errorPrefix}: ${reason}`);
  }
}

function isRideablePolyline(text: string): boolean {
  const coords = decodePolyline(text);
  const hasValidPositions = coords.every(
    (coordinate) => positionSchema.safeParse(convertToPosition(coordinate)).success,
  );
  return /^[?-~]+$/.test(text) && hasValidPositions && measureLine(coords).lengthM > 0;
}
