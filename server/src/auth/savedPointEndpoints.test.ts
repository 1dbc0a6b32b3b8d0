import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { countParallelStatuses, formatStatus } from '../../test/apiClient';
import { insertTestPoint } from '../../test/contributionFixtures';

async function saveNewPoint(client, database) {
  const id = await insertTestPoint(database);
  await client.put(`/me/saved-points/${id}`);
  return id;
}

describe('PUT /me/saved-points/:id', () => {
  it('saves a point once when repeated', async ({ rider, database }) => {
    const id = await insertTestPoint(database);

    const counts = await countParallelStatuses(3, () => rider.put(`/me/saved-points/${id}`));

    expect(counts).toEqual({ 204: 3 });
    expect(await rider.getJson('/me')).toMatchObject({ savedPointIds: [id] });
  });

  it('refuses an unknown point', async ({ rider }) => {
    expect(formatStatus(await rider.put(`/me/saved-points/${randomUUID()}`))).toBe('404 not_found');
  });
});

describe('DELETE /me/saved-points/:id', () => {
  it('succeeds when repeated', async ({ rider, database }) => {
    const id = await saveNewPoint(rider, database);

    const counts = await countParallelStatuses(2, () => rider.delete(`/me/saved-points/${id}`));

    expect(counts).toEqual({ 204: 2 });
    expect(await rider.getJson('/me/saved-points')).toEqual({ points: [] });
  });

  it("keeps another user's saved point", async ({ rider, otherRider, database }) => {
    const id = await saveNewPoint(rider, database);

    await otherRider.delete(`/me/saved-points/${id}`);

    expect(await rider.getJson('/me')).toMatchObject({ savedPointIds: [id] });
  });
});

describe('GET /me/saved-points', () => {
  it("lists the user's own points, last saved first", async ({ rider, otherRider, database }) => {
    const firstId = await saveNewPoint(rider, database);
    const secondId = await saveNewPoint(rider, database);
    await saveNewPoint(otherRider, database);

    const { points } = await rider.getJson('/me/saved-points');

    expect(points).toMatchObject([{ id: secondId }, { id: firstId }]);
  });

  it('includes a retired point', async ({ rider, moderator, database }) => {
    const id = await saveNewPoint(rider, database);
    await moderator.patch(`/moderation/points/${id}`, { status: 'retired' });

    const { points } = await rider.getJson('/me/saved-points');

    expect(points).toMatchObject([{ id, status: 'retired' }]);
  });
});

describe('PATCH /me with savedPointIds', () => {
  it('replaces the saved points, keeping the given order', async ({ rider, database }) => {
    await saveNewPoint(rider, database);
    const savedPointIds = [await insertTestPoint(database), await insertTestPoint(database)];

    await rider.patch('/me', { savedPointIds });

    expect(await rider.getJson('/me')).toMatchObject({ savedPointIds });
  });

  it('clears the saved points with an empty list', async ({ rider, database }) => {
    await saveNewPoint(rider, database);

    const response = await rider.patch('/me', { savedPointIds: [] });

    expect(response.json().savedPointIds).toEqual([]);
  });

  it('refuses an unknown point', async ({ rider }) => {
    const response = await rider.patch('/me', { savedPointIds: [randomUUID()] });

    expect(formatStatus(response)).toBe('404 not_found');
  });
});
