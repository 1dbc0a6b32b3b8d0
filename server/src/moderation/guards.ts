import type { Report, Submission } from '@pedalane/core';

import { assertUndecided } from '../contributions/guards';
import { createVersionConflictError } from './errors';

export function assertDecidable(contribution: Submission | Report, expectedVersion: number): void {
  assertUndecided(contribution);
  if (contribution.version !== expectedVersion) throw createVersionConflictError(contribution);
}
