import type { ErrorResponse } from '@pedalane/core';

import { t } from '@/lib/i18n';

/** No response arrived: the phone is offline, the server is unreachable, or the call timed out. */
export class ConnectionError extends Error {}

export class ResponseError extends Error {
  /** `response` is undefined when the body is not ours, as with a proxy's error page. */
  constructor(
    readonly status: number,
    readonly response?: ErrorResponse,
  ) {
    super(`Request failed with status ${status} and code ${response?.code}`);
  }
}

/** Returns the sentence that tells the rider why a request failed. */
export function describeRequestError(error: unknown): string {
  if (error instanceof ConnectionError) return t('common.noConnection');
  if (error instanceof ResponseError && error.response) return error.response.message;
  return t('common.unexpectedError');
}
