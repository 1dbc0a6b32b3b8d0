import clamp from 'lodash/clamp';

import type { Motion } from './motion';

/** A match that is farther than this from the estimate is a real jump, not noise. */
const MAX_NOISE_M = 75;
/** The estimate must fall back by more than this before the progress does. */
const HYSTERESIS_M = 15;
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
  const { timestampMs, speedMps } = motion;
  const changeM = Math.abs(matchM - progress.estimateM);
  // The match has moved to another part of the route, which says nothing about the direction.
  if (changeM > movedM + MAX_NOISE_M) return createProgress(matchM, timestampMs);

  // A change beyond what the speed allows takes effect once a second match confirms it.
  const reachM = ((2 * speedMps + 1) * (timestampMs - progress.timestampMs)) / 1000;
  const minM = Math.min(progress.estimateM, progress.matchM) - reachM;
  const maxM = Math.max(progress.estimateM, progress.matchM) + reachM;
  const estimateM = changeM > MAX_NOISE_M ? matchM : clamp(matchM, minM, maxM);

  return {
    distanceM: clamp(progress.distanceM, estimateM, estimateM + HYSTERESIS_M),
    matchM,
    timestampMs,
    estimateM,
    ...updateDirection(progress, estimateM),
  };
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
