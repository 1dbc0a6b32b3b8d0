import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  completeSignIn,
  getRequestBodies,
  openProfile,
  serveAccountLists,
  serveCreation,
  serveSignIn,
} from '@/test/accountActions';
import { createMessage, createThread } from '@/test/accountFixtures';
import { createFakeServices } from '@/test/fakeServices';
import { mockApi } from '@/test/mockApi';
import { fillField, pressButton } from '@/test/userActions';

const MESSAGE = { subject: 'River path', text: 'The river path is not on the map.' };
const rateLimitResponse = {
  code: 'too_many_requests',
  message: 'Please wait.',
  details: { retryAfterS: 3600 },
};

let threads;

beforeEach(() => {
  ({ threads } = serveAccountLists());
  acceptThreads();
});

function acceptThreads() {
  serveCreation('/threads', threads, createThread);
}

async function openContact(services) {
  await openProfile(services);
  await pressButton(/^Contact/);
}

async function sendMessage({ subject, text } = MESSAGE) {
  await pressButton('New message');
  await fillField('Subject', subject);
  await fillField('Message', text);
  await pressButton('Send');
}

it('refuses a message of fewer than 10 characters', async () => {
  await openContact();

  await sendMessage({ ...MESSAGE, text: 'Hello' });

  expect(await screen.findByText('Enter at least 10 characters.')).toBeOnTheScreen();
});

describe('a message that is written offline', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.connectivity.setOnline(false);
    await openContact(services);
    await sendMessage();
    await screen.findByText('Waiting to send');
  });

  async function restoreConnection() {
    act(() => services.connectivity.setOnline(true));
    await screen.findByText('Open');
  }

  it('is sent once back online', async () => {
    await restoreConnection();

    expect(getRequestBodies('post', '/threads')).toEqual([MESSAGE]);
  });

  it('survives a restart', async () => {
    await screen.unmountAsync();

    await openContact(services);

    expect(await screen.findByText(MESSAGE.subject)).toBeOnTheScreen();
  });

  it('can be edited', async () => {
    await pressButton('Edit');
    await fillField('Subject', 'Canal path');
    await pressButton('Save changes');
    await screen.findByText('Canal path');

    await restoreConnection();

    expect(getRequestBodies('post', '/threads')).toEqual([{ ...MESSAGE, subject: 'Canal path' }]);
  });
});

describe('a message that waits after a 429', () => {
  beforeEach(async () => {
    AppState.addEventListener.mockClear();
    mockApi.onPost('/threads').reply(429, rateLimitResponse);
    await openContact();
    await sendMessage();
    await screen.findByText('Waiting to send');
    acceptThreads();
  });

  it('is sent when the app comes to the foreground', async () => {
    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('is sent as the user who signs in, with the guest token', async () => {
    serveSignIn();
    await pressButton('Back');
    await pressButton('Sign in');

    await completeSignIn();

    await waitFor(() => expect(threads).toHaveLength(1));
    const [guestRequest, userRequest] = mockApi.history.post.filter(
      ({ url }) => url === '/threads',
    );
    expect({ ...userRequest.headers }).toMatchObject({
      authorization: 'Bearer new-token',
      'guest-token': guestRequest.headers['guest-token'],
    });
  });
});

describe('an answered thread', () => {
  let thread;

  beforeEach(async () => {
    const messages = [createMessage(), createMessage({ from: 'team', text: 'We added it.' })];
    thread = createThread({ status: 'answered', messages });
    threads.push(thread);
    await openContact();
    await pressButton(/Pedalane team: We added it/);
  });

  async function sendReply() {
    await fillField('Write a reply', 'Thanks');
    await pressButton('Send');
  }

  it('takes a reply', async () => {
    serveCreation(`/threads/${thread.id}/messages`, thread.messages, createMessage);

    await sendReply();

    await waitFor(() => expect(screen.getAllByText(/^You · /)).toHaveLength(2));
  });

  it('keeps the text of a reply after another phone has deleted the thread', async () => {
    threads.pop();
    mockApi
      .onPost(`/threads/${thread.id}/messages`)
      .reply(404, { code: 'not_found', message: 'Deleted.' });

    await sendReply();
    await screen.findByText('This conversation is not available');
    await pressButton('Back');

    expect(await screen.findByText('Thanks')).toBeOnTheScreen();
  });

  it('closes without a second question when it is deleted with a typed reply', async () => {
    mockApi.onDelete().timeout();
    await fillField('Write a reply', 'Thanks');

    await pressButton('Delete conversation');
    await pressButton('Yes, delete');

    expect(await screen.findByText('Talk to the team')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    mockApi.onDelete(`/threads/${thread.id}`).reply(() => {
      threads.pop();
      return [204];
    });

    await pressButton('Delete conversation');
    await pressButton('Yes, delete');

    expect(await screen.findByText('Talk to the team')).toBeOnTheScreen();
    await waitFor(() => expect(threads).toEqual([]));
  });
});
