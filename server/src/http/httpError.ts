import type { ErrorResponse } from '@pedalane/core';

/** Ends a request with `statusCode` and `response` as its body. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly response: ErrorResponse,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(`Request refused with status ${statusCode} and code ${response.code}`);
  }
}

export function createUnavailableError(dependency: 'database' | 'routingGraph'): HttpError {
  return new HttpError(503, {
    code: 'unavailable',
    message: 'Pedalane is not available right now. Please try again shortly.',
    details: { dependency },
  });
}
