import { mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../commands/runCommand';
import type { Database } from '../database/connection';

// Every path is named after the import that wrote it. Clean-up goes by those names, so it never
// touches the operator's own files, or those of another database.

export function getExtractPath(dataDirectory: string, importId: string): string {
  return path.join(dataDirectory, 'extracts', `${importId}.osm.pbf`);
}

export function getGraphDirectory(dataDirectory: string, importId: string): string {
  return path.join(dataDirectory, 'graphs', importId);
}

export function getTemporaryDirectory(dataDirectory: string, importId: string): string {
  return path.join(dataDirectory, 'temporary', importId);
}

export async function createDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true }).catch((error: Error) => {
    throw new OperatorError(`DATA_DIRECTORY must be a writable directory (${error.message}).`);
  });
}

/** Flushes the files under `directory` to disk, so that they survive a power cut as a commit does. */
export async function syncDirectory(directory: string): Promise<void> {
  for (const relativePath of ['..', '.', ...(await readdir(directory, { recursive: true }))]) {
    const file = await open(path.join(directory, relativePath));
    await file.sync().finally(() => file.close());
  }
}

/** Deletes temporary files, and the extracts and graphs without a row. Needs the import lock. */
export async function removeUnusedFiles(database: Database, dataDirectory: string): Promise<void> {
  const imports = await database
    .selectFrom('imports')
    .leftJoin('regions', 'importId', 'id')
    .leftJoin('routingGraphs', 'version', 'id')
    .select(['id', 'name as regionName', 'version as graphVersion'])
    .execute();

  for (const { id, regionName, graphVersion } of imports) {
    await removePath(getTemporaryDirectory(dataDirectory, id));
    if (!regionName) await removePath(getExtractPath(dataDirectory, id));
    if (!graphVersion) await removePath(getGraphDirectory(dataDirectory, id));
    if (!regionName && !graphVersion) {
      await database.deleteFrom('imports').where('id', '=', id).execute();
    }
  }
}

/** Retries, because a subprocess of a killed import may still be writing there. */
function removePath(entryPath: string): Promise<void> {
  return rm(entryPath, { recursive: true, force: true, maxRetries: 5 });
}
