import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { isListedByFeed, updateImportedStatuses } from '../points/importedStatus';
import type { FeedStation } from './fetchStations';
import { tryAcquireStationLock } from './locks';
import { matchStations } from './matchStations';
import {
  insertUnlinkedStations,
  linkStations,
  saveAvailability,
  stageStations,
  updateListings,
  updateStationPoints,
} from './queries';

/** Makes the stored stations and counts of one feed equal to `stations`, in one transaction. */
export async function saveStations(
  database: Database,
  feedUrl: string,
  stations: FeedStation[],
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await stageStations(transaction, feedUrl, stations);
    // An import can hold the lock for hours. The counts stay live; the points wait for a later poll.
    if (await tryAcquireStationLock(transaction)) await saveStationPoints(transaction, feedUrl);
    await saveAvailability(transaction, feedUrl);
  });
}

async function saveStationPoints(transaction: Database, feedUrl: string): Promise<void> {
  await updateListings(transaction, feedUrl);
  const matches = await matchStations(
    transaction,
    sql`select station_id as key, name, lat, lng from staged_stations where point_id is null`,
    sql`not ${isListedByFeed}`,
  );
  await linkStations(transaction, feedUrl, matches);
  await insertUnlinkedStations(transaction, feedUrl);
  await updateStationPoints(transaction);
  await updateImportedStatuses(
    transaction,
    sql`id in (select point_id from feed_stations where feed_url = ${feedUrl})`,
  );
}
