import {
  computeDistanceM,
  SEARCH_QUERY_LENGTH,
  type GeocodeResult,
  type Position,
} from '@pedalane/core';

import type { Database } from '../database/connection';
import { listExactFilters, listTypoFilters, type FilterGroup } from './index/filters';
import { indexChangedPoints } from './index/pointIndex';
import { parseQuery, type SearchQuery } from './parseQuery';
import { findCandidates } from './queries';
import { WORD_MATCH_COSTS } from './ranking/costs';
import { matchCandidate, type Match } from './ranking/matchCandidate';
import { rankMatches } from './ranking/rankMatches';

/** A match beyond this distance does not rule out a typo in the name of a nearer place. */
const MAX_CONCLUSIVE_DISTANCE_M = 50_000;

/** Returns what `queryText` may name, best first. Results nearer to `position` rank higher. */
export async function searchPlaces(
  database: Database,
  queryText: string,
  position?: Position,
): Promise<GeocodeResult[]> {
  const query = parseQuery(queryText);
  const characterCount = [...queryText.normalize().trim()].length;
  if (query.words.length === 0 || characterCount < SEARCH_QUERY_LENGTH.min) return [];

  await indexChangedPoints(database);
  const matches = await findMatches(database, query, listExactFilters(query, position), position);
  if (!matches.some((match) => isConclusive(match, position))) {
    matches.push(...(await findMatches(database, query, listTypoFilters(query), position)));
  }
  return rankMatches(matches, position);
}

async function findMatches(
  database: Database,
  query: SearchQuery,
  filterGroups: FilterGroup[],
  position?: Position,
): Promise<Match[]> {
  const candidates = await findCandidates(database, {
    filterGroups,
    numbers: query.numbers,
    position,
  });
  return candidates.flatMap((candidate) => matchCandidate(query, candidate));
}

/** Tells whether a match is so good that a search for typos is needless. */
function isConclusive({ textCost, nameBonus, result }: Match, position?: Position): boolean {
  const isNear = !position || computeDistanceM(position, result) <= MAX_CONCLUSIVE_DISTANCE_M;
  const cost = result.resultType === 'address' ? textCost - nameBonus : textCost;
  return isNear && cost < WORD_MATCH_COSTS.truncation;
}
