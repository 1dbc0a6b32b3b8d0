import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '../database/connection';

const SUBDIRECTORIES = ['extracts', 'graphs', 'imports'] as const;

export function getExtractPath(dataDirectory: string, checksum: string): string {
  return path.join(dataDirectory, 'extracts', `${checksum}.osm.pbf`);
}

export function getGraphDirectory(dataDirectory: string, version: string): string {
  return path.join(dataDirectory, 'graphs', version);
}

export async function createTemporaryDirectory(dataDirectory: string): Promise<string> {
  for (const subdirectory of SUBDIRECTORIES) {
    await mkdir(path.join(dataDirectory, subdirectory), { recursive: true });
  }
  return mkdtemp(path.join(dataDirectory, 'imports', 'import-'));
}

/** Deletes the extracts and graphs without a row, and all temporary files. Needs the import lock. */
export async function removeUnusedFiles(database: Database, dataDirectory: string): Promise<void> {
  const regions = await database.selectFrom('regions').select('checksum').execute();
  const graphs = await database.selectFrom('routingGraphs').select('version').execute();
  const usedPaths = new Set([
    ...regions.map(({ checksum }) => getExtractPath(dataDirectory, checksum)),
    ...graphs.map(({ version }) => getGraphDirectory(dataDirectory, version)),
  ]);
  for (const subdirectory of SUBDIRECTORIES) {
    for (const name of await readdir(path.join(dataDirectory, subdirectory))) {
      const entryPath = path.join(dataDirectory, subdirectory, name);
      // A subprocess of a killed import may still be writing, hence the retries.
      if (!usedPaths.has(entryPath)) await rm(entryPath, { recursive: true, maxRetries: 5 });
    }
  }
}
