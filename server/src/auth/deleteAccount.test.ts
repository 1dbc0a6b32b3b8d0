import { describe, expect } from 'vitest';

import { it, RIDER_EMAIL } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import {
  BUSINESS_REQUEST,
  decideReport,
  decideSubmission,
  insertTestPoint,
  listPointRows,
  offsetFromDraft,
  startThread,
  submitPoint,
  submitReport,
  THREAD_REQUEST,
} from '../../test/contributionFixtures';
import { findTablesContaining } from '../../test/findTablesContaining';
import { computeHash } from './secrets';

const KEY_HEADER = { 'idempotency-key': 'item-1' };

/** Signs in, and stores a row in every table that can refer to a user. */
async function createActiveAccount({ guest, signIn, moderator }) {
  await startThread(guest.withHeaders(KEY_HEADER));
  const rider = await signIn(RIDER_EMAIL, guest);
  const pendingSubmission = await submitPoint(rider.withHeaders(KEY_HEADER));
  const business = await rider.postJson('/submissions', BUSINESS_REQUEST);
  const { resultPointId } = (await decideSubmission(moderator, business, 'approve')).json();
  const report = await submitReport(rider, resultPointId);
  await rider.put(`/me/saved-points/${resultPointId}`);
  await rider.post('/auth/codes', { email: RIDER_EMAIL });
  return { rider, pendingSubmission, report };
}

describe('DELETE /me', () => {
  it('leaves no trace of the user in any table', async ({ guest, signIn, moderator, database }) => {
    const { rider, report } = await createActiveAccount({ guest, signIn, moderator });
    const personalValues = [
      report.userId,
      RIDER_EMAIL,
      computeHash(RIDER_EMAIL),
      computeHash(guest.headers['guest-token']),
      BUSINESS_REQUEST.contact,
      THREAD_REQUEST.text,
    ];
    const findTraces = () =>
      Promise.all(personalValues.map((value) => findTablesContaining(database, value)));
    expect(await findTraces()).not.toContainEqual([]);

    await rider.delete('/me');

    expect((await findTraces()).flat()).toEqual([]);
  });

  it('keeps an approved point, without createdBy', async ({ rider, moderator, database }) => {
    await decideSubmission(moderator, await submitPoint(rider), 'approve');

    await rider.delete('/me');

    expect(await listPointRows(database)).toMatchObject([{ status: 'active', createdBy: null }]);
  });

  it("takes only the user's items off the queue", async ({
    rider,
    otherRider,
    moderator,
    database,
  }) => {
    await submitPoint(rider);
    await submitReport(rider, await insertTestPoint(database, offsetFromDraft(500)));
    const { id } = await submitPoint(otherRider);

    await rider.delete('/me');

    expect(await moderator.getJson('/moderation/queue')).toMatchObject({ items: [{ id }] });
  });

  it('revokes every session', async ({ rider, signIn }) => {
    const secondSession = await signIn(RIDER_EMAIL);

    await rider.delete('/me');

    expect(formatStatus(await secondSession.get('/me'))).toBe('401 unauthenticated');
  });

  it('causes no server error in parallel requests', async ({ guest, signIn, moderator }) => {
    const { rider, pendingSubmission, report } = await createActiveAccount({
      guest,
      signIn,
      moderator,
    });

    const responses = await Promise.all([
      rider.delete('/me'),
      rider.post('/threads', THREAD_REQUEST),
      rider.put(`/me/saved-points/${report.pointId}`),
      decideSubmission(moderator, pendingSubmission, 'approve'),
      decideReport(moderator, report, 'resolve', { pointUpdate: { status: 'retired' } }),
    ]);

    expect(responses.map(formatStatus)).not.toContain('500 internal_error');
  });
});
