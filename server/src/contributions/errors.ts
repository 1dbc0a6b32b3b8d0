import {
  MAX_PENDING_SUBMISSION_COUNT,
  type Point,
  type Report,
  type Submission,
} from '@pedalane/core';

import { HttpError } from '../http/httpError';

export function createContributionNotFoundError(id: string): HttpError {
  return new HttpError(404, {
    code: 'not_found',
    message: 'This contribution no longer exists.',
    details: { id },
  });
}

export function createDuplicatePointError(point: Point): HttpError {
  return new HttpError(409, {
    code: 'duplicate_point',
    message: 'A point like this is already on the map close by. Is yours a different one?',
    details: point,
  });
}

export function createPendingLimitError(): HttpError {
  return new HttpError(409, {
    code: 'too_many_pending',
    message: `You have ${MAX_PENDING_SUBMISSION_COUNT} submissions waiting for review. Wait until one is reviewed, or delete one.`,
    details: { maxPendingCount: MAX_PENDING_SUBMISSION_COUNT },
  });
}

export function createAlreadyDecidedError(contribution: Submission | Report): HttpError {
  return new HttpError(409, {
    code: 'already_decided',
    message: `A moderator has already ${contribution.status} this.`,
    details: contribution,
  });
}
