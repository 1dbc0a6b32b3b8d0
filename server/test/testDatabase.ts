import { randomUUID } from 'node:crypto';

import { inject } from 'vitest';

import { connectDatabase, type Database } from '../src/database/connection';
import { createDatabase, dropDatabase, getDatabaseUrl } from './serverDatabases';

export interface TestDatabase {
  database: Database;
  databaseUrl: string;
  drop: () => Promise<void>;
}

/** Creates an empty, migrated database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const template = inject('templateDatabase');
  const name = `pedalane_test_${randomUUID()}`;
  await createDatabase(template.serverUrl, name, template.name);
  const databaseUrl = getDatabaseUrl(template.serverUrl, name);
  const database = await connectDatabase(databaseUrl);

  return {
    database,
    databaseUrl,
    drop: async () => {
      await database.destroy();
      await dropDatabase(template.serverUrl, name);
    },
  };
}
