import { isOneTypoApart } from '../text/typos';
import { areSynonyms, splitCompound } from '../text/wordClasses';
import { isNumber } from '../text/words';
import { WORD_MATCH_COSTS } from './costs';

/** A shorter start of a word is one typo away from too many words. */
const MIN_COMPLETION_WITH_TYPO_LENGTH = 5;

export interface WordMatch {
  cost: number;
  /** False when the query word is only the start of the word. */
  isWhole: boolean;
}

export function matchWord(
  { text, isLast }: { text: string; isLast: boolean },
  word: string,
): WordMatch | undefined {
  if (text === word) return { cost: WORD_MATCH_COSTS.equal, isWhole: true };

  const isPrefix = word.startsWith(text);
  // A single letter in a name is an initial, not an abbreviation.
  const isSynonym =
    (word.length > 1 && areSynonyms(text, word)) || (isPrefix && isAbbreviatedCompound(text, word));
  if (isPrefix && isLast) return { cost: WORD_MATCH_COSTS.completion, isWhole: isSynonym };
  if (isSynonym) return { cost: WORD_MATCH_COSTS.synonym, isWhole: true };
  if (isNumber(text)) return undefined;

  const isTypo = isOneTypoApart(text, word);
  if (isPrefix) return { cost: WORD_MATCH_COSTS.truncation, isWhole: isTypo };
  if (isTypo) return { cost: WORD_MATCH_COSTS.typo, isWhole: true };
  if (isLast && startsWithOneTypo(text, word)) {
    return { cost: WORD_MATCH_COSTS.completionWithTypo, isWhole: false };
  }
  return undefined;
}

function isAbbreviatedCompound(text: string, word: string): boolean {
  const [typedStem, typedSuffix = ''] = splitCompound(text);
  const [stem, suffix = ''] = splitCompound(word);
  return typedStem === stem && areSynonyms(typedSuffix, suffix);
}

function startsWithOneTypo(text: string, word: string): boolean {
  if (text.length < MIN_COMPLETION_WITH_TYPO_LENGTH) return false;
  return [-1, 0, 1].some((offset) => isOneTypoApart(text, word.slice(0, text.length + offset)));
}
