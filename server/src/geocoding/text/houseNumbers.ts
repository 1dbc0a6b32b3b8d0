import type { Position } from '@pedalane/core';
import range from 'lodash/range.js';

import { getCountryCode } from '../countries';
import { convertDigits } from './words';

/** A wider pair, such as "34-112" in Queens, is one house number and not a range. */
const MAX_RANGE_SPAN = 20;
const MAX_DIGIT_COUNT = 6;
/** Here the number along the street follows a building's or a flat's number and a slash. */
const TWO_NUMBER_COUNTRIES = ['AU', 'CZ', 'NZ', 'SK'];

const HOUSE_NUMBER_PATTERN = /^\p{L}{0,4}[ .-]*\p{Nd}/u;
const NUMBERS_PATTERN = /(\d+)(?: ?[a-z]? ?([-–/]) ?(\d+))?/i;

/** Splits the value of `addr:housenumber`, which may be a list such as "3;5" or "3, 5". */
export function splitHouseNumbers(tagValue: string): string[] {
  return tagValue
    .split(/[;,]/)
    .map((houseNumber) => houseNumber.trim())
    .filter((houseNumber) => HOUSE_NUMBER_PATTERN.test(houseNumber) && !isFloor(houseNumber));
}

/** Mappers append floors and doors to a house number, as in "12, 3º 2ª". */
function isFloor(text: string): boolean {
  return /^\d+(\.? ?[ºª°]|\. )/.test(text);
}

/**
 * Returns the numbers by which riders ask for `houseNumber`: 12, 14 and 16 for "12-16", only 5 for
 * "5 к2", and in Czechia 846 and 1 for "846/1".
 */
export function listNumbers(houseNumber: string, position: Position): number[] {
  const [, first = '', separator, last = ''] =
    NUMBERS_PATTERN.exec(convertDigits(houseNumber)) ?? [];
  if (separator === '/' && TWO_NUMBER_COUNTRIES.includes(getCountryCode(position))) {
    return parseNumbers([first, last]);
  }
  const [start = 0, end = 0] = parseNumbers([first, last]);
  const isRange = separator !== '/' && start < end && end - start <= MAX_RANGE_SPAN;
  // In Japan, "1-9" is house 9 of block 1.
  if (!isRange || getCountryCode(position) === 'JP') return parseNumbers([first]);
  return range(start, end + 1, (end - start) % 2 === 0 ? 2 : 1);
}

/** Returns the distinct values of the `words` that can be the number of a house. */
export function parseNumbers(words: string[]): number[] {
  const numbers = words.filter((word) => /^\d+$/.test(word) && word.length <= MAX_DIGIT_COUNT);
  return [...new Set(numbers.map(Number))];
}
