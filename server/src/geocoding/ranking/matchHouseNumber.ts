import type { QueryWord } from '../parseQuery';
import { areSynonyms } from '../text/wordClasses';
import { romanizeText, splitWords } from '../text/words';
import { isInName, isUnknownNumber, type Assignment } from './assignWords';
import { INEXACT_HOUSE_NUMBER_COST, UNKNOWN_NUMBER_COST, UNKNOWN_POSTCODE_COST } from './costs';

/** Latin letters that riders type for the Cyrillic letters of the same shape. */
const CYRILLIC_HOMOGLYPHS: Record<string, string> = { b: 'в', c: 'с' };
/** A longer number is probably a postcode. */
const MAX_HOUSE_DIGIT_COUNT = 4;
/** The same for the second part of a house number. */
const MAX_PART_DIGIT_COUNT = 3;

export interface HouseNumberMatch {
  /** The index of its first word in the query. */
  start: number;
  wordCount: number;
  /** False for "10" against the house "10a" or "8-12". */
  isWhole: boolean;
}

/** Returns one match for each word of the query that is `number`: "9 9th Avenue" has two. */
export function matchHouseNumber(
  queryWords: QueryWord[],
  { number, houseNumber }: { number: number; houseNumber: string },
): HouseNumberMatch[] {
  const parts = splitWords(houseNumber);
  const numberIndex = parts.findIndex((part) => Number(part) === number);
  const followingParts = numberIndex < 0 ? [] : parts.slice(numberIndex + 1);

  return queryWords.flatMap((word, start) => {
    if (Number(word.text) !== number) return [];
    let wordCount = 1;
    while (isSamePart(queryWords[start + wordCount]?.text, followingParts[wordCount - 1])) {
      wordCount++;
    }
    return { start, wordCount, isWhole: wordCount === parts.length };
  });
}

/** `assignments` are those of the other words of the query. */
export function computeHouseNumberCost(
  { start, isWhole }: HouseNumberMatch,
  assignments: Assignment[],
): number {
  if (hasNumberNearerToName(start, assignments)) return UNKNOWN_NUMBER_COST;
  if (!isWhole || !isDelimited(start, assignments)) return INEXACT_HOUSE_NUMBER_COST;
  return assignments.some(isUnknownNumber) ? UNKNOWN_POSTCODE_COST : 0;
}

/** In "12 Oak Street, flat 4" and "4/12 Oak Street", the house is the number beside the name. */
function hasNumberNearerToName(start: number, assignments: Assignment[]): boolean {
  const nameStart = assignments.findIndex(isInName);
  const nearerAssignments =
    start <= nameStart
      ? assignments.slice(start, nameStart)
      : assignments.slice(Math.max(nameStart - 1, 0), start);
  return hasUnknownNumber(nearerAssignments, MAX_HOUSE_DIGIT_COUNT);
}

/** False for the 5 of "5a", of "5-7", and of "4 5th Street" read as "5 4th Street". */
function isDelimited(start: number, assignments: Assignment[]): boolean {
  const next = assignments[start];
  if (next?.word.wordClass === 'particle' && !isInName(next)) return false;
  const neighbors = assignments.slice(Math.max(start - 1, 0), start + 1);
  return (
    neighbors.filter(isInName).length < 2 && !hasUnknownNumber(neighbors, MAX_PART_DIGIT_COUNT)
  );
}

function hasUnknownNumber(assignments: Assignment[], maxDigitCount: number): boolean {
  return assignments.filter(isUnknownNumber).some(({ word }) => word.text.length <= maxDigitCount);
}

function isSamePart(typed: string | undefined, part: string | undefined): boolean {
  if (typed === undefined || part === undefined) return false;
  return (
    typed === part ||
    areSynonyms(typed, part) ||
    typed === romanizeText(part) ||
    CYRILLIC_HOMOGLYPHS[typed] === part
  );
}
