import { sql } from 'kysely';

import type { Sender } from '../auth/authentication';
import { buildOwnerFilter } from '../auth/ownership';
import type { Database } from '../database/connection';

interface IdempotencyKey extends Sender {
  key: string;
  collection: string;
}

/** Ignores the sender, so that a guest's request and its replay after sign-in share the lock. */
export async function lockIdempotencyKey(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

export async function findResourceId(
  database: Database,
  { key, collection, ...sender }: IdempotencyKey,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('idempotencyKeys')
    .select('resourceId')
    .where(buildOwnerFilter(sender))
    .where('key', '=', key)
    .where('collection', '=', collection)
    .executeTakeFirst();
  return row?.resourceId;
}

export async function insertIdempotencyKey(
  database: Database,
  idempotencyKey: IdempotencyKey,
  resourceId: string,
): Promise<void> {
  await database
    .insertInto('idempotencyKeys')
    .values({ ...idempotencyKey, resourceId })
    .execute();
}

/** The keys keep `guestTokenHash`, so that a late replay by the guest still finds them. */
export async function assignGuestKeysToUser(
  database: Database,
  guestTokenHash: string,
  userId: string,
): Promise<void> {
  await database
    .updateTable('idempotencyKeys')
    .set({ userId })
    .where('guestTokenHash', '=', guestTokenHash)
    .where('userId', 'is', null)
    .execute();
}
