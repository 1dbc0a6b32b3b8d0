import { sql, type Kysely } from 'kysely';

import { OperatorError } from '../src/commands/runCommand';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`create extension if not exists postgis`.execute(database).catch((error: Error) => {
    throw new OperatorError(
      `Cannot enable PostGIS (${error.message}). Install it (Debian: apt install postgresql-postgis; macOS: brew install postgis), and name a superuser in DATABASE_URL.`,
    );
  });
}
