import type { Database } from '../database/connection';
import { isListedByFeed } from '../points/importedStatus';

/**
 * Gives the feed station and the counts of the point `sourceId` to the bike-share point `targetId`.
 * A target that a feed already lists keeps its own.
 */
export async function moveFeedStation(
  transaction: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  if (!(await hasListing(transaction, sourceId))) return;
  if (await hasListing(transaction, targetId)) return;

  for (const table of ['feedStations', 'stationStatuses'] as const) {
    await transaction.deleteFrom(table).where('pointId', '=', targetId).execute();
    await transaction
      .updateTable(table)
      .set({ pointId: targetId })
      .where('pointId', '=', sourceId)
      .execute();
  }
}

async function hasListing(database: Database, pointId: string): Promise<boolean> {
  const point = await database
    .selectFrom('points')
    .select('id')
    .where('id', '=', pointId)
    .where(isListedByFeed)
    .executeTakeFirst();
  return point !== undefined;
}
