import type { GeocodeResult } from '@pedalane/core';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';

import { getCountryCode, listCountryWords } from '../countries';
import { formatAddress, joinLabelParts } from '../labels';
import type { QueryWord, SearchQuery } from '../parseQuery';
import type { Candidate, CandidateAddress } from '../queries';
import { selectCoreWords } from '../text/wordClasses';
import { isNumber, splitWords } from '../text/words';
import {
  ADDRESS_BONUS,
  ALTERNATIVE_SPELLING_COST,
  CONTEXT_WORD_COST,
  MISPLACED_SPACE_COST,
} from './costs';
import { matchHouseNumber } from './matchHouseNumber';
import { matchName, type NameMatch, type NameQuery } from './matchName';
import { matchWord } from './matchWord';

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
  const getContextCost = memoize((word: QueryWord) => {
    const contextWords = [...context.split(' '), ...listCountryWords(getCountryCode(place))];
    return CONTEXT_WORD_COST + computeLowestCost(word, contextWords);
  });

  const addressMatches = addresses.flatMap((address) => {
    // Two streets of one name in one town are one candidate, whose context covers both.
    const ownWords = splitWords(joinLabelParts([address.postcode, address.district]));
    return matchHouseNumber(query.words, address).flatMap(({ cost, remainingWords }) => {
      const match = matchSpellings(spellings, {
        words: remainingWords,
        hasHouseNumber: true,
        getContextCost: (word) =>
          ownWords.includes(word.text) ? CONTEXT_WORD_COST / 2 : getContextCost(word),
      });
      if (!match) return [];
      return {
        result: createAddressResult(place.label, address),
        importance: importance + ADDRESS_BONUS,
        textCost: match.textCost + cost,
        wholeNameBonus: match.wholeNameBonus,
      };
    });
  });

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
  return minBy(matches, (match) => match.textCost - match.wholeNameBonus);
}

function computeLowestCost(queryWord: QueryWord, words: string[]): number {
  return Math.min(...words.map((word) => matchWord(queryWord, word)?.cost ?? Infinity));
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
