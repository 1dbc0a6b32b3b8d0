import type { PositionFix } from '@/lib/device/location';

import { locateRider } from './locateRider';
import { announceManeuver } from './maneuverCues';
import { updateMotion } from './riderMotion';
import { closeRequest, keepRoute, queueReroute, replaceRoute, requestDueRoute } from './rerouting';
import type { RideAction, RideState, RideUpdate } from './rideState';
import { isUsableFix } from './selectors';

/** Computes the state after `action`, and the events for the session to act on. It is pure. */
export function updateRideState(state: RideState, action: RideAction): RideUpdate {
  if (state.hasArrived) return { state, events: [] };

  switch (action.type) {
    case 'positionReceived':
      return receiveFix(state, action.fix);
    case 'timerTicked':
      return requestDueRoute({ ...state, fixAgeMs: state.fixAgeMs + action.elapsedMs });
    case 'rerouteRequested':
      return requestDueRoute(queueReroute(state));
    case 'rerouteSucceeded':
    case 'rerouteFailed':
      if (state.rerouting.requestStatus !== 'pending')
        return { state: closeRequest(state, null), events: [] };
      return action.type === 'rerouteFailed'
        ? keepRoute(state, action.failure)
        : chainUpdate(replaceRoute(state, action.option), guideRider);
  }
}

function receiveFix(state: RideState, fix: PositionFix): RideUpdate {
  if (state.fix && fix.timestampMs <= state.fix.timestampMs) return { state, events: [] };
  const motion = isUsableFix(fix) ? updateMotion(state.motion, fix) : state.motion;
  return chainUpdate(guideRider({ ...state, fix, fixAgeMs: 0, motion }), requestDueRoute);
}

function guideRider(state: RideState): RideUpdate {
  if (!state.fix) return { state, events: [] };
  return chainUpdate(locateRider(state, state.fix), announceManeuver);
}

function chainUpdate(first: RideUpdate, applyNext: (state: RideState) => RideUpdate): RideUpdate {
  if (first.state.hasArrived) return first;
  const { state, events } = applyNext(first.state);
  return { state, events: first.events.concat(events) };
}
