import type { PointDraft, PointDraftUpdate } from '@pedalane/core';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { DRAFT_FIELDS, pickDraftField, type DraftField } from './queueItem';

export const MERGE_SIDES = ['existing', 'proposed'] as const;
export type MergeSide = (typeof MERGE_SIDES)[number];
export type MergeDrafts = Record<MergeSide, PointDraft>;

/** A field without a choice keeps the existing value. */
export const mergeChoicesSchema = z.partialRecord(z.enum(DRAFT_FIELDS), z.enum(MERGE_SIDES));
type MergeChoices = z.infer<typeof mergeChoicesSchema>;

export interface MergeField {
  field: DraftField;
  isIdentical: boolean;
  selectedSide: MergeSide;
}

/** A submission usually has the newer texts, and a less exact position than the existing point. */
export const DEFAULT_MERGE_CHOICES: Record<'submission' | 'report', MergeChoices> = {
  submission: { name: 'proposed', address: 'proposed', hours: 'proposed', notes: 'proposed' },
  report: {},
};

function isFieldEmpty(draft: PointDraft, field: DraftField): boolean {
  return field !== 'position' && draft[field] === '';
}

/** Returns the fields that either draft fills. An empty side is never selected. */
export function listMergeFields(drafts: MergeDrafts, choices: MergeChoices): MergeField[] {
  return DRAFT_FIELDS.flatMap((field) => {
    const filledSides = MERGE_SIDES.filter((side) => !isFieldEmpty(drafts[side], field));
    const selectedSide = filledSides.find((side) => side === choices[field]) ?? filledSides[0];
    const isIdentical = isEqual(
      pickDraftField(drafts.existing, field),
      pickDraftField(drafts.proposed, field),
    );
    return selectedSide ? { field, isIdentical, selectedSide } : [];
  });
}

/** Returns the selected value of each field in which the drafts differ. */
export function buildMergedDraft(drafts: MergeDrafts, choices: MergeChoices): PointDraftUpdate {
  const mergedDraft: PointDraftUpdate = {};
  for (const { field, isIdentical, selectedSide } of listMergeFields(drafts, choices)) {
    if (!isIdentical) Object.assign(mergedDraft, pickDraftField(drafts[selectedSide], field));
  }
  return mergedDraft;
}
