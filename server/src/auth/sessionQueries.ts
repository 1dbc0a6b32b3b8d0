import type { Database } from '../database/connection';
import { computeHash, generateToken } from './secrets';

export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

export interface Session {
  tokenHash: string;
  userId: string;
  isModerator: boolean;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  await database
    .insertInto('sessions')
    .values({ tokenHash: computeHash(token), userId, expiresAt })
    .execute();
  return token;
}

export function findSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', 'userId', 'isModerator'])
    .where('tokenHash', '=', computeHash(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
