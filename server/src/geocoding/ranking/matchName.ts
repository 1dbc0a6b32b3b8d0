import sumBy from 'lodash/sumBy.js';

import type { QueryWord } from '../parseQuery';
import { classifyWord, isNegligible, selectCoreWords } from '../text/wordClasses';
import { isNumber } from '../text/words';
import { assignWords, isInName, isUnknownNumber, type Assignment } from './assignWords';
import {
  ADDRESS_BONUSES,
  MAX_UNKNOWN_PREFIX_COST,
  MAX_UNKNOWN_SUFFIX_COST,
  NAME_BONUSES,
  UNKNOWN_HOUSE_NUMBER_COST,
  UNKNOWN_NUMBER_COST,
  UNTYPED_WORD_COSTS,
  type Completeness,
} from './costs';
import { computeHouseNumberCost, type HouseNumberMatch } from './matchHouseNumber';
import type { WordMatch } from './matchWord';

export interface NameMatch {
  /** Does not grow while the rider types more of the name. */
  textCost: number;
  nameBonus: number;
  hasUnknownName: boolean;
}

export interface NameQuery {
  /** The words of the query, without those of `houseNumber`. */
  words: QueryWord[];
  houseNumber?: HouseNumberMatch;
  isStreet: boolean;
  /** Tells whether the query has the name letter for letter. */
  isVerbatim: boolean;
  contextWords: string[];
}

interface NameWord {
  text: string;
  isCore: boolean;
  match?: WordMatch;
}

/** Compares the query with one spelling of a name. */
export function matchName(query: NameQuery, spelling: string[]): NameMatch | undefined {
  const assignments = assignWords(query.words, spelling, query.contextWords);
  const matches = assignments.filter(isInName);
  if (matches.length === 0) return undefined;

  const coreWords = selectCoreWords(spelling);
  const nameWords = spelling.map((text, index) => ({
    text,
    isCore: coreWords.includes(text),
    match: matches.find(({ nameIndex }) => nameIndex === index),
  }));
  const hasUnknownName = assignments.some(isUnknownName);
  const hasCoreWord = nameWords.some(({ isCore, match }) => isCore && match);
  // The more of the query lies outside the name, the more of the name it must have.
  if (matches.length < assignments.length && !hasCoreWord) return undefined;
  if (hasUnknownName && !hasWholeCore(nameWords)) return undefined;

  const isAddress = query.houseNumber || (query.isStreet && assignments.some(isUnknownNumber));
  const bonuses = isAddress ? ADDRESS_BONUSES : NAME_BONUSES;
  return {
    textCost:
      sumBy(nameWords, ({ text, match }) => match?.cost ?? UNTYPED_WORD_COSTS[classifyWord(text)]) +
      computeContextCost(assignments) +
      computeUnknownWordCost(assignments, query) +
      computeNumberCost(assignments, query),
    nameBonus: bonuses[getCompleteness(nameWords, query.isVerbatim)],
    hasUnknownName,
  };
}

function hasWholeCore(nameWords: NameWord[]): boolean {
  return nameWords.every(({ isCore, match }) => !isCore || match?.isWhole);
}

function getCompleteness(nameWords: NameWord[], isVerbatim: boolean): Completeness {
  if (!hasWholeCore(nameWords)) {
    return nameWords.find(({ isCore }) => isCore)?.match?.isWhole ? 'firstWord' : 'part';
  }
  if (!nameWords.every(({ text, match }) => match?.isWhole || isNegligible(text)))
    return 'wholeCore';
  return isVerbatim ? 'verbatim' : 'wholeName';
}

/** A town of three words costs no more than a town of one. */
function computeContextCost(assignments: Assignment[]): number {
  return Math.max(...assignments.map(({ role, cost }) => (role === 'context' ? cost : 0)));
}

function computeUnknownWordCost(assignments: Assignment[], { isStreet }: NameQuery): number {
  const maxPrefixCost = isStreet ? MAX_UNKNOWN_PREFIX_COST : Infinity;
  const suffixStart = assignments.findLastIndex(isInName) + 1;
  const getCost = ({ role, word, cost }: Assignment): number =>
    role === 'unknown' && !isNumber(word.text) ? cost : 0;
  return (
    Math.min(sumBy(assignments.slice(0, suffixStart), getCost), maxPrefixCost) +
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
