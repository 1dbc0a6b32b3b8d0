import { GUEST_TOKEN_HEADER } from '@pedalane/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { getSender } from '../auth/authentication';
import { consumeRateLimit, getClientAddress } from '../auth/rateLimits';
import { generateToken } from '../auth/secrets';
import { lockUser } from '../auth/userQueries';
import type { Database } from '../database/connection';
import { assignGuestKeysToUser } from '../idempotency/queries';
import { assignGuestThreadsToUser } from './queries';

/** A hook that treats a caller without any token as a new guest, and returns the guest token. */
export function issueGuestToken(
  { raw: { headers } }: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  if (headers.authorization === undefined && headers[GUEST_TOKEN_HEADER] === undefined) {
    const token = generateToken();
    headers[GUEST_TOKEN_HEADER] = token;
    reply.header(GUEST_TOKEN_HEADER, token);
  }
  done();
}

/** Counts by client address, because anyone can generate guest tokens. */
export async function limitGuestMessages(
  database: Database,
  request: FastifyRequest,
  now: Date,
): Promise<void> {
  if (getSender(request).userId) return;
  await consumeRateLimit(database, 'guestMessagesPerClient', getClientAddress(request), now);
}

export async function transferGuestThreads(
  transaction: Database,
  guestTokenHash: string,
  userId: string,
): Promise<void> {
  await lockUser(transaction, userId);
  await assignGuestThreadsToUser(transaction, guestTokenHash, userId);
  await assignGuestKeysToUser(transaction, guestTokenHash, userId);
}
