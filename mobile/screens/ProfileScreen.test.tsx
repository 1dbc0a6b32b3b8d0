import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { outboxEntry } from '@/lib/outbox/outboxStore';
import { recentDestinationsEntry } from '@/lib/planner/recentDestinations';
import { CREDENTIALS_KEY } from '@/lib/session/credentials';
import {
  chooseOption,
  completeSignIn,
  confirmAction,
  fillField,
  getRequestBodies,
  openProfile,
  serveAccountLists,
  serveSignIn,
} from '@/test/accountActions';
import { createSubmission, DRAFT } from '@/test/accountFixtures';
import { mockApi } from '@/test/mockApi';
import { findRoutes, openPlanner, pressButton } from '@/test/plannerActions';
import { mockRouteApi, mostLanesOption } from '@/test/routeFixtures';
import { createSignedInServices, SESSION_TOKEN } from '@/test/session';

async function signOut() {
  await pressButton('Sign out');
  await confirmAction('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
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

  screen.unmount();
  await openProfile(services);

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

  await pressButton('Change your name');
  await fillField('Name', 'Ada Stone');
  await pressButton('Save changes');

  expect(await screen.findByText('Ada Stone')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it('revokes the token of an offline sign-out when the connection returns', async () => {
  mockApi.onDelete('/auth/sessions/current').reply(204);
  const { connectivity } = await openProfile(await createSignedInServices());
  act(() => connectivity.setOnline(false));
  await signOut();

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

  await signOut();

  await pressButton('Sign in');
  await completeSignIn();
  act(() => connectivity.setOnline(false));
  await pressButton('My Contributions');
  await screen.findByText('No connection');
  expect(screen.queryByText(DRAFT.name)).not.toBeOnTheScreen();
});

it('clears the outbox and the recent destinations with the account', async () => {
  await AsyncStorage.setItem(
    recentDestinationsEntry.key,
    JSON.stringify([{ lat: 52, lng: 5, label: 'Home' }]),
  );
  mockApi.onPatch('/me').reply(503);
  mockApi.onDelete().reply(204);
  await openProfile(await createSignedInServices());
  await chooseOption('Miles');

  await deleteAccount();

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await AsyncStorage.getItem(outboxEntry.key)).toBe('[]');
  expect(await AsyncStorage.getItem(recentDestinationsEntry.key)).toBe('[]');
});

it('stays signed in when the deletion fails', async () => {
  mockApi.onDelete('/me').timeout();
  await openProfile(await createSignedInServices());

  await deleteAccount();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
});
