import type { Database } from '../database/connection';
import { resetRateLimits } from './rateLimits';
import { deleteSignInCode } from './signInCodeQueries';
import { deleteUser, getUser } from './userQueries';

export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { email } = await getUser(transaction, userId);
    // Locks rows in the same order as signIn, so that the two cannot deadlock.
    await deleteSignInCode(transaction, email);
    await resetRateLimits(transaction, email);
    await deleteUser(transaction, userId);
  });
}
