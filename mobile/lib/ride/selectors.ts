import { computeDistanceM, interpolatePosition, type RouteStep } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import { findCloseStep, findStepIndex } from './rideRoute';
import type { RideState } from './rideState';

const MAX_USABLE_ACCURACY_M = 50;
const FIX_TIMEOUT_MS = 10_000;
/** A turn stays on screen until the rider is this far past it. */
const STEP_EXIT_DISTANCE_M = 8;
/** A smaller gap between the route's end and the destination is the width of a street or a house. */
const MIN_DESTINATION_GAP_M = 30;

export interface UpcomingManeuver {
  step: RouteStep;
  distanceM: number;
  /** The step after `step`, if it follows closely. */
  closeStep: RouteStep | undefined;
}

export function isUsableFix({ accuracyM }: PositionFix): boolean {
  return accuracyM === null || accuracyM <= MAX_USABLE_ACCURACY_M;
}

export function hasWeakSignal({ fix, fixAgeMs }: RideState): boolean {
  return fixAgeMs >= FIX_TIMEOUT_MS || (fix !== null && !isUsableFix(fix));
}

/** Returns null while the rider is off the route, and before the first match. */
export function getLastFixOnRoute({ deviation, matcher }: RideState): PositionFix | null {
  return deviation ? null : matcher.fix;
}

export function isRerouting({ rerouting }: RideState): boolean {
  return rerouting.isQueued || rerouting.requestStatus === 'pending';
}

/** Returns the index of the step being ridden. The next manoeuvre starts the step after it. */
export function getStepIndex({ route, progress, hasArrived }: RideState): number {
  return findStepIndex(route, progress.distanceM - (hasArrived ? 0 : STEP_EXIT_DISTANCE_M));
}

export function getUpcomingStepIndex(state: RideState): number {
  return Math.min(getStepIndex(state) + 1, state.route.option.steps.length - 1);
}

export function getUpcomingManeuver(state: RideState): UpcomingManeuver | undefined {
  const stepIndex = getUpcomingStepIndex(state);
  const step = state.route.option.steps[stepIndex];
  if (!step) return undefined;
  const distanceM = Math.max(0, step.startDistanceM - state.progress.distanceM);
  return { step, distanceM, closeStep: findCloseStep(state.route, stepIndex) };
}

export function getRemainingDistanceM({ route, progress }: RideState): number {
  return route.line.lengthM - progress.distanceM;
}

/** Uses the route's planned pace, not the current speed, which is 0 at every red light. */
export function getRemainingDurationS(state: RideState): number {
  const { option, line } = state.route;
  return (option.durationS * getRemainingDistanceM(state)) / line.lengthM;
}

/** Returns null once the rider has been on the route. */
export function getDistanceToStartM({ route, fix, hasJoinedRoute }: RideState): number | null {
  return fix && !hasJoinedRoute ? computeDistanceM(fix, interpolatePosition(route.line, 0)) : null;
}

/** For a rider who has arrived. Returns null unless the route stops short of the destination. */
export function getDestinationGapM({
  route: { line },
  destination,
  pose,
}: RideState): number | null {
  const gapM = computeDistanceM(interpolatePosition(line, line.lengthM), destination);
  const isShort =
    Math.min(gapM, computeDistanceM(pose.position, destination)) >= MIN_DESTINATION_GAP_M;
  return isShort ? gapM : null;
}
