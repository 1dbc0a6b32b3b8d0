import {
  DUPLICATE_DISTANCE_M,
  MAX_PENDING_SUBMISSION_COUNT,
  type PointDraft,
  type Submission,
  type SubmissionRequest,
  type SubmissionUpdate,
} from '@pedalane/core';
import isMatch from 'lodash/isMatch.js';

import type { Database } from '../database/connection';
import { findNearbyPoints } from '../points/queries';
import { createDuplicatePointError, createPendingLimitError } from './errors';
import { countPendingSubmissions, insertSubmission, updateSubmission } from './submissionQueries';

/** `transaction` must hold the lock of the user, or parallel requests could exceed the limit. */
export async function createSubmission(
  transaction: Database,
  userId: string,
  { duplicateConfirmed, ...content }: SubmissionRequest,
  now: Date,
): Promise<Submission> {
  const pendingCount = await countPendingSubmissions(transaction, userId);
  if (pendingCount >= MAX_PENDING_SUBMISSION_COUNT) throw createPendingLimitError();
  if (!duplicateConfirmed) await assertNoDuplicatePoint(transaction, content.draft);

  return insertSubmission(transaction, { ...content, userId, createdAt: now });
}

export async function editSubmission(
  transaction: Database,
  submission: Submission,
  { duplicateConfirmed, ...update }: SubmissionUpdate,
): Promise<Submission> {
  const content = {
    draft: { ...submission.draft, ...update.draft },
    contact: update.contact ?? submission.contact,
    message: update.message ?? submission.message,
  };
  // A repeated request must not invalidate the version that a moderator is reading.
  if (isMatch(submission, content)) return submission;

  const { category, lat, lng } = content.draft;
  const isAlreadyChecked = isMatch(submission.draft, { category, lat, lng });
  if (!duplicateConfirmed && !isAlreadyChecked) {
    await assertNoDuplicatePoint(transaction, content.draft);
  }
  const version = submission.version + 1;
  return updateSubmission(transaction, submission.id, { ...content, version });
}

async function assertNoDuplicatePoint(database: Database, draft: PointDraft): Promise<void> {
  const [nearestPoint] = await findNearbyPoints(database, draft, DUPLICATE_DISTANCE_M);
  if (nearestPoint) throw createDuplicatePointError(nearestPoint);
}
