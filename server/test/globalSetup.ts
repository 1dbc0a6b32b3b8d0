import { randomUUID } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { readConfig, storageConfigSchema } from '../src/config';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrator';
import { createDatabase, dropDatabase, getDatabaseUrl } from './serverDatabases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: { serverUrl: string; name: string };
  }
}

/** Migrates one database that every test database is copied from. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const serverUrl = readConfig(storageConfigSchema).DATABASE_URL;
  const name = `pedalane_test_${randomUUID()}`;
  await createDatabase(serverUrl, name);
  const database = await connectDatabase(getDatabaseUrl(serverUrl, name));
  await migrateDatabase(database);
  await database.destroy();

  project.provide('templateDatabase', { serverUrl, name });
  return () => dropDatabase(serverUrl, name);
}
