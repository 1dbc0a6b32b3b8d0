import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@pedalane/core';

import type { Database } from '../database/connection';
import { computeHash } from './secrets';

const MAX_ATTEMPT_COUNT = 5;

/** Stores `code` in place of any earlier code for `email`. */
export async function storeSignInCode(
  database: Database,
  email: string,
  code: string,
  now: Date,
): Promise<void> {
  const values = {
    codeHash: computeHash(code),
    attemptCount: 0,
    expiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insertInto('signInCodes')
    .values({ emailHash: computeHash(email), ...values })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(values))
    .execute();
}

/**
 * Counts an attempt and compares `code`. The row stays locked until `transaction` ends, so parallel
 * attempts run one after another.
 */
export async function verifySignInCode(
  transaction: Database,
  email: string,
  code: string,
  now: Date,
): Promise<'valid' | 'invalid' | 'expired'> {
  const row = await transaction
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', computeHash(email))
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();
  if (!row) return 'expired';
  return row.codeHash === computeHash(code) ? 'valid' : 'invalid';
}

export async function deleteSignInCode(database: Database, email: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('emailHash', '=', computeHash(email)).execute();
}
