import { Migrator } from 'kysely';

import { migrations } from '../../migrations';
import { OperatorError } from '../commands/runCommand';
import type { Database } from './connection';

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error as Error;
  return results.map((result) => result.migrationName);
}

export async function assertMigrated(database: Database): Promise<void> {
  const allMigrations = await createMigrator(database).getMigrations();
  const pending = allMigrations.find((migration) => !migration.executedAt);
  if (pending) {
    throw new OperatorError(`Migration ${pending.name} is not applied. Run: npm run db:migrate`);
  }
}

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
}
