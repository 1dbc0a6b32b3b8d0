import type { Units } from '@pedalane/core';
import type { Generated } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  email: string;
  displayName: string;
  isModerator: Generated<boolean>;
  /** Null from `moderator:grant` until the first sign-in, which brings the phone's setting. */
  units: Generated<Units | null>;
  createdAt: Date;
}

interface SavedPointsTable {
  userId: string;
  pointId: string;
  savedAt: Date;
}

interface SessionsTable {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

interface SignInCodesTable {
  emailHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

interface RateLimitCountersTable {
  subjectHash: string;
  limitName: string;
  requestCount: number;
  expiresAt: Date;
}

/** Rows do not expire, because a phone can replay a request after any time offline. */
interface IdempotencyKeysTable {
  userId: string | null;
  guestTokenHash: string | null;
  key: string;
  collection: string;
  /** Not a foreign key: the row outlives its resource, so that a replay cannot recreate it. */
  resourceId: string;
}

export interface AccountTables {
  users: UsersTable;
  savedPoints: SavedPointsTable;
  sessions: SessionsTable;
  signInCodes: SignInCodesTable;
  rateLimitCounters: RateLimitCountersTable;
  idempotencyKeys: IdempotencyKeysTable;
}
