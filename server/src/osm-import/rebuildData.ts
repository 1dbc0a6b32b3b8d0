import { existsSync } from 'node:fs';

import { OperatorError } from '../commands/runCommand';
import { buildGraph } from './buildGraph';
import { getExtractPath, getGraphDirectory } from './dataDirectory';
import type { ImportSession } from './importSession';
import { loadLaneChains } from './lanes/loadLaneChains';
import { loadLaneSegments } from './lanes/loadLaneSegments';
import { mergeExtracts } from './mergeExtracts';
import { loadPoints } from './points/loadPoints';
import { runConcurrently } from './runConcurrently';
import { runStage } from './runStage';
import { loadSearchIndex } from './search-index/loadSearchIndex';
import type { MergedExtract } from './types';

/**
 * Derives the lanes, the search index, the points and a new graph from the rows of `regions`.
 * `session.database` must be a transaction, so that they all become visible together.
 * `regionExtract` is the data of one of the regions, which saves the merge if there is no other.
 */
export async function rebuildData(
  session: ImportSession,
  regionExtract?: MergedExtract,
): Promise<void> {
  const extractPaths = await listExtractPaths(session);
  const extract =
    regionExtract && extractPaths.length === 1
      ? regionExtract
      : await runStage(session, 'Merging regions', () => mergeExtracts(session, extractPaths));
  if (extractPaths.length === 0) return runDatabaseStages(session, extract);

  await runConcurrently(session.signal, [
    (signal) => runGraphStage({ ...session, signal }, { ...extract, signal }),
    (signal) => runDatabaseStages({ ...session, signal }, { ...extract, signal }),
  ]);
  await session.database
    .insertInto('routingGraphs')
    .values({ version: session.importId })
    .execute();
}

/** Returns the stored extract of each region, the newest data first. */
async function listExtractPaths({ database, dataDirectory }: ImportSession): Promise<string[]> {
  const regions = await database
    .selectFrom('regions')
    .select(['name', 'importId'])
    .orderBy('dataDate', 'desc')
    .orderBy('importedAt', 'desc')
    .execute();

  const missingNames = regions
    .filter(({ importId }) => !existsSync(getExtractPath(dataDirectory, importId)))
    .map(({ name }) => `"${name}"`)
    .join(' ');
  if (missingNames) {
    throw new OperatorError(
      `${dataDirectory} lacks the stored extract of ${missingNames}. Correct DATA_DIRECTORY, or run: npm run region:remove -- ${missingNames}`,
    );
  }
  return regions.map(({ importId }) => getExtractPath(dataDirectory, importId));
}

async function runGraphStage(session: ImportSession, extract: MergedExtract): Promise<void> {
  const graphDirectory = getGraphDirectory(session.dataDirectory, session.importId);
  await runStage(session, 'Routing graph', () => buildGraph(extract, graphDirectory));
}

async function runDatabaseStages(session: ImportSession, extract: MergedExtract): Promise<void> {
  const context = { extract, database: session.database, copyRows: session.copyRows };
  await runStage(session, 'Search index', () =>
    loadSearchIndex(context, [(signal) => runLaneStages(session, { ...extract, signal })]),
  );
  // A point takes the name of the nearest street from the search index.
  await runStage(session, 'Points', () => loadPoints(context));
}

async function runLaneStages(session: ImportSession, extract: MergedExtract): Promise<void> {
  const context = { extract, database: session.database, copyRows: session.copyRows };
  await runStage(session, 'Lane segments', () => loadLaneSegments(context));
  await runStage(session, 'Lane chains', () => loadLaneChains(context));
}
