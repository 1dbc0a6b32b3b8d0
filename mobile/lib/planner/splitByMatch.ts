import deburr from 'lodash/deburr';

const SEPARATORS = /([\s,.()/"«»'’-]+)/;

export interface TextPart {
  text: string;
  isMatch: boolean;
}

/** Splits `label` so that each word prefix that occurs in `query` is a part of its own. */
export function splitByMatch(label: string, query: string): TextPart[] {
  const queryWords = normalizeText(query)
    .split(SEPARATORS)
    .filter((word) => !SEPARATORS.test(word));
  return label
    .split(SEPARATORS)
    .flatMap((word) => {
      const matchLength = measureMatch(word, queryWords);
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter(({ text }) => text !== '');
}

/** Counts characters of `word` itself, since normalization changes lengths: "ß" becomes "ss". */
function measureMatch(word: string, queryWords: string[]): number {
  const normalizedWord = normalizeText(word);
  const prefixes = queryWords.filter((queryWord) => normalizedWord.startsWith(queryWord));
  const normalizedLength = Math.max(0, ...prefixes.map((prefix) => prefix.length));
  let length = 0;
  while (normalizeText(word.slice(0, length)).length < normalizedLength) length += 1;
  return length;
}

function normalizeText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase();
}
