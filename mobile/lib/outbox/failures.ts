import { z } from 'zod';

import { describeRequestError, ResponseError } from '@/lib/api/requestError';

import type { OutboxItem } from './outboxItem';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;
/** These client errors say nothing about the item. */
const TRANSIENT_STATUSES = [401, 408, 429];

const rateLimitDetailsSchema = z.object({ retryAfterS: z.number() });

export function isRefusal(error: unknown): error is ResponseError {
  return (
    error instanceof ResponseError &&
    error.status < 500 &&
    !TRANSIENT_STATUSES.includes(error.status)
  );
}

/** Doubles with `failureCount`, which starts at 1, and is at least as long as a 429 demands. */
export function computeRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const details = error instanceof ResponseError ? error.response?.details : undefined;
  const retryAfterS = rateLimitDetailsSchema.safeParse(details).data?.retryAfterS ?? 0;
  return Math.max(backoffMs, retryAfterS * 1000);
}

/** Returns what remains of `currentItem` after the server refused `sentItem`, or null. */
export function applyRefusal(
  currentItem: OutboxItem,
  sentItem: OutboxItem,
  error: ResponseError,
): OutboxItem | null {
  const code = error.response?.code;
  if (code === 'gone' || (code === 'not_found' && currentItem.isDeleted)) return null;

  // The server looks up the key before it checks for conflicts, so a 409 proves the key unused.
  const isKeyUnused = sentItem.resourceId === null && error.status === 409;
  const refusal = error.response ?? { code: 'unknown', message: describeRequestError(error) };
  return {
    ...currentItem,
    sentRevision: isKeyUnused ? null : currentItem.sentRevision,
    refusal: currentItem.revision === sentItem.revision ? refusal : null,
  };
}
