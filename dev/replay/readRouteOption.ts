import {
  convertToPosition,
  decodePolyline,
  measureLine,
  positionSchema,
  type Position,
  type RouteOption,
  type RouteStep,
} from '@pedalane/core';
import { z } from 'zod';

import {
  computeDistanceToLineM,
  createLineIndex,
  findProjections,
  type LineIndex,
} from '../../mobile/lib/ride/lineIndex';
import { parseJson, readText } from './jsonInput';

/** A polyline rounds its positions to about 1 m, so offsets that differ by less are equal. */
const OFFSET_TOLERANCE_M = 2;

const stepSchema = positionSchema.extend({ startDistanceM: z.number().nonnegative().optional() });
type StepInput = z.infer<typeof stepSchema>;

/** Only the fields that affect a replay. */
const routeSchema = z
  .looseObject({
    options: z.never("expected one of its elements, such as from jq '.options[0]'").optional(),
  })
  .pipe(
    z.object({
      polyline: z
        .string()
        .refine(
          isRideablePolyline,
          'expected 2 or more distinct positions, encoded at precision 5',
        ),
      steps: z.array(stepSchema).refine(isInRouteOrder, 'expected ascending startDistanceM'),
    }),
  );

export async function readRouteOption(filePath: string): Promise<RouteOption> {
  const text = await readText(filePath);
  const { polyline, steps } = parseJson(text, routeSchema, `${filePath} is not one route option`);
  return createReplayOption(polyline, steps);
}

/** Fills the fields that do not affect a replay with neutral values. */
export function createReplayOption(polyline: string, stepInputs: StepInput[]): RouteOption {
  const line = measureLine(decodePolyline(polyline));
  const lineIndex = createLineIndex(line);
  const steps: RouteStep[] = [];
  for (const step of stepInputs) {
    const previousM = steps.at(-1)?.startDistanceM ?? -Infinity;
    const startDistanceM = step.startDistanceM ?? findStepDistanceM(lineIndex, step, previousM);
    steps.push({ ...step, startDistanceM, text: '', maneuverType: 'straight' });
  }
  return {
    polyline,
    steps,
    distanceM: Math.round(line.lengthM),
    durationS: 0,
    routingProfile: 'balanced',
    routeWarnings: [],
  };
}

/** Where the route passes `position` several times, takes the first pass after `previousM`. */
function findStepDistanceM(lineIndex: LineIndex, position: Position, previousM: number): number {
  const radiusM = computeDistanceToLineM(lineIndex, position) + OFFSET_TOLERANCE_M;
  const passes = findProjections(lineIndex, position, radiusM);
  return passes.find(({ alongM }) => alongM > previousM)?.alongM ?? previousM;
}

function isRideablePolyline(text: string): boolean {
  const coords = decodePolyline(text);
  const hasValidPositions = coords.every(
    (coordinate) => positionSchema.safeParse(convertToPosition(coordinate)).success,
  );
  return /^[?-~]+$/.test(text) && hasValidPositions && measureLine(coords).lengthM > 0;
}

function isInRouteOrder(steps: StepInput[]): boolean {
  const distancesM = steps.flatMap((step) => step.startDistanceM ?? []);
  return distancesM.every((distanceM, index) => distanceM >= (distancesM[index - 1] ?? 0));
}
