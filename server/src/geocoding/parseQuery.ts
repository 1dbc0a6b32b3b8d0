import memoize from 'lodash/memoize.js';

import { matchWord, type WordMatch } from './ranking/matchWord';
import { parseNumbers } from './text/houseNumbers';
import { classifyWord, type WordClass } from './text/wordClasses';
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
}

export interface SearchQuery {
  words: QueryWord[];
  /** Every run of adjacent words, by its text without spaces. One of them may be a whole name. */
  phrases: Map<string, string[]>;
  /** The values of the words that may be a house number. */
  numbers: number[];
}

export function parseQuery(queryText: string): SearchQuery {
  const texts = splitWords(queryText).slice(0, MAX_WORD_COUNT);
  return {
    words: texts.map((text, index) => createQueryWord(text, index === texts.length - 1)),
    phrases: new Map(listPhrases(texts).map((phrase) => [phrase.join(''), phrase])),
    numbers: parseNumbers(texts),
  };
}

function createQueryWord(text: string, isLast: boolean): QueryWord {
  return {
    text,
    wordClass: classifyWord(text),
    isLast,
    matchWord: memoize((word: string) => matchWord({ text, isLast }, word)),
  };
}

function listPhrases(words: string[]): string[][] {
  return words.flatMap((_firstWord, start) => {
    const longestPhrase = words.slice(start, start + MAX_PHRASE_WORD_COUNT);
    return longestPhrase.map((_lastWord, index) => longestPhrase.slice(0, index + 1));
  });
}
