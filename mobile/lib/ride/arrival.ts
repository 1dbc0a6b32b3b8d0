import { computeDistanceM, interpolatePosition, type Position } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import { createProgress } from './progress';
import type { RideState, RideUpdate } from './rideState';
import { getLastFixOnRoute } from './selectors';

/** A rider who stops this near the end has arrived, although the last metres are on foot. */
const ARRIVAL_DISTANCE_M = { moving: 20, standing: 40 };
const MAX_ARRIVAL_OFFSET_M = 35;
/** With more of the route left, it only passes its end, as a loop or a figure of eight does. */
const FINAL_SECTION_LENGTH_M = 50;

/** `state` is `previousState` after the usable `fix`. */
export function isArriving(previousState: RideState, state: RideState, fix: Position): boolean {
  return (
    isAtRouteEnd(state) || isAtDestination(state, fix) || hasPassedEnd(previousState, state, fix)
  );
}

function isAtRouteEnd({ route, matcher: { match }, motion, deviation }: RideState): boolean {
  if (deviation || match.offsetM > MAX_ARRIVAL_OFFSET_M) return false;
  const maxRemainingM = motion?.isMoving ? ARRIVAL_DISTANCE_M.moving : ARRIVAL_DISTANCE_M.standing;
  return route.line.lengthM - match.alongM <= maxRemainingM;
}

/** Where the route stops short of the destination, the rider may take another way to it. */
function isAtDestination({ deviation, matcher, destination }: RideState, fix: Position): boolean {
  if (!deviation || !matcher.hasLeftStart) return false;
  return computeDistanceM(fix, destination) <= ARRIVAL_DISTANCE_M.moving;
}

/** Tests the way between two fixes, since the rider may pass the end during a gap in the fixes. */
function hasPassedEnd(
  previousState: RideState,
  { route, matcher, destination }: RideState,
  fix: Position,
): boolean {
  const previousFix = getLastFixOnRoute(previousState);
  if (!previousFix) return false;
  const movedM = computeDistanceM(previousFix, fix);
  const previousAlongM = previousState.matcher.match.alongM;
  // Movement that matches no later part of the route may have led beyond its end.
  const alongM =
    matcher.match.alongM > previousAlongM ? matcher.match.alongM : previousAlongM + movedM;
  if (route.line.lengthM - alongM > FINAL_SECTION_LENGTH_M) return false;

  const routeEnd = interpolatePosition(route.line, route.line.lengthM);
  return [routeEnd, destination].some((target) => {
    const detourM = computeDistanceM(previousFix, target) + computeDistanceM(target, fix) - movedM;
    return detourM <= 2 * ARRIVAL_DISTANCE_M.moving;
  });
}

export function finishRide(state: RideState, fix: PositionFix): RideUpdate {
  const progress = createProgress(state.route.line.lengthM, fix.timestampMs);
  return {
    state: { ...state, progress, deviation: null, hasArrived: true },
    events: [{ type: 'arrived' }],
  };
}
