import { computeDistanceM, type GeocodeResult, type Position } from '@pedalane/core';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';

import { DISTANCE_WEIGHT, OTHER_TOWN_COST } from './costs';
import { areDuplicates } from './duplicates';
import type { Match } from './matchCandidate';

const BEST_MATCH_COUNT = 4;
const COMPLETION_COUNT = 8;
/** A match is dropped when its text costs this much more than that of the best match. */
const MAX_TEXT_COST_GAP = 2.3;

interface Entry {
  result: GeocodeResult;
  textCost: number;
  /** `cost` without the bonus for a whole name. */
  completionCost: number;
  cost: number;
}

/**
 * Returns the best matches in order. The best completions are chosen without the bonus for a whole
 * name: otherwise every "Park" would displace "Parkstraße" after its fourth letter.
 */
export function rankMatches(matches: Match[], position?: Position): GeocodeResult[] {
  const matchesByName = groupBy(matches, ({ place }) => `${place.resultType} ${place.label}`);
  const allEntries = Object.values(matchesByName).flatMap((group) =>
    createEntries(group, position),
  );
  const maxTextCost = (minBy(allEntries, 'cost')?.textCost ?? 0) + MAX_TEXT_COST_GAP;
  const entries = allEntries.filter((entry) => entry.textCost <= maxTextCost);

  const selectedEntries = [
    ...takeDistinct(sortBy(entries, 'cost'), BEST_MATCH_COUNT),
    ...takeDistinct(sortBy(entries, 'completionCost'), COMPLETION_COUNT),
  ];
  return takeDistinct(sortBy(selectedEntries, 'cost'), Infinity).map((entry) => entry.result);
}

/** The places of `matches` have one type and one name. */
function createEntries(matches: Match[], position?: Position): Entry[] {
  const hasFullMatch = matches.some((match) => !match.hasUnknownName);
  const maxImportance = Math.max(...matches.map(({ place }) => place.importance));

  return matches.map(({ place, result, textCost, wholeNameBonus, hasUnknownName }) => {
    // Of two streets of one name, the nearer one comes first, whatever their sizes.
    const importance = position && place.resultType === 'street' ? maxImportance : place.importance;
    const completionCost =
      textCost +
      (hasUnknownName && hasFullMatch ? OTHER_TOWN_COST : 0) +
      computeDistanceCost(result, position) -
      importance;
    return { result, textCost, completionCost, cost: completionCost - wholeNameBonus };
  });
}

function computeDistanceCost(result: GeocodeResult, position?: Position): number {
  return position ? DISTANCE_WEIGHT * Math.log1p(computeDistanceM(position, result) / 1000) : 0;
}

function takeDistinct(entries: Entry[], count: number): Entry[] {
  const distinctEntries: Entry[] = [];
  for (const entry of entries) {
    if (distinctEntries.length === count) break;
    const isDuplicate = distinctEntries.some(({ result }) => areDuplicates(result, entry.result));
    if (!isDuplicate) distinctEntries.push(entry);
  }
  return distinctEntries;
}
