import type { SessionRequest, SessionResponse } from '@pedalane/core';
import type { FastifyBaseLogger } from 'fastify';

import type { ServerDependencies } from '../http/types';
import { transferGuestThreads } from '../threads/guestThreads';
import {
  createExpiredCodeError,
  createInvalidCodeError,
  createMailUnavailableError,
} from './errors';
import { consumeRateLimit, refundRateLimit, resetRateLimits } from './rateLimits';
import { generateSignInCode } from './secrets';
import { createSession } from './sessionQueries';
import { deleteSignInCode, storeSignInCode, verifySignInCode } from './signInCodeQueries';
import { getUser, upsertUser } from './userQueries';

/** Never reads `users`, so neither the response nor its timing reveals whether an account exists. */
export async function issueSignInCode(
  { database, mailer, clock }: ServerDependencies,
  { email, clientAddress }: { email: string; clientAddress: string },
  logger: FastifyBaseLogger,
): Promise<void> {
  const now = clock.getCurrentTime();
  await consumeRateLimit(database, 'codesPerClient', clientAddress, now);
  await consumeRateLimit(database, 'codesPerEmail', email, now);

  const code = generateSignInCode();
  try {
    await mailer.sendSignInCode(email, code);
  } catch (error) {
    logger.error(error);
    await refundRateLimit(database, 'codesPerEmail', email);
    throw createMailUnavailableError();
  }
  // Stored last, so that a failed delivery leaves the previous code valid.
  await storeSignInCode(database, email, code, now);
}

export async function signIn(
  { database, clock }: ServerDependencies,
  { email, code, units }: SessionRequest,
  guestTokenHash: string | null,
): Promise<SessionResponse> {
  const now = clock.getCurrentTime();
  const result = await database.transaction().execute(async (transaction) => {
    const codeStatus = await verifySignInCode(transaction, email, code, now);
    // Throwing here would roll back the attempt count.
    if (codeStatus !== 'valid') return codeStatus;

    await deleteSignInCode(transaction, email);
    await resetRateLimits(transaction, email);
    const userId = await upsertUser(transaction, { email, units }, now);
    if (guestTokenHash) await transferGuestThreads(transaction, guestTokenHash, userId);
    const token = await createSession(transaction, userId, now);
    return { token, user: await getUser(transaction, userId) };
  });

  if (result === 'invalid') throw createInvalidCodeError();
  if (result === 'expired') throw createExpiredCodeError();
  return result;
}
