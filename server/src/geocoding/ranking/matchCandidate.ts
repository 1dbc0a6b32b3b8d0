import type { GeocodeResult } from '@pedalane/core';
import memoize from 'lodash/memoize.js';

import { getCountryCode, listCountryWords } from '../countries';
import { formatAddress, joinLabelParts } from '../labels';
import type { QueryWord, SearchQuery } from '../parseQuery';
import type { Candidate, CandidateAddress } from '../queries';
import { selectCoreWords } from '../text/wordClasses';
import { isNumber, splitWords } from '../text/words';
import {
  ADDRESS_BONUS,
  ADDRESS_CONTEXT_BONUS,
  ALTERNATIVE_SPELLING_COST,
  CONTEXT_COST,
  MISPLACED_SPACE_COST,
} from './costs';
import { matchHouseNumber } from './matchHouseNumber';
import { matchName, type NameMatch, type NameQuery } from './matchName';

export interface Match extends NameMatch {
  result: GeocodeResult;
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
    matchHouseNumber(query.words, address).flatMap(({ cost, remainingWords: words }) => {
      const match = matchSpellings(spellings, { words, hasHouseNumber: true, getContextCost });
      if (!match) return [];
      return {
        result: createAddressResult(place.label, address),
        importance: importance + computeAddressBonus(address, words, spellingTexts),
        textCost: match.textCost + cost,
        wholeNameBonus: match.wholeNameBonus,
      };
    }),
  );

  const match = matchSpellings(spellings, { ...query, hasHouseNumber: false, getContextCost });
  return match ? [...addressMatches, { ...match, result: place, importance }] : addressMatches;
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
  return { textCost, wholeNameBonus: textCost - lowestCost };
}

function computeLowestCost(queryWord: QueryWord, words: string[]): number {
  return Math.min(...words.map((word) => queryWord.matchWord(word)?.cost ?? Infinity));
}

/** Two streets of one name in one town are one candidate, so the address's own context decides. */
function computeAddressBonus(
  address: CandidateAddress,
  words: QueryWord[],
  spellings: string[],
): number {
  const ownWords = splitWords(joinLabelParts([address.postcode, address.district]));
  const typedWords = words.filter(
    ({ text, wordClass }) =>
      wordClass === 'proper' && ownWords.includes(text) && !spellings.join().includes(text),
  );
  return ADDRESS_BONUS + ADDRESS_CONTEXT_BONUS * typedWords.length;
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
