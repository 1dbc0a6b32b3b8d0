import type { Report, Submission } from '@pedalane/core';

import { HttpError } from '../http/httpError';

export function createVersionConflictError(contribution: Submission | Report): HttpError {
  return new HttpError(409, {
    code: 'version_conflict',
    message: 'The sender changed this after you opened it. Read the new version, then decide.',
    details: contribution,
  });
}

export function createSelfMergeError(pointId: string): HttpError {
  return new HttpError(400, {
    code: 'invalid_request',
    message: 'Choose another point to merge this one into.',
    details: { pointId },
  });
}
