import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { it } from '../../test/accountFixtures';
import { pollTestFeeds, startFeedServer } from '../../test/feedServer';
import { listPoints } from '../../test/pointFixtures';
import { systemClock } from '../clock';
import { startFeedPoller } from './feedPoller';

const neverRespond = () => new Promise(() => {});
const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 20_000 });
const countPolls = (feed) => feed.requestedNames.filter((name) => name === 'gbfs').length;

function startPoller(database, feeds) {
  const feedUrls = feeds.map(({ url }) => url);
  const logger = { warn: vi.fn() };
  const stopPoller = startFeedPoller({
    database,
    clock: systemClock,
    logger,
    feedUrls,
    intervalMs: 10,
  });
  onTestFinished(stopPoller);
  return stopPoller;
}

describe('a failing feed', () => {
  it.for([
    ['an error status', (_, reply) => reply.status(503).send()],
    ['HTML', () => '<html></html>'],
    ['no stations', () => ({ data: { stations: [] } })],
  ])('that returns %s keeps its counts and affects no other', async ([, handler], { database }) => {
    const failingFeed = await startFeedServer();
    const workingFeed = await startFeedServer([{ name: 'Zoo' }]);
    await pollTestFeeds(database, [failingFeed, workingFeed]);
    failingFeed.setFile('station_information', handler);
    workingFeed.setStations([{ name: 'Zoo', num_bikes_available: 1 }]);

    await pollTestFeeds(database, [failingFeed, workingFeed]);

    expect(await listPoints(database)).toMatchObject([
      { status: 'active', stationStatus: { bikesAvailable: 7 } },
      { status: 'active', stationStatus: { bikesAvailable: 1 } },
    ]);
  });

  it('that hangs does not delay another', async ({ database }) => {
    const hangingFeed = await startFeedServer();
    hangingFeed.setFile('gbfs', neverRespond);

    startPoller(database, [hangingFeed, await startFeedServer([{ name: 'Zoo' }])]);

    await waitUntil(async () => (await listPoints(database)).length > 0);
    expect(await listPoints(database)).toMatchObject([{ name: 'Zoo' }]);
  });

  it('that hangs is logged after the timeout', async ({ database }) => {
    const feed = await startFeedServer();
    feed.setFile('station_status', neverRespond);

    const warnings = await pollTestFeeds(database, [feed], 50);

    expect(warnings).toMatchObject([{ feedUrl: feed.url, err: { name: 'TimeoutError' } }]);
  });
});

describe('two instances', () => {
  async function startInstances(database) {
    const [firstFeed, secondFeed] = [await startFeedServer(), await startFeedServer()];
    const stopFirstPoller = startPoller(database, [firstFeed]);
    await waitUntil(() => countPolls(firstFeed) > 0);
    startPoller(database, [secondFeed]);
    return { firstFeed, secondFeed, stopFirstPoller };
  }

  it('poll one at a time', async ({ database }) => {
    const { firstFeed, secondFeed } = await startInstances(database);
    const startCount = countPolls(firstFeed);

    await waitUntil(() => countPolls(firstFeed) > startCount + 3);

    expect(secondFeed.requestedNames).toEqual([]);
  });

  it('hand over when the polling one stops', async ({ database }) => {
    const { secondFeed, stopFirstPoller } = await startInstances(database);

    await stopFirstPoller();

    expect(await waitUntil(() => countPolls(secondFeed))).toBeGreaterThan(0);
  });
});

it('resumes after it loses the connection that holds the lock', async ({ database }) => {
  const feed = await startFeedServer();
  startPoller(database, [feed]);
  await waitUntil(() => countPolls(feed) > 0);

  await sql`
    select pg_terminate_backend(pid) from pg_locks join pg_database on pg_database.oid = database
    where locktype = 'advisory' and datname = current_database()
  `.execute(database);

  const startCount = countPolls(feed);
  expect(await waitUntil(() => countPolls(feed) > startCount + 2)).toBe(true);
});
