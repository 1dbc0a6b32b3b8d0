import { computeDistanceM, interpolatePosition, type Position } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import { createProgress } from './progress';
import type { RideState, RideUpdate } from './rideState';

/** A rider who stops this near the end has arrived, although the last metres are on foot. */
const ARRIVAL_DISTANCE_M = { moving: 20, standing: 40 };
const MAX_ARRIVAL_OFFSET_M = 35;
/** With more of the route left, it only passes its end, as a loop or a figure of eight does. */
const FINAL_SECTION_LENGTH_M = 50;

/** `state` already includes `fix`, and the rider came to `fix` from `previousPosition`. */
export function isArriving(state: RideState, previousPosition: Position, fix: Position): boolean {
  const { route, matcher, motion, destination, deviation } = state;
  const remainingM = route.line.lengthM - matcher.match.alongM;

  if (deviation) {
    if (!matcher.hasLeftStart) return false;
    // Where the route stops short of the destination, the rider may take another way to it.
    if (computeDistanceM(fix, destination) <= ARRIVAL_DISTANCE_M.moving) return true;
    const movedM = computeDistanceM(previousPosition, fix);
    const isEndInReach = remainingM - movedM <= FINAL_SECTION_LENGTH_M;
    return isEndInReach && hasPassedEnd(state, previousPosition, fix);
  }

  if (remainingM > FINAL_SECTION_LENGTH_M) return false;
  const maxRemainingM = motion?.isMoving ? ARRIVAL_DISTANCE_M.moving : ARRIVAL_DISTANCE_M.standing;
  const isAtEnd = remainingM <= maxRemainingM && matcher.match.offsetM <= MAX_ARRIVAL_OFFSET_M;
  return isAtEnd || hasPassedEnd(state, previousPosition, fix);
}

/** Tests the way between two fixes, since the rider may pass the end during a gap in the fixes. */
function hasPassedEnd({ route, destination }: RideState, from: Position, to: Position): boolean {
  const routeEnd = interpolatePosition(route.line, route.line.lengthM);
  return [routeEnd, destination].some((target) => {
    const detourM =
      computeDistanceM(from, target) + computeDistanceM(target, to) - computeDistanceM(from, to);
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
