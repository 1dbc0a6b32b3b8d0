import type { ErrorResponse } from '@pedalane/core';

/** Ends a request with `statusCode` and `response` as its body. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly response: ErrorResponse,
  ) {
    super(`Request refused with status ${statusCode} and code ${response.code}`);
  }
}
