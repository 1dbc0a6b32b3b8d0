import type { Point, Report, Submission, Thread, User } from '@pedalane/core';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getMapProps } from './FakeMapView';
import type { FakeServices } from './fakeServices';
import { openMapTab, RIDER_POSITION } from './mapTab';
import { mockApi } from './mockApi';
import { renderApp } from './renderApp';
import { createUser } from './session';
import { fillField, pressButton, selectTab } from './userActions';

interface AccountLists {
  submissions: Submission[];
  reports: Report[];
  threads: Thread[];
  savedPoints: Point[];
}

/** Answers each list request with the current content of the returned object. */
export function serveAccountLists(initialLists: Partial<AccountLists> = {}): AccountLists {
  const lists = { submissions: [], reports: [], threads: [], savedPoints: [], ...initialLists };
  mockApi.onGet('/submissions').reply(() => [200, { submissions: lists.submissions }]);
  mockApi.onGet('/reports').reply(() => [200, { reports: lists.reports }]);
  mockApi.onGet('/threads').reply(() => [200, { threads: lists.threads }]);
  mockApi.onGet('/me/saved-points').reply(() => [200, { points: lists.savedPoints }]);
  return lists;
}

/** Answers a POST to `path` with `createResource(body)`, which it also appends to `list`. */
export function serveCreation<Resource>(
  path: string,
  list: Resource[],
  createResource: (body: Partial<Resource>) => Resource,
): void {
  mockApi.onPost(path).reply(({ data }) => {
    const resource = createResource(JSON.parse(data as string) as Partial<Resource>);
    list.push(resource);
    return [201, resource];
  });
}

export function serveSignIn(overrides: Partial<User> = {}): void {
  const user = createUser(overrides);
  mockApi.onPost('/auth/codes').reply(204);
  mockApi.onPost('/auth/sessions').reply(200, { token: 'new-token', user });
  mockApi.onGet('/me').reply(200, user);
}

export function getRequestBodies(method: 'post' | 'patch', path: string): unknown[] {
  return mockApi.history[method]
    .filter(({ url }) => url === path)
    .map(({ data }) => JSON.parse(data as string) as unknown);
}

export async function openProfile(services?: FakeServices): Promise<FakeServices> {
  const usedServices = await renderApp(services);
  await selectTab('Profile');
  await screen.findByRole('heading', { name: 'Profile' });
  return usedServices;
}

/** Launches the app and long-presses the map at `RIDER_POSITION`. */
export async function openAddPoint(services?: FakeServices): Promise<void> {
  await openMapTab(services);
  act(() => getMapProps().onLongPress?.(RIDER_POSITION));
  await screen.findByRole('heading', { name: 'Add Point' });
}

export async function requestCode(email = createUser().email): Promise<void> {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

/** Goes through both steps of the sign-in screen, which must be open. */
export async function completeSignIn(): Promise<void> {
  await requestCode();
  await fillField('Six-digit code', '123456');
  await waitFor(() => expect(screen.queryByLabelText('Six-digit code')).not.toBeOnTheScreen());
}
