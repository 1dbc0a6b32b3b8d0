import { describe, expect, vi } from 'vitest';

import { it } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import {
  BUSINESS_REQUEST,
  decideReport,
  decideSubmission,
  insertTestPoint,
  offsetFromDraft,
  submitPoint,
  submitReport,
} from '../../test/contributionFixtures';
import { getQueuePage } from './queue';

/** Submits a point, a report and a business request twice over, and returns their ids. */
async function fillQueue(rider, database) {
  const pointId = await insertTestPoint(database, offsetFromDraft(500));
  const items = [];
  for (let round = 0; round < 2; round++) {
    items.push(await submitPoint(rider));
    items.push(await submitReport(rider, pointId));
    items.push(await rider.postJson('/submissions', BUSINESS_REQUEST));
  }
  return getIds(items);
}

function getIds(items) {
  return items.map(({ id }) => id);
}

async function listPagedIds(moderator, limit) {
  let page = await moderator.getJson(`/moderation/queue?limit=${limit}`);
  const pages = [getIds(page.items)];
  while (page.nextCursor) {
    page = await moderator.getJson(`/moderation/queue?limit=${limit}&cursor=${page.nextCursor}`);
    pages.push(getIds(page.items));
  }
  return pages;
}

async function countPageQueries(database, limit) {
  const transformResult = vi.fn(({ result }) => result);
  const plugin = { transformQuery: ({ node }) => node, transformResult };
  await getQueuePage(database.withPlugin(plugin), { limit });
  return transformResult.mock.calls.length;
}

describe('GET /moderation/queue', () => {
  it('pages through all three types, oldest first', async ({ rider, moderator, database }) => {
    const ids = await fillQueue(rider, database);

    expect(await listPagedIds(moderator, 3)).toEqual([ids.slice(0, 3), ids.slice(3)]);
  });

  it('returns items with equal timestamps once each', async ({ rider, moderator, database }) => {
    const ids = await fillQueue(rider, database);
    for (const table of ['submissions', 'reports']) {
      await database.updateTable(table).set({ createdAt: '2030-01-01 00:00:00.123456Z' }).execute();
    }

    const pages = await listPagedIds(moderator, 1);

    expect(pages.flat()).toEqual(ids.toSorted());
  });

  it('skips nothing when an item is decided between pages', async ({
    rider,
    moderator,
    database,
  }) => {
    const ids = await fillQueue(rider, database);
    const firstPage = await moderator.getJson('/moderation/queue?limit=2');
    await decideSubmission(moderator, firstPage.items[0], 'approve');

    const { items } = await moderator.getJson(`/moderation/queue?cursor=${firstPage.nextCursor}`);

    expect(getIds(items)).toEqual(ids.slice(2));
  });

  it('counts the undecided items of all pages', async ({ rider, moderator, database }) => {
    await fillQueue(rider, database);
    const { items } = await moderator.getJson('/moderation/queue');
    await decideSubmission(moderator, items[0], 'approve');
    await decideReport(moderator, items[1], 'resolve');

    const { totalCount } = await moderator.getJson('/moderation/queue?limit=1');

    expect(totalCount).toBe(4);
  });

  it('shows who sent a business request', async ({ rider, moderator }) => {
    await rider.post('/submissions', BUSINESS_REQUEST);

    const { items } = await moderator.getJson('/moderation/queue');

    expect(items).toMatchObject([{ ...BUSINESS_REQUEST, authorName: 'ada' }]);
  });

  it('lists every point of the category within 30 m', async ({ rider, moderator, database }) => {
    await submitPoint(rider);
    const fartherId = await insertTestPoint(database, offsetFromDraft(29));
    const nearerId = await insertTestPoint(database, offsetFromDraft(-10));
    await insertTestPoint(database, offsetFromDraft(31));
    await insertTestPoint(database, { category: 'rack' });

    const { items } = await moderator.getJson('/moderation/queue');

    expect(getIds(items[0].nearbyPoints)).toEqual([nearerId, fartherId]);
  });

  it('gives each item its own nearby points', async ({ rider, moderator, database }) => {
    for (const offsetM of [0, 40, 500]) await submitPoint(rider, offsetFromDraft(offsetM));
    const sharedId = await insertTestPoint(database, offsetFromDraft(20));
    const otherId = await insertTestPoint(database, offsetFromDraft(45));

    const { items } = await moderator.getJson('/moderation/queue');

    expect(items.map(({ nearbyPoints }) => getIds(nearbyPoints))).toEqual([
      [sharedId],
      [otherId, sharedId],
      [],
    ]);
  });

  it('runs as many queries for six items as for two', async ({ rider, database }) => {
    await fillQueue(rider, database);

    expect(await countPageQueries(database, 6)).toBe(await countPageQueries(database, 2));
  });

  it.for([90, -90, Number.MIN_VALUE])(
    'lists a submission at latitude %d',
    async (lat, { rider, moderator }) => {
      const { id } = await submitPoint(rider, { lat });

      expect(await moderator.getJson('/moderation/queue')).toMatchObject({ items: [{ id }] });
    },
  );

  it.for(['limit=0', 'limit=101', 'limit=NaN', 'cursor=x_y'])(
    'refuses %s',
    async (query, { moderator }) => {
      const response = await moderator.get(`/moderation/queue?${query}`);

      expect(formatStatus(response)).toBe('400 invalid_request');
    },
  );
});

describe('GET /moderation/submissions/:id', () => {
  it('returns a submission that is already decided', async ({ rider, moderator }) => {
    const submission = await submitPoint(rider);
    await decideSubmission(moderator, submission, 'approve');

    const item = await moderator.getJson(`/moderation/submissions/${submission.id}`);

    expect(item).toMatchObject({ id: submission.id, status: 'approved' });
  });
});

describe('GET /moderation/reports/:id', () => {
  it('leaves the reported point out of nearbyPoints', async ({ rider, moderator, database }) => {
    const report = await submitReport(rider, await insertTestPoint(database));
    const otherId = await insertTestPoint(database, offsetFromDraft(10));

    const item = await moderator.getJson(`/moderation/reports/${report.id}`);

    expect(getIds(item.nearbyPoints)).toEqual([otherId]);
  });
});
