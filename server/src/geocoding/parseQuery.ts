import { matchWord, type WordMatch } from './ranking/matchWord';
import { parseNumbers } from './text/houseNumbers';
import { classifyWord, isProperName, type WordClass } from './text/wordClasses';
import { splitWords } from './text/words';

const MAX_WORD_COUNT = 24;
const MAX_NUMBER_COUNT = 6;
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
    numbers: parseNumbers(texts).slice(0, MAX_NUMBER_COUNT),
  };
}

function createQueryWord(text: string, index: number, texts: string[]): QueryWord {
  const isLast = index === texts.length - 1;
  const matches = new Map<string, WordMatch | undefined>();
  return {
    text,
    wordClass: !isLast && isShortCode(text, texts) ? 'qualifier' : classifyWord(text),
    isLast,
    matchWord: (word) => {
      if (!matches.has(word)) matches.set(word, matchWord({ text, isLast }, word));
      return matches.get(word);
    },
  };
}

/** Beside a longer name, two letters may be a postal district, a state or a mistyped article. */
function isShortCode(text: string, texts: string[]): boolean {
  const names = texts.filter(isProperName);
  return /^\p{Ll}{2}$/u.test(text) && names.includes(text) && names.some((name) => name.length > 2);
}

function listPhrases(words: string[]): string[][] {
  return words.flatMap((_firstWord, start) => {
    const longestPhrase = words.slice(start, start + MAX_PHRASE_WORD_COUNT);
    return longestPhrase.map((_lastWord, index) => longestPhrase.slice(0, index + 1));
  });
}
