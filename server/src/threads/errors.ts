import { HttpError } from '../http/httpError';

export function createThreadNotFoundError(id: string): HttpError {
  return new HttpError(404, {
    code: 'not_found',
    message: 'This conversation no longer exists.',
    details: { id },
  });
}

export function createReplyNotFoundError(messageId: string): HttpError {
  return new HttpError(404, {
    code: 'not_found',
    message: 'This reply no longer exists.',
    details: { messageId },
  });
}

export function createAlreadyAnsweredError(messageId: string): HttpError {
  return new HttpError(409, {
    code: 'already_answered',
    message: 'The team has already answered this message. Send a reply instead.',
    details: { messageId },
  });
}
