/**
 * Decides which part of the route a fix belongs to where several parts are near it. This is the
 * forward pass of the Viterbi algorithm: each projection gets the cost of the cheapest sequence of
 * projections that leads to it, so one misleading fix does not decide. Costs compare to metres.
 */
import {
  computeBearingDeg,
  computeDistanceM,
  computeTurnAngleDeg,
  findEdge,
  type MeasuredLine,
  type Position,
} from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';

import type { Projection } from './lineIndex';
import type { Motion } from './riderMotion';

/** The most that any jump along the route costs, so that a shortcut is accepted after a few fixes. */
const MAX_JUMP_COST = 80;
const DETOUR_COST_PER_MPS = 1.25;
/** Applies only to the latest fix, so a constant GPS error does not add up. */
const OFFSET_COST_PER_M = 1.5;
/** GPS error can hold a fix this far to one side for minutes, so a smaller offset never adds up. */
const FREE_OFFSET_M = 15;
const MAX_OFFSET_M = 50;
const MAX_MISMATCH_WEIGHT = 35;
/** A smaller change of the average position is jitter, which would add up to a false jump. */
const MAX_JITTER_M = { moving: 4, standing: 10 };
/** The share of the route's length that counts as its beginning, and as its ending. */
const END_ZONE_FRACTION = 0.15;
const MIN_LOOP_LENGTH_M = 150;

interface Candidate extends Projection {
  cost: number;
}

export interface Matcher {
  /** The latest matched fix, and its match. Before the first fix, `match` is the initial progress. */
  fix: PositionFix | null;
  match: Projection;
  /** The latest fix that was not jitter, and its candidates. Path costs continue from these. */
  lastMove: { position: Position; averagePosition: Position; candidates: Candidate[] } | null;
  hasLeftStart: boolean;
}

interface Observation {
  fix: PositionFix;
  /** Not empty, in route order. */
  projections: Projection[];
  motion: Motion;
}

export function createMatcher(line: MeasuredLine, progressM: number): Matcher {
  const match = { alongM: progressM, offsetM: 0 };
  return { fix: null, match, lastMove: null, hasLeftStart: getZone(line, match) !== 'beginning' };
}

export function updateMatcher(
  matcher: Matcher,
  line: MeasuredLine,
  { fix, projections, motion }: Observation,
): Matcher {
  const { lastMove, hasLeftStart } = matcher;
  const movedM = lastMove ? computeDistanceM(lastMove.position, fix) : Infinity;
  const elapsedS = (fix.timestampMs - (matcher.fix ?? fix).timestampMs) / 1000;
  // Weighting by distance keeps the result independent of the rate of the fixes.
  const mismatchWeight = Math.min(Math.max(movedM, elapsedS), MAX_MISMATCH_WEIGHT);
  const headingDeg = motion.isMoving ? fix.headingDeg : null;

  const candidates = (hasLeftStart ? projections : dropLoopEnd(line, projections)).map((target) => {
    const pathCost = lastMove
      ? computePathCost(lastMove.candidates, target, movedM, elapsedS)
      : computeInitialCost(matcher.match, target);
    const mismatchCost = mismatchWeight * computeMismatch(line, target, headingDeg);
    return { alongM: target.alongM, offsetM: target.offsetM, cost: pathCost + mismatchCost };
  });

  // A rider who is waiting stays on the same part of the route, wherever the jitter points.
  const isWaiting = !motion.isMoving && movedM < MAX_JITTER_M.standing;
  const match = isWaiting
    ? findBestCandidate(candidates, ({ alongM }) => Math.abs(alongM - matcher.match.alongM))
    : findBestCandidate(candidates, ({ cost, offsetM }) => cost + OFFSET_COST_PER_M * offsetM);

  const averagePosition = motion.shortAverage;
  const maxJitterM = motion.isMoving ? MAX_JITTER_M.moving : MAX_JITTER_M.standing;
  const isJitter =
    lastMove && computeDistanceM(lastMove.averagePosition, averagePosition) < maxJitterM;
  return {
    fix,
    match,
    lastMove: isWaiting || isJitter ? lastMove : { position: fix, averagePosition, candidates },
    hasLeftStart: hasLeftStart || getZone(line, match) === 'middle',
  };
}

/** A rider who is at both ends of a loop, and has not ridden any of it, is at its beginning. */
function dropLoopEnd(line: MeasuredLine, projections: Projection[]): Projection[] {
  const isAtBeginning = projections.some((projection) => getZone(line, projection) === 'beginning');
  if (!isAtBeginning || line.lengthM < MIN_LOOP_LENGTH_M) return projections;
  return projections.filter((projection) => getZone(line, projection) !== 'ending');
}

function getZone(line: MeasuredLine, { alongM }: Projection): 'beginning' | 'middle' | 'ending' {
  if (alongM < END_ZONE_FRACTION * line.lengthM) return 'beginning';
  return alongM > (1 - END_ZONE_FRACTION) * line.lengthM ? 'ending' : 'middle';
}

function findBestCandidate(
  candidates: Candidate[],
  computeCost: (candidate: Candidate) => number,
): Candidate {
  return candidates.reduce((best, next) => (computeCost(next) < computeCost(best) ? next : best));
}

/** Strongly prefers the initial progress. Of two parts far from it, the nearer one wins a tie. */
function computeInitialCost(initial: Projection, target: Projection): number {
  const gapM = Math.abs(target.alongM - initial.alongM);
  return (MAX_JUMP_COST * gapM) / (gapM + 2 * MAX_OFFSET_M);
}

function computePathCost(
  previousCandidates: Candidate[],
  target: Projection,
  movedM: number,
  elapsedS: number,
): number {
  const costs = previousCandidates.map(({ alongM, cost }) => {
    const detourM = target.alongM - alongM - movedM;
    // The longer the gap between two fixes, the likelier a way that is longer than their distance.
    const detourCost = (DETOUR_COST_PER_MPS * detourM) / Math.max(1, elapsedS);
    // Movement that gains nothing costs its length, and movement backwards twice that.
    return cost + Math.min(detourM > 0 ? detourCost : -detourM, movedM + MAX_JUMP_COST);
  });
  return Math.min(...costs);
}

/** Returns up to 1 for the offset, plus up to 1 for a heading against the route. */
function computeMismatch(
  line: MeasuredLine,
  { alongM, offsetM }: Projection,
  headingDeg: number | null,
): number {
  const offsetMismatch = Math.max(0, offsetM - FREE_OFFSET_M) / (MAX_OFFSET_M - FREE_OFFSET_M);
  if (headingDeg === null) return offsetMismatch;
  const { start, end } = findEdge(line, alongM);
  const angleDeg = computeTurnAngleDeg(headingDeg, computeBearingDeg(start, end));
  return offsetMismatch + Math.abs(angleDeg) / 180;
}
