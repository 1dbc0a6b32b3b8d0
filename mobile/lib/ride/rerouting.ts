import { computeDistanceM, type RouteOption, type RouteRequest } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import { computeDistanceToLineM } from './lineIndex';
import { OFF_ROUTE_DISTANCE_M } from './rideRoute';
import {
  createRideState,
  type RerouteFailure,
  type Rerouting,
  type RideState,
  type RideUpdate,
} from './rideState';
import { hasWeakSignal, isRerouting, isUsableFix } from './selectors';

const AUTOMATIC_REQUEST_DELAY_MS = 10_000;
const MIN_REQUEST_INTERVAL_MS = 5000;
const MIN_REQUEST_DISTANCE_M = 50;

export function queueReroute(state: RideState): RideState {
  if (!state.fix || isRerouting(state)) return state;
  return { ...state, rerouting: { ...state.rerouting, isQueued: true, failure: null } };
}

export function cancelRerouting({ requestStatus, lastRequest }: Rerouting): Rerouting {
  return {
    isQueued: false,
    requestStatus: requestStatus === 'idle' ? 'idle' : 'obsolete',
    lastRequest,
    failure: null,
  };
}

/** Emits the request for a new route, if one is due and the previous one allows it. */
export function requestDueRoute(state: RideState): RideUpdate {
  const { fix, rerouting } = state;
  if (!fix || rerouting.requestStatus !== 'idle') return { state, events: [] };

  const timeMs = fix.timestampMs + state.fixAgeMs;
  const intervalMs = timeMs - (rerouting.lastRequest?.timeMs ?? -Infinity);
  const isDue = rerouting.isQueued || isAutomaticRequestDue(state, fix, timeMs);
  if (!isDue || intervalMs < MIN_REQUEST_INTERVAL_MS) return { state, events: [] };

  const lastRequest = { fix, timeMs };
  return {
    state: {
      ...state,
      rerouting: { ...rerouting, isQueued: false, requestStatus: 'pending', lastRequest },
    },
    events: [{ type: 'routeNeeded', request: createRouteRequest(state, fix) }],
  };
}

/** Only these requests need a distance: a rider who stands still must be able to try again. */
function isAutomaticRequestDue(state: RideState, fix: PositionFix, timeMs: number): boolean {
  const { deviation, hasJoinedRoute, motion } = state;
  if (!deviation || !hasJoinedRoute || !motion?.isMoving || hasWeakSignal(state)) return false;
  const { lastRequest } = state.rerouting;
  return (
    timeMs - deviation.startTimeMs >= AUTOMATIC_REQUEST_DELAY_MS &&
    (!lastRequest || computeDistanceM(lastRequest.fix, fix) >= MIN_REQUEST_DISTANCE_M)
  );
}

function createRouteRequest(state: RideState, { lat, lng }: PositionFix): RouteRequest {
  const { motion, destination, route } = state;
  const hasHeading = motion?.isMoving && !hasWeakSignal(state);
  return {
    origin: hasHeading ? { lat, lng, headingDeg: Math.round(motion.headingDeg) } : { lat, lng },
    destination: { lat: destination.lat, lng: destination.lng },
    routingProfile: route.option.routingProfile,
  };
}

export function replaceRoute(state: RideState, option: RouteOption): RideUpdate {
  const { route, matcher, progress } = createRideState({ option, destination: state.destination });
  const { fix } = state;
  const isOnRoute =
    fix && isUsableFix(fix) && computeDistanceToLineM(route.lineIndex, fix) <= OFF_ROUTE_DISTANCE_M;
  // A new route that starts far from the rider continues the warning, and gives no second one.
  const deviation = isOnRoute ? null : state.deviation;
  return {
    state: { ...closeRequest(state, null), route, matcher, progress, deviation, lastCue: null },
    events: [{ type: 'routeReplaced' }],
  };
}

/** A rider who stays offline hears about it once, not for every automatic request. */
export function keepRoute(state: RideState, failure: RerouteFailure): RideUpdate {
  return {
    state: closeRequest(state, failure),
    events: state.rerouting.failure ? [] : [{ type: 'routeKept', failure }],
  };
}

export function closeRequest(state: RideState, failure: RerouteFailure | null): RideState {
  return { ...state, rerouting: { ...state.rerouting, requestStatus: 'idle', failure } };
}
