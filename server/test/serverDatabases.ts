import { sql, type RawBuilder } from 'kysely';

import { connectDatabase } from '../src/database/connection';

/** Returns the URL of the database `name` on the PostgreSQL server at `serverUrl`. */
export function getDatabaseUrl(serverUrl: string, name: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function hasDatabase(serverUrl: string, name: string): Promise<boolean> {
  const rows = await executeStatement(
    serverUrl,
    sql`select from pg_database where datname = ${name}`,
  );
  return rows.length > 0;
}

export async function createDatabase(
  serverUrl: string,
  name: string,
  templateName: string = 'template0',
): Promise<void> {
  await executeStatement(
    serverUrl,
    sql`create database ${sql.id(name)} template ${sql.id(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  await executeStatement(serverUrl, sql`drop database if exists ${sql.id(name)} with (force)`);
}

async function executeStatement(
  serverUrl: string,
  statement: RawBuilder<unknown>,
): Promise<unknown[]> {
  const database = await connectDatabase(serverUrl);
  try {
    return (await statement.execute(database)).rows;
  } finally {
    await database.destroy();
  }
}
