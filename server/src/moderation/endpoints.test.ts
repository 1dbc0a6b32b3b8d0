import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import {
  BUSINESS_REQUEST,
  decideSubmission,
  DRAFT,
  insertTestPoint,
  listPointRows,
  submitPoint,
} from '../../test/contributionFixtures';
import { findTablesContaining } from '../../test/findTablesContaining';

const MAP_URL = '/points?bbox=12.56,55.67,12.58,55.69';

describe('PATCH /moderation/points/:id', () => {
  it.for([{ name: 'Quay Cycles' }, { notes: '' }, { verified: true }, { status: 'retired' }])(
    'applies %j and keeps the other fields',
    async (update, { moderator, database }) => {
      const values = { hours: '9-17', notes: 'Back yard' };
      const id = await insertTestPoint(database, values);

      const response = await moderator.patch(`/moderation/points/${id}`, update);

      expect(response.json()).toMatchObject({ ...values, ...update });
    },
  );

  it('marks the point as moderated', async ({ moderator, database }) => {
    const id = await insertTestPoint(database);

    await moderator.patch(`/moderation/points/${id}`, { hours: '9-17' });

    expect(await listPointRows(database)).toMatchObject([{ isModerated: true }]);
  });

  it('answers 404 for an unknown point', async ({ moderator }) => {
    const response = await moderator.patch(`/moderation/points/${randomUUID()}`, {
      verified: true,
    });

    expect(formatStatus(response)).toBe('404 not_found');
  });
});

describe('the public map', () => {
  it('does not show a pending submission', async ({ rider, anonymous }) => {
    await submitPoint(rider);

    expect(await anonymous.getJson(MAP_URL)).toMatchObject({ points: [] });
  });

  it('shows an approved submission', async ({ rider, moderator, anonymous }) => {
    await decideSubmission(moderator, await submitPoint(rider), 'approve');

    expect(await anonymous.getJson(MAP_URL)).toMatchObject({ points: [DRAFT] });
  });

  it('does not show a retired point', async ({ moderator, anonymous, database }) => {
    const id = await insertTestPoint(database);

    await moderator.patch(`/moderation/points/${id}`, { status: 'retired' });

    expect(await anonymous.getJson(MAP_URL)).toMatchObject({ points: [] });
  });
});

describe('place search', () => {
  it.for([
    [1, 'active'],
    [0, 'retired'],
  ])(
    'has %i results for a point set to %s',
    async ([resultCount, status], { moderator, anonymous, database }) => {
      const id = await insertTestPoint(database);
      await moderator.patch(`/moderation/points/${id}`, { name: 'Quay Cycles', status });

      const { results } = await anonymous.getJson('/geocode?q=quay+cycles&lat=55.68&lng=12.57');

      expect(results).toHaveLength(resultCount);
    },
  );
});

describe('an approved business request', () => {
  it.for(['contact', 'message'])(
    'keeps its %s out of the public tables',
    async (field, { rider, moderator, database }) => {
      const submission = await rider.postJson('/submissions', BUSINESS_REQUEST);

      await decideSubmission(moderator, submission, 'approve');

      expect(await findTablesContaining(database, BUSINESS_REQUEST[field])).toEqual([
        'submissions',
      ]);
    },
  );
});
