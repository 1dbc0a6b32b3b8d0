import { NUMERALS } from './vocabulary';
import { isCompoundSuffix, splitCompound } from './wordClasses';
import { romanizeText, splitWords } from './words';

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const HAN_DIGITS = '〇一二三四五六七八九';

const numeralCounterparts = new Map(
  NUMERALS.split(',').flatMap((group) => {
    const [inWords = '', inDigits = ''] = group.trim().split(' ');
    return [
      [inWords, inDigits],
      [inDigits, inWords],
    ];
  }),
);

/**
 * Returns the ways in which riders type `names`, each as normalised words joined by spaces.
 * The first spelling is that of the first name as written.
 */
export function listSpellings(names: string[]): string[] {
  const distinctNames = new Set(names.map((name) => name.normalize().toLowerCase()));
  const texts = [...distinctNames]
    .filter(Boolean)
    .flatMap((name) => [
      name,
      expandDigraphs(name),
      romanizeText(name),
      removeApostrophes(name),
      swapNumerals(name),
    ]);
  const spellings = [...new Set(texts)]
    .map(splitWords)
    .flatMap((words) => [
      words.join(' '),
      words.flatMap(splitCompound).join(' '),
      joinCompounds(words),
    ]);
  return [...new Set(spellings)].filter(Boolean);
}

function expandDigraphs(name: string): string {
  return name.replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter);
}

/** Joins "o'farrell" and "mary's", but not the elided articles "l'" and "d'". */
function removeApostrophes(name: string): string {
  return name.replace(/(?<!\b[dl])['’]/g, '');
}

function swapNumerals(name: string): string {
  return name
    .replace(/\w+/g, (word) => numeralCounterparts.get(word) ?? word)
    .replace(/[一二三四五六七八九](?=丁目|段|条)/g, (digit) => String(HAN_DIGITS.indexOf(digit)));
}

function joinCompounds(words: string[]): string {
  return words
    .map((word) => (isCompoundSuffix(word) ? word : ` ${word}`))
    .join('')
    .trim();
}
