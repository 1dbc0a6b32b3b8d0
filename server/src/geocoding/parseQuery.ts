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
    words: texts.map((text, index) => ({
      text,
      wordClass: classifyWord(text),
      isLast: index === texts.length - 1,
    })),
    phrases: new Map(listPhrases(texts).map((phrase) => [phrase.join(''), phrase])),
    numbers: parseNumbers(texts),
  };
}

function listPhrases(words: string[]): string[][] {
  return words.flatMap((_firstWord, start) => {
    const longestPhrase = words.slice(start, start + MAX_PHRASE_WORD_COUNT);
    return longestPhrase.map((_lastWord, index) => longestPhrase.slice(0, index + 1));
  });
}
