import { once } from 'node:events';
import net from 'node:net';

import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { it as accountTest } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import { createHttpServer } from '../http/httpServer';
import { connectDatabase } from './connection';

/** Gives each test its own pool, so that none gets a connection that another test terminated. */
const it = accountTest.extend({
  database: async ({ testDatabase }, use) => {
    const database = await connectDatabase(testDatabase.databaseUrl);
    await use(database);
    await database.destroy();
  },
});

function terminateSession(database) {
  return sql`select pg_terminate_backend(pg_backend_pid())`.execute(database);
}

async function getResponseStatus(handler) {
  const server = await createHttpServer({ rateLimitPerMinute: 100 });
  server.get('/', handler);
  return formatStatus(await server.inject('/'));
}

/** Closes each connection after its first bytes, as a crashing PostgreSQL does. */
async function startClosingListener() {
  const listener = net.createServer((socket) => socket.once('data', () => socket.end()));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  return { listener, port: listener.address().port };
}

it.for(['127.0.0.1', 'localhost'])('answers 503 when %s refuses the connection', async (host) => {
  const { listener, port } = await startClosingListener();
  await once(listener.close(), 'close');

  const status = await getResponseStatus(() => new pg.Pool({ host, port }).query('select 1'));

  expect(status).toBe('503 unavailable');
});

it('answers 503 when the connection closes without an error message', async () => {
  const { port } = await startClosingListener();
  const pool = new pg.Pool({ host: '127.0.0.1', port, user: 'pedalane' });

  expect(await getResponseStatus(() => pool.query('select 1'))).toBe('503 unavailable');
});

it('answers 503 when PostgreSQL ends the session during a query', async ({ database }) => {
  const status = await getResponseStatus(() => terminateSession(database));

  expect(status).toBe('503 unavailable');
});

it('answers 503 when PostgreSQL ends the session during a transaction', async ({ database }) => {
  const status = await getResponseStatus(() => database.transaction().execute(terminateSession));

  expect(status).toBe('503 unavailable');
});

it('answers 500 for an error in a query', async ({ database }) => {
  const status = await getResponseStatus(() => sql`select 1 / 0`.execute(database));

  expect(status).toBe('500 internal_error');
});
