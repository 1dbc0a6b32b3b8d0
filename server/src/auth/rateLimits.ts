import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { Database } from '../database/connection';
import { HttpError } from '../http/httpError';
import { computeHash } from './secrets';

const WINDOW_MS = 60 * 60_000;

/** Per `WINDOW_MS`. The client limits are high because riders share a carrier's IP address. */
export const MAX_REQUEST_COUNTS = {
  codesPerEmail: 5,
  codesPerClient: 100,
  guestMessagesPerClient: 100,
};
type LimitName = keyof typeof MAX_REQUEST_COUNTS;

/** Returns the IPv4 address or the IPv6 /64 prefix, since one host can use a whole prefix. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Counts a request of `subject`, an e-mail or client address. Throws 429 above the limit. */
export async function consumeRateLimit(
  database: Database,
  limitName: LimitName,
  subject: string,
  now: Date,
): Promise<void> {
  const key = { limitName, subjectHash: computeHash(subject) };
  await database
    .deleteFrom('rateLimitCounters')
    .where((eb) => eb.and(key))
    .where('expiresAt', '<=', now)
    .execute();
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimitCounters')
    .values({ ...key, requestCount: 1, expiresAt: new Date(now.getTime() + WINDOW_MS) })
    .onConflict((conflict) =>
      conflict
        .columns(['subjectHash', 'limitName'])
        .doUpdateSet((eb) => ({ requestCount: eb('rateLimitCounters.requestCount', '+', 1) })),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (requestCount <= MAX_REQUEST_COUNTS[limitName]) return;

  const retryAfterS = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
  throw new HttpError(
    429,
    {
      code: 'too_many_requests',
      message: `Too many requests. Try again in ${Math.ceil(retryAfterS / 60)} min.`,
      details: { limitName, retryAfterS },
    },
    { 'retry-after': retryAfterS },
  );
}

export async function refundRateLimit(
  database: Database,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rateLimitCounters')
    .set((eb) => ({ requestCount: eb('requestCount', '-', 1) }))
    .where((eb) => eb.and({ limitName, subjectHash: computeHash(subject) }))
    .execute();
}

export async function resetRateLimits(database: Database, subject: string): Promise<void> {
  await database
    .deleteFrom('rateLimitCounters')
    .where('subjectHash', '=', computeHash(subject))
    .execute();
}
