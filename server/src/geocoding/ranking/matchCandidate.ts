import type { GeocodeResult, ResultType } from '@pedalane/core';

import { getCountryCode, listCountryWords } from '../countries';
import { formatAddress, joinLabelParts } from '../labels';
import type { QueryWord, SearchQuery } from '../parseQuery';
import type { Candidate, CandidateAddress } from '../queries';
import { selectCoreWords } from '../text/wordClasses';
import { isNumber, splitWords } from '../text/words';
import {
  ADDRESS_CONTEXT_BONUS,
  ADDRESS_COST,
  ALTERNATIVE_SPELLING_COST,
  MISPLACED_SPACE_COST,
} from './costs';
import { matchHouseNumber } from './matchHouseNumber';
import { matchName, type NameMatch, type NameQuery } from './matchName';

const AREA_TYPES: ResultType[] = ['town', 'district'];
const MIN_POSTCODE = 1000;

export interface Match extends NameMatch {
  /** For an address, its street. */
  place: Candidate;
  result: GeocodeResult;
}

interface Spelling {
  words: string[];
  cost: number;
}

/** Returns the matches of `query` with `place` itself and with its addresses. */
export function matchCandidate(query: SearchQuery, place: Candidate): Match[] {
  const spellings = parseSpellings(place.spellings, query);
  const nameQuery = {
    words: query.words,
    isStreet: place.resultType === 'street',
    isVerbatim: query.text.includes(place.label.toLowerCase()),
    contextWords: place.context.split(' ').concat(listCountryWords(getCountryCode(place))),
  };

  const addressMatches = place.addresses.flatMap((address) =>
    matchHouseNumber(query.words, address).flatMap((houseNumber) => {
      const words = query.words.toSpliced(houseNumber.start, houseNumber.wordCount);
      const isVerbatim = nameQuery.isVerbatim || query.text.includes(address.street.toLowerCase());
      const match = matchSpellings(spellings, { ...nameQuery, words, houseNumber, isVerbatim });
      if (!match) return [];
      const textCost = match.textCost + ADDRESS_COST - computeContextBonus(address, words, place);
      return { ...match, textCost, place, result: createAddressResult(place.label, address) };
    }),
  );

  const match = matchSpellings(spellings, nameQuery);
  if (!match || (match.hasUnknownName && isContextOnly(query, place, spellings)))
    return addressMatches;
  const { label, secondaryLabel, resultType, lat, lng } = place;
  const result = { label, secondaryLabel, resultType, lat, lng };
  return [...addressMatches, { ...match, place, result }];
}

/** Adds the phrases of the query that differ from a spelling only in their spaces. */
function parseSpellings(spellingTexts: string[], { phrases }: SearchQuery): Spelling[] {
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
  const lowestCost = Math.min(...matches.map((match) => match.textCost - match.nameBonus));
  const hasUnknownName = matches.every((match) => match.hasUnknownName);
  return { textCost, nameBonus: textCost - lowestCost, hasUnknownName };
}

/** The centre of a town answers "Springfield, Illinois", but not an unknown street in Springfield. */
function isContextOnly(
  { words: [firstWord], numbers }: SearchQuery,
  { resultType }: Candidate,
  spellings: Spelling[],
): boolean {
  if (!AREA_TYPES.includes(resultType)) return false;
  const startsWithName = spellings.some(({ words }) =>
    words.some((word) => firstWord?.matchWord(word)),
  );
  return !startsWithName || numbers.some((number) => number < MIN_POSTCODE);
}

/** Two streets of one name in one town are one candidate, so the address's own context decides. */
function computeContextBonus(
  address: CandidateAddress,
  words: QueryWord[],
  { spellings }: Candidate,
): number {
  const ownWords = splitWords(joinLabelParts([address.postcode, address.district]));
  const typedWords = words.filter(
    ({ text, wordClass }) =>
      wordClass === 'proper' && ownWords.includes(text) && !spellings.join().includes(text),
  );
  return ADDRESS_CONTEXT_BONUS * typedWords.length;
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
