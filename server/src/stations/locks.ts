import { sql } from 'kysely';

import type { Database } from '../database/connection';

const POLLER_LOCK_KEY = sql`hashtext('pedalane gbfs poller')`;
const STATION_LOCK_KEY = sql`hashtext('pedalane station points')`;

/** PostgreSQL releases this lock when `connection` closes, so a crashed instance leaves none. */
export async function tryAcquirePollerLock(connection: Database): Promise<boolean> {
  const query = sql`select where pg_try_advisory_lock(${POLLER_LOCK_KEY})`;
  return (await query.execute(connection)).rows.length > 0;
}

export async function releasePollerLock(connection: Database): Promise<void> {
  await sql`select pg_advisory_unlock_all()`.execute(connection);
}

/**
 * Whoever adds or changes station points holds this lock until its commit. An import and a feed
 * cannot see each other's uncommitted rows, and would otherwise both add the same station.
 */
export async function acquireStationLock(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${STATION_LOCK_KEY})`.execute(transaction);
}

export async function tryAcquireStationLock(transaction: Database): Promise<boolean> {
  const query = sql`select where pg_try_advisory_xact_lock(${STATION_LOCK_KEY})`;
  return (await query.execute(transaction)).rows.length > 0;
}
