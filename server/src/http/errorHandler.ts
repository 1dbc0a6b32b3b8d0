import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { HttpError } from './httpError';
import { describeErrorForLog } from './requestLogging';

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, response } = convertToHttpError(error);
  if (statusCode === 500)
    request.log.error({ error: describeErrorForLog(error) }, 'Request failed');
  void reply.status(statusCode).send(response);
}

export function handleUnknownRoute(): never {
  throw new HttpError(404, { code: 'not_found', message: 'We could not find that.' });
}

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 500) {
    return new HttpError(500, {
      code: 'internal_error',
      message: 'Something went wrong on our side. Please try again.',
    });
  }
  return new HttpError(statusCode, {
    code: 'invalid_request',
    message: 'Something in this request is not valid. Check it and try again.',
    details: hasZodFastifySchemaValidationErrors(error)
      ? error.validation.map(({ instancePath, message }) => ({ parameter: instancePath, message }))
      : error.message,
  });
}
