import type { Report, Submission } from '@pedalane/core';

import { createAlreadyDecidedError, createContributionNotFoundError } from './errors';

export function assertUndecided(contribution: Submission | Report): void {
  if (contribution.status !== 'pending' && contribution.status !== 'open') {
    throw createAlreadyDecidedError(contribution);
  }
}

export function assertEditable(contribution: Submission | Report, userId: string): void {
  // 404, so that the existence of another user's contribution stays private.
  if (contribution.userId !== userId) throw createContributionNotFoundError(contribution.id);
  assertUndecided(contribution);
}
