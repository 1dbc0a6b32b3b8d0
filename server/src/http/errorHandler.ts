import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError } from '../database/errors';
import { createUnavailableError, HttpError } from './httpError';
import { createInvalidRequestError } from './invalidRequestError';
import { describeErrorForLog } from './requestLogging';

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, response, headers } = convertToHttpError(error);
  if (statusCode >= 500 && !(error instanceof HttpError)) {
    request.log.error({ error: describeErrorForLog(error) }, 'Request failed');
  }
  void reply.status(statusCode).headers(headers).send(response);
}

export function handleUnknownRoute(): never {
  throw new HttpError(404, { code: 'not_found', message: 'We could not find that.' });
}

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) return createInvalidRequestError(statusCode, error);
  if (isDatabaseUnavailableError(error)) return createUnavailableError('database');
  return new HttpError(500, {
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
}
