import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { savedPointsEntry } from '@/lib/session/savedPointsEntry';
import { completeSignIn, openProfile, serveAccountLists, serveSignIn } from '@/test/accountActions';
import { openMapTab, serveMapData } from '@/test/mapTab';
import { mockApi } from '@/test/mockApi';
import { openField, openPlanner } from '@/test/plannerActions';
import { createPoint } from '@/test/pointFixture';
import { createSignedInServices } from '@/test/session';
import { pressButton } from '@/test/userActions';

const point = createPoint();
const pointPath = `/me/saved-points/${point.id}`;

beforeEach(() => serveMapData([point]));

async function openSavedPoints(savedPoints) {
  serveAccountLists({ savedPoints });
  const services = await openProfile(await createSignedInServices());
  await pressButton('Saved points');
  return services;
}

it('saves the point of the sheet once a guest has signed in', async () => {
  serveSignIn();
  mockApi.onPut(pointPath).reply(204);
  await openMapTab();
  await pressButton(/Library rack/);

  await pressButton('Save');
  await completeSignIn();

  await waitFor(() => expect(mockApi.history.put).toMatchObject([{ url: pointPath }]));
});

it('shows a point as saved while offline', async () => {
  const { connectivity } = await openMapTab(await createSignedInServices());
  await pressButton(/Library rack/);
  act(() => connectivity.setOnline(false));

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Remove from saved points' })).toBeOnTheScreen();
});

it('shows a retired point as no longer listed', async () => {
  await openSavedPoints([{ ...point, status: 'retired' }]);

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('opens the sheet of a saved point', async () => {
  await openSavedPoints([point]);

  await pressButton(/^Library rack/);

  expect(await screen.findByRole('button', { name: 'Route here' })).toBeOnTheScreen();
});

it('removes a point', async () => {
  mockApi.onDelete(pointPath).reply(204);
  await openSavedPoints([point]);

  await pressButton('Remove Library rack from saved points');

  await waitFor(() => expect(mockApi.history.delete).toMatchObject([{ url: pointPath }]));
});

it.each(['From', 'To'])('offers saved points in the planner field %s', async (label) => {
  serveAccountLists({ savedPoints: [point] });
  await openPlanner({ services: await createSignedInServices() });
  await openField(label);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Saved' }));
  await pressButton(/^Library rack/);

  expect(await screen.findByRole('button', { name: `${label}: Library rack` })).toBeOnTheScreen();
});

it("shows the server's message when a removal is refused", async () => {
  mockApi.onDelete(pointPath).reply(400, { code: 'invalid_request', message: 'Not possible.' });
  await openSavedPoints([point]);

  await pressButton('Remove Library rack from saved points');

  expect(await screen.findByText('Not possible.')).toBeOnTheScreen();
});

it('offers a route to a saved point after an offline launch', async () => {
  const services = await openSavedPoints([point]);
  await screen.findByText('Library rack');
  await screen.unmountAsync();
  services.connectivity.setOnline(false);
  await openProfile(services);
  await pressButton('Saved points');

  await pressButton(/^Library rack/);

  expect(await screen.findByRole('button', { name: 'Route here' })).toBeOnTheScreen();
});

it('clears the stored list on sign-out', async () => {
  await openSavedPoints([point]);
  await screen.findByText('Library rack');
  await pressButton('Back');

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(async () => expect(await AsyncStorage.getItem(savedPointsEntry.key)).toBe('null'));
});
