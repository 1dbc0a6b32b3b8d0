import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify/sync';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { OperatorError } from '../commands/runCommand';
import { connectDatabase, type Database } from '../database/connection';
import { assertMigrated } from '../database/migrator';
import { createTemporaryDirectory, removeUnusedFiles } from './dataDirectory';
import { deleteUnusedGraphVersions } from './graphVersions';
import type { CopyRows, ImportOptions } from './types';

const IMPORT_LOCK_KEY = sql`hashtext('pedalane osm import')`;
/** Each write to a COPY stream is one protocol message and one system call. */
const COPY_BATCH_ROW_COUNT = 1000;

export interface ImportSession extends Required<ImportOptions> {
  /** One connection, which holds the import lock. */
  database: Database;
  copyRows: CopyRows;
  temporaryDirectory: string;
}

/** Runs `operation` while no other import runs, then deletes the files that nothing refers to. */
export async function runImportSession(
  options: ImportOptions,
  operation: (session: ImportSession) => Promise<void>,
): Promise<void> {
  const { databaseUrl, reportProgress = () => {}, signal = new AbortController().signal } = options;
  const dataDirectory = path.resolve(options.dataDirectory);
  const { database, copyRows } = await openConnection(databaseUrl);
  try {
    await assertMigrated(database);
    await acquireImportLock(database, reportProgress);
    const temporaryDirectory = await createTemporaryDirectory(dataDirectory);
    try {
      await operation({
        databaseUrl,
        dataDirectory,
        reportProgress,
        signal,
        database,
        copyRows,
        temporaryDirectory,
      });
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new OperatorError('Interrupted. The previous data is unchanged.');
    } finally {
      await deleteUnusedGraphVersions(database);
      await removeUnusedFiles(database, dataDirectory);
    }
  } finally {
    await database.destroy();
  }
}

/** COPY needs the pg client of Kysely's transaction, so Kysely gets a pool of that one client. */
async function openConnection(
  databaseUrl: string,
): Promise<Pick<ImportSession, 'database' | 'copyRows'>> {
  await (await connectDatabase(databaseUrl)).destroy();
  const client = new pg.Client(databaseUrl).on('error', () => {});
  await client.connect();
  const pool = {
    connect: () => Promise.resolve(Object.assign(client, { release: () => {} })),
    end: () => client.end(),
  };
  return {
    database: new Kysely({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    }),
    copyRows: async (table, columns, rows) => {
      const copy = client.query(copyFrom(`copy ${table} (${columns.join()}) from stdin csv`));
      await pipeline(formatCsvBatches(rows), copy);
      return copy.rowCount;
    },
  };
}

async function* formatCsvBatches(rows: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  const batch: unknown[][] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === COPY_BATCH_ROW_COUNT) yield stringify(batch.splice(0));
  }
  yield stringify(batch);
}

/** PostgreSQL releases the lock when the connection closes, so a killed import leaves none. */
async function acquireImportLock(
  database: Database,
  reportProgress: ImportSession['reportProgress'],
): Promise<void> {
  const { rows } = await sql`select where pg_try_advisory_lock(${IMPORT_LOCK_KEY})`.execute(
    database,
  );
  if (rows.length > 0) return;
  reportProgress('Waiting for another import to finish');
  await sql`select pg_advisory_lock(${IMPORT_LOCK_KEY})`.execute(database);
}
