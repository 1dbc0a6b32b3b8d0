import { findStepIndex } from './rideRoute';
import type { ManeuverCue, RideState, RideUpdate } from './rideState';
import { hasWeakSignal } from './selectors';

const ADVANCE_LEAD_S = 25;
const FINAL_LEAD_S = 6;
/** Nearer than this, the final cue would interrupt the advance cue. */
const MIN_ADVANCE_LEAD_S = 13;
/** A rider who is waiting or pushing will speed up again before the turn. */
const MIN_ASSUMED_SPEED_MPS = 2.5;
/** Nearer than this, the rider may already have passed the turn. */
const MIN_CUE_DISTANCE_M = 5;

/** Emits the spoken cue that is due for the next manoeuvre, if there is one. */
export function announceManeuver(state: RideState): RideUpdate {
  if (state.progress.isWrongWay) return { state: { ...state, lastCue: null }, events: [] };
  const cue = state.deviation || hasWeakSignal(state) ? null : findDueCue(state);
  if (!cue) return { state, events: [] };
  return { state: { ...state, lastCue: cue }, events: [{ type: 'maneuverAhead', cue }] };
}

function findDueCue(state: RideState): ManeuverCue | null {
  const { route, progress, motion, lastCue } = state;
  const stepIndex = findStepIndex(route, progress.distanceM) + 1;
  const step = route.option.steps[stepIndex];
  if (!step) return null;
  const distanceM = step.startDistanceM - progress.distanceM;
  if (Math.min(distanceM, step.startDistanceM - progress.matchM) < MIN_CUE_DISTANCE_M) return null;

  const leadS = distanceM / Math.max(motion?.speedMps ?? 0, MIN_ASSUMED_SPEED_MPS);
  // The `arrived` event takes the place of the last step's final cue.
  const stage = leadS <= FINAL_LEAD_S && step.maneuverType !== 'arrive' ? 'final' : 'advance';
  const cue: ManeuverCue = { stepIndex, stage, distanceM };

  const hasReturnedToStep = lastCue && lastCue.stepIndex > stepIndex;
  if (!lastCue || (hasReturnedToStep && stage === 'advance')) return cue;
  if (lastCue.stepIndex < stepIndex) {
    const isAdvanceDue = leadS <= ADVANCE_LEAD_S && leadS >= MIN_ADVANCE_LEAD_S;
    return stage === 'final' || isAdvanceDue ? cue : null;
  }
  return !hasReturnedToStep && stage === 'final' && lastCue.stage === 'advance' ? cue : null;
}
