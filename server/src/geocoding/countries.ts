import type { Position } from '@pedalane/core';
import { feature, iso1A2Code } from '@rapideditor/country-coder';
import memoize from 'lodash/memoize.js';

import { splitWords } from './text/words';

/** CLDR's code for an unknown region, which applies at sea. */
const UNKNOWN_COUNTRY_CODE = 'ZZ';
/** About 300 m, which is finer than the library's borders. */
const CELL_SIZE_DEG = 0.003;

/** Languages in everyday use beside a country's most common one. */
const FURTHER_LANGUAGES: Record<string, string[]> = {
  BE: ['fr', 'de'],
  BY: ['ru'],
  CA: ['fr'],
  CH: ['fr', 'it'],
  ES: ['ca', 'eu', 'gl'],
  FI: ['sv'],
  GB: ['cy', 'gd'],
  IE: ['ga'],
  IL: ['ar'],
  IT: ['de'],
  KZ: ['kk', 'ru'],
  LU: ['lb', 'de'],
  MA: ['fr'],
  UA: ['ru'],
};

/** Memoised by cell, because every candidate of every search needs it. */
export const getCountryCode = memoize(
  ({ lat, lng }: Position): string =>
    iso1A2Code([lng, lat], { level: 'territory' }) ?? UNKNOWN_COUNTRY_CODE,
  ({ lat, lng }) => `${Math.round(lat / CELL_SIZE_DEG)} ${Math.round(lng / CELL_SIZE_DEG)}`,
);

export function getCountryName(countryCode: string, language: string = 'en'): string | undefined {
  if (countryCode === UNKNOWN_COUNTRY_CODE) return undefined;
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode);
}

/** Returns the languages in which riders search in a country: English and the local ones. */
export const listLanguages = memoize((countryCode: string): string[] => {
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  return [...new Set(['en', language, ...(FURTHER_LANGUAGES[countryCode] ?? [])])];
});

/** Returns the words of a country's names and codes. */
export const listCountryWords = memoize((countryCode: string): string[] => {
  const { iso1A3, nameEn, aliases = [] } = feature(countryCode)?.properties ?? {};
  const names = listLanguages(countryCode).map((language) => getCountryName(countryCode, language));
  return [...new Set(splitWords([countryCode, iso1A3, nameEn, ...aliases, ...names].join(' ')))];
});
