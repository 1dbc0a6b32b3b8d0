import { describe, expect } from 'vitest';

import { it, RIDER_EMAIL } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import { answerThread, startThread, THREAD_REQUEST } from '../../test/contributionFixtures';
import { findTablesContaining } from '../../test/findTablesContaining';

describe('POST /threads', () => {
  it('starts an open thread with one message', async ({ rider }) => {
    const response = await rider.post('/threads', THREAD_REQUEST);

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      subject: THREAD_REQUEST.subject,
      status: 'open',
      messages: [{ from: 'user', text: THREAD_REQUEST.text }],
    });
  });

  it('issues a guest token to a caller without one', async ({ anonymous }) => {
    const response = await anonymous.post('/threads', THREAD_REQUEST);

    const guest = anonymous.withHeaders({ 'guest-token': response.headers['guest-token'] });
    expect(await guest.getJson('/threads')).toEqual({ threads: [response.json()] });
  });

  it('does not treat a revoked session as a guest', async ({ rider, guest }) => {
    await rider.delete('/auth/sessions/current');

    const response = await rider.withHeaders(guest.headers).post('/threads', THREAD_REQUEST);

    expect(formatStatus(response)).toBe('401 unauthenticated');
  });

  it('refuses a guest token that is short enough to guess', async ({ anonymous }) => {
    const guest = anonymous.withHeaders({ 'guest-token': 'undefined' });

    expect(formatStatus(await guest.post('/threads', THREAD_REQUEST))).toBe('400 invalid_request');
  });
});

describe('GET /threads', () => {
  it("lists only the sender's threads", async ({ rider, otherRider, guest }) => {
    const thread = await startThread(rider);
    await startThread(otherRider);
    await startThread(guest);

    expect(await rider.getJson('/threads')).toEqual({ threads: [thread] });
  });

  it('lists the thread with the newest message first', async ({ rider, moderator }) => {
    const older = await startThread(rider);
    const newer = await startThread(rider);
    await answerThread(moderator, older.id);

    const { threads } = await rider.getJson('/threads');

    expect(threads).toMatchObject([{ id: older.id }, { id: newer.id }]);
  });
});

describe('PATCH /threads/:id', () => {
  it('edits the subject and the first message', async ({ guest }) => {
    const { id } = await startThread(guest);

    const response = await guest.patch(`/threads/${id}`, {
      subject: 'Lanes',
      text: 'Two are missing.',
    });

    expect(response.json()).toMatchObject({
      subject: 'Lanes',
      messages: [{ text: 'Two are missing.' }],
    });
  });

  it('is refused after an answer', async ({ guest, moderator }) => {
    const { id } = await startThread(guest);
    await answerThread(moderator, id);

    const response = await guest.patch(`/threads/${id}`, { subject: 'Lanes' });

    expect(formatStatus(response)).toBe('409 already_answered');
  });
});

describe('DELETE /threads/:id', () => {
  it('removes the thread with its messages', async ({ guest, database }) => {
    const { id } = await startThread(guest);

    await guest.delete(`/threads/${id}`);

    expect(await findTablesContaining(database, id)).toEqual([]);
  });
});

describe("a guest's thread", () => {
  it('is stored without the plain token', async ({ guest, database }) => {
    await startThread(guest.withHeaders({ 'idempotency-key': 'item-1' }));

    expect(await findTablesContaining(database, guest.headers['guest-token'])).toEqual([]);
  });

  it('moves to the account on sign-in', async ({ guest, signIn }) => {
    const { id } = await startThread(guest);

    const rider = await signIn(RIDER_EMAIL, guest);

    expect(await rider.getJson('/threads')).toMatchObject({ threads: [{ id }] });
    expect(await guest.getJson('/threads')).toEqual({ threads: [] });
  });

  it('moves to the account when a request has both tokens', async ({ guest, rider }) => {
    const { id } = await startThread(guest);

    await rider.withHeaders(guest.headers).get('/threads');

    expect(await rider.getJson('/threads')).toMatchObject({ threads: [{ id }] });
  });
});
