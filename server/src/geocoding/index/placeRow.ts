import type { GeocodeResult } from '@pedalane/core';
import memoize from 'lodash/memoize.js';

import { listSpellings } from '../text/spellings';
import { classifyWord, getLeadingStreetType } from '../text/wordClasses';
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
  MAX_PREFIX_LENGTH,
} from './terms';

/** Anything that is found by its name. An address is found through its street. */
export interface Place extends GeocodeResult {
  id: string;
  alternativeNames: string[];
  /** What riders type beside the name: street, districts, town and postcodes. */
  contextNames: string[];
  /** The numbers of the houses of a street. */
  numbers: number[];
  /** From 0 to about 2. It is subtracted from the cost by which results are sorted. */
  importance: number;
}

/** A row of `search_places`. */
export interface PlaceRow extends GeocodeResult {
  id: string;
  importance: number;
  spellings: string[];
  /** Normalised words, joined by spaces. */
  context: string;
  terms: string;
}

export const PLACE_VALUE_FIELDS: (keyof PlaceRow)[] = [
  'resultType',
  'label',
  'secondaryLabel',
  'lat',
  'lng',
  'importance',
  'spellings',
  'context',
  'terms',
];

/** Returns a converter that memoises its terms, because places share most of their words. */
export function createRowConverter(): (place: Place) => PlaceRow {
  const formatContext = memoize((name: string) => listSpellings([name]).join(' '));
  const formatNameTerms = memoize((word: string) =>
    [...listNameWordTerms(word), ...listTypoTerms(word)].join(' '),
  );
  const formatContextTerms = memoize((word: string) => listContextWordTerms(word).join(' '));

  return (place) => {
    const { id, resultType, label, secondaryLabel, lat, lng, importance } = place;
    const spellings = listSpellings([label, ...place.alternativeNames]);
    const wordLists = spellings.map((spelling) => spelling.split(' '));
    const contextWords = listDistinctWords(place.contextNames.map(formatContext));
    const thresholds = IMPORTANCE_THRESHOLDS.filter((threshold) => importance >= threshold);
    const terms = [
      ...listDistinctWords(spellings).map(formatNameTerms),
      ...wordLists.flatMap(listStreetTypeTerms),
      ...wordLists.flatMap(listWholeNameTerms),
      ...contextWords.map(formatContextTerms),
      ...place.numbers.map(createHouseNumberTerm),
      ...CELL_SIZES_DEG.map((cellSizeDeg) => createCellTerm(place, cellSizeDeg)),
      ...thresholds.map(createImportanceTerm),
    ];
    return {
      id,
      resultType,
      label,
      secondaryLabel,
      lat,
      lng,
      importance,
      spellings,
      context: contextWords.join(' '),
      terms: terms.join(' '),
    };
  };
}

function listDistinctWords(texts: string[]): string[] {
  return [...new Set(texts.join(' ').match(/\S+/g))];
}

function listNameWordTerms(word: string, streetType?: string): string[] {
  const prefixTerms = listPrefixes(word).map((prefix) => createNameTerm(prefix, streetType));
  return word.length > 1 ? [...prefixTerms, ...listSynonymTerms(word, streetType)] : prefixTerms;
}

function listStreetTypeTerms(words: string[]): string[] {
  return words.flatMap((word, index) => {
    const streetType = getLeadingStreetType(word);
    if (!streetType) return [];
    return words
      .toSpliced(index, 1)
      .flatMap((otherWord) => listNameWordTerms(otherWord, streetType));
  });
}

function listContextWordTerms(word: string): string[] {
  if (classifyWord(word) !== 'proper') return [];
  const prefixes = isNumber(word) ? [] : listPrefixes(word).slice(1);
  return [...new Set([word, ...prefixes].map(createContextTerm))];
}

function listPrefixes(word: string): string[] {
  const letters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return letters.map((_letter, index) => letters.slice(0, index + 1).join(''));
}
