import { existsSync } from 'node:fs';
import path from 'node:path';

import { OperatorError } from '../commands/runCommand';
import {
  computeRetainedFraction,
  saveStagedCells,
  selectStagedCoverage,
  stageCells,
} from './coverage';
import { createDirectory, getExtractPath, getGraphDirectory } from './dataDirectory';
import { findCurrentGraphVersion } from './graphVersions';
import { runImportSession, type ImportSession } from './importSession';
import { createNoRoadsError } from './inspectFile';
import { mergeExtracts } from './mergeExtracts';
import { prepareExtract, type PreparedExtract } from './prepareExtract';
import { rebuildData } from './rebuildData';
import { getDefaultRegionName, normalizeRegionName } from './regionName';
import { runStage } from './runStage';
import type { ImportContext, ImportOptions } from './types';

const MIN_RETAINED_FRACTION = 0.5;

interface RegionImportOptions extends ImportOptions {
  filePath: string;
  /** By default, the file's name without its extensions. */
  regionName?: string;
  /** Rebuilds even from an unchanged file, as is needed after the import rules change. */
  force?: boolean;
}

interface NewRegion extends PreparedExtract {
  name: string;
  filePath: string;
  importId: string;
}

/** Adds or refreshes one region. It commits everything or nothing. */
export async function importRegion(
  options: RegionImportOptions,
): Promise<'imported' | 'unchanged'> {
  const filePath = path.resolve(options.filePath);
  const name = normalizeRegionName(options.regionName ?? getDefaultRegionName(filePath));

  return runImportSession(options, async (session) => {
    const extractPath = getExtractPath(session.dataDirectory, session.importId);
    await createDirectory(path.dirname(extractPath));
    const preparedExtract = await runStage(session, 'Reading the file', () =>
      prepareExtract(session, filePath, extractPath),
    );
    const region = { ...preparedExtract, name, filePath, importId: session.importId };
    if (!options.force && (await isUpToDate(session, region))) {
      session.reportProgress(`Region "${name}" is up to date. Nothing changed.`);
      return 'unchanged';
    }

    const extract = await runStage(session, 'Locating ways', () =>
      mergeExtracts(session, [extractPath]),
    );
    await session.database.transaction().execute(async (database) => {
      const context = { extract, database, copyRows: session.copyRows };
      await runStage(session, 'Coverage', () => saveRegion(context, region));
      await rebuildData({ ...session, database }, extract);
    });
    session.reportProgress(`Imported region "${name}".`);
    return 'imported';
  });
}

async function isUpToDate(
  { database, dataDirectory }: ImportSession,
  { name, checksum }: NewRegion,
): Promise<boolean> {
  const storedRegion = await database
    .selectFrom('regions')
    .select('importId')
    .where('name', '=', name)
    .where('checksum', '=', checksum)
    .executeTakeFirst();
  const graphVersion = await findCurrentGraphVersion(database);
  if (!storedRegion || !graphVersion) return false;
  return (
    existsSync(getExtractPath(dataDirectory, storedRegion.importId)) &&
    existsSync(getGraphDirectory(dataDirectory, graphVersion))
  );
}

async function saveRegion(context: ImportContext, region: NewRegion): Promise<void> {
  const { database } = context;
  const { name, filePath, importId, checksum, dataDate } = region;

  const cellCount = await stageCells(context);
  if (cellCount === 0) throw createNoRoadsError(filePath);

  const retainedFraction = await computeRetainedFraction(database, name);
  if (retainedFraction < MIN_RETAINED_FRACTION) {
    const droppedPercent = Math.round(100 * (1 - retainedFraction));
    throw new OperatorError(
      `${filePath} would drop ${droppedPercent}% of the roads of region "${name}". To add it as another region, pass --region NAME. To drop "${name}", use npm run region:remove.`,
    );
  }

  await database.deleteFrom('regions').where('name', '=', name).execute();
  await database
    .insertInto('regions')
    .values({ name, importId, checksum, dataDate, coverage: selectStagedCoverage(region) })
    .execute();
  await saveStagedCells(database, name);
}
