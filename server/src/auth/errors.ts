import { HttpError } from '../http/httpError';

export function createUnauthenticatedError(): HttpError {
  return new HttpError(401, { code: 'unauthenticated', message: 'Sign in to continue.' });
}

export function createForbiddenError(): HttpError {
  return new HttpError(403, { code: 'forbidden', message: 'Only moderators can do this.' });
}

export function createInvalidCodeError(): HttpError {
  return new HttpError(400, {
    code: 'invalid_code',
    message: 'That code is not right. Check the newest e-mail and try again.',
  });
}

export function createExpiredCodeError(): HttpError {
  return new HttpError(400, {
    code: 'expired_code',
    message: 'This code no longer works. Ask for a new one.',
  });
}

export function createMailUnavailableError(): HttpError {
  return new HttpError(503, {
    code: 'mail_unavailable',
    message: 'We could not send the e-mail. Check the address, or try again in a few minutes.',
  });
}
