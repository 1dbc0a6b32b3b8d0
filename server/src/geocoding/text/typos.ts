import { isNumber } from './words';

/** A typo key covers this many leading letters, so a longer word matches before it is complete. */
const TYPO_KEY_LENGTH = 6;
const MIN_WORD_LENGTH = 3;
/** ß and æ are one key press each, but two letters once normalised. */
const LIGATURES = ['ss', 'ae'];

/** Tells whether one insertion, deletion, substitution or transposition turns `typed` into `word`. */
export function isOneTypoApart(typed: string, word: string): boolean {
  const shorterLength = Math.min(typed.length, word.length);
  const longerLength = Math.max(typed.length, word.length);
  if (longerLength - shorterLength > 2 || typed === word || isNumber(word)) return false;

  let start = 0;
  while (start < shorterLength && typed[start] === word[start]) start++;
  let end = 0;
  while (start + end < shorterLength && typed.at(-1 - end) === word.at(-1 - end)) end++;
  const typedPart = typed.slice(start, typed.length - end);
  const wordPart = word.slice(start, word.length - end);

  if (isTransposed(typedPart, wordPart)) return true;
  return longerLength >= MIN_WORD_LENGTH && isOneKeyPress(typedPart) && isOneKeyPress(wordPart);
}

function isOneKeyPress(letters: string): boolean {
  return letters.length <= 1 || LIGATURES.includes(letters);
}

function isTransposed(typedPart: string, wordPart: string): boolean {
  return [1, 2].some((index) => {
    const [first, second] = [wordPart.slice(0, index), wordPart.slice(index)];
    return typedPart === second + first && isOneKeyPress(first) && isOneKeyPress(second);
  });
}

/** Returns the start of `word` with each letter deleted in turn. Words one typo apart share a key. */
export function listTypoKeys(word: string): string[] {
  const letters = [...word].slice(0, TYPO_KEY_LENGTH);
  if (letters.length < MIN_WORD_LENGTH - 1 || isNumber(word)) return [];
  if (letters.length < MIN_WORD_LENGTH) return [word];

  const keys = letters.map((_letter, index) => letters.toSpliced(index, 1).join(''));
  return letters.length < TYPO_KEY_LENGTH ? [word, ...keys] : keys;
}
