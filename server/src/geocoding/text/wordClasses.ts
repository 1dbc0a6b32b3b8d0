import {
  ABBREVIATED_NOUNS,
  ARTICLES,
  COMPOUND_SUFFIXES,
  LEADING_STREET_TYPES,
  NUMBER_AFFIXES,
  QUALIFIERS,
  STREET_TYPES,
} from './vocabulary';
import { isNumber, romanizeText, splitWords } from './words';

/** A particle is an initial or a number's affix. Any word outside the vocabulary is proper. */
export type WordClass = 'proper' | 'particle' | 'qualifier' | 'streetType' | 'article';

/** In falling order of how well they identify a name. */
const CORE_WORD_CLASSES: WordClass[] = ['proper', 'particle', 'qualifier'];

const streetTypes = new Set(parseGroups(STREET_TYPES).flat());
const qualifiers = new Set(parseGroups(QUALIFIERS).flat());
const articles = new Set(parseGroups(ARTICLES).flat());
const numberAffixes = new Set(parseGroups(NUMBER_AFFIXES).flat());
const leadingStreetTypes = parseGroups(LEADING_STREET_TYPES);
const compoundSuffixes = splitWords(COMPOUND_SUFFIXES);
const compoundPattern = new RegExp(`^(.{2,}?)(${compoundSuffixes.join('|')})$`);

const fullFormsByWord = new Map<string, string[]>();
for (const group of [STREET_TYPES, QUALIFIERS, NUMBER_AFFIXES, ABBREVIATED_NOUNS].flatMap(
  parseGroups,
)) {
  for (const word of group)
    fullFormsByWord.set(word, [...getFullForms(word), ...group.slice(0, 1)]);
}

function parseGroups(list: string): string[][] {
  return list
    .split(',')
    .map((group) => [...new Set(splitWords(`${group} ${romanizeText(group)}`))]);
}

export function classifyWord(word: string): WordClass {
  if (isInitial(word)) return 'particle';
  if (articles.has(word)) return 'article';
  if (streetTypes.has(word)) return 'streetType';
  if (qualifiers.has(word)) return 'qualifier';
  return numberAffixes.has(word) ? 'particle' : 'proper';
}

export function isProperName(word: string): boolean {
  return classifyWord(word) === 'proper' && !isNumber(word);
}

/** Tells whether a name counts as typed in full without `word`. */
export function isNegligible(word: string): boolean {
  return ['article', 'particle'].includes(classifyWord(word));
}

function isInitial(word: string): boolean {
  return word.length === 1 && /\p{Ll}/u.test(word);
}

/** Returns what `word` may stand for: "street" and "saint" for "st", "street" for "street". */
export function getFullForms(word: string): string[] {
  return fullFormsByWord.get(word) ?? [];
}

export function getLeadingStreetType(word: string): string | undefined {
  return leadingStreetTypes.find((group) => group.includes(word))?.[0];
}

export function areSynonyms(left: string, right: string): boolean {
  return getFullForms(left).some((fullForm) => getFullForms(right).includes(fullForm));
}

/** Splits "romerstrasse" into "romer" and "strasse". Any other word is returned alone. */
export function splitCompound(word: string): string[] {
  return compoundPattern.exec(word)?.slice(1) ?? [word];
}

export function isCompoundSuffix(word: string): boolean {
  return compoundSuffixes.includes(word);
}

/** Returns the words that identify a name: "mallorca" in "Carrer de Mallorca", "k" in "K St NW". */
export function selectCoreWords(words: string[]): string[] {
  const wordClasses = words.map(classifyWord);
  const coreClass = CORE_WORD_CLASSES.find((wordClass) => wordClasses.includes(wordClass));
  return coreClass ? words.filter((_word, index) => wordClasses[index] === coreClass) : words;
}

/** Returns one key for the variants of a name, such as "Av. Meer" and "Avinguda de Meer". */
export function createNameKey(name: string): string {
  const words = splitWords(name.replace(/\b[dl]['’]/gi, '')).flatMap(splitCompound);
  const keyWords = words.filter((word) => !articles.has(word));
  return (keyWords.length > 0 ? keyWords : words)
    .map((word) => (isInitial(word) ? word : (getFullForms(word)[0] ?? word)))
    .join('');
}
