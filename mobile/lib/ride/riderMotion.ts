import { computeBearingDeg, computeDistanceM, type Position } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

const SHORT_TIME_CONSTANT_MS = 2000;
const LONG_TIME_CONSTANT_MS = 6000;
const MIN_REPORTED_SPEED_MPS = 1;
/** Higher, because position jitter at a standstill gives a derived speed of up to this much. */
const MIN_DERIVED_SPEED_MPS = 1.8;

interface TimedPosition extends Position {
  timestampMs: number;
}

export interface Motion {
  timestampMs: number;
  /** The time since the previous usable fix. */
  intervalS: number;
  speedMps: number;
  /** Meaningful only while `isMoving`. */
  headingDeg: number;
  isMoving: boolean;
  /** Exponential moving averages of the fixes. Their difference is a velocity with little jitter. */
  shortAverage: TimedPosition;
  longAverage: TimedPosition;
}

/** Takes the speed and heading from `fix`, and derives those that it lacks from the positions. */
export function updateMotion(motion: Motion | null, fix: PositionFix): Motion {
  const elapsedMs = motion ? fix.timestampMs - motion.timestampMs : 0;
  const updateAverage = (average: TimedPosition, timeConstantMs: number): TimedPosition => {
    const weight = elapsedMs / (elapsedMs + timeConstantMs);
    return {
      lat: average.lat + weight * (fix.lat - average.lat),
      lng: average.lng + weight * (fix.lng - average.lng),
      timestampMs: average.timestampMs + weight * (fix.timestampMs - average.timestampMs),
    };
  };
  const shortAverage = updateAverage(motion?.shortAverage ?? fix, SHORT_TIME_CONSTANT_MS);
  const longAverage = updateAverage(motion?.longAverage ?? fix, LONG_TIME_CONSTANT_MS);

  const lagS = (shortAverage.timestampMs - longAverage.timestampMs) / 1000;
  const speedMps =
    fix.speedMps ?? (lagS > 0 ? computeDistanceM(longAverage, shortAverage) / lagS : 0);
  // A derived speed takes seconds to fall after a stop, where the reported heading is arbitrary.
  const reportedHeadingDeg = fix.speedMps === null ? null : fix.headingDeg;
  return {
    timestampMs: fix.timestampMs,
    intervalS: elapsedMs / 1000,
    speedMps,
    headingDeg: reportedHeadingDeg ?? computeBearingDeg(longAverage, shortAverage),
    isMoving: speedMps >= (fix.speedMps === null ? MIN_DERIVED_SPEED_MPS : MIN_REPORTED_SPEED_MPS),
    shortAverage,
    longAverage,
  };
}
