import type { PointUpdate } from '@pedalane/core';
import type { Insertable } from 'kysely';

import type { Database, Tables } from '../database/connection';

export async function insertPoint(
  database: Database,
  values: Insertable<Tables['points']>,
): Promise<string> {
  const { id } = await database
    .insertInto('points')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Locks in id order, so that two merges of the same points cannot deadlock. */
export async function lockPoints(transaction: Database, ids: string[]): Promise<void> {
  await transaction
    .selectFrom('points')
    .select('id')
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Sets `isModerated`, unless `update` is empty, so that imports and feeds keep the change. */
export async function applyPointUpdate(
  database: Database,
  id: string,
  update: PointUpdate,
  now: Date,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await database
    .updateTable('points')
    .set({ ...update, isModerated: true, updatedAt: now })
    .where('id', '=', id)
    .execute();
}
