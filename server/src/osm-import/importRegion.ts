import { rename } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { getExtractPath } from './dataDirectory';
import { runImportSession } from './importSession';
import { prepareExtract } from './prepareExtract';
import { rebuildData } from './rebuildData';
import { runStage } from './runStage';
import type { ImportOptions } from './types';

interface RegionImportOptions extends ImportOptions {
  filePath: string;
  /** By default, the file's name without its extensions. */
  regionName?: string;
}

/** Adds or refreshes one region. It commits everything or nothing. */
export async function importRegion(options: RegionImportOptions): Promise<void> {
  const filePath = path.resolve(options.filePath);
  const name =
    options.regionName ?? path.basename(filePath).replace(/(\.(osm|pbf|xml|gz|bz2))+$/i, '');

  await runImportSession(options, async (session) => {
    const extract = await runStage(session, 'Reading the file', () =>
      prepareExtract(session, filePath),
    );
    const { checksum, dataDate, bounds } = extract;
    await rename(extract.path, getExtractPath(session.dataDirectory, checksum));
    await session.database.transaction().execute(async (database) => {
      const coverage = sql<string>`st_expand(st_makeenvelope(${sql.join(bounds)}, 4326), 0.001)`;
      await database.deleteFrom('regions').where('name', '=', name).execute();
      await database.insertInto('regions').values({ name, checksum, dataDate, coverage }).execute();
      await rebuildData({ ...session, database });
    });
    session.reportProgress(
      `Imported region "${name}". Restart the server to route on the new graph.`,
    );
  });
}
