import { OperatorError } from '@pedalane/server/commands/runCommand';
import { readConfig, storageConfigSchema } from '@pedalane/server/config';
import { connectDatabase } from '@pedalane/server/database/connection';
import { runOsmium } from '@pedalane/server/osm-import/osmium';
import { sql } from 'kysely';

/** Waits for every check, and throws one error with a line for each that failed. */
export async function assertPrerequisites(checks: Promise<unknown>[]): Promise<void> {
  const messages = (await Promise.allSettled(checks))
    .filter((result) => result.status === 'rejected')
    .map(({ reason }) => (reason as Error).message);
  if (messages.length > 0) throw new OperatorError(messages.join('\n'));
}

export async function checkOsmium(signal: AbortSignal): Promise<void> {
  await runOsmium(['--version'], signal);
}

export async function checkPostgres(): Promise<void> {
  const database = await connectDatabase(readPostgresUrl());
  const { rows } = await sql<{ hasPostgis: boolean; isSuperuser: boolean }>`
    select exists (select from pg_available_extensions where name = 'postgis') as has_postgis,
      current_setting('is_superuser') = 'on' as is_superuser
  `.execute(database);
  await database.destroy();

  if (!rows[0]?.hasPostgis) {
    throw new OperatorError(
      'PostgreSQL has no PostGIS. Install it (Debian: apt install postgresql-postgis; macOS: brew install postgis).',
    );
  }
  if (!rows[0].isSuperuser) {
    throw new OperatorError(
      'The role in DATABASE_URL cannot create a database with PostGIS. Run: ALTER ROLE name SUPERUSER',
    );
  }
}

/** Development and tests only create databases of their own on this server. */
export function readPostgresUrl(): string {
  return readConfig(storageConfigSchema).DATABASE_URL;
}
