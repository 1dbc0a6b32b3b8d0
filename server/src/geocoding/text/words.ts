import anyAscii from 'any-ascii';

/** These scripts put no space between words, so each character counts as one word. */
const UNSPACED_LETTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]`;
/** Thai for road and lane, which are written without a space before the name. */
const THAI_STREET_TYPE = 'ถนน|ซอย';
const WORD_PATTERN = new RegExp(
  String.raw`\p{Nd}+|${UNSPACED_LETTER}|${THAI_STREET_TYPE}|(?:(?!${UNSPACED_LETTER})\p{L})+`,
  'gu',
);
/** Letters without a decomposition (ß, ø, ł), and the digits of other scripts. */
const TRANSLITERATED_PATTERN = /(?![a-z0-9])[\p{sc=Latin}\p{Nd}]/gu;
/** "б-р" and "пр-т" are one word each. */
const HYPHENATED_ABBREVIATION_PATTERN = /(?<![а-я])(б|пр)-(?=[рткд])/g;

/**
 * Returns the words of `text` in lower case, without accents and in their own script.
 * Digits and letters are separate words, so "10e" equals "10 e".
 */
export function splitWords(text: string): string[] {
  const foldedText = text
    .replace(/[´ʻʼ]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}·]/gu, '')
    .replace(TRANSLITERATED_PATTERN, (character) => anyAscii(character).toLowerCase())
    .replace(HYPHENATED_ABBREVIATION_PATTERN, '$1')
    .replaceAll('ς', 'σ')
    .replaceAll('臺', '台');
  return foldedText.match(WORD_PATTERN) ?? [];
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Rewrites the alphabets that have a letter-by-letter romanisation, and keeps other scripts. */
export function romanizeText(text: string): string {
  return text.replace(/[\p{sc=Cyrl}\p{sc=Grek}\p{sc=Geor}\p{sc=Armn}]+/gu, (letters) =>
    anyAscii(letters).replace(/\W/g, ''),
  );
}
