import path from 'node:path';

import type { FastifyError } from 'fastify';

import { HttpError } from './httpError';

const GENERIC_MESSAGE = 'Something in this request is not valid. Check it and try again.';

/** The fields that a rider fills in. Their schemas word every message for a rider. */
const FIELD_LABELS: Record<string, string> = {
  address: 'Address',
  category: 'Category',
  code: 'Code',
  comment: 'Comment',
  contact: 'Contact',
  displayName: 'Name',
  email: 'E-mail',
  hours: 'Opening hours',
  message: 'Message',
  name: 'Name',
  notes: 'Notes',
  reason: 'Reason',
  subject: 'Subject',
  text: 'Message',
};

/** Converts an error with a 4xx `statusCode` from Fastify's parsing or validation. */
export function createInvalidRequestError(statusCode: number, error: FastifyError): HttpError {
  const issues = error.validation?.map(({ instancePath, message }) => ({
    parameter: instancePath,
    message,
  }));
  const fieldMessages = issues?.flatMap(({ parameter, message }) => {
    const label = FIELD_LABELS[path.posix.basename(parameter)];
    return label ? [`${label}: ${message}`] : [];
  });
  return new HttpError(statusCode, {
    code: 'invalid_request',
    message: fieldMessages?.[0] ?? GENERIC_MESSAGE,
    details: issues ?? error.message,
  });
}
