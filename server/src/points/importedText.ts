import truncate from 'lodash/truncate.js';

/** Fits a text from OSM or a feed to the limits of a moderator's form, on one line. */
export function normalizeImportedText(text: string, { max }: { max: number }): string {
  return truncate(text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim(), { length: max, omission: '…' });
}
