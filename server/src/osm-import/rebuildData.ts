import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';

import { getExtractPath, getGraphDirectory } from './dataDirectory';
import type { ImportSession } from './importSession';
import { loadLanes } from './lanes/loadLanes';
import { mergeExtracts } from './mergeExtracts';
import { loadPoints } from './points/loadPoints';
import { buildRoutingGraph } from './routing-graph/buildRoutingGraph';
import { runStage } from './runStage';
import { loadSearchIndex } from './search-index/loadSearchIndex';
import type { MergedExtract } from './types';

/**
 * Derives the lanes, the search index, the points and a new graph from the rows of `regions`.
 * `session.database` must be a transaction, so that they all become visible together.
 */
export async function rebuildData(parentSession: ImportSession): Promise<void> {
  const failure = new AbortController();
  const session = {
    ...parentSession,
    signal: AbortSignal.any([parentSession.signal, failure.signal]),
  };
  const { database, dataDirectory, signal } = session;

  const regions = await database
    .selectFrom('regions')
    .select('checksum')
    .orderBy('dataDate', 'desc')
    .orderBy('importedAt', 'desc')
    .execute();
  const extractPaths = regions.map(({ checksum }) => getExtractPath(dataDirectory, checksum));
  const extract = await runStage(session, 'Merging regions', () =>
    mergeExtracts(session, extractPaths),
  );
  if (regions.length === 0) return loadTables(session, extract);

  // The first failure stops the other task, and both end before the transaction does.
  const version = randomUUID();
  const tasks = [buildGraph(session, extract, version), loadTables(session, extract)];
  await Promise.all(tasks.map((task) => task.catch((error: unknown) => failure.abort(error))));
  signal.throwIfAborted();
  await database.insertInto('routingGraphs').values({ version }).execute();
}

async function buildGraph(
  session: ImportSession,
  extract: MergedExtract,
  version: string,
): Promise<void> {
  const graphDirectory = getGraphDirectory(session.dataDirectory, version);
  await mkdir(graphDirectory);
  await runStage(session, 'Routing graph', () => buildRoutingGraph(extract, graphDirectory));
}

async function loadTables(session: ImportSession, extract: MergedExtract): Promise<void> {
  const context = { extract, database: session.database, copyRows: session.copyRows };
  await runStage(session, 'Lanes', () => loadLanes(context));
  await runStage(session, 'Search index', () => loadSearchIndex(context));
  // A point takes the name of the nearest street from the search index.
  await runStage(session, 'Points', () => loadPoints(context));
}
