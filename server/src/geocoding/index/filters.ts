import type { Position } from '@pedalane/core';

import type { QueryWord, SearchQuery } from '../parseQuery';
import { parseNumbers } from '../text/houseNumbers';
import { isNumber } from '../text/words';
import {
  CELL_SIZES_DEG,
  createCellTerm,
  createContextTerm,
  createHouseNumberTerm,
  createNameTerm,
  listSynonymTerms,
  listTypoTerms,
  listWholeNameTerms,
  PROMINENT_TERM,
} from './terms';

// A filter is the text of a tsquery. Each filter selects a bounded number of candidates, so a narrow
// filter beside a wide one keeps its matches from being crowded out.

/** Selects the places that have every word of `query`, and those whose whole name is in it. */
export function listExactFilters(query: SearchQuery): string[] {
  const requiredWords = query.words.filter((word) => word.isLast || word.wordClass !== 'particle');
  const everyWordFilter = requireWords(requiredWords, listNameTerms);
  const wholeNameFilter = requireAny([...query.phrases.values()].flatMap(listWholeNameTerms));
  return [
    everyWordFilter,
    requireAll([everyWordFilter, PROMINENT_TERM]),
    wholeNameFilter,
    ...narrowByHouseNumber([wholeNameFilter], query),
  ];
}

/** Selects the places that have every proper word of `query`, each with up to one typo. */
export function listTypoFilters(query: SearchQuery): string[] {
  const words = query.words.filter((word) => word.wordClass === 'proper' && !isNumber(word.text));
  if (words.length === 0) return [];

  const everyWordFilter = requireWords(words, listNameAndTypoTerms);
  // The later words of an address may name a state or a country, which the index lacks.
  const firstWordFilter = requireWords(words.slice(0, 1), listNameAndTypoTerms);
  return [everyWordFilter, ...narrowByHouseNumber([everyWordFilter, firstWordFilter], query)];
}

/** Divides the world into rings around `position`, and returns their filters, innermost first. */
export function listRingFilters(position: Position): string[] {
  const squares = CELL_SIZES_DEG.map((cellSizeDeg) => requireNearestCells(position, cellSizeDeg));
  const rings = squares.map((square, index) =>
    index === 0 ? square : `${square} & !${squares[index - 1]}`,
  );
  return [...rings, `!${squares.at(-1)}`];
}

function requireNearestCells({ lat, lng }: Position, cellSizeDeg: number): string {
  const offsetsDeg = [-cellSizeDeg / 2, cellSizeDeg / 2];
  const corners = offsetsDeg.flatMap((northDeg) =>
    offsetsDeg.map((eastDeg) => ({ lat: lat + northDeg, lng: lng + eastDeg })),
  );
  return requireAny(corners.map((corner) => createCellTerm(corner, cellSizeDeg)));
}

/** Each word is in the name, in the context or a house number, and at least one is in the name. */
function requireWords(words: QueryWord[], listTerms: (word: string) => string[]): string {
  const wordFilters = words.map(({ text }) =>
    requireAny([
      ...listTerms(text),
      createContextTerm(text),
      ...parseNumbers([text]).map(createHouseNumberTerm),
    ]),
  );
  const nameFilter = requireAny(words.flatMap(({ text }) => listTerms(text)));
  return words.length === 1 ? nameFilter : requireAll([...wordFilters, nameFilter]);
}

function narrowByHouseNumber(filters: string[], { numbers }: SearchQuery): string[] {
  if (numbers.length === 0) return [];
  const houseNumberFilter = requireAny(numbers.map(createHouseNumberTerm));
  return [...new Set(filters)].map((filter) => requireAll([filter, houseNumberFilter]));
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
