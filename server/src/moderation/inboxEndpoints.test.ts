import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import { answerThread, startThread } from '../../test/contributionFixtures';

async function listTwoPages(moderator, status) {
  const url = `/moderation/threads?status=${status}&limit=1`;
  const firstPage = await moderator.getJson(url);
  return [firstPage, await moderator.getJson(`${url}&cursor=${firstPage.nextCursor}`)];
}

describe('GET /moderation/threads', () => {
  it('pages through open threads, oldest first', async ({ rider, guest, moderator }) => {
    const older = await startThread(rider);
    const newer = await startThread(guest);
    await answerThread(moderator, (await startThread(rider)).id);

    expect(await listTwoPages(moderator, 'open')).toMatchObject([
      { threads: [older], totalCount: 2 },
      { threads: [newer], nextCursor: null },
    ]);
  });

  it('pages through answered threads, newest first', async ({ rider, moderator }) => {
    const threads = [await startThread(rider), await startThread(rider)];
    for (const { id } of threads) await answerThread(moderator, id);

    expect(await listTwoPages(moderator, 'answered')).toMatchObject([
      { threads: [{ id: threads[1].id }] },
      { threads: [{ id: threads[0].id }], nextCursor: null },
    ]);
  });
});

describe('GET /moderation/threads/:id', () => {
  it("returns the thread with its author's name", async ({ rider, moderator }) => {
    const thread = await startThread(rider);

    expect(await moderator.getJson(`/moderation/threads/${thread.id}`)).toEqual({
      ...thread,
      authorName: 'ada',
    });
  });
});

describe('POST /moderation/threads/:id/messages', () => {
  it('shows the owner an answered thread', async ({ guest, moderator }) => {
    const { id, messages } = await startThread(guest);

    const answer = await answerThread(moderator, id);

    expect(await guest.getJson(`/threads/${id}`)).toMatchObject({
      status: 'answered',
      messages: [...messages, { from: 'team', text: answer.text }],
    });
  });

  it('answers 404 after the owner deleted the thread', async ({ guest, moderator }) => {
    const { id } = await startThread(guest);
    await guest.delete(`/threads/${id}`);

    const response = await moderator.post(`/moderation/threads/${id}/messages`, { text: 'Done' });

    expect(formatStatus(response)).toBe('404 not_found');
  });
});
