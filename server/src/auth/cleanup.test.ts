import { describe, expect, vi } from 'vitest';

import { it, RIDER_EMAIL } from '../../test/accountFixtures';
import { createTestServer } from '../../test/testServer';
import { CLEANUP_INTERVAL_MS } from './cleanup';
import { SESSION_LIFETIME_MS } from './sessionQueries';

async function triggerCleanup(dependencies) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await createTestServer(dependencies);
  vi.advanceTimersByTime(CLEANUP_INTERVAL_MS);
  await server.close();
  vi.useRealTimers();
}

async function listNonEmptyTables(database) {
  const tableNames = [];
  for (const name of ['sessions', 'signInCodes', 'rateLimitCounters']) {
    if (await database.selectFrom(name).selectAll().executeTakeFirst()) tableNames.push(name);
  }
  return tableNames;
}

describe('scheduleCleanup', () => {
  it.for([
    [20 * 60_000, ['sessions', 'rateLimitCounters']],
    [2 * 60 * 60_000, ['sessions']],
    [SESSION_LIFETIME_MS, []],
  ])('after %i ms keeps only %j', async ([elapsedMs, expected], { rider, database, clock }) => {
    await rider.post('/auth/codes', { email: RIDER_EMAIL });
    clock.advanceTime(elapsedMs);

    await triggerCleanup({ database, clock });

    await vi.waitFor(async () => expect(await listNonEmptyTables(database)).toEqual(expected), {
      timeout: 30_000,
    });
  });
});
