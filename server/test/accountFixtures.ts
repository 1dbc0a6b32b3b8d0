import { randomUUID } from 'node:crypto';

import type { SessionResponse } from '@pedalane/core';
import { test } from 'vitest';

import type { Mailer } from '../src/auth/mailer';
import { setModeratorFlag } from '../src/auth/userQueries';
import type { Clock } from '../src/clock';
import type { Database } from '../src/database/connection';
import type { Server } from '../src/http/types';
import { ApiClient } from './apiClient';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { createTestServer } from './testServer';

export const RIDER_EMAIL = 'ada@example.test';

/** Foreign keys empty the other tables that these tests fill. */
const ROOT_TABLES = [
  'users',
  'threads',
  'idempotencyKeys',
  'signInCodes',
  'rateLimitCounters',
  'points',
] as const;

/** Advances 1 ms on each read, so that consecutive requests have distinct timestamps. */
class FakeClock implements Clock {
  private timeMs = Date.parse('2030-05-01T08:00:00Z');

  getCurrentTime(): Date {
    return new Date(this.timeMs++);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}

class FakeMailer implements Mailer {
  readonly codesByEmail = new Map<string, string>();
  isAvailable = true;

  sendSignInCode(email: string, code: string): Promise<void> {
    if (!this.isAvailable) return Promise.reject(new Error('FakeMailer.isAvailable is false'));
    this.codesByEmail.set(email, code);
    return Promise.resolve();
  }
}

interface AccountFixtures {
  testDatabase: TestDatabase;
  database: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  server: Server;
  /** Sends no token. */
  anonymous: ApiClient;
  /** Sends a guest token. */
  guest: ApiClient;
  /** Signs in through `client`, and returns a client that sends only the new bearer token. */
  signIn: (email: string, client?: ApiClient) => Promise<ApiClient>;
  rider: ApiClient;
  otherRider: ApiClient;
  moderator: ApiClient;
}

/** Gives each test a server on an empty database, and a client for each role. */
export const it = test.extend<AccountFixtures>({
  testDatabase: [
    async ({}, use) => {
      const testDatabase = await createTestDatabase();
      await use(testDatabase);
      await testDatabase.drop();
    },
    { scope: 'file' },
  ],
  database: async ({ testDatabase: { database } }, use) => {
    for (const table of ROOT_TABLES) await database.deleteFrom(table).execute();
    await use(database);
  },
  clock: ({}, use) => use(new FakeClock()),
  mailer: ({}, use) => use(new FakeMailer()),
  server: async ({ database, mailer, clock }, use) => {
    const server = await createTestServer({ database, mailer, clock });
    await use(server);
    await server.close();
  },
  anonymous: ({ server }, use) => use(new ApiClient(server)),
  guest: ({ anonymous }, use) => use(anonymous.withHeaders({ 'guest-token': randomUUID() })),
  signIn: ({ anonymous, mailer }, use) =>
    use(async (email, client = anonymous) => {
      await client.post('/auth/codes', { email });
      const code = mailer.codesByEmail.get(email);
      const { token } = await client.postJson<SessionResponse>('/auth/sessions', { email, code });
      return anonymous.withHeaders({ authorization: `Bearer ${token}` });
    }),
  rider: async ({ signIn }, use) => use(await signIn(RIDER_EMAIL)),
  otherRider: async ({ signIn }, use) => use(await signIn('ben@example.test')),
  moderator: async ({ signIn, database }, use) => {
    const email = 'mia@example.test';
    const client = await signIn(email);
    await setModeratorFlag(database, email, true);
    await use(client);
  },
});
