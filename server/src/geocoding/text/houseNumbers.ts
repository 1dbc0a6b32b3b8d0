import range from 'lodash/range.js';

/** A wider pair, such as "34-112" in Queens, is one house number and not a range. */
const MAX_RANGE_SPAN = 20;
const MAX_DIGIT_COUNT = 6;

/** Splits the value of `addr:housenumber`, which may be a list such as "3;5" or "3, 5". */
export function splitHouseNumbers(tagValue: string): string[] {
  return tagValue
    .split(/[;,]/)
    .map((houseNumber) => houseNumber.trim())
    .filter((houseNumber) => !isFloor(houseNumber) && listNumbers(houseNumber).length > 0);
}

/** Mappers append floors and doors to a house number, as in "12, 3º 2ª". */
function isFloor(text: string): boolean {
  return /^\d+(\.? ?[ºª°]|\. )/.test(text);
}

/**
 * Returns the numbers by which riders ask for `houseNumber`: 12, 14 and 16 for "12-16",
 * 846 and 1 for "846/1", and only 5 for "5 к2".
 */
export function listNumbers(houseNumber: string): number[] {
  const numericPart = /\d+( ?[a-z]? ?[-–/] ?\d+)*/i.exec(houseNumber.normalize('NFKC'))?.[0] ?? '';
  const numbers = parseNumbers(numericPart.split(/\D+/));
  const [first = 0, last = 0] = numbers;
  const span = last - first;
  const isRange = numbers.length === 2 && !numericPart.includes('/') && span > 0;
  if (!isRange || span > MAX_RANGE_SPAN) return numbers;
  return range(first, last + 1, span % 2 === 0 ? 2 : 1);
}

/** Returns the distinct values of the `words` that can be the number of a house. */
export function parseNumbers(words: string[]): number[] {
  const numbers = words.filter((word) => /^\d+$/.test(word) && word.length <= MAX_DIGIT_COUNT);
  return [...new Set(numbers.map(Number))];
}
