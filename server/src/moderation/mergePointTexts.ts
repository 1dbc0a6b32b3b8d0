import type { PointDraftUpdate } from '@pedalane/core';

const TEXT_FIELDS = ['name', 'address', 'hours', 'notes'] as const;

/** Returns, for each text field, the first value in `sources` that is not empty. */
export function mergePointTexts(sources: PointDraftUpdate[]): PointDraftUpdate {
  return Object.fromEntries(
    TEXT_FIELDS.map((field) => [field, sources.map((source) => source[field]).find(Boolean) ?? '']),
  );
}
