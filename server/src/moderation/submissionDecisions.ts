import type { ApproveRequest, MergeRequest, RejectRequest, Submission } from '@pedalane/core';

import { getSubmission, updateSubmission } from '../contributions/submissionQueries';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../http/types';
import { getActivePoint } from '../points/getPoint';
import { assertDecidable } from './guards';
import { mergePointTexts } from './mergePointTexts';
import { applyPointUpdate, insertPoint, lockPoints } from './pointQueries';
import { lockAuthor } from './queries';

export function approveSubmission(
  { database, clock }: ServerDependencies,
  id: string,
  { expectedVersion, draft, verified }: ApproveRequest,
): Promise<Submission> {
  return database.transaction().execute(async (transaction) => {
    const submission = await lockDecidableSubmission(transaction, id, expectedVersion);
    const decidedAt = clock.getCurrentTime();
    const resultPointId = await insertPoint(transaction, {
      ...submission.draft,
      ...draft,
      verified,
      source: submission.type === 'business' ? 'business' : 'contribution',
      createdBy: submission.userId,
      updatedAt: decidedAt,
    });
    return updateSubmission(transaction, id, { status: 'approved', resultPointId, decidedAt });
  });
}

export function rejectSubmission(
  { database, clock }: ServerDependencies,
  id: string,
  { expectedVersion, reason: rejectReason }: RejectRequest,
): Promise<Submission> {
  return database.transaction().execute(async (transaction) => {
    await lockDecidableSubmission(transaction, id, expectedVersion);
    const decidedAt = clock.getCurrentTime();
    return updateSubmission(transaction, id, { status: 'rejected', rejectReason, decidedAt });
  });
}

/** The point takes the submitted texts. It keeps its category and position unless `draft` has them. */
export function mergeSubmission(
  { database, clock }: ServerDependencies,
  id: string,
  { expectedVersion, pointId, draft = {} }: MergeRequest,
): Promise<Submission> {
  return database.transaction().execute(async (transaction) => {
    const submission = await lockDecidableSubmission(transaction, id, expectedVersion);
    await lockPoints(transaction, [pointId]);
    const point = await getActivePoint(transaction, pointId);

    const decidedAt = clock.getCurrentTime();
    const texts = mergePointTexts([draft, submission.draft, point]);
    await applyPointUpdate(transaction, pointId, { ...draft, ...texts }, decidedAt);
    return updateSubmission(transaction, id, {
      status: 'merged',
      resultPointId: pointId,
      decidedAt,
    });
  });
}

async function lockDecidableSubmission(
  transaction: Database,
  id: string,
  expectedVersion: number,
): Promise<Submission> {
  await lockAuthor(transaction, 'submissions', id);
  const submission = await getSubmission(transaction, id);
  assertDecidable(submission, expectedVersion);
  return submission;
}
