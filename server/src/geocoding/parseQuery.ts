import memoize from 'lodash/memoize.js';

import { matchWord, type WordMatch } from './ranking/matchWord';
import { parseNumbers } from './text/houseNumbers';
import { classifyWord, isProperName, type WordClass } from './text/wordClasses';
import { splitWords } from './text/words';

const MAX_WORD_COUNT = 24;
const MAX_PHRASE_WORD_COUNT = 10;

export interface QueryWord {
  text: string;
  wordClass: WordClass;
  /** The last word may be incomplete. */
  isLast: boolean;
  /** Memoised, because the candidates of one query share most of their words. */
  matchWord: (word: string) => WordMatch | undefined;
  /** Returns the lowest cost of a match with a word of `context`, or Infinity. */
  matchContext: (context: string) => number;
}

export interface SearchQuery {
  /** As typed, in lower case. */
  text: string;
  words: QueryWord[];
  /** Every run of adjacent words, by its text without spaces. One of them may be a whole name. */
  phrases: Map<string, string[]>;
  /** The values of the words that may be a house number. */
  numbers: number[];
}

export function parseQuery(queryText: string): SearchQuery {
  const texts = splitWords(queryText).slice(0, MAX_WORD_COUNT);
  return {
    text: queryText.normalize().toLowerCase(),
    words: texts.map(createQueryWord),
    phrases: new Map(listPhrases(texts).map((phrase) => [phrase.join(''), phrase])),
    numbers: parseNumbers(texts),
  };
}

function createQueryWord(text: string, index: number, texts: string[]): QueryWord {
  const isLast = index === texts.length - 1;
  // Beside a longer name, two letters are a postal district, a state or a mistyped article.
  const isQualifier =
    !isLast &&
    isProperName(text) &&
    /^\p{Ll}{2}$/u.test(text) &&
    texts.some((other) => other.length > 2 && isProperName(other));
  const getMatch = memoize((word: string) => matchWord({ text, isLast }, word));
  // One or two digits are a house number, not the start of a postcode.
  const mustBeWhole = /^\d\d?$/.test(text);
  const getContextCost = (word: string): number => {
    const match = getMatch(word);
    return match && (match.isWhole || !mustBeWhole) ? match.cost : Infinity;
  };
  return {
    text,
    wordClass: isQualifier ? 'qualifier' : classifyWord(text),
    isLast,
    matchWord: getMatch,
    matchContext: memoize((context: string) => Math.min(...context.split(' ').map(getContextCost))),
  };
}

function listPhrases(words: string[]): string[][] {
  return words.flatMap((_firstWord, start) => {
    const longestPhrase = words.slice(start, start + MAX_PHRASE_WORD_COUNT);
    return longestPhrase.map((_lastWord, index) => longestPhrase.slice(0, index + 1));
  });
}
