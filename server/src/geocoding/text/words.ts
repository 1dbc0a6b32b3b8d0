import anyAscii from 'any-ascii';

/** These scripts put no space between words, so each character counts as one word. */
const UNSPACED_LETTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]`;
/** Thai for road and lane, which are written without a space before the name. */
const THAI_STREET_TYPE = 'ถนน|ซอย';
const WORD_PATTERN = new RegExp(
  String.raw`\p{Nd}+|${UNSPACED_LETTER}|${THAI_STREET_TYPE}|(?:(?!${UNSPACED_LETTER})\p{L})+`,
  'gu',
);
/** Letters such as ß, ø and ł, which have no decomposition. */
const SPECIAL_LATIN_PATTERN = /(?![a-z])\p{sc=Latin}/gu;
/** Letters that writers use for each other. */
const LETTER_VARIANTS: Record<string, string> = {
  ς: 'σ',
  臺: '台',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const LETTER_VARIANT_PATTERN = new RegExp(Object.keys(LETTER_VARIANTS).join('|'), 'g');
/** "б-р" and "пр-т" are one word each. */
const HYPHENATED_ABBREVIATION_PATTERN = /(?<![а-я])(б|пр)-(?=[рткд])/g;
/** Chinese, Japanese and Korean labels that follow the number of a district, block or house. */
const NUMBER_SIGN_PATTERN = /(?<=\d)(丁目?|番地?|[号號]|번지)/g;

/**
 * Returns the words of `text` in lower case, without accents and in their own script.
 * Digits and letters are separate words, so "10e" equals "10 e".
 */
export function splitWords(text: string): string[] {
  const foldedText = convertDigits(text)
    .replace(NUMBER_SIGN_PATTERN, ' ')
    .replace(/[´ʻʼ]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}·\u0640]/gu, '')
    .replace(SPECIAL_LATIN_PATTERN, (character) => anyAscii(character).toLowerCase())
    .replace(HYPHENATED_ABBREVIATION_PATTERN, '$1')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter);
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Writes the digits of every script in ASCII, and "12½" as "12 1/2". */
export function convertDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, (digit) => anyAscii(digit)).replaceAll('½', ' 1/2');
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
