import { sql, type Expression, type SqlBool } from 'kysely';

import type { Sender } from './authentication';

/** Matches the rows of `sender`. A null field of `sender` matches nothing. */
export function buildOwnerFilter({ userId, guestTokenHash }: Sender): Expression<SqlBool> {
  return sql`(user_id = ${userId} or guest_token_hash = ${guestTokenHash})`;
}
