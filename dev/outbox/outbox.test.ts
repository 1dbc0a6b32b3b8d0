import { it as baseTest, RIDER_EMAIL } from '@pedalane/server/test/accountFixtures';
import {
  decideSubmission,
  DRAFT,
  insertTestPoint,
  submitPoint,
} from '@pedalane/server/test/contributionFixtures';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { parseDuplicateWarning } from '@/lib/outbox/duplicateWarning';
import { createRecord } from '@/lib/outbox/outboxItem';

import { launchPhone } from './testPhone';

const it = baseTest.extend({
  phone: async ({ server, rider }, provideFixture) => {
    const phone = await launchPhone(server);
    await phone.signIn(rider);
    await provideFixture(phone);
  },
});

function createWrite(draft = {}) {
  return { kind: 'submission', body: { type: 'newPoint', draft: { ...DRAFT, ...draft } } };
}

async function listSubmissions(account) {
  return (await account.getJson('/submissions')).submissions;
}

describe('after a lost response', () => {
  it('sends an edit that was made meanwhile', async ({ phone: { outbox, network }, rider }) => {
    const record = await outbox.addRecord(createWrite());
    await network.settleRequest('responseLost');

    await outbox.saveRecord({ ...record, write: createWrite({ name: 'Edited' }) });
    await network.deliverAllRequests();

    expect(await listSubmissions(rider)).toMatchObject([{ draft: { name: 'Edited' } }]);
  });

  it('sends a deletion that was made meanwhile', async ({ phone: { outbox, network }, rider }) => {
    const record = await outbox.addRecord(createWrite());
    await network.settleRequest('responseLost');

    await outbox.deleteRecord(record);
    await network.deliverAllRequests();

    expect(await listSubmissions(rider)).toEqual([]);
  });

  it('drops an item that another phone has deleted', async ({ phone, rider }) => {
    await phone.outbox.addRecord(createWrite());
    await phone.network.settleRequest('responseLost');
    const [{ id }] = await listSubmissions(rider);
    await rider.delete(`/submissions/${id}`);

    void phone.outbox.flushItems();
    await phone.network.deliverAllRequests();

    expect(phone.listItems()).toEqual([]);
  });
});

describe('after a refusal', () => {
  it('keeps the item and sends the next one', async ({ phone, rider, database }) => {
    await insertTestPoint(database);

    await phone.outbox.addRecord(createWrite());
    await phone.outbox.addRecord(createWrite({ category: 'rack' }));
    await phone.network.deliverAllRequests();

    expect(phone.listItems()).toMatchObject([{ refusal: { code: 'duplicate_point' } }]);
    expect(await listSubmissions(rider)).toMatchObject([{ draft: { category: 'rack' } }]);
  });

  it('sends a duplicate once it is confirmed', async ({ phone, rider, database }) => {
    await insertTestPoint(database);
    await phone.outbox.addRecord(createWrite());
    await phone.network.deliverAllRequests();
    const [item] = phone.listItems();

    const { confirmedWrite } = parseDuplicateWarning(item.write, item.refusal);
    await phone.outbox.saveRecord({ ...item, write: confirmedWrite });
    await phone.network.deliverAllRequests();

    expect(await listSubmissions(rider)).toHaveLength(1);
  });

  it('deletes a duplicate without a request', async ({ phone, database }) => {
    await insertTestPoint(database);
    const record = await phone.outbox.addRecord(createWrite());
    await phone.network.deliverAllRequests();

    await phone.outbox.deleteRecord(record);

    expect(phone.listItems()).toEqual([]);
  });

  it('keeps an edit of a submission that a moderator has decided', async ({
    phone,
    rider,
    moderator,
  }) => {
    const submission = await submitPoint(rider);
    await decideSubmission(moderator, submission, 'approve');

    await phone.outbox.saveRecord(createRecord(submission.id, createWrite({ name: 'Edited' })));
    await phone.network.deliverAllRequests();

    expect(phone.listItems()).toMatchObject([{ refusal: { code: 'already_decided' } }]);
  });

  it("does not take a proxy's 404 for a completed deletion", async ({ phone, rider }) => {
    const { id } = await submitPoint(rider);

    await phone.outbox.deleteRecord(createRecord(id, createWrite()));
    await phone.network.settleRequest(404);

    expect(phone.listItems()).toMatchObject([{ isDeleted: true, refusal: { code: 'unknown' } }]);
  });
});

describe('after a 401', () => {
  async function sendWithRevokedToken({ outbox, network }, rider) {
    await rider.delete('/auth/sessions/current');
    await outbox.addRecord(createWrite());
    await network.deliverAllRequests();
  }

  it('sends the item when its user signs in again', async ({ phone, rider, signIn }) => {
    await sendWithRevokedToken(phone, rider);
    const returningRider = await signIn(RIDER_EMAIL);

    await phone.signIn(returningRider);
    await phone.network.deliverAllRequests();

    expect(await listSubmissions(returningRider)).toHaveLength(1);
  });

  it('sends nothing when another user signs in', async ({ phone, rider, otherRider }) => {
    await sendWithRevokedToken(phone, rider);

    await phone.signIn(otherRider);

    expect(await phone.network.countPendingRequests()).toBe(0);
  });
});

it('sends no request for an item that is added and deleted offline', async ({ phone }) => {
  phone.connectivity.setOnline(false);
  await phone.outbox.deleteRecord(await phone.outbox.addRecord(createWrite()));

  phone.connectivity.setOnline(true);

  expect(await phone.network.countPendingRequests()).toBe(0);
});

it.for(['requestLost', 429, 503])(
  'doubles the retry delay after the outcome %s',
  async (outcome, { phone: { outbox, network } }) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    await outbox.addRecord(createWrite());

    for (const delayMs of [2000, 4000, 8000]) {
      await network.settleRequest(outcome);
      vi.advanceTimersByTime(delayMs - 1);
      expect(await network.countPendingRequests()).toBe(0);
      vi.advanceTimersByTime(1);
      expect(await network.countPendingRequests()).toBe(1);
    }
  },
);
