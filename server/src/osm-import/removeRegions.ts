import { OperatorError } from '../commands/runCommand';
import type { Database } from '../database/connection';
import { runImportSession } from './importSession';
import { rebuildData } from './rebuildData';
import { normalizeRegionName } from './regionName';
import type { ImportOptions } from './types';

interface RegionRemovalOptions extends ImportOptions {
  regionNames: string[];
}

/** Drops the regions, but not what they share with another. It commits everything or nothing. */
export async function removeRegions(options: RegionRemovalOptions): Promise<void> {
  const names = options.regionNames.map(normalizeRegionName);

  await runImportSession(options, async (session) => {
    await assertRegionsExist(session.database, names);
    await session.database.transaction().execute(async (database) => {
      await database.deleteFrom('regions').where('name', 'in', names).execute();
      await rebuildData({ ...session, database });
    });
    session.reportProgress(`Removed ${names.join(', ')}.`);
  });
}

async function assertRegionsExist(database: Database, names: string[]): Promise<void> {
  const regions = await database.selectFrom('regions').select('name').orderBy('name').execute();
  const storedNames = regions.map(({ name }) => name);
  const unknownName = names.find((name) => !storedNames.includes(name));
  if (unknownName) {
    throw new OperatorError(
      `There is no region "${unknownName}". Imported regions: ${storedNames.join(', ') || 'none'}.`,
    );
  }
}
