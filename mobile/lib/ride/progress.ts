import clamp from 'lodash/clamp';

import type { Motion } from './riderMotion';

/** A match that is farther than this from the estimate is a real jump, not noise. */
const MAX_NOISE_M = 75;
/** The estimate must fall back by more than this before the progress does. */
const HYSTERESIS_M = 15;
const STANDSTILL_DRIFT_MPS = 2;
const WRONG_WAY_DISTANCE_M = 50;
const TURNED_ROUND_DISTANCE_M = 20;

/** Every distance is measured along the route from its start. */
export interface Progress {
  /** What the rider sees and hears. */
  distanceM: number;
  /** The latest match, and the time of its fix. */
  matchM: number;
  timestampMs: number;
  /** `matchM` without outliers. */
  estimateM: number;
  isWrongWay: boolean;
  /** The farthest estimate in the current direction of travel. */
  extremeM: number;
}

export function createProgress(distanceM: number, timestampMs: number): Progress {
  return {
    distanceM,
    matchM: distanceM,
    timestampMs,
    estimateM: distanceM,
    isWrongWay: false,
    extremeM: distanceM,
  };
}

/** `movedM` is the straight-line distance from the previous fix. */
export function updateProgress(
  progress: Progress,
  { matchM, movedM, motion }: { matchM: number; movedM: number; motion: Motion },
): Progress {
  const { timestampMs } = motion;
  // A match that falls back farther than the rider has moved is a correction, not a ride backwards.
  const isCorrection = progress.matchM - matchM > movedM + HYSTERESIS_M;
  if (isCorrection && !progress.isWrongWay) return createProgress(matchM, timestampMs);

  const estimateM = filterMatch(progress, matchM, motion);
  return {
    distanceM: clamp(progress.distanceM, estimateM, estimateM + HYSTERESIS_M),
    matchM,
    timestampMs,
    estimateM,
    ...updateDirection(progress, estimateM),
  };
}

/** A change beyond what the speed allows takes effect once a second match in motion confirms it. */
function filterMatch(progress: Progress, matchM: number, motion: Motion): number {
  const { estimateM } = progress;
  if (Math.abs(matchM - estimateM) > MAX_NOISE_M) return matchM;
  const elapsedS = (motion.timestampMs - progress.timestampMs) / 1000;
  const reachM = (2 * motion.speedMps + STANDSTILL_DRIFT_MPS) * elapsedS;
  const previousM = motion.isMoving ? progress.matchM : estimateM;
  return clamp(
    matchM,
    Math.min(estimateM, previousM) - reachM,
    Math.max(estimateM, previousM) + reachM,
  );
}

function updateDirection(
  { isWrongWay, extremeM }: Progress,
  estimateM: number,
): Pick<Progress, 'isWrongWay' | 'extremeM'> {
  const reversedM = isWrongWay ? estimateM - extremeM : extremeM - estimateM;
  if (reversedM >= (isWrongWay ? TURNED_ROUND_DISTANCE_M : WRONG_WAY_DISTANCE_M))
    return { isWrongWay: !isWrongWay, extremeM: estimateM };
  return { isWrongWay, extremeM: reversedM < 0 ? estimateM : extremeM };
}
