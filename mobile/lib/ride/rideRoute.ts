import {
  decodePolyline,
  measureLine,
  type MeasuredLine,
  type RouteOption,
  type RouteStep,
} from '@pedalane/core';
import sortedLastIndex from 'lodash/sortedLastIndex';

import { createLineIndex, type LineIndex } from './lineIndex';

export const OFF_ROUTE_DISTANCE_M = 50;
/** About 15 s of riding. */
const CLOSE_STEP_DISTANCE_M = 75;

/** A route option with everything that is computed once for it, and never for a fix. */
export interface RideRoute {
  option: RouteOption;
  line: MeasuredLine;
  lineIndex: LineIndex;
  stepDistancesM: number[];
}

export function createRideRoute(option: RouteOption): RideRoute {
  const line = measureLine(decodePolyline(option.polyline));
  const stepDistancesM = option.steps.map((step) => Math.min(step.startDistanceM, line.lengthM));
  return { option, line, lineIndex: createLineIndex(line), stepDistancesM };
}

/** Returns the index of the last step that starts at or before `alongM`, and at least 0. */
export function findStepIndex({ stepDistancesM }: RideRoute, alongM: number): number {
  return Math.max(0, sortedLastIndex(stepDistancesM, alongM) - 1);
}

/** Returns the step after `stepIndex` if it follows so closely that both are given together. */
export function findCloseStep({ option }: RideRoute, stepIndex: number): RouteStep | undefined {
  const [step, nextStep] = option.steps.slice(stepIndex, stepIndex + 2);
  if (!step || !nextStep) return undefined;
  const isClose = nextStep.startDistanceM - step.startDistanceM <= CLOSE_STEP_DISTANCE_M;
  return isClose ? nextStep : undefined;
}
