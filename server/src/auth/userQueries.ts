import { DISPLAY_NAME_LENGTH, type Units, type User, type UserUpdate } from '@pedalane/core';
import type { NotNull } from 'kysely';

import type { Database } from '../database/connection';
import { createUnauthenticatedError } from './errors';
import { listSavedPointIds } from './savedPointQueries';

/** Returns the id of the account of `email`. `units` applies only if the account has none. */
export async function upsertUser(
  database: Database,
  { email, units }: { email: string; units?: Units | null },
  now: Date,
): Promise<string> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), DISPLAY_NAME_LENGTH.max));
  const { id } = await database
    .insertInto('users')
    .values({ email, displayName, units, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((eb) => ({ units: eb.fn.coalesce('users.units', 'excluded.units') })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** `userId` must be that of a session. */
export async function getUser(database: Database, userId: string): Promise<User> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .$narrowType<{ units: NotNull }>()
    .executeTakeFirstOrThrow(() => createUnauthenticatedError());
  const savedPointIds = await listSavedPointIds(database, userId);
  return { ...row, savedPointIds, createdAt: row.createdAt.toISOString() };
}

/**
 * Serialises the writes of one user, account deletion included, until `transaction` ends. To avoid
 * deadlocks, a transaction takes this lock before it locks any row that the user owns.
 */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createUnauthenticatedError());
}

export async function updateUser(
  database: Database,
  userId: string,
  update: Omit<UserUpdate, 'savedPointIds'>,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await database.updateTable('users').set(update).where('id', '=', userId).execute();
}

/** Returns false when `email` has no account. */
export async function setModeratorFlag(
  database: Database,
  email: string,
  isModerator: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ isModerator })
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Foreign keys delete the rows that the user owns, and clear `createdBy` of the user's points. */
export async function deleteUser(transaction: Database, userId: string): Promise<void> {
  await lockUser(transaction, userId);
  // The foreign key would lock the points in any order, and could deadlock with a merge.
  await transaction
    .selectFrom('points')
    .select('id')
    .where('createdBy', '=', userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}
