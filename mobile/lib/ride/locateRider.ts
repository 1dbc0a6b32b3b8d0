import { computeDistanceM } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import { finishRide, isArriving } from './arrival';
import { computeDistanceToLineM, findProjections, type Projection } from './lineIndex';
import type { Motion } from './riderMotion';
import { computeFreePose, snapPose } from './pose';
import { createProgress, updateProgress } from './progress';
import { cancelRerouting } from './rerouting';
import { OFF_ROUTE_DISTANCE_M } from './rideRoute';
import type { RideEvent, RideState, RideUpdate } from './rideState';
import { updateMatcher } from './routeMatching';
import { getLastFixOnRoute, isUsableFix } from './selectors';

const REJOIN_DISTANCE_M = 35;
const SNAP_DISTANCE_M = 20;
/** A less accurate fix fits too much of the route to say anything about the progress. */
const MAX_PROGRESS_ACCURACY_M = 200;
const MAX_SPEED_MPS = 15;

/** Decides where `fix` puts the rider: on the route, off it, or at its end. */
export function locateRider(previousState: RideState, fix: PositionFix): RideUpdate {
  const { route, motion, deviation, pose } = previousState;
  const state = { ...previousState, pose: computeFreePose(pose, fix, motion) };
  if (!motion || !isUsableFix(fix)) return applyInaccurateFix(state, fix);

  const radiusM = deviation ? REJOIN_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
  const projections = findProjections(route.lineIndex, fix, radiusM);
  const update =
    projections.length > 0
      ? followRoute(state, fix, motion, projections)
      : leaveRoute(state, fix, computeDistanceToLineM(route.lineIndex, fix));
  return isArriving(state, update.state, fix) ? finishRide(state, fix) : update;
}

/** Concludes only what holds for every position within the accuracy of `fix`. */
function applyInaccurateFix(state: RideState, fix: PositionFix): RideUpdate {
  const { route, progress } = state;
  const accuracyM = fix.accuracyM ?? 0;
  const distanceM = computeDistanceToLineM(route.lineIndex, fix);
  if (distanceM - accuracyM > OFF_ROUTE_DISTANCE_M) return leaveRoute(state, fix, distanceM);
  if (accuracyM > MAX_PROGRESS_ACCURACY_M || !getLastFixOnRoute(state))
    return { state, events: [] };

  const [earliest] = findProjections(route.lineIndex, fix, accuracyM + OFF_ROUTE_DISTANCE_M);
  const minProgressM = (earliest?.alongM ?? 0) - accuracyM;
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
  const previousFix = getLastFixOnRoute(state);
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
  const isNewRoute = state.matcher.fix === null;
  if (!state.hasJoinedRoute) events.push({ type: 'departed' });
  else if (state.deviation && !isNewRoute) events.push({ type: 'backOnRoute' });
  if (progress.isWrongWay && !state.progress.isWrongWay) events.push({ type: 'wrongWay' });

  return {
    state: { ...state, matcher, progress, pose, rerouting, deviation: null, hasJoinedRoute: true },
    events,
  };
}
