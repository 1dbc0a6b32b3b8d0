import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import pLimit from 'p-limit';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { connectPool, createQueryBuilder, type Database } from '../database/connection';
import type { CopyRows } from './types';

/** The rows of one COPY statement. Between two statements, other stages use the connection. */
const COPY_BATCH_ROW_COUNT = 2000;
const READ_AHEAD_BATCH_COUNT = 32;
/** Rows that are already in memory would block the event loop, and with it the running COPY. */
const ROWS_PER_EVENT_LOOP_TURN = 200;

/** The connection check ends a long statement of a killed import, which frees its locks. */
const SESSION_SETTINGS = `
  set client_connection_check_interval = '1s';
  set statement_timeout = 0;
  set idle_in_transaction_session_timeout = 0;
  set work_mem = '128MB';
  set maintenance_work_mem = '256MB';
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
    return await operation(wrapClient(client, signal));
  } finally {
    signal.removeEventListener('abort', cancelStatement);
    client.release();
    await pool.end();
  }
}

/**
 * COPY must run inside Kysely's transaction, so Kysely gets a pool of this one client. Concurrent
 * stages share it through a queue of statements.
 */
function wrapClient(client: pg.PoolClient, signal: AbortSignal): ImportConnection {
  const enqueueStatement = pLimit(1);
  const runQuery = (text: string, values?: unknown[]): Promise<pg.QueryResult> =>
    enqueueStatement(() => client.query(text, values));
  const pooledClient = { query: runQuery as pg.PoolClient['query'], release: () => {} };
  return {
    database: createQueryBuilder({
      connect: () => Promise.resolve(pooledClient),
      end: () => Promise.resolve(),
    }),
    copyRows: async (table, columns, rows) => {
      const statement = `copy ${table} (${columns.join()}) from stdin csv`;
      let rowCount = 0;
      // The stream reads ahead, so the next batches are formatted while PostgreSQL is busy.
      for await (const csv of Readable.from(formatCsvBatches(rows), {
        highWaterMark: READ_AHEAD_BATCH_COUNT,
      })) {
        signal.throwIfAborted();
        rowCount += await enqueueStatement(copyCsv, client, statement, csv as Buffer);
      }
      return rowCount;
    },
  };
}

async function copyCsv(client: pg.PoolClient, statement: string, csv: Buffer): Promise<number> {
  const copy = client.query(copyFrom(statement));
  await pipeline([csv], copy);
  return copy.rowCount;
}

async function* formatCsvBatches(
  rows: AsyncIterable<unknown[]> | unknown[][],
): AsyncGenerator<Buffer> {
  const lines: string[] = [];
  for await (const row of rows) {
    lines.push(`${row.map(formatCsvField).join()}\n`);
    if (lines.length % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    if (lines.length === COPY_BATCH_ROW_COUNT) yield Buffer.from(lines.splice(0).join(''));
  }
  yield Buffer.from(lines.join(''));
}

/** COPY reads only an unquoted, empty field as NULL. */
function formatCsvField(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return String(value);
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return `"${text.includes('"') ? text.replaceAll('"', '""') : text}"`;
}
