import type { PointDraft, Report, Submission } from '@pedalane/core';

export const DRAFT_FIELDS = ['name', 'category', 'position', 'address', 'hours', 'notes'] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];

/** Returns the proposed point of a submission, or the point that a report names. */
export function getItemPoint(item: Submission | Report): PointDraft {
  return 'draft' in item ? item.draft : item.point;
}

/** Returns the properties of `draft` that make up `field`. */
export function pickDraftField(draft: PointDraft, field: DraftField): Partial<PointDraft> {
  return field === 'position' ? { lat: draft.lat, lng: draft.lng } : { [field]: draft[field] };
}
