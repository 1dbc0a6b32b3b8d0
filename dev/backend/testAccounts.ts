import { createSession } from '@pedalane/server/auth/sessionQueries';
import { setModeratorFlag, updateUser, upsertUser } from '@pedalane/server/auth/userQueries';
import type { Database } from '@pedalane/server/database/connection';

export interface TestAccount {
  email: string;
  displayName: string;
  isModerator: boolean;
}

/** Creates or updates `account`, and returns a bearer token for it. */
export async function createTestAccount(
  database: Database,
  { email, displayName, isModerator }: TestAccount,
): Promise<string> {
  const now = new Date();
  const userId = await upsertUser(database, { email }, now);
  await updateUser(database, userId, { displayName });
  await setModeratorFlag(database, email, isModerator);
  return createSession(database, userId, now);
}
