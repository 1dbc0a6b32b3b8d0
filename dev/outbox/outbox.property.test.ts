import { randomUUID } from 'node:crypto';

import { it } from '@pedalane/server/test/accountFixtures';
import {
  DRAFT,
  insertTestPoint,
  startThread,
  THREAD_REQUEST,
} from '@pedalane/server/test/contributionFixtures';
import fc from 'fast-check';
import { expect } from 'vitest';

import { launchPhone } from './testPhone';

const KINDS = ['submission', 'report', 'thread', 'reply'];

const outcome = fc.constantFrom('delivered', 'delivered', 'responseLost', 'requestLost', 429, 503);
const writeIndex = fc.nat(3);

function createStepArbitrary(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const steps = fc.array(
  fc.oneof(
    createStepArbitrary(5, 'addWrite', { kind: fc.constantFrom(...KINDS) }),
    createStepArbitrary(4, 'editWrite', { writeIndex }),
    createStepArbitrary(2, 'deleteWrite', { writeIndex }),
    createStepArbitrary(12, 'settleRequest', { outcome }),
    createStepArbitrary(2, 'setOnline', { isOnline: fc.boolean() }),
    createStepArbitrary(2, 'restartApp', { outcome }),
    createStepArbitrary(2, 'switchSender', { senderIndex: fc.nat(2), outcome }),
  ),
  { maxLength: 60, size: 'max' },
);

/** Drives a phone that a guest and two users share, and records what each expects to be stored. */
class Scenario {
  writes = [];
  textCount = 0;

  constructor(phone, guest, users, pointId) {
    Object.assign(this, { phone, guest, senders: [guest, ...users], sender: guest, pointId });
  }

  createWrite(kind) {
    const text = `Unique text ${++this.textCount}`;
    const bodies = {
      submission: { type: 'newPoint', draft: { ...DRAFT, name: text } },
      report: { pointId: this.pointId, reason: 'other', comment: text },
      thread: { subject: 'Question', text },
      reply: { text },
    };
    return { text, write: { kind, body: bodies[kind], threadId: this.sender.threadId } };
  }

  findOwnWrite(indexFromEnd) {
    return this.writes.filter(({ sender }) => sender === this.sender).at(-1 - indexFromEnd);
  }

  async addWrite(step) {
    const kind = this.sender === this.guest ? 'thread' : step.kind;
    const { text, write } = this.createWrite(kind);
    const record = await this.phone.outbox.addRecord(write);
    this.writes.push({ sender: this.sender, kind, text, record });
  }

  async editWrite(step) {
    const expectedWrite = this.findOwnWrite(step.writeIndex);
    if (!expectedWrite) return;
    const { text, write } = this.createWrite(expectedWrite.kind);
    await this.phone.outbox.saveRecord({ ...expectedWrite.record, write });
    expectedWrite.text = text;
  }

  async deleteWrite(step) {
    const expectedWrite = this.findOwnWrite(step.writeIndex);
    if (!expectedWrite) return;
    await this.phone.outbox.deleteRecord(expectedWrite.record);
    this.writes = this.writes.filter((write) => write !== expectedWrite);
  }

  settleRequest(step) {
    // Retries at once, so that no backoff timer makes the run depend on time.
    void this.phone.outbox.flushItems();
    return this.phone.network.settleRequest(step.outcome);
  }

  setOnline(step) {
    this.phone.connectivity.setOnline(step.isOnline);
  }

  async restartApp(step) {
    this.phone = await this.phone.restartApp(step.outcome);
  }

  async switchSender(step) {
    this.sender = this.senders[step.senderIndex];
    await this.phone.signOut();
    if (this.sender === this.guest) return;
    await this.phone.signIn(this.sender.api);
    await this.settleRequest(step);
    // Moves the guest's threads on the server, as a sign-in with a code does.
    await this.sender.api.withHeaders(this.phone.guestHeaders).get('/threads');
    for (const write of this.writes) if (write.sender === this.guest) write.sender = this.sender;
  }

  listExpectedTexts() {
    const ownWrites = this.writes.filter(({ sender }) => sender === this.sender);
    const [submissions, reports, threads, replies] = KINDS.map((kind) =>
      ownWrites.filter((write) => write.kind === kind).map(({ text }) => text),
    );
    return { submissions, reports, threads: threads.sort(), replies };
  }
}

/** Oldest first, except threads: a guest's can overtake those that wait for a signed-out user. */
async function listStoredTexts({ api }) {
  const isUser = 'authorization' in api.headers;
  const { submissions = [] } = isUser ? await api.getJson('/submissions') : {};
  const { reports = [] } = isUser ? await api.getJson('/reports') : {};
  const { threads } = await api.getJson('/threads');
  const newThreads = threads.filter(({ subject }) => subject !== THREAD_REQUEST.subject);
  return {
    submissions: submissions.map(({ draft }) => draft.name).reverse(),
    reports: reports.map(({ comment }) => comment).reverse(),
    threads: newThreads.map(({ messages }) => messages[0].text).sort(),
    replies: threads.flatMap(({ messages }) => messages.slice(1)).map(({ text }) => text),
  };
}

it('stores every write exactly once, in order and as its author', async ({
  server,
  database,
  anonymous,
  signIn,
}) => {
  const pointId = await insertTestPoint(database, { category: 'rack' });

  async function createUser() {
    const api = await signIn(`${randomUUID()}@example.test`);
    return { api, threadId: (await startThread(api)).id };
  }

  const property = fc.asyncProperty(fc.nat(2), steps, async (firstSenderIndex, generatedSteps) => {
    await database.deleteFrom('rateLimitCounters').execute();
    const phone = await launchPhone(server);
    const guest = { api: anonymous.withHeaders(phone.guestHeaders) };
    const scenario = new Scenario(phone, guest, [await createUser(), await createUser()], pointId);
    await scenario.switchSender({ senderIndex: firstSenderIndex });

    for (const step of generatedSteps) await scenario[step.type](step);

    scenario.setOnline({ isOnline: true });
    for (const senderIndex of scenario.senders.keys()) {
      await scenario.switchSender({ senderIndex, outcome: 'delivered' });
      await scenario.settleRequest({ outcome: 'delivered' });
      await scenario.phone.network.deliverAllRequests();
      expect(await listStoredTexts(scenario.sender)).toEqual(scenario.listExpectedTexts());
    }
    expect(scenario.phone.listItems()).toEqual([]);
  });

  await fc.assert(property, { seed: 6, numRuns: 60 });
});
