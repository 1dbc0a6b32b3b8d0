import { computeDistanceM, type GeocodeResult, type Position } from '@pedalane/core';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { DISTANCE_WEIGHT, NAME_BONUSES, OTHER_TOWN_COST } from './costs';
import { areDuplicates } from './duplicates';
import type { Match } from './matchCandidate';

const BEST_MATCH_COUNT = 4;
const COMPLETION_COUNT = 8;
const WHOLE_NAME_COUNT = 2;
/** A match is dropped when its text costs this much more than that of the best match. */
const MAX_TEXT_COST_GAP = 2.3;

interface Entry {
  result: GeocodeResult;
  textCost: number;
  nameBonus: number;
  cost: number;
}

/**
 * Returns the best matches in order. Two further selections keep a place listed while its name is
 * typed. One ignores the name bonus, or every "Park" would displace "Parkstraße" at the fourth letter.
 * The other takes only whole names, or "Sant Antoni" would displace the shop "Antoni".
 */
export function rankMatches(matches: Match[], position?: Position): GeocodeResult[] {
  const matchesByName = groupBy(matches, ({ place }) => `${place.resultType} ${place.label}`);
  const allEntries = Object.values(matchesByName).flatMap((group) =>
    createEntries(group, position),
  );
  const sortedEntries = sortBy(allEntries, 'cost');
  const maxTextCost = (sortedEntries[0]?.textCost ?? 0) + MAX_TEXT_COST_GAP;
  const entries = sortedEntries.filter(({ textCost }) => textCost <= maxTextCost);
  const completions = sortBy(entries, ({ cost, nameBonus }) => cost + nameBonus);
  const wholeNames = entries.filter(
    ({ textCost, nameBonus }) => textCost === 0 && nameBonus >= NAME_BONUSES.wholeName,
  );

  const selectedEntries = [
    ...takeDistinct(entries, BEST_MATCH_COUNT),
    ...takeDistinct(completions, COMPLETION_COUNT),
    ...takeDistinct(wholeNames, WHOLE_NAME_COUNT),
  ];
  return takeDistinct(sortBy(selectedEntries, 'cost'), Infinity).map((entry) => entry.result);
}

/** The places of `matches` have one type and one name. */
function createEntries(matches: Match[], position?: Position): Entry[] {
  const hasFullMatch = matches.some((match) => !match.hasUnknownName);
  const maxImportance = Math.max(...matches.map(({ place }) => place.importance));

  return matches.map(({ place, result, textCost, nameBonus, hasUnknownName }) => {
    // Of two streets of one name, the nearer one comes first, whatever their sizes.
    const importance = position && place.resultType === 'street' ? maxImportance : place.importance;
    const cost =
      textCost +
      (hasUnknownName && hasFullMatch ? OTHER_TOWN_COST : 0) +
      computeDistanceCost(result, position) -
      nameBonus -
      importance;
    return { result, textCost, nameBonus, cost };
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
