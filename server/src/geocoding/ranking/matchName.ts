import sumBy from 'lodash/sumBy.js';

import type { QueryWord } from '../parseQuery';
import { classifyWord, isNegligible, selectCoreWords } from '../text/wordClasses';
import { isNumber } from '../text/words';
import {
  assignWords,
  isInName,
  isUnknownNumber,
  type Assignment,
  type GetContextCost,
} from './assignWords';
import {
  ADDRESS_BONUSES,
  MAX_UNKNOWN_SUFFIX_COST,
  NAME_BONUSES,
  UNKNOWN_HOUSE_NUMBER_COST,
  UNKNOWN_NUMBER_COST,
  UNTYPED_WORD_COSTS,
} from './costs';
import { computeHouseNumberCost, type HouseNumberMatch } from './matchHouseNumber';

export interface NameMatch {
  /** Does not grow while the rider types more of the name. */
  textCost: number;
  wholeNameBonus: number;
  hasUnknownName: boolean;
}

export interface NameQuery {
  /** The words of the query, without those of `houseNumber`. */
  words: QueryWord[];
  houseNumber?: HouseNumberMatch;
  isStreet: boolean;
  /** Tells whether the query has the name letter for letter. */
  isVerbatim: boolean;
  getContextCost: GetContextCost;
}

/** Compares the query with one spelling of a name. */
export function matchName(query: NameQuery, nameWords: string[]): NameMatch | undefined {
  const assignments = assignWords(query.words, nameWords, query.getContextCost);
  const matches = assignments.filter(isInName);
  if (matches.length === 0) return undefined;

  const matchesByIndex = nameWords.map((_word, index) =>
    matches.find(({ nameIndex }) => nameIndex === index),
  );
  const untypedWords = nameWords.filter((_word, index) => !matchesByIndex[index]);
  const incompleteWords = nameWords.filter((_word, index) => !matchesByIndex[index]?.isWhole);
  const coreWords = selectCoreWords(nameWords);
  const hasCoreWord = nameWords.some(
    (word, index) => matchesByIndex[index] && coreWords.includes(word),
  );
  const hasWholeCore = !incompleteWords.some((word) => coreWords.includes(word));
  const hasUnknownName = assignments.some(isUnknownName);
  if (!hasCoreWord && matches.length < assignments.length) return undefined;
  if (hasUnknownName && !hasWholeCore) return undefined;

  return {
    textCost:
      sumBy(matches, ({ cost }) => cost) +
      sumBy(untypedWords, (word) => UNTYPED_WORD_COSTS[classifyWord(word)]) +
      computeContextCost(assignments) +
      computeUnknownWordCost(assignments) +
      computeNumberCost(assignments, query),
    wholeNameBonus: hasWholeCore ? computeBonus(assignments, incompleteWords, query) : 0,
    hasUnknownName,
  };
}

function computeBonus(
  assignments: Assignment[],
  incompleteWords: string[],
  { houseNumber, isStreet, isVerbatim }: NameQuery,
): number {
  const isAddress = houseNumber || (isStreet && assignments.some(isUnknownNumber));
  const bonuses = isAddress ? ADDRESS_BONUSES : NAME_BONUSES;
  if (!incompleteWords.every(isNegligible)) return bonuses.wholeCore;
  return isVerbatim ? bonuses.verbatim : bonuses.wholeName;
}

/** A town of three words costs no more than a town of one. */
function computeContextCost(assignments: Assignment[]): number {
  return Math.max(...assignments.map(({ role, cost }) => (role === 'context' ? cost : 0)));
}

function computeUnknownWordCost(assignments: Assignment[]): number {
  const suffixStart = assignments.findLastIndex(isInName) + 1;
  const getCost = ({ role, word, cost }: Assignment): number =>
    role === 'unknown' && !isNumber(word.text) ? cost : 0;
  return (
    sumBy(assignments.slice(0, suffixStart), getCost) +
    Math.min(sumBy(assignments.slice(suffixStart), getCost), MAX_UNKNOWN_SUFFIX_COST)
  );
}

function computeNumberCost(
  assignments: Assignment[],
  { houseNumber, isStreet }: NameQuery,
): number {
  if (houseNumber) return computeHouseNumberCost(houseNumber, assignments);
  if (!assignments.some(isUnknownNumber)) return 0;
  return isStreet ? UNKNOWN_HOUSE_NUMBER_COST : UNKNOWN_NUMBER_COST;
}

function isUnknownName({ role, word }: Assignment): boolean {
  return role === 'unknown' && word.wordClass === 'proper' && !isNumber(word.text);
}
