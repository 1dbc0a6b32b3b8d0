import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import { insertTestPoint, submitReport } from '../../test/contributionFixtures';

describe('POST /reports', () => {
  it('stores an open report', async ({ rider, database }) => {
    const pointId = await insertTestPoint(database);

    const response = await rider.post('/reports', { pointId, reason: 'wrongInfo' });

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({ pointId, reason: 'wrongInfo', status: 'open' });
  });

  it('refuses an unknown point', async ({ rider }) => {
    const response = await rider.post('/reports', { pointId: randomUUID(), reason: 'closed' });

    expect(formatStatus(response)).toBe('404 not_found');
  });

  it('refuses a retired point', async ({ rider, database }) => {
    const pointId = await insertTestPoint(database, { status: 'retired' });

    const response = await rider.post('/reports', { pointId, reason: 'closed' });

    expect(formatStatus(response)).toBe('409 point_retired');
  });
});

describe('GET /reports', () => {
  it("lists the user's own reports, newest first", async ({ rider, otherRider, database }) => {
    const older = await submitReport(rider, await insertTestPoint(database));
    const newer = await submitReport(rider, await insertTestPoint(database));
    await submitReport(otherRider, older.pointId);

    expect(await rider.getJson('/reports')).toEqual({ reports: [newer, older] });
  });

  it('includes a point that has since been retired', async ({ rider, moderator, database }) => {
    const { pointId } = await submitReport(rider, await insertTestPoint(database));
    await moderator.patch(`/moderation/points/${pointId}`, { status: 'retired' });

    const { reports } = await rider.getJson('/reports');

    expect(reports[0].point).toMatchObject({ name: 'Harbour Cycles', status: 'retired' });
  });
});

describe('PATCH /reports/:id', () => {
  it('changes only the given fields', async ({ rider, database }) => {
    const { id } = await submitReport(rider, await insertTestPoint(database));
    await rider.patch(`/reports/${id}`, { comment: 'Moved next door' });

    const response = await rider.patch(`/reports/${id}`, { reason: 'wrongLocation' });

    expect(response.json()).toMatchObject({ reason: 'wrongLocation', comment: 'Moved next door' });
  });
});

describe('DELETE /reports/:id', () => {
  it('removes an open report', async ({ rider, database }) => {
    const { id } = await submitReport(rider, await insertTestPoint(database));

    await rider.delete(`/reports/${id}`);

    expect(await rider.getJson('/reports')).toEqual({ reports: [] });
  });
});
