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

/** The most that any jump along the route costs, so that a shortcut is accepted after a few fixes. */
const MAX_TRANSITION_COST = 80;
const BACKWARD_COST_PER_M = 2;
/** For the first fix: the cost of each projection but the one nearest to the initial progress. */
const INITIAL_ALTERNATIVE_COST = 10;
/** GPS error can hold a fix this far to one side for minutes, so a smaller offset costs nothing. */
const FREE_OFFSET_M = 15;
const FULL_COST_OFFSET_M = 50;
const MAX_EMISSION_WEIGHT = 35;
/** The share of the route's length that counts as its beginning, and as its ending. */
const END_ZONE_FRACTION = 0.15;
const MIN_LOOP_LENGTH_M = 150;

interface Candidate extends Projection {
  cost: number;
}

export interface Matcher {
  /** The projections of the fix at `position`. */
  candidates: Candidate[];
  position: Position | null;
  /** Of the latest matched fix. */
  timestampMs: number;
  bestMatch: Projection;
  hasLeftStart: boolean;
}

interface Observation {
  fix: PositionFix;
  /** Not empty, in route order. */
  projections: Projection[];
  isMoving: boolean;
}

export function createMatcher(line: MeasuredLine, progressM: number): Matcher {
  return {
    candidates: [],
    position: null,
    timestampMs: 0,
    bestMatch: { alongM: progressM, offsetM: 0 },
    hasLeftStart: progressM > END_ZONE_FRACTION * line.lengthM,
  };
}

export function updateMatcher(
  matcher: Matcher,
  line: MeasuredLine,
  { fix, projections, isMoving }: Observation,
): Matcher {
  const movedM = matcher.position ? computeDistanceM(matcher.position, fix) : Infinity;
  const elapsedS = (fix.timestampMs - matcher.timestampMs) / 1000;
  // Evidence counts by distance, so the rate of the fixes does not change the result.
  const emissionWeight = Math.min(Math.max(movedM, elapsedS), MAX_EMISSION_WEIGHT);
  const headingDeg = isMoving ? fix.headingDeg : null;

  const eligibleProjections = matcher.hasLeftStart ? projections : dropLoopEnd(line, projections);
  const candidates = eligibleProjections.map((projection): Candidate => {
    const pathCost = matcher.position
      ? computePathCost(matcher.candidates, projection, movedM, elapsedS)
      : computeInitialCost(matcher.bestMatch.alongM, projection, projections);
    const emissionCost = emissionWeight * computeMismatch(line, projection, headingDeg);
    return { ...projection, cost: pathCost + emissionCost };
  });
  const bestMatch = candidates.reduce((best, next) => (next.cost < best.cost ? next : best));

  // Jitter at a standstill is no evidence, and would add up to a false jump if it were kept.
  const isEvidence = isMoving || movedM >= MAX_EMISSION_WEIGHT;
  return {
    candidates: isEvidence ? candidates : matcher.candidates,
    position: isEvidence ? fix : matcher.position,
    timestampMs: fix.timestampMs,
    bestMatch,
    hasLeftStart: matcher.hasLeftStart || getZone(line, bestMatch) === 'middle',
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

function computeInitialCost(progressM: number, target: Projection, all: Projection[]): number {
  const gapM = Math.abs(target.alongM - progressM);
  const isNearest = all.every(({ alongM }) => Math.abs(alongM - progressM) >= gapM);
  return isNearest ? 0 : INITIAL_ALTERNATIVE_COST;
}

function computePathCost(
  previousCandidates: Candidate[],
  target: Projection,
  movedM: number,
  elapsedS: number,
): number {
  const costs = previousCandidates.map(({ alongM, cost }) => {
    const advanceM = target.alongM - alongM;
    // The longer the gap between two fixes, the less their distance says about the way between them.
    const detourCost = Math.abs(Math.abs(advanceM) - movedM) / Math.max(1, elapsedS);
    const backwardCost = BACKWARD_COST_PER_M * Math.max(0, -advanceM);
    return cost + Math.min(detourCost + backwardCost, MAX_TRANSITION_COST);
  });
  return Math.min(...costs);
}

/** Returns up to 1 for the offset, plus up to 1 for a heading against the route. */
function computeMismatch(
  line: MeasuredLine,
  { alongM, offsetM }: Projection,
  headingDeg: number | null,
): number {
  const offsetMismatch =
    Math.max(0, offsetM - FREE_OFFSET_M) / (FULL_COST_OFFSET_M - FREE_OFFSET_M);
  if (headingDeg === null) return offsetMismatch;
  const { start, end } = findEdge(line, alongM);
  const angleDeg = computeTurnAngleDeg(headingDeg, computeBearingDeg(start, end));
  return offsetMismatch + Math.abs(angleDeg) / 180;
}
