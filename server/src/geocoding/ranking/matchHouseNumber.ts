import type { QueryWord } from '../parseQuery';
import { areSynonyms } from '../text/wordClasses';
import { romanizeText, splitWords } from '../text/words';
import { PARTIAL_HOUSE_NUMBER_COST } from './costs';

/** Latin letters that riders type for the Cyrillic letters of the same shape. */
const CYRILLIC_HOMOGLYPHS: Record<string, string> = { b: 'в', c: 'с' };

export interface HouseNumberMatch {
  cost: number;
  /** The index of its first word in the query. */
  start: number;
  remainingWords: QueryWord[];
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
    let length = 1;
    while (isSamePart(queryWords[start + length]?.text, followingParts[length - 1])) length++;
    const cost = length === parts.length ? 0 : PARTIAL_HOUSE_NUMBER_COST;
    return { cost, start, remainingWords: queryWords.toSpliced(start, length) };
  });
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
