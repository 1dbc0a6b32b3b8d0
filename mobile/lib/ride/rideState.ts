import type { RouteOption, RouteRequest } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';
import type { Place } from '@/lib/planner/place';

import type { Motion } from './riderMotion';
import { computeRoutePose, type Pose } from './pose';
import { createProgress, type Progress } from './progress';
import type { RidePlan } from './ridePlan';
import { createRideRoute, type RideRoute } from './rideRoute';
import { createMatcher, type Matcher } from './routeMatching';

export type RerouteFailure = 'noConnection' | 'noRoute';

export interface Rerouting {
  /** The rider has asked for a route, and the request has not been sent yet. */
  isQueued: boolean;
  /** A request becomes obsolete when the rider returns to the route before its response. */
  requestStatus: 'idle' | 'pending' | 'obsolete';
  lastRequest: { fix: PositionFix; timeMs: number } | null;
  /** Of the latest request since the rider left the route. */
  failure: RerouteFailure | null;
}

export interface ManeuverCue {
  stepIndex: number;
  stage: 'distant' | 'advance' | 'final';
  distanceM: number;
}

export interface RideState {
  route: RideRoute;
  destination: Place;
  /** The newest fix, whatever its accuracy. */
  fix: PositionFix | null;
  /** The sum of the ticks since `fix`. The phone's clock may differ from the time of the fixes. */
  fixAgeMs: number;
  motion: Motion | null;
  matcher: Matcher;
  progress: Progress;
  pose: Pose;
  hasJoinedRoute: boolean;
  /** Set while the off-route warning shows. */
  deviation: { startTimeMs: number; distanceM: number } | null;
  /** Null when the next manoeuvre is to be announced at once, however far it is. */
  lastCue: ManeuverCue | null;
  rerouting: Rerouting;
  hasArrived: boolean;
}

export type RideAction =
  | { type: 'positionReceived'; fix: PositionFix }
  | { type: 'timerTicked'; elapsedMs: number }
  | { type: 'rerouteRequested' }
  | { type: 'rerouteSucceeded'; option: RouteOption }
  | { type: 'rerouteFailed'; failure: RerouteFailure };

export type RideEvent =
  | { type: 'departed' | 'offRoute' | 'backOnRoute' | 'wrongWay' | 'routeReplaced' | 'arrived' }
  | { type: 'maneuverAhead'; cue: ManeuverCue }
  | { type: 'routeNeeded'; request: RouteRequest }
  | { type: 'routeKept'; failure: RerouteFailure };

export interface RideUpdate {
  state: RideState;
  events: RideEvent[];
}

export function createRideState({ option, destination, progressM = 0 }: RidePlan): RideState {
  const route = createRideRoute(option);
  return {
    route,
    destination,
    fix: null,
    fixAgeMs: 0,
    motion: null,
    matcher: createMatcher(route.line, progressM),
    progress: createProgress(progressM, 0),
    pose: computeRoutePose(route.line, progressM),
    hasJoinedRoute: progressM > 0,
    deviation: null,
    lastCue: null,
    rerouting: { isQueued: false, requestStatus: 'idle', lastRequest: null, failure: null },
    hasArrived: false,
  };
}
