import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { countParallelStatuses, formatStatus } from '../../test/apiClient';
import {
  BUSINESS_REQUEST,
  decideSubmission,
  DRAFT,
  insertTestPoint,
  NEW_POINT_REQUEST,
  offsetFromDraft,
  submitPoint,
} from '../../test/contributionFixtures';

function submitInParallel(client, requestCount) {
  return countParallelStatuses(requestCount, () => client.post('/submissions', NEW_POINT_REQUEST));
}

describe('POST /submissions', () => {
  it('stores a pending submission from the required fields', async ({ rider }) => {
    const { category, name, lat, lng } = DRAFT;

    const response = await rider.post('/submissions', {
      type: 'newPoint',
      draft: { category, name, lat, lng },
    });

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({ draft: DRAFT, status: 'pending', version: 1 });
  });

  it('stores the contact and message of a business', async ({ rider }) => {
    expect(await rider.postJson('/submissions', BUSINESS_REQUEST)).toMatchObject(BUSINESS_REQUEST);
  });

  it('refuses a business without a contact', async ({ rider }) => {
    const response = await rider.post('/submissions', { type: 'business', draft: DRAFT });

    expect(formatStatus(response)).toBe('400 invalid_request');
  });
});

describe('the limit of pending submissions', () => {
  it('holds for parallel requests', async ({ rider }) => {
    expect(await submitInParallel(rider, 30)).toEqual({ 201: 20, '409 too_many_pending': 10 });
  });

  it('counts each user separately', async ({ rider, otherRider }) => {
    await submitInParallel(rider, 20);

    expect(await submitInParallel(otherRider, 1)).toEqual({ 201: 1 });
  });

  it('does not count a decided submission', async ({ rider, moderator }) => {
    await decideSubmission(moderator, await submitPoint(rider), 'reject', { reason: 'Not public' });

    expect(await submitInParallel(rider, 20)).toEqual({ 201: 20 });
  });
});

describe('the duplicate guard', () => {
  it('returns the nearest point of the category', async ({ rider, database }) => {
    await insertTestPoint(database, offsetFromDraft(25));
    const id = await insertTestPoint(database, offsetFromDraft(20));

    const response = await rider.post('/submissions', NEW_POINT_REQUEST);

    expect(response.json().details).toMatchObject({ id, name: 'Harbour Cycles' });
  });

  it.for([
    ['29 m away', '409 duplicate_point', offsetFromDraft(29)],
    ['31 m away', '201', offsetFromDraft(31)],
    ['of another category', '201', { category: 'rack' }],
    ['that is retired', '201', { status: 'retired' }],
  ])('with a point %s answers %s', async ([, expected, values], { rider, database }) => {
    await insertTestPoint(database, values);

    expect(await submitInParallel(rider, 3)).toEqual({ [expected]: 3 });
  });

  it('accepts a confirmed duplicate', async ({ rider, database }) => {
    await insertTestPoint(database);

    const response = await rider.post('/submissions', {
      ...NEW_POINT_REQUEST,
      duplicateConfirmed: true,
    });

    expect(formatStatus(response)).toBe('201');
  });

  it.for([
    ['the position', '409 duplicate_point', { draft: offsetFromDraft(5) }],
    ['the category', '409 duplicate_point', { draft: { category: 'rack' } }],
    ['a confirmed position', '200', { draft: offsetFromDraft(5), duplicateConfirmed: true }],
    ['only the name', '200', { draft: { ...DRAFT, name: 'New name' } }],
  ])('for an edit of %s answers %s', async ([, expected, update], { rider, database }) => {
    const { id } = await submitPoint(rider);
    await insertTestPoint(database);
    await insertTestPoint(database, { category: 'rack' });

    expect(formatStatus(await rider.patch(`/submissions/${id}`, update))).toBe(expected);
  });
});

describe('GET /submissions', () => {
  it("lists the user's own submissions, newest first", async ({ rider, otherRider }) => {
    const older = await submitPoint(rider);
    const newer = await submitPoint(rider);
    await submitPoint(otherRider);

    expect(await rider.getJson('/submissions')).toEqual({ submissions: [newer, older] });
  });
});

describe('PATCH /submissions/:id', () => {
  it('changes only the given fields of the draft', async ({ rider }) => {
    const { id, draft } = await submitPoint(rider, { hours: '9-17', notes: 'Back yard' });

    await rider.patch(`/submissions/${id}`, { draft: { name: 'New name', notes: '' } });

    const { submissions } = await rider.getJson('/submissions');
    expect(submissions[0].draft).toEqual({ ...draft, name: 'New name', notes: '' });
  });

  it('increases the version once for a repeated edit', async ({ rider }) => {
    const { id } = await rider.postJson('/submissions', BUSINESS_REQUEST);
    await rider.patch(`/submissions/${id}`, { message: 'Ring twice.' });

    const response = await rider.patch(`/submissions/${id}`, { message: 'Ring twice.' });

    expect(response.json().version).toBe(2);
  });

  it('cannot set the status', async ({ rider }) => {
    const { id } = await submitPoint(rider);

    const response = await rider.patch(`/submissions/${id}`, { status: 'approved' });

    expect(response.json().status).toBe('pending');
  });
});

describe('DELETE /submissions/:id', () => {
  it('removes a pending submission', async ({ rider }) => {
    const { id } = await submitPoint(rider);

    const response = await rider.delete(`/submissions/${id}`);

    expect(response.statusCode).toBe(204);
    expect(await rider.getJson('/submissions')).toEqual({ submissions: [] });
  });
});
