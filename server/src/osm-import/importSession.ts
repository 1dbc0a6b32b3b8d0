import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';
import once from 'lodash/once.js';

import { OperatorError } from '../commands/runCommand';
import type { Database } from '../database/connection';
import { isDatabaseUnavailableError } from '../database/errors';
import { assertMigrated } from '../database/migrator';
import { indexChangedPoints } from '../geocoding/index/pointIndex';
import { createDirectory, getTemporaryDirectory, removeUnusedFiles } from './dataDirectory';
import { deleteUnusedGraphVersions } from './graphVersions';
import { withImportConnection, type ImportConnection } from './importConnection';
import type { ImportOptions } from './types';

const LOCK_RETRY_INTERVAL_MS = 250;

export interface ImportSession
  extends ImportConnection, Required<Omit<ImportOptions, 'databaseUrl'>> {
  importId: string;
  temporaryDirectory: string;
}

/** Runs `operation` while no other import runs, then deletes the files that are no longer used. */
export async function runImportSession<Result>(
  options: ImportOptions,
  operation: (session: ImportSession) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl, reportProgress = () => {}, signal = new AbortController().signal } = options;
  const dataDirectory = path.resolve(options.dataDirectory);

  return withImportConnection(databaseUrl, signal, async (connection) => {
    const { database } = connection;
    await assertMigrated(database);
    const reportWaiting = once(() => reportProgress('Waiting for another import to finish.'));
    while (!(await tryAcquireImportLock(database))) {
      reportWaiting();
      await setTimeout(LOCK_RETRY_INTERVAL_MS, undefined, { signal });
    }
    if (await hasUnfinishedImport(database, dataDirectory)) {
      reportProgress('An earlier import did not finish. Removing its temporary files.');
      await removeUnusedFiles(database, dataDirectory);
    }

    const importId = await insertImport(database);
    const temporaryDirectory = getTemporaryDirectory(dataDirectory, importId);
    await createDirectory(temporaryDirectory);
    const session = {
      ...connection,
      importId,
      dataDirectory,
      temporaryDirectory,
      reportProgress,
      signal,
    };
    return operation(session).finally(() => cleanUpSession(session));
  }).catch((error: Error) => {
    if (signal.aborted) throw new OperatorError('Interrupted. The previous data is unchanged.');
    if (!isDatabaseUnavailableError(error)) throw error;
    throw new OperatorError(
      `PostgreSQL became unavailable (${error.message}). Run the command again when it is back.`,
    );
  });
}

/** PostgreSQL releases the lock when the connection closes, so a killed import leaves none. */
async function tryAcquireImportLock(database: Database): Promise<boolean> {
  const query = sql`select where pg_try_advisory_lock(hashtext('osm import'))`;
  return (await query.execute(database)).rows.length > 0;
}

async function hasUnfinishedImport(database: Database, dataDirectory: string): Promise<boolean> {
  const imports = await database.selectFrom('imports').select('id').execute();
  return imports.some(({ id }) => existsSync(getTemporaryDirectory(dataDirectory, id)));
}

async function insertImport(database: Database): Promise<string> {
  const insertion = database.insertInto('imports').defaultValues().returning('id');
  return (await insertion.executeTakeFirstOrThrow()).id;
}

/** Never throws: that would hide the error of a failed import, or the success of a committed one. */
async function cleanUpSession({
  database,
  dataDirectory,
  reportProgress,
}: ImportSession): Promise<void> {
  try {
    await deleteUnusedGraphVersions(database);
    await removeUnusedFiles(database, dataDirectory);
    // Otherwise the first search after the import would wait for this.
    await indexChangedPoints(database);
  } catch (error) {
    reportProgress(`The clean-up failed (${String(error)}). The next import repeats it.`);
  }
}
