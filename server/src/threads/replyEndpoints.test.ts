import { describe, expect } from 'vitest';

import { it as accountTest } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import { answerThread, startThread } from '../../test/contributionFixtures';

const it = accountTest.extend({
  /** A guest's thread with a question, an answer and a reply. */
  thread: async ({ guest, moderator }, use) => {
    const { id } = await startThread(guest);
    await answerThread(moderator, id);
    await guest.postJson(`/threads/${id}/messages`, { text: 'Thanks' });
    await use(await guest.getJson(`/threads/${id}`));
  },
});

function getMessageUrl(thread, index) {
  return `/threads/${thread.id}/messages/${thread.messages[index].id}`;
}

describe('a reply', () => {
  it('follows the earlier messages', ({ thread }) => {
    expect(thread.messages.map(({ from }) => from)).toEqual(['user', 'team', 'user']);
  });

  it('opens an answered thread again', ({ thread }) => {
    expect(thread.status).toBe('open');
  });

  it('can be edited', async ({ guest, thread }) => {
    await guest.patch(getMessageUrl(thread, 2), { text: 'Thank you' });

    const { messages } = await guest.getJson(`/threads/${thread.id}`);
    expect(messages[2].text).toBe('Thank you');
  });

  it('leaves the thread answered when it is deleted', async ({ guest, thread }) => {
    await guest.delete(getMessageUrl(thread, 2));

    expect(await guest.getJson(`/threads/${thread.id}`)).toMatchObject({
      status: 'answered',
      messages: thread.messages.slice(0, 2),
    });
  });

  it('cannot be edited after the next answer', async ({ guest, moderator, thread }) => {
    await answerThread(moderator, thread.id);

    const response = await guest.patch(getMessageUrl(thread, 2), { text: 'Thank you' });

    expect(formatStatus(response)).toBe('409 already_answered');
  });
});

describe('DELETE /threads/:id/messages/:messageId', () => {
  it.for([
    ['the first message', 0],
    ["the team's answer", 1],
  ])('refuses %s', async ([, index], { guest, thread }) => {
    expect(formatStatus(await guest.delete(getMessageUrl(thread, index)))).toBe('404 not_found');
  });
});
