import sumBy from 'lodash/sumBy.js';

import type { QueryWord } from '../parseQuery';
import { classifyWord, isNegligible, selectCoreWords } from '../text/wordClasses';
import { isNumber } from '../text/words';
import {
  UNKNOWN_HOUSE_NUMBER_COST,
  UNKNOWN_POSTCODE_COST,
  UNKNOWN_SUFFIX_COST,
  UNKNOWN_WORD_COSTS,
  UNTYPED_WORD_COSTS,
  WHOLE_ADDRESS_BONUS,
  WHOLE_CORE_BONUS,
  WHOLE_NAME_BONUS,
  WORD_ORDER_COST,
} from './costs';
import type { WordMatch } from './matchWord';

export interface NameMatch {
  /** Does not grow while the rider types more of the name. */
  textCost: number;
  wholeNameBonus: number;
  hasUnknownName: boolean;
}

export interface NameQuery {
  /** The words of the query, without those of a matched house number. */
  words: QueryWord[];
  /** How many of the `words` precede that house number. */
  houseNumberIndex?: number;
  /** Returns the cost of reading `word` as the place's context, or Infinity. */
  getContextCost: (word: QueryWord) => number;
}

interface IndexedMatch extends WordMatch {
  index: number;
}

/** Reads each query word as a word of the name, as context or as unknown, whichever costs least. */
export function matchName(query: NameQuery, nameWords: string[]): NameMatch | undefined {
  const matches: IndexedMatch[] = [];
  const innerUnknownWords: QueryWord[] = [];
  const trailingUnknownWords: QueryWord[] = [];
  const contextCosts: number[] = [];

  const hasHouseNumber = query.houseNumberIndex !== undefined;
  let matchCountBeforeNumber = 0;

  for (const [index, word] of query.words.entries()) {
    if (index === query.houseNumberIndex) matchCountBeforeNumber = matches.length;
    const match = findBestMatch(word, nameWords, matches);
    const wordContextCost = match?.cost === 0 ? Infinity : query.getContextCost(word);
    const unknownCost = UNKNOWN_WORD_COSTS[word.wordClass];
    if (match && match.cost <= Math.min(wordContextCost, unknownCost)) {
      matches.push(match);
      innerUnknownWords.push(...trailingUnknownWords.splice(0));
    } else if (wordContextCost <= unknownCost) contextCosts.push(wordContextCost);
    else trailingUnknownWords.push(word);
  }
  if (matches.length === 0) return undefined;

  const coreWords = selectCoreWords(nameWords);
  const untypedWords = omitMatchedWords(nameWords, matches);
  const incompleteWords = omitMatchedWords(
    nameWords,
    matches.filter((match) => match.isWhole),
  );
  const hasCoreWord = matches.some(({ index }) => coreWords.includes(nameWords[index] ?? ''));
  const hasWholeCore = !incompleteWords.some((word) => coreWords.includes(word));
  const hasUnknownName = [...innerUnknownWords, ...trailingUnknownWords].some(isProperName);
  if (!hasCoreWord && matches.length < query.words.length) return undefined;
  if (hasUnknownName && !hasWholeCore) return undefined;

  return {
    textCost:
      sumBy(matches, 'cost') +
      (matchCountBeforeNumber > 0 && matchCountBeforeNumber < matches.length
        ? WORD_ORDER_COST
        : 0) +
      // A town of three words costs no more than a town of one.
      Math.max(0, ...contextCosts) +
      computeUnknownCost(innerUnknownWords, trailingUnknownWords, hasHouseNumber) +
      sumBy(untypedWords, (word) => UNTYPED_WORD_COSTS[classifyWord(word)]),
    wholeNameBonus: hasWholeCore ? computeBonus(incompleteWords, hasHouseNumber) : 0,
    hasUnknownName,
  };
}

function findBestMatch(
  queryWord: QueryWord,
  nameWords: string[],
  previousMatches: IndexedMatch[],
): IndexedMatch | undefined {
  const nextIndex = (previousMatches.at(-1)?.index ?? -1) + 1;
  let bestMatch: IndexedMatch | undefined;
  for (const [index, nameWord] of nameWords.entries()) {
    const match = queryWord.matchWord(nameWord);
    if (!match || previousMatches.some((previous) => previous.index === index)) continue;
    const skippedWords = nameWords.slice(nextIndex, index);
    const isInOrder = index >= nextIndex && !skippedWords.map(classifyWord).includes('proper');
    const cost = match.cost + (isInOrder ? 0 : WORD_ORDER_COST);
    if (!bestMatch || cost < bestMatch.cost) bestMatch = { index, isWhole: match.isWhole, cost };
  }
  return bestMatch;
}

function omitMatchedWords(nameWords: string[], matches: IndexedMatch[]): string[] {
  return nameWords.filter((_word, index) => !matches.some((match) => match.index === index));
}

function computeBonus(incompleteWords: string[], hasHouseNumber: boolean): number {
  if (!incompleteWords.every(isNegligible)) return WHOLE_CORE_BONUS;
  return WHOLE_CORE_BONUS + (hasHouseNumber ? WHOLE_ADDRESS_BONUS : WHOLE_NAME_BONUS);
}

function computeUnknownCost(
  innerWords: QueryWord[],
  trailingWords: QueryWord[],
  hasHouseNumber: boolean,
): number {
  const wordCost =
    sumWordCosts(innerWords) + Math.min(sumWordCosts(trailingWords), UNKNOWN_SUFFIX_COST);
  const hasNumber = [...innerWords, ...trailingWords].some(({ text }) => isNumber(text));
  if (!hasNumber) return wordCost;
  return wordCost + (hasHouseNumber ? UNKNOWN_POSTCODE_COST : UNKNOWN_HOUSE_NUMBER_COST);
}

function sumWordCosts(words: QueryWord[]): number {
  return sumBy(words, (word) => (isNumber(word.text) ? 0 : UNKNOWN_WORD_COSTS[word.wordClass]));
}

function isProperName({ text, wordClass }: QueryWord): boolean {
  return wordClass === 'proper' && !isNumber(text);
}
