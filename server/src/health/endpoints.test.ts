import { expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { createTestServer } from '../../test/testServer';
import { connectDatabase } from '../database/connection';

it('answers 503 when the routing graph is not usable', async ({ database }) => {
  const routingEngine = { checkGraph: () => Promise.reject(new Error('no tiles')) };
  const server = await createTestServer({ database, routingEngine });

  expect((await server.inject('/health')).statusCode).toBe(503);
});

it('answers 503 when the database is not usable', async ({ testDatabase }) => {
  const database = await connectDatabase(testDatabase.databaseUrl);
  const server = await createTestServer({
    database,
    routingEngine: { checkGraph: async () => {} },
  });
  await server.inject('/health');
  await database.destroy();

  expect((await server.inject('/health')).statusCode).toBe(503);
});
