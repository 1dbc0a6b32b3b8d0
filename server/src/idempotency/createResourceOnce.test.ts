import { randomUUID } from 'node:crypto';

import times from 'lodash/times.js';
import { describe, expect } from 'vitest';

import { it as accountTest, RIDER_EMAIL } from '../../test/accountFixtures';
import { countParallelStatuses, formatStatus } from '../../test/apiClient';
import {
  answerThread,
  decideSubmission,
  insertTestPoint,
  NEW_POINT_REQUEST,
  offsetFromDraft,
  startThread,
  submitPoint,
  THREAD_REQUEST,
} from '../../test/contributionFixtures';

const KEY_HEADER = { 'idempotency-key': 'item-1' };

const it = accountTest.extend({
  keyedRider: ({ rider }, use) => use(rider.withHeaders(KEY_HEADER)),
  keyedGuest: ({ guest }, use) => use(guest.withHeaders(KEY_HEADER)),
  requests: async ({ rider, database }, use) => {
    const pointId = await insertTestPoint(database, offsetFromDraft(500));
    const thread = await startThread(rider);
    await use({
      submission: { url: '/submissions', body: NEW_POINT_REQUEST },
      report: { url: '/reports', body: { pointId, reason: 'closed' } },
      thread: { url: '/threads', body: THREAD_REQUEST },
      reply: { url: `/threads/${thread.id}/messages`, body: { text: 'Any news?' } },
    });
  },
});

describe.for(['submission', 'report', 'thread', 'reply'])(
  'a %s with an Idempotency-Key',
  (type) => {
    it('is stored once by parallel requests', async ({ keyedRider, requests }) => {
      const { url, body } = requests[type];

      const resources = await Promise.all(times(12, () => keyedRider.postJson(url, body)));

      expect(new Set(resources.map(({ id }) => id)).size).toBe(1);
    });

    it('is not recreated by a replay after its deletion', async ({ keyedRider, requests }) => {
      const { url, body } = requests[type];
      const { id } = await keyedRider.postJson(url, body);
      await keyedRider.delete(`${url}/${id}`);

      expect(formatStatus(await keyedRider.post(url, body))).toBe('410 gone');
    });
  },
);

describe('a replay', () => {
  it('returns the stored resource for an edited body', async ({ keyedRider }) => {
    const submission = await submitPoint(keyedRider);

    expect(await submitPoint(keyedRider, { name: 'Edited offline' })).toEqual(submission);
  });

  it('is not a duplicate of its own approved point', async ({ keyedRider, moderator }) => {
    const submission = await submitPoint(keyedRider);
    await decideSubmission(moderator, submission, 'approve');

    expect(await submitPoint(keyedRider)).toMatchObject({ id: submission.id, status: 'approved' });
  });

  it('succeeds at the limit of pending submissions', async ({ keyedRider, rider }) => {
    await countParallelStatuses(19, () => rider.post('/submissions', NEW_POINT_REQUEST));
    const submission = await submitPoint(keyedRider);

    expect(await submitPoint(keyedRider)).toEqual(submission);
  });

  it("does not repeat a moderator's answer", async ({ guest, moderator }) => {
    const { id } = await startThread(guest);
    const keyedModerator = moderator.withHeaders(KEY_HEADER);
    const answer = await answerThread(keyedModerator, id);

    expect(await answerThread(keyedModerator, id)).toEqual(answer);
  });
});

describe('a key', () => {
  it('stays unused after a refusal', async ({ keyedRider, database }) => {
    await insertTestPoint(database);

    const responses = [
      await keyedRider.post('/submissions', NEW_POINT_REQUEST),
      await keyedRider.post('/submissions', { ...NEW_POINT_REQUEST, duplicateConfirmed: true }),
    ];

    expect(responses.map(formatStatus)).toEqual(['409 duplicate_point', '201']);
  });

  it('is scoped to its user', async ({ keyedRider, otherRider }) => {
    const { id } = await submitPoint(keyedRider);

    expect((await submitPoint(otherRider.withHeaders(KEY_HEADER))).id).not.toBe(id);
  });

  it('is scoped to its guest', async ({ keyedGuest }) => {
    const { id } = await startThread(keyedGuest);
    const otherGuest = keyedGuest.withHeaders({ 'guest-token': randomUUID() });

    expect((await startThread(otherGuest)).id).not.toBe(id);
  });

  it('is scoped to its collection', async ({ keyedRider }) => {
    await submitPoint(keyedRider);

    expect(await startThread(keyedRider)).toMatchObject({ subject: THREAD_REQUEST.subject });
  });
});

describe("a guest's thread with an Idempotency-Key", () => {
  it('is returned to the user after sign-in', async ({ keyedGuest, signIn }) => {
    const { id } = await startThread(keyedGuest);
    const rider = await signIn(RIDER_EMAIL, keyedGuest);

    expect(await startThread(rider.withHeaders(KEY_HEADER))).toMatchObject({ id });
  });

  it('is gone for the guest after sign-in', async ({ keyedGuest, signIn }) => {
    await startThread(keyedGuest);
    await signIn(RIDER_EMAIL, keyedGuest);

    expect(formatStatus(await keyedGuest.post('/threads', THREAD_REQUEST))).toBe('410 gone');
  });

  it('is gone for the next user of the phone', async ({ keyedGuest, signIn, otherRider }) => {
    await startThread(keyedGuest);
    await signIn(RIDER_EMAIL, keyedGuest);
    const nextUser = keyedGuest.withHeaders(otherRider.headers);

    expect(formatStatus(await nextUser.post('/threads', THREAD_REQUEST))).toBe('410 gone');
  });

  it('is stored once when guest and user send it in parallel', async ({
    keyedGuest,
    rider,
    database,
  }) => {
    const clients = [keyedGuest, keyedGuest.withHeaders(rider.headers)];

    await countParallelStatuses(12, (index) => clients[index % 2].post('/threads', THREAD_REQUEST));

    expect(await database.selectFrom('threads').select('id').execute()).toHaveLength(1);
  });
});
