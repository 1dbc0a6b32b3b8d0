import clamp from 'lodash/clamp';

import { findStepIndex } from './rideRoute';
import type { ManeuverCue, RideState, RideUpdate } from './rideState';
import { hasWeakSignal } from './selectors';

const ADVANCE_LEAD_S = 25;
const FINAL_LEAD_S = 6;
/** About the length of an utterance. An advance cue keeps this much from the cues around it. */
const MIN_CUE_INTERVAL_S = 7;
/** A rider who is waiting or pushing will speed up again before the turn. */
const MIN_ASSUMED_SPEED_MPS = 2.5;
/** Nearer than this, the rider may already have passed the turn. */
const MIN_CUE_DISTANCE_M = 5;
const NORMAL_FIX_INTERVAL_S = 1;
/** A longer interval is a gap, which does not predict the time of the next fix. */
const MAX_FIX_INTERVAL_S = 5;

/** Emits the spoken cue that is due for the next manoeuvre, if there is one. */
export function announceManeuver(state: RideState): RideUpdate {
  if (state.deviation || state.progress.isWrongWay)
    return { state: { ...state, lastCue: null }, events: [] };
  const cue = hasWeakSignal(state) ? null : findDueCue(state);
  if (!cue) return { state, events: [] };
  return { state: { ...state, lastCue: cue }, events: [{ type: 'maneuverAhead', cue }] };
}

function findDueCue({ route, progress, motion, lastCue }: RideState): ManeuverCue | null {
  const stepIndex = findStepIndex(route, progress.distanceM) + 1;
  const step = route.option.steps[stepIndex];
  if (!step) return null;
  const distanceM = step.startDistanceM - progress.distanceM;
  if (Math.min(distanceM, step.startDistanceM - progress.matchM) < MIN_CUE_DISTANCE_M) return null;

  const speedMps = Math.max(motion?.speedMps ?? 0, MIN_ASSUMED_SPEED_MPS);
  // Only a fix causes a cue, so sparse fixes must give it early rather than late.
  const intervalS = clamp(motion?.intervalS ?? 0, NORMAL_FIX_INTERVAL_S, MAX_FIX_INTERVAL_S);
  const leadS = distanceM / speedMps - (intervalS - NORMAL_FIX_INTERVAL_S);
  const cue = { stepIndex, stage: getStage(leadS), distanceM };
  // The `arrived` event follows within seconds.
  if (cue.stage === 'final' && step.maneuverType === 'arrive') return null;
  return !lastCue || isDueAfter(lastCue, cue, { leadS, speedMps }) ? cue : null;
}

function getStage(leadS: number): ManeuverCue['stage'] {
  if (leadS <= FINAL_LEAD_S) return 'final';
  return leadS <= ADVANCE_LEAD_S ? 'advance' : 'distant';
}

function isDueAfter(
  lastCue: ManeuverCue,
  cue: ManeuverCue,
  { leadS, speedMps }: { leadS: number; speedMps: number },
): boolean {
  const isSameStep = cue.stepIndex === lastCue.stepIndex;
  if (cue.stage === 'distant') return false;
  if (cue.stage === 'final')
    return isSameStep ? lastCue.stage !== 'final' : cue.stepIndex > lastCue.stepIndex;

  if (leadS - FINAL_LEAD_S < MIN_CUE_INTERVAL_S) return false;
  if (!isSameStep) return true;
  const sinceLastCueS = (lastCue.distanceM - cue.distanceM) / speedMps;
  return lastCue.stage === 'distant' && sinceLastCueS >= MIN_CUE_INTERVAL_S;
}
