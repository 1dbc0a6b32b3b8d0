import { screen } from '@testing-library/react-native';

import { createMessage, createThread } from '@/test/accountFixtures';
import { mockApi } from '@/test/mockApi';
import { openModeratorProfile } from '@/test/moderation';
import { chooseOption, fillField, pressButton } from '@/test/userActions';

const thread = { ...createThread({ subject: 'Missing lane' }), authorName: null };
const answer = createMessage({ from: 'team', text: 'It is on the map now.' });
const answeredThread = { ...thread, status: 'answered', messages: [...thread.messages, answer] };
const threadPath = `/moderation/threads/${thread.id}`;

function serveInbox(currentThread) {
  mockApi.onGet('/moderation/threads').reply(({ params }) => {
    const threads = params.status === currentThread.status ? [currentThread] : [];
    return [200, { threads, totalCount: threads.length, nextCursor: null }];
  });
  mockApi.onGet(threadPath).reply(200, currentThread);
}

function acceptAnswers() {
  mockApi.onPost(`${threadPath}/messages`).reply(() => {
    serveInbox(answeredThread);
    return [201, answer];
  });
}

async function openInbox(currentThread) {
  serveInbox(currentThread);
  await openModeratorProfile();
  await pressButton(/Team inbox/);
}

async function sendAnswer() {
  await pressButton(/Missing lane/);
  await fillField('Write an answer', answer.text);
  await pressButton('Send');
}

it("lists a guest's thread with its last message", async () => {
  await openInbox(thread);

  expect(await screen.findByText(thread.messages[0].text)).toBeOnTheScreen();
  expect(screen.getByText(/^Guest · /)).toBeOnTheScreen();
});

it('lists answered threads separately', async () => {
  await openInbox(answeredThread);
  await screen.findByText('Every message is answered');

  await chooseOption('Answered');

  expect(await screen.findByText(answer.text)).toBeOnTheScreen();
});

it('shows an answer, and marks the thread answered', async () => {
  acceptAnswers();
  await openInbox(thread);

  await sendAnswer();

  expect(await screen.findByText(answer.text)).toBeOnTheScreen();
  expect(screen.getByText('Answered')).toBeOnTheScreen();
});

it('repeats a failed answer with the same idempotency key', async () => {
  mockApi.onPost(`${threadPath}/messages`).timeout();
  await openInbox(thread);
  await sendAnswer();
  await screen.findByText('No connection');
  acceptAnswers();

  await pressButton('Send');

  await screen.findByText('Answered');
  const keys = mockApi.history.post.map(({ headers }) => headers['idempotency-key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('says so when the sender has deleted the thread', async () => {
  await openInbox(thread);
  mockApi.onGet(threadPath).reply(404, { code: 'not_found', message: 'Not found.' });

  await pressButton(/Missing lane/);

  expect(await screen.findByText('The sender deleted this conversation')).toBeOnTheScreen();
});
