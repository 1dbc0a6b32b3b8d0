import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../database/connection';
import { getGraphDirectory } from './dataDirectory';

const LEASE_RENEWAL_INTERVAL_MS = 60_000;
/** Far longer than the renewal interval, so that a lease outlasts a database outage. */
const LEASE_EXPIRY = sql<Date>`now() + interval '1 day'`;

export interface GraphLease {
  version: string;
  directory: string;
  /** Stops the renewals. */
  release: () => void;
}

/** Returns the version that was committed with the current lanes, if any region is imported. */
export async function findCurrentGraphVersion(database: Database): Promise<string | undefined> {
  return (await selectCurrentVersion(database).executeTakeFirst())?.version;
}

/** Returns the current graph, and keeps imports from deleting it while this process runs. */
export async function leaseCurrentGraph(
  database: Database,
  dataDirectory: string,
): Promise<GraphLease | undefined> {
  const renewal = database.updateTable('routingGraphs').set({ leasedUntil: LEASE_EXPIRY });
  const graph = await renewal
    .where('version', '=', selectCurrentVersion(database))
    .returning('version')
    .executeTakeFirst();
  if (!graph) return undefined;

  const { version } = graph;
  const timer = setInterval(() => {
    // The next interval repeats a renewal that failed.
    renewal
      .where('version', '=', version)
      .execute()
      .catch(() => {});
  }, LEASE_RENEWAL_INTERVAL_MS);
  return {
    version,
    directory: getGraphDirectory(dataDirectory, version),
    release: () => clearInterval(timer),
  };
}

export async function deleteUnusedGraphVersions(database: Database): Promise<void> {
  await database
    .deleteFrom('routingGraphs')
    .where('version', 'not in', selectCurrentVersion(database))
    .where('leasedUntil', '<', sql<Date>`now()`)
    .execute();
}

function selectCurrentVersion(
  database: Database,
): SelectQueryBuilder<Tables, 'routingGraphs', { version: string }> {
  return database
    .selectFrom('routingGraphs')
    .select('version')
    .where((builder) => builder.exists(builder.selectFrom('regions').select('name')))
    .orderBy('sequenceNumber', 'desc')
    .limit(1);
}
