import type { Database } from '../database/connection';

export async function listSavedPointIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('savedPoints')
    .select('pointId')
    .where('userId', '=', userId)
    .orderBy('savedAt', 'desc')
    .execute();
  return rows.map(({ pointId }) => pointId);
}

export async function insertSavedPoint(
  database: Database,
  userId: string,
  pointId: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('savedPoints')
    .values({ userId, pointId, savedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteSavedPoint(
  database: Database,
  userId: string,
  pointId: string,
): Promise<void> {
  await database
    .deleteFrom('savedPoints')
    .where('userId', '=', userId)
    .where('pointId', '=', pointId)
    .execute();
}

/** `listSavedPointIds` then returns `pointIds` in their order. */
export async function replaceSavedPoints(
  transaction: Database,
  userId: string,
  pointIds: string[],
  now: Date,
): Promise<void> {
  await transaction.deleteFrom('savedPoints').where('userId', '=', userId).execute();
  if (pointIds.length === 0) return;
  const rows = pointIds.map((pointId, index) => ({
    userId,
    pointId,
    savedAt: new Date(now.getTime() - index),
  }));
  await transaction
    .insertInto('savedPoints')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
