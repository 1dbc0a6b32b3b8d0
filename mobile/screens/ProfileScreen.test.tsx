import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { outboxEntry } from '@/lib/outbox/outboxStore';
import { recentDestinationsEntry } from '@/lib/planner/recentDestinations';
import { CREDENTIALS_KEY } from '@/lib/session/credentials';
import {
  completeSignIn,
  getRequestBodies,
  openProfile,
  serveAccountLists,
  serveSignIn,
} from '@/test/accountActions';
import { createSubmission, DRAFT } from '@/test/accountFixtures';
import { mockApi } from '@/test/mockApi';
import { findRoutes, openPlanner } from '@/test/plannerActions';
import { renderApp } from '@/test/renderApp';
import { mockRouteApi, mostLanesOption } from '@/test/routeFixtures';
import { createSignedInServices, SESSION_TOKEN } from '@/test/session';
import { chooseOption, fillField, pressButton } from '@/test/userActions';

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

async function changeName() {
  await pressButton('Change your name');
  await fillField('Name', 'Ada Stone');
  await pressButton('Save changes');
}

it('opens signed in while offline', async () => {
  const services = await createSignedInServices();
  services.connectivity.setOnline(false);

  await openProfile(services);

  expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
});

it('prompts once for parallel 401s', async () => {
  mockApi.onGet(/submissions|reports/).reply(401);
  await openProfile(await createSignedInServices());
  await pressButton('My Contributions');
  await screen.findByText(/^You were signed out/);

  await pressButton('Back');

  expect(await screen.findByText('Sign in to see your contributions')).toBeOnTheScreen();
});

it('does not cover a ride with the prompt', async () => {
  mockRouteApi([mostLanesOption]);
  const { connectivity, tokenStore } = await openPlanner({
    services: await createSignedInServices(),
  });
  await findRoutes();
  await screen.findByRole('radio');
  await pressButton('Start');
  act(() => connectivity.setOnline(false));
  mockApi.onGet('/me').reply(401);

  act(() => connectivity.setOnline(true));

  await waitFor(async () =>
    expect(await tokenStore.readToken(CREDENTIALS_KEY)).not.toContain(SESSION_TOKEN),
  );
  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it("keeps a guest's units through a restart", async () => {
  const services = await openProfile();
  await chooseOption('Miles');
  await screen.findByRole('radio', { name: 'Miles', checked: true });

  await screen.unmountAsync();
  await openProfile(services);

  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

it("takes the account's units when only the keychain has survived a reinstall", async () => {
  await openProfile(await createSignedInServices({ units: 'mi' }));

  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

it("sends a user's units to the server", async () => {
  mockApi.onPatch('/me').reply(200);
  await openProfile(await createSignedInServices());

  await chooseOption('Miles');

  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([{ units: 'mi' }]));
});

it('shows a changed name while it waits to be sent', async () => {
  mockApi.onPatch('/me').reply(503);
  await openProfile(await createSignedInServices());

  await changeName();

  expect(await screen.findByText('Ada Stone')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it("shows the server's message when a waiting name is refused", async () => {
  mockApi.onPatch('/me').reply(400, { code: 'invalid_request', message: 'Name too long.' });
  const { connectivity } = await openProfile(await createSignedInServices());
  act(() => connectivity.setOnline(false));
  await changeName();
  await screen.findByText('Waiting to send');

  act(() => connectivity.setOnline(true));

  expect(await screen.findByText('Name too long.')).toBeOnTheScreen();
});

it('revokes the token of an offline sign-out when the connection returns', async () => {
  mockApi.onDelete('/auth/sessions/current').reply(204);
  const { connectivity } = await openProfile(await createSignedInServices());
  act(() => connectivity.setOnline(false));
  await confirmSignOut();

  act(() => connectivity.setOnline(true));

  await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
  expect(mockApi.history.delete[0].headers.authorization).toBe(`Bearer ${SESSION_TOKEN}`);
});

it("clears the user's cached lists on sign-out", async () => {
  serveSignIn();
  serveAccountLists({ submissions: [createSubmission()] });
  const { connectivity } = await openProfile(await createSignedInServices());
  await pressButton('My Contributions');
  await screen.findByText(DRAFT.name);
  await pressButton('Back');

  await confirmSignOut();

  await pressButton('Sign in');
  await completeSignIn();
  act(() => connectivity.setOnline(false));
  await pressButton('My Contributions');
  await screen.findByText('No connection');
  expect(screen.queryByText(DRAFT.name)).not.toBeOnTheScreen();
});

describe('account deletion', () => {
  let services;

  beforeEach(async () => {
    await AsyncStorage.setItem(
      recentDestinationsEntry.key,
      JSON.stringify([{ lat: 52, lng: 5, label: 'Home' }]),
    );
    mockApi.onPatch('/me').reply(503);
    services = await openProfile(await createSignedInServices());
    await chooseOption('Miles');
  });

  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete my account');
  }

  async function countStoredData() {
    const countItems = async ({ key }) => JSON.parse(await AsyncStorage.getItem(key)).length;
    return {
      outboxItems: await countItems(outboxEntry),
      destinations: await countItems(recentDestinationsEntry),
    };
  }

  async function restartApp() {
    await screen.unmountAsync();
    await renderApp(services);
  }

  it('clears the outbox and the recent destinations', async () => {
    mockApi.onDelete().reply(204);

    await confirmDeletion();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await countStoredData()).toEqual({ outboxItems: 0, destinations: 0 });
  });

  it('opens sign-in and clears nothing when the token has expired', async () => {
    mockApi.onGet('/me').reply(401);
    mockApi.onDelete('/me').reply(401);

    await confirmDeletion();

    await screen.findByText(/^You were signed out/);
    expect(await countStoredData()).toEqual({ outboxItems: 1, destinations: 1 });
  });

  describe('without a response', () => {
    beforeEach(async () => {
      mockApi.onDelete('/me').timeout();
      await confirmDeletion();
      await screen.findByText('No connection');
    });

    it('stays signed in', () => {
      expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
    });

    it.each([
      ['a retry', () => pressButton('Delete my account')],
      ['the next launch', restartApp],
    ])('clears the stored data when %s finds the account deleted', async (_name, sendRequest) => {
      mockApi.onGet('/me').reply(401);

      await sendRequest();

      await waitFor(async () =>
        expect(await countStoredData()).toEqual({ outboxItems: 0, destinations: 0 }),
      );
    });

    it('clears nothing when the account still exists and its token expires later', async () => {
      await restartApp();
      await waitFor(async () =>
        expect(await services.tokenStore.readToken(CREDENTIALS_KEY)).not.toContain(
          'isDeletionSent',
        ),
      );
      mockApi.onGet('/me').reply(401);

      await restartApp();

      await screen.findByText(/^You were signed out/);
      expect(await countStoredData()).toEqual({ outboxItems: 1, destinations: 1 });
    });
  });
});
