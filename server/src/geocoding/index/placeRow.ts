import type { GeocodeResult } from '@pedalane/core';

import { listSpellings } from '../text/spellings';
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
  MAX_PREFIX_LENGTH,
  PROMINENT_TERM,
} from './terms';

const MIN_PROMINENT_IMPORTANCE = 0.7;

/** Anything that is found by its name. An address is found through its street. */
export interface Place extends GeocodeResult {
  alternativeNames: string[];
  /** What riders type beside the name: street, districts, town and postcodes. */
  contextNames: string[];
  /** The numbers of the houses of a street. */
  numbers: number[];
  /** From 0 to about 2. It is subtracted from the cost by which results are sorted. */
  importance: number;
}

/** A row of `search_places`, without its key. */
export interface PlaceRow extends GeocodeResult {
  importance: number;
  spellings: string[];
  /** Normalised words, joined by spaces. */
  context: string;
  terms: string;
}

export function createPlaceRow(place: Place): PlaceRow {
  const { alternativeNames, contextNames, numbers, ...columns } = place;
  const spellings = listSpellings([place.label, ...alternativeNames]);
  const contextWords = listDistinctWords(listSpellings(contextNames));
  const terms = [
    ...listDistinctWords(spellings).flatMap(listNameWordTerms),
    ...spellings.flatMap((spelling) => listWholeNameTerms(spelling.split(' '))),
    ...contextWords.flatMap(listContextWordTerms),
    ...numbers.map(createHouseNumberTerm),
    ...CELL_SIZES_DEG.map((cellSizeDeg) => createCellTerm(place, cellSizeDeg)),
    ...(place.importance >= MIN_PROMINENT_IMPORTANCE ? [PROMINENT_TERM] : []),
  ];
  return { ...columns, spellings, context: contextWords.join(' '), terms: terms.join(' ') };
}

function listDistinctWords(spellings: string[]): string[] {
  return [...new Set(spellings.flatMap((spelling) => spelling.split(' ')))];
}

function listNameWordTerms(word: string): string[] {
  const synonymTerms = word.length > 1 ? listSynonymTerms(word) : [];
  return [...listPrefixes(word).map(createNameTerm), ...synonymTerms, ...listTypoTerms(word)];
}

function listContextWordTerms(word: string): string[] {
  return (isNumber(word) ? [word] : listPrefixes(word)).map(createContextTerm);
}

function listPrefixes(word: string): string[] {
  const letters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return letters.map((_letter, index) => letters.slice(0, index + 1).join(''));
}
