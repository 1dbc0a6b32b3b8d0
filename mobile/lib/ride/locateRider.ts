import { computeDistanceM } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import { computeDistanceToLineM, findProjections, type Projection } from './lineIndex';
import type { Motion } from './motion';
import { computeFreePose, snapPose } from './pose';
import { createProgress, updateProgress } from './progress';
import { cancelRerouting } from './rerouting';
import type { RideEvent, RideState, RideUpdate } from './rideState';
import { updateMatcher } from './routeMatching';
import { isUsableFix } from './selectors';

const OFF_ROUTE_DISTANCE_M = 50;
const REJOIN_DISTANCE_M = 35;
const ARRIVAL_DISTANCE_M = 20;
const SNAP_DISTANCE_M = 20;
const MAX_SPEED_MPS = 15;

/** Decides where `fix` puts the rider: on the route, off it, or at its end. */
export function locateRider(previousState: RideState, fix: PositionFix): RideUpdate {
  const { route, motion, deviation, pose } = previousState;
  const state = { ...previousState, pose: computeFreePose(pose, fix, motion) };
  if (!motion || !isUsableFix(fix)) return applyInaccurateFix(state, fix);

  const radiusM = deviation ? REJOIN_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
  const projections = findProjections(route.lineIndex, fix, radiusM);
  if (projections.length > 0) return followRoute(state, fix, motion, projections);

  // Where the route stops short of the destination, the rider may take another way to it.
  const isAtDestination = computeDistanceM(fix, state.destination) <= ARRIVAL_DISTANCE_M;
  if (isAtDestination && state.matcher.hasLeftStart) return finishRide(state, fix);
  return leaveRoute(state, fix, computeDistanceToLineM(route.lineIndex, fix));
}

/** Concludes only what holds for every position within the accuracy of `fix`. */
function applyInaccurateFix(state: RideState, fix: PositionFix): RideUpdate {
  const { route, progress, matcher, deviation } = state;
  const accuracyM = fix.accuracyM ?? 0;
  const distanceM = computeDistanceToLineM(route.lineIndex, fix);
  if (distanceM - accuracyM > OFF_ROUTE_DISTANCE_M) return leaveRoute(state, fix, distanceM);

  const [earliest] = findProjections(route.lineIndex, fix, OFF_ROUTE_DISTANCE_M);
  if (!earliest || deviation || !matcher.fix) return { state, events: [] };
  const minProgressM = earliest.alongM - accuracyM;
  const reachM = (MAX_SPEED_MPS * (fix.timestampMs - progress.timestampMs)) / 1000;
  if (minProgressM <= progress.distanceM || minProgressM > progress.estimateM + reachM)
    return { state, events: [] };
  return { state: { ...state, progress: { ...progress, distanceM: minProgressM } }, events: [] };
}

function leaveRoute(state: RideState, fix: PositionFix, distanceM: number): RideUpdate {
  const startTimeMs = state.deviation?.startTimeMs ?? fix.timestampMs;
  return {
    state: { ...state, deviation: { startTimeMs, distanceM } },
    events: state.deviation ? [] : [{ type: 'offRoute' }],
  };
}

function followRoute(
  state: RideState,
  fix: PositionFix,
  motion: Motion,
  projections: Projection[],
): RideUpdate {
  const { line } = state.route;
  const matcher = updateMatcher(state.matcher, line, { fix, projections, motion });
  const { alongM: matchM, offsetM } = matcher.match;
  if (line.lengthM - matchM <= ARRIVAL_DISTANCE_M && offsetM <= REJOIN_DISTANCE_M)
    return finishRide(state, fix);

  const previousFix = state.deviation ? null : state.matcher.fix;
  const progress = previousFix
    ? updateProgress(state.progress, {
        matchM,
        movedM: computeDistanceM(previousFix, fix),
        motion,
      })
    : createProgress(matchM, fix.timestampMs);
  const pose =
    offsetM <= SNAP_DISTANCE_M
      ? snapPose(state.pose, line, { fix, progress, canTurn: motion.isMoving || !previousFix })
      : state.pose;
  const hadWarning = state.deviation !== null || state.progress.isWrongWay;
  const rerouting =
    hadWarning && !progress.isWrongWay ? cancelRerouting(state.rerouting) : state.rerouting;

  const events: RideEvent[] = [];
  if (!state.hasJoinedRoute) events.push({ type: 'departed' });
  else if (state.deviation && state.matcher.fix) events.push({ type: 'backOnRoute' });
  if (progress.isWrongWay && !state.progress.isWrongWay) events.push({ type: 'wrongWay' });

  return {
    state: { ...state, matcher, progress, pose, rerouting, deviation: null, hasJoinedRoute: true },
    events,
  };
}

function finishRide(state: RideState, fix: PositionFix): RideUpdate {
  const progress = createProgress(state.route.line.lengthM, fix.timestampMs);
  return {
    state: { ...state, progress, deviation: null, hasArrived: true },
    events: [{ type: 'arrived' }],
  };
}
