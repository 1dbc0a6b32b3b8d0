import {
  computeDistanceM,
  type GeocodeResult,
  type Position,
  type ResultType,
} from '@pedalane/core';
import sortBy from 'lodash/sortBy.js';

import { createNameKey } from '../text/wordClasses';
import { DISTANCE_WEIGHT } from './costs';
import type { Match } from './matchCandidate';

const BEST_MATCH_COUNT = 4;
const COMPLETION_COUNT = 8;
/** A match is dropped when its text costs this much more than that of the best match. */
const MAX_TEXT_COST_GAP = 2.3;

/** Results of one name and one kind within this distance are one result. */
const DUPLICATE_DISTANCES_M: Partial<Record<ResultType, number>> = {
  town: 10_000,
  district: 2000,
  station: 400,
  park: 400,
  address: 200,
  landmark: 200,
};
const DEFAULT_DUPLICATE_DISTANCE_M = 60;
const BUSINESS_TYPES: ResultType[] = ['shop', 'food', 'store', 'repair', 'fuelAir'];

/**
 * Returns the best matches in order. The best completions are chosen without the bonus for a whole
 * name: otherwise every "Park" would displace "Parkstraße" after its fourth letter.
 */
export function rankMatches(matches: Match[], position?: Position): GeocodeResult[] {
  const maxTextCost = Math.min(...matches.map((match) => match.textCost)) + MAX_TEXT_COST_GAP;
  const entries = matches
    .filter((match) => match.textCost <= maxTextCost)
    .map(({ result, textCost, importance, wholeNameBonus }) => {
      const completionCost = textCost + computeDistanceCost(result, position) - importance;
      return { ...result, completionCost, cost: completionCost - wholeNameBonus };
    });

  const selectedEntries = [
    ...takeDistinct(sortBy(entries, 'cost'), BEST_MATCH_COUNT),
    ...takeDistinct(sortBy(entries, 'completionCost'), COMPLETION_COUNT),
  ];
  return takeDistinct(sortBy(selectedEntries, 'cost'), Infinity).map(
    ({ cost, completionCost, ...result }) => result,
  );
}

function computeDistanceCost(result: GeocodeResult, position?: Position): number {
  return position ? DISTANCE_WEIGHT * Math.log1p(computeDistanceM(position, result) / 1000) : 0;
}

function takeDistinct<Result extends GeocodeResult>(results: Result[], count: number): Result[] {
  const distinctResults: Result[] = [];
  for (const result of results) {
    if (distinctResults.length === count) break;
    if (!distinctResults.some((other) => areDuplicates(result, other)))
      distinctResults.push(result);
  }
  return distinctResults;
}

function areDuplicates(left: GeocodeResult, right: GeocodeResult): boolean {
  const isSameKind =
    left.resultType === right.resultType ||
    [left, right].every(({ resultType }) => BUSINESS_TYPES.includes(resultType));
  const maxDistanceM = DUPLICATE_DISTANCES_M[left.resultType] ?? DEFAULT_DUPLICATE_DISTANCE_M;
  return (
    isSameKind &&
    computeDistanceM(left, right) <= maxDistanceM &&
    createNameKey(left.label) === createNameKey(right.label)
  );
}
