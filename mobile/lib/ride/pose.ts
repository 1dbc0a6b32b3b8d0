import {
  computeBearingDeg,
  computeTurnAngleDeg,
  interpolatePosition,
  type MeasuredLine,
  type Position,
} from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import type { Motion } from './riderMotion';
import type { Progress } from './progress';

/** The route's direction is that of a chord, so that a kink of a few metres does not turn the map. */
const CHORD_HALF_LENGTH_M = 10;
const MAX_HEADING_DIFFERENCE_DEG = 60;

/** Where the map draws the rider, and which direction is up. The heading holds at a standstill. */
export interface Pose {
  position: Position;
  headingDeg: number;
}

export function computeRoutePose(line: MeasuredLine, alongM: number): Pose {
  return {
    position: interpolatePosition(line, alongM),
    headingDeg: computeBearingDeg(
      interpolatePosition(line, alongM - CHORD_HALF_LENGTH_M),
      interpolatePosition(line, alongM + CHORD_HALF_LENGTH_M),
    ),
  };
}

export function computeFreePose(pose: Pose, { lat, lng }: Position, motion: Motion | null): Pose {
  const headingDeg = motion?.isMoving ? motion.headingDeg : pose.headingDeg;
  return { position: { lat, lng }, headingDeg };
}

/** The route gives a steadier position and heading than the fixes of a rider who is following it. */
export function snapPose(
  freePose: Pose,
  line: MeasuredLine,
  { fix, progress, canTurn }: { fix: PositionFix; progress: Progress; canTurn: boolean },
): Pose {
  const { position, headingDeg } = computeRoutePose(line, progress.distanceM);
  const differenceDeg = Math.abs(computeTurnAngleDeg(headingDeg, fix.headingDeg ?? headingDeg));
  const isFollowing = !progress.isWrongWay && differenceDeg <= MAX_HEADING_DIFFERENCE_DEG;
  return { position, headingDeg: canTurn && isFollowing ? headingDeg : freePose.headingDeg };
}
