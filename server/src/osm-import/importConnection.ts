import { pipeline } from 'node:stream/promises';

import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { connectPool, createQueryBuilder, type Database } from '../database/connection';
import type { CopyRows } from './types';

/** Each write to a COPY stream is one protocol message and one system call. */
const COPY_BATCH_ROW_COUNT = 200;

/** The connection check ends a long statement of a killed import, which frees its locks. */
const SESSION_SETTINGS = `
  set client_connection_check_interval = '1s';
  set statement_timeout = 0;
  set idle_in_transaction_session_timeout = 0;
  set work_mem = '128MB';
  set temp_buffers = '256MB';
  set gin_pending_list_limit = '64MB';
`;

export interface ImportConnection {
  database: Database;
  copyRows: CopyRows;
}

/** Runs `operation` with one connection. Aborting `signal` cancels its running statement. */
export async function withImportConnection<Result>(
  databaseUrl: string,
  signal: AbortSignal,
  operation: (connection: ImportConnection) => Promise<Result>,
): Promise<Result> {
  const pool = await connectPool(databaseUrl);
  const client = await pool.connect();
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');

  function cancelStatement(): void {
    // If this fails, the import stops after the statement instead.
    pool.query('select pg_cancel_backend($1)', [rows[0]?.pid]).catch(() => {});
  }

  signal.addEventListener('abort', cancelStatement);
  try {
    await client.query(SESSION_SETTINGS);
    return await operation(wrapClient(client));
  } finally {
    signal.removeEventListener('abort', cancelStatement);
    client.release();
    await pool.end();
  }
}

/** COPY must run inside Kysely's transaction, so Kysely gets a pool of this one client. */
function wrapClient(client: pg.PoolClient): ImportConnection {
  const pooledClient = { query: client.query.bind(client), release: () => {} };
  return {
    database: createQueryBuilder({
      connect: () => Promise.resolve(pooledClient),
      end: () => Promise.resolve(),
    }),
    copyRows: async (table, columns, rows) => {
      const copy = client.query(copyFrom(`copy ${table} (${columns.join()}) from stdin csv`));
      await pipeline(formatCsvBatches(rows), copy);
      return copy.rowCount;
    },
  };
}

async function* formatCsvBatches(
  rows: AsyncIterable<unknown[]> | unknown[][],
): AsyncGenerator<string> {
  const batch: string[] = [];
  for await (const row of rows) {
    batch.push(`${row.map(formatCsvField).join()}\n`);
    if (batch.length === COPY_BATCH_ROW_COUNT) yield batch.splice(0).join('');
  }
  yield batch.join('');
}

/** COPY reads only an unquoted, empty field as NULL. */
function formatCsvField(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return String(value);
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return `"${text.replaceAll('"', '""')}"`;
}
