import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';

import type { AccountTables } from '../auth/tables';
import { OperatorError } from '../commands/runCommand';
import type { ContributionTables } from '../contributions/tables';
import type { GeocodingTables } from '../geocoding/tables';
import type { LaneTables } from '../lanes/tables';
import type { ImportTables } from '../osm-import/tables';
import type { PointTables } from '../points/tables';
import type { ThreadTables } from '../threads/tables';

const CONNECTION_TIMEOUT_MS = 5000;

export type Tables = AccountTables &
  ContributionTables &
  GeocodingTables &
  ImportTables &
  LaneTables &
  PointTables &
  ThreadTables;

/** A connection pool or a transaction. Identifiers are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  return createQueryBuilder(await connectPool(databaseUrl));
}

export async function connectPool(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostGIS functions have such high planner costs that short queries would be compiled first.
    options: '-c jit=off',
  });
  // The pool replaces a lost connection by itself, but an unhandled 'error' event ends the process.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || code}). Start the server, or correct DATABASE_URL.`,
    );
  }
  return pool;
}

export function createQueryBuilder(pool: PostgresPool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

function ignoreError(): void {}
