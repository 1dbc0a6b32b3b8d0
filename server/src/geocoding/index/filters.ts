import type { Position } from '@pedalane/core';

import type { QueryWord, SearchQuery } from '../parseQuery';
import { parseNumbers } from '../text/houseNumbers';
import { getLeadingStreetType, isNegligible } from '../text/wordClasses';
import { isNumber } from '../text/words';
import {
  CELL_SIZES_DEG,
  createCellTerm,
  createContextTerm,
  createHouseNumberTerm,
  createImportanceTerm,
  createNameTerm,
  IMPORTANCE_THRESHOLDS,
  listSynonymTerms,
  listTypoTerms,
  listWholeNameTerms,
  PROMINENT_IMPORTANCE,
} from './terms';

// A filter is the text of a tsquery. Each filter selects a bounded number of candidates, so a narrow
// filter beside a wide one keeps its matches from being crowded out.

export interface FilterGroup {
  filter: string;
  /** Each matches a subset of `filter`, so it runs only where `filter` reaches its row limit. */
  subfilters?: string[];
}

/** Selects the places that have every word of `query`, and those whose whole name is in it. */
export function listExactFilters(query: SearchQuery, position?: Position): FilterGroup[] {
  const nameFilter = requireInName(query);
  const prominentFilter = requireAll([nameFilter, createImportanceTerm(PROMINENT_IMPORTANCE)]);
  const wholeNameFilter = requireAny([...query.phrases.values()].flatMap(listWholeNameTerms));
  const properWords = listProperWords(query);
  return [
    {
      filter: nameFilter,
      // Without a position, the first scope already selects the prominent places.
      subfilters: [...(position ? [prominentFilter] : []), ...listLiteralFilters(query)],
    },
    { filter: wholeNameFilter, subfilters: narrowByHouseNumber(wholeNameFilter, query) },
    ...(properWords.length > 1
      ? [{ filter: requireInNameOrContext(properWords, listNameTerms) }]
      : []),
  ];
}

/** Selects the places that have every proper word of `query`, each with up to one typo. */
export function listTypoFilters(query: SearchQuery): FilterGroup[] {
  const words = listProperWords(query).filter((word) => !isNumber(word));
  if (words.length === 0) return [];

  const everyWordFilter = requireInNameOrContext(words, listNameAndTypoTerms);
  // The later words of an address may name a state or a country, which the index lacks.
  const firstWordFilter = requireInNameOrContext(words.slice(0, 1), listNameAndTypoTerms);
  const addressFilters = words.length > 1 ? narrowByHouseNumber(firstWordFilter, query) : [];
  return [
    { filter: everyWordFilter, subfilters: narrowByHouseNumber(everyWordFilter, query) },
    ...addressFilters.map((filter) => ({ filter })),
  ];
}

/** Returns ever wider squares around `position`, or ever lower importance when there is none. */
export function listScopeFilters(position?: Position): string[] {
  return position
    ? CELL_SIZES_DEG.map((cellSizeDeg) => requireNearestCells(position, cellSizeDeg))
    : IMPORTANCE_THRESHOLDS.map(createImportanceTerm);
}

function requireNearestCells({ lat, lng }: Position, cellSizeDeg: number): string {
  const offsetsDeg = [-cellSizeDeg / 2, cellSizeDeg / 2];
  const corners = offsetsDeg.flatMap((northDeg) =>
    offsetsDeg.map((eastDeg) => ({ lat: lat + northDeg, lng: lng + eastDeg })),
  );
  return requireAny(corners.map((corner) => createCellTerm(corner, cellSizeDeg)));
}

function listProperWords({ words }: SearchQuery): string[] {
  return words.filter((word) => word.wordClass === 'proper').map((word) => word.text);
}

function splitStreetType(words: QueryWord[]): { streetType?: string; nameWords: QueryWord[] } {
  const streetType = words.length > 1 ? getLeadingStreetType(words[0]?.text ?? '') : undefined;
  return { streetType, nameWords: words.slice(streetType ? 1 : 0) };
}

/** Each word is in the name or a house number. Riders add articles, so only a last one counts. */
function requireInName({ words }: SearchQuery): string {
  const { streetType, nameWords } = splitStreetType(words);
  const requiredWords = nameWords.filter(({ text, isLast }) => isLast || !isNegligible(text));
  const canHaveHouseNumber = requiredWords.some(({ text }) => !isNumber(text));
  const wordFilters = requiredWords.map(({ text }) =>
    requireAny([
      createNameTerm(text, streetType),
      ...listSynonymTerms(text, streetType),
      ...(canHaveHouseNumber ? listHouseNumberTerms(text) : []),
    ]),
  );
  return requireAll(wordFilters);
}

/** A word's first letters narrow little, so here articles and numbers must be in the name too. */
function listLiteralFilters({ words }: SearchQuery): string[] {
  const isWordStart = words.slice(1).some(({ text, isLast }) => isLast && /^\D\D?$/.test(text));
  const hasOptionalNameWord = words.some(
    ({ text, isLast }) => !isLast && (isNegligible(text) || isNumber(text)),
  );
  if (!isWordStart || !hasOptionalNameWord) return [];
  const { streetType, nameWords } = splitStreetType(words);
  return [requireAll(nameWords.map(({ text }) => createNameTerm(text, streetType)))];
}

/** Each word is in the name, in the context or a house number, and at least one is in the name. */
function requireInNameOrContext(words: string[], listTerms: (word: string) => string[]): string {
  const nameFilter = requireAny(words.flatMap(listTerms));
  if (words.length === 1) return nameFilter;
  const wordFilters = words.map((word) =>
    requireAny([...listTerms(word), createContextTerm(word), ...listHouseNumberTerms(word)]),
  );
  return requireAll([...wordFilters, nameFilter]);
}

function listHouseNumberTerms(word: string): string[] {
  return parseNumbers([word]).map(createHouseNumberTerm);
}

function narrowByHouseNumber(filter: string, { numbers }: SearchQuery): string[] {
  if (numbers.length === 0) return [];
  return [requireAll([filter, requireAny(numbers.map(createHouseNumberTerm))])];
}

function listNameTerms(word: string): string[] {
  return [createNameTerm(word), ...listSynonymTerms(word)];
}

function listNameAndTypoTerms(word: string): string[] {
  return [...listNameTerms(word), ...listTypoTerms(word)];
}

function requireAll(filters: string[]): string {
  return [...new Set(filters)].join(' & ');
}

function requireAny(terms: string[]): string {
  return `(${[...new Set(terms)].join(' | ')})`;
}
