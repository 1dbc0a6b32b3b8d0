import type { GeocodeResult, ResultType } from '@pedalane/core';
import memoize from 'lodash/memoize.js';

import { getCountryCode, listCountryWords } from '../countries';
import { formatAddress, joinLabelParts } from '../labels';
import type { QueryWord, SearchQuery } from '../parseQuery';
import type { Candidate, CandidateAddress } from '../queries';
import { selectCoreWords } from '../text/wordClasses';
import { isNumber, splitWords } from '../text/words';
import {
  ADDRESS_CONTEXT_BONUS,
  ADDRESS_IMPORTANCE,
  ALTERNATIVE_SPELLING_COST,
  CONTEXT_COST,
  MISPLACED_SPACE_COST,
} from './costs';
import { matchHouseNumber } from './matchHouseNumber';
import { matchName, type NameMatch, type NameQuery } from './matchName';

const AREA_TYPES: ResultType[] = ['town', 'district'];

export interface Match extends NameMatch {
  result: GeocodeResult;
  /** For an address, the name of its street. */
  name: string;
  importance: number;
}

interface Spelling {
  words: string[];
  cost: number;
}

/** Returns the matches of `query` with the candidate itself and with its addresses. */
export function matchCandidate(query: SearchQuery, candidate: Candidate): Match[] {
  const { spellings: spellingTexts, context, addresses, importance, ...place } = candidate;
  const spellings = listSpellings(spellingTexts, query);
  const contextWords = [...context.split(' '), ...listCountryWords(getCountryCode(place))];
  const getContextCost = memoize(
    (word: QueryWord) => CONTEXT_COST + computeLowestCost(word, contextWords),
  );

  const addressMatches = addresses.flatMap((address) =>
    matchHouseNumber(query.words, address).flatMap(({ cost, start, remainingWords: words }) => {
      const match = matchSpellings(spellings, { words, houseNumberIndex: start, getContextCost });
      if (!match) return [];
      return {
        ...match,
        name: place.label,
        result: createAddressResult(place.label, address),
        importance: computeAddressImportance(address, words, spellingTexts),
        textCost: match.textCost + cost,
      };
    }),
  );

  const match = matchSpellings(spellings, { words: query.words, getContextCost });
  // The centre of a town is no answer to an unknown street in it.
  const isOnlyContext =
    AREA_TYPES.includes(place.resultType) &&
    match?.hasUnknownName &&
    !startsWithName(query, spellings);
  if (!match || isOnlyContext) return addressMatches;
  return [...addressMatches, { ...match, name: place.label, result: place, importance }];
}

/** Adds the phrases of the query that differ from a spelling only in their spaces. */
function listSpellings(spellingTexts: string[], { phrases }: SearchQuery): Spelling[] {
  const spellings = spellingTexts.map((text, index) => ({
    words: text.split(' '),
    cost: index === 0 ? 0 : ALTERNATIVE_SPELLING_COST,
  }));
  const respacedSpellings = spellings
    .flatMap(({ words }) => [words, selectCoreWords(words)])
    .flatMap((words) => {
      const phrase = phrases.get(words.join(''));
      const isRespaced = phrase && phrase.join() !== words.join() && !phrase.some(isNumber);
      return isRespaced ? { words: phrase, cost: MISPLACED_SPACE_COST } : [];
    });
  return [...spellings, ...respacedSpellings];
}

function matchSpellings(spellings: Spelling[], query: NameQuery): NameMatch | undefined {
  const matches = spellings.flatMap(({ words, cost }) => {
    const match = matchName(query, words);
    return match ? { ...match, textCost: match.textCost + cost } : [];
  });
  if (matches.length === 0) return undefined;

  const textCost = Math.min(...matches.map((match) => match.textCost));
  const lowestCost = Math.min(...matches.map((match) => match.textCost - match.wholeNameBonus));
  const hasUnknownName = matches.every((match) => match.hasUnknownName);
  return { textCost, wholeNameBonus: textCost - lowestCost, hasUnknownName };
}

function startsWithName({ words: [firstWord] }: SearchQuery, spellings: Spelling[]): boolean {
  return spellings.some(({ words }) => words.some((word) => firstWord?.matchWord(word)));
}

function computeLowestCost(queryWord: QueryWord, words: string[]): number {
  return Math.min(...words.map((word) => queryWord.matchWord(word)?.cost ?? Infinity));
}

/** Two streets of one name in one town are one candidate, so the address's own context decides. */
function computeAddressImportance(
  address: CandidateAddress,
  words: QueryWord[],
  spellings: string[],
): number {
  const ownWords = splitWords(joinLabelParts([address.postcode, address.district]));
  const typedWords = words.filter(
    ({ text, wordClass }) =>
      wordClass === 'proper' && ownWords.includes(text) && !spellings.join().includes(text),
  );
  return ADDRESS_IMPORTANCE + ADDRESS_CONTEXT_BONUS * typedWords.length;
}

function createAddressResult(street: string, address: CandidateAddress): GeocodeResult {
  return {
    label: formatAddress(street, address.houseNumber, address),
    secondaryLabel: joinLabelParts([address.district, address.town]),
    resultType: 'address',
    lat: address.lat,
    lng: address.lng,
  };
}
