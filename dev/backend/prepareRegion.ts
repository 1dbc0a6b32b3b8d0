import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Database } from '@pedalane/server/database/connection';
import { getExtractPath } from '@pedalane/server/osm-import/dataDirectory';
import { importRegion } from '@pedalane/server/osm-import/importRegion';
import { inspectFile } from '@pedalane/server/osm-import/inspectFile';
import { getDefaultRegionName, normalizeRegionName } from '@pedalane/server/osm-import/regionName';
import { removeRegions } from '@pedalane/server/osm-import/removeRegions';
import type { ImportOptions } from '@pedalane/server/osm-import/types';

/** Makes the OSM file at `filePath` the only region, and returns the path of its stored extract. */
export async function prepareRegion(
  database: Database,
  filePath: string,
  options: Required<ImportOptions>,
): Promise<string> {
  // A wrong file must fail before the previous region is removed.
  await inspectFile(filePath, options.signal);
  const regionName = await createRegionName(filePath);

  const regions = await database.selectFrom('regions').select('name').execute();
  const regionNames = regions.map(({ name }) => name).filter((name) => name !== regionName);
  if (regionNames.length > 0) await removeRegions({ ...options, regionNames });
  await importRegion({ ...options, filePath, regionName });

  const { importId } = await database
    .selectFrom('regions')
    .select('importId')
    .executeTakeFirstOrThrow();
  return getExtractPath(options.dataDirectory, importId);
}

/** Includes a checksum, since the importer rejects another city under the name of a stored one. */
async function createRegionName(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return normalizeRegionName(`${getDefaultRegionName(filePath)}-${hash.digest('hex').slice(0, 8)}`);
}
