import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import { DRAFT, insertTestPoint } from '../../test/contributionFixtures';
import { MAX_POINT_COUNT } from './boxQueries';

const WORLD = '-180,-90,180,90';

async function listNames(client, query) {
  const { points } = await client.getJson(`/points?${query}`);
  return points.map(({ name }) => name).sort();
}

/** Inserts points in rows of 40, from the south-west corner of the box 0,0,1,1. */
async function insertGrid(database, count, spacingDeg = 0.025) {
  const rows = times(count, (index) => ({
    ...DRAFT,
    name: '',
    source: 'import',
    lat: (Math.floor(index / 40) + 0.5) * spacingDeg,
    lng: ((index % 40) + 0.5) * spacingDeg,
  }));
  await database.insertInto('points').values(rows).execute();
}

/** Returns the number of points in each of the 4 × 4 parts of the box 0,0,1,1 that has any. */
async function countPointsByPart(client, query) {
  const { points } = await client.getJson(`/points?${query}`);
  return Object.values(
    countBy(points, ({ lat, lng }) => [Math.floor(lat * 4), Math.floor(lng * 4)]),
  );
}

async function insertContribution(database, rider) {
  const { id: createdBy } = await rider.getJson('/me');
  return { createdBy, id: await insertTestPoint(database, { source: 'contribution', createdBy }) };
}

describe('GET /points', () => {
  it('returns only the active points in the box', async ({ database, anonymous }) => {
    await insertTestPoint(database, { name: 'Inside', lat: 50, lng: 100 });
    await insertTestPoint(database, { name: 'Outside', lat: 50, lng: 101.000001 });
    await insertTestPoint(database, { name: 'Retired', lat: 50, lng: 100, status: 'retired' });

    expect(await listNames(anonymous, 'bbox=99,49,101,51')).toEqual(['Inside']);
  });

  it('returns each point of the categories once', async ({ database, anonymous }) => {
    for (const category of ['rack', 'repair', 'store']) {
      await insertTestPoint(database, { category, name: category });
    }

    const names = await listNames(anonymous, `bbox=${WORLD}&categories=rack, store,rack`);

    expect(names).toEqual(['rack', 'store']);
  });

  it('handles a box across the antimeridian', async ({ database, anonymous }) => {
    for (const lng of [179.5, -179.5, 0]) await insertTestPoint(database, { name: `${lng}`, lng });

    expect(await listNames(anonymous, 'bbox=179,-90,-179,90')).toEqual(['-179.5', '179.5']);
  });

  it('omits createdBy, also for a moderator', async ({ database, rider, moderator }) => {
    await insertContribution(database, rider);

    const { points } = await moderator.getJson(`/points?bbox=${WORLD}`);

    expect(points[0]).not.toHaveProperty('createdBy');
  });

  it.for(['', 'bbox=1,2,3', 'bbox=0,5,1,4', `bbox=${WORLD}&categories=cafe`])(
    'refuses the query "%s"',
    async (query, { anonymous }) => {
      expect(formatStatus(await anonymous.get(`/points?${query}`))).toBe('400 invalid_request');
    },
  );
});

describe('GET /points at the limit', () => {
  it.for([
    [MAX_POINT_COUNT, false],
    [MAX_POINT_COUNT + 1, true],
  ])('with %i points has isTruncated %s', async ([count, expected], { database, anonymous }) => {
    await insertGrid(database, count);

    const { points, isTruncated } = await anonymous.getJson(`/points?bbox=${WORLD}`);

    expect(points.length).toBeLessThanOrEqual(MAX_POINT_COUNT);
    expect(isTruncated).toBe(expected);
  });

  it('samples each part of an evenly filled box equally', async ({ database, anonymous }) => {
    await insertGrid(database, 1600);

    expect(await countPointsByPart(anonymous, 'bbox=0,0,1,1')).toEqual(Array(16).fill(20));
  });

  it.for([`bbox=${WORLD}`, 'bbox=0.5,0,0.49,1&categories=rack,repair'])(
    'samples every part of the data in the much larger %s',
    async (query, { database, anonymous }) => {
      await insertGrid(database, 1600);

      expect(await countPointsByPart(anonymous, query)).toHaveLength(16);
    },
  );

  it('includes an isolated point beside a dense city', async ({ database, anonymous }) => {
    await insertGrid(database, 1600, 0.0001);
    await insertTestPoint(database, { name: 'Village pump', lat: 0.3, lng: 0.3 });

    expect(await listNames(anonymous, `bbox=${WORLD}`)).toContain('Village pump');
  });
});

describe('GET /points/:id', () => {
  it('resolves a retired point', async ({ database, anonymous }) => {
    const id = await insertTestPoint(database, { status: 'retired' });

    expect(await anonymous.getJson(`/points/${id}`)).toMatchObject({ id, status: 'retired' });
  });

  it('omits createdBy for a rider', async ({ database, rider }) => {
    const { id } = await insertContribution(database, rider);

    expect(await rider.getJson(`/points/${id}`)).not.toHaveProperty('createdBy');
  });

  it('includes createdBy for a moderator', async ({ database, rider, moderator }) => {
    const { id, createdBy } = await insertContribution(database, rider);

    expect(await moderator.getJson(`/points/${id}`)).toMatchObject({ createdBy });
  });

  it('returns 404 for an unknown id', async ({ anonymous }) => {
    const response = await anonymous.get(`/points/${crypto.randomUUID()}`);

    expect(formatStatus(response)).toBe('404 not_found');
  });
});
