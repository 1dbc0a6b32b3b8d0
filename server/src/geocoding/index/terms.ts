import type { Position } from '@pedalane/core';

import { listTypoKeys } from '../text/typos';
import { getFullForms, selectCoreWords, splitCompound } from '../text/wordClasses';

// A term is one quoted lexeme of a tsvector or tsquery, and a sign in it tells its kind.
// Terms are cast, never parsed by a text search configuration, so no locale affects them. Words hold
// only letters and digits, so they need no escaping.

export const MAX_PREFIX_LENGTH = 7;
const MAX_CONTEXT_PREFIX_LENGTH = 5;
const MAX_WHOLE_NAME_LENGTH = 40;

/** The sides of the grid cells by which a search widens around the rider. */
export const CELL_SIZES_DEG = [0.005, 0.03, 0.3];

/** Riders look for places of this importance from far away. */
export const PROMINENT_IMPORTANCE = 0.7;
/** The steps by which a search without a position widens. The last two admit larger streets. */
export const IMPORTANCE_THRESHOLDS = [PROMINENT_IMPORTANCE, 0.6, 0.5];

export function createImportanceTerm(threshold: number): string {
  return `'>${threshold}'`;
}

/**
 * With `streetType`, the term is for names that have both. It spares a search the long list of
 * everything that is a "carrer" or a "rue".
 */
export function createNameTerm(prefix: string, streetType: string = ''): string {
  return `'${streetType}+${truncateText(prefix, MAX_PREFIX_LENGTH)}'`;
}

/** The context of a place is its street, district, town and postcode. */
export function createContextTerm(prefix: string): string {
  return `'@${truncateText(prefix, MAX_CONTEXT_PREFIX_LENGTH)}'`;
}

export function createHouseNumberTerm(number: number): string {
  return `'#${number}'`;
}

export function createCellTerm({ lat, lng }: Position, cellSizeDeg: number): string {
  const row = Math.floor((lat + 90) / cellSizeDeg);
  const column = Math.floor(((lng + 540) % 360) / cellSizeDeg);
  return `'^${cellSizeDeg}/${row}/${column}'`;
}

export function listSynonymTerms(word: string, streetType: string = ''): string[] {
  return getFullForms(word).map((fullForm) => `'${streetType}%${fullForm}'`);
}

export function listTypoTerms(word: string): string[] {
  return listTypoKeys(word).map((key) => `'~${key}'`);
}

/** Returns the terms of a name as a whole: all its words, and its core words alone. */
export function listWholeNameTerms(words: string[]): string[] {
  return [words, selectCoreWords(words.flatMap(splitCompound))].map(
    (termWords) => `'=${truncateText(termWords.join(''), MAX_WHOLE_NAME_LENGTH)}'`,
  );
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? [...text].slice(0, maxLength).join('') : text;
}
