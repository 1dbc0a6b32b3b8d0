import { act, screen, waitFor } from '@testing-library/react-native';

import { getMarkerLabels, openMapTab, serveMapData } from '@/test/mapTab';
import { mockApi } from '@/test/mockApi';
import { createPoint } from '@/test/pointFixture';
import { createSignedInServices } from '@/test/session';
import { fillField, pressButton } from '@/test/userActions';

async function openSheet(point, { isModerator = true } = {}) {
  serveMapData([point]);
  mockApi.onPatch(`/moderation/points/${point.id}`).reply(({ data }) => {
    const updatedPoint = { ...point, ...JSON.parse(data) };
    serveMapData([updatedPoint]);
    return [200, updatedPoint];
  });
  const services = await openMapTab(await createSignedInServices({ isModerator }));
  await pressButton(/Bike rack/);
  await screen.findByRole('button', { name: 'Route here' });
  return services;
}

function getSentUpdates() {
  return mockApi.history.patch.map(({ data }) => JSON.parse(data));
}

it('is hidden from an ordinary user', async () => {
  await openSheet(createPoint(), { isModerator: false });

  expect(screen.queryByRole('button', { name: /Edit|Verify|Retire/ })).not.toBeOnTheScreen();
});

it('sets the verified badge', async () => {
  await openSheet(createPoint());

  await pressButton('Verify');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('removes the verified badge', async () => {
  await openSheet(createPoint({ verified: true }));

  await pressButton('Unverify');

  await waitFor(() => expect(screen.queryByText('Verified')).not.toBeOnTheScreen());
});

it('shows an edit in the sheet and on the map', async () => {
  await openSheet(createPoint());
  await pressButton('Edit');

  await fillField('Name', 'Museum rack');
  await pressButton('Save changes');

  expect(await screen.findByRole('heading', { name: 'Museum rack' })).toBeOnTheScreen();
  await pressButton('Close');
  await waitFor(() => expect(getMarkerLabels()).toEqual(['Museum rack, Bike rack']));
});

it('edits an unnamed point without asking for a name', async () => {
  await openSheet(createPoint({ name: '' }));
  await pressButton('Edit');

  await fillField('Notes', 'Covered.');
  await pressButton('Save changes');

  await screen.findByText('Covered.');
  expect(getSentUpdates()).toEqual([{ notes: 'Covered.' }]);
});

it('refuses a name that is too short', async () => {
  await openSheet(createPoint());
  await pressButton('Edit');

  await fillField('Name', 'M');
  await pressButton('Save changes');

  expect(await screen.findByText('Enter at least 2 characters.')).toBeOnTheScreen();
  expect(getSentUpdates()).toEqual([]);
});

it('takes a retired point off the map', async () => {
  await openSheet(createPoint());

  await pressButton('Retire');
  await pressButton('Take it off the map');

  await screen.findByText('No longer listed');
  await pressButton('Close');
  await waitFor(() => expect(getMarkerLabels()).toEqual([]));
});

it('puts a retired point back', async () => {
  await openSheet(createPoint());
  await pressButton('Retire');
  await pressButton('Take it off the map');

  await pressButton('Put back on the map');

  expect(await screen.findByRole('button', { name: 'Route here' })).toBeOnTheScreen();
});

it('shows a change that failed', async () => {
  const { connectivity } = await openSheet(createPoint());
  act(() => connectivity.setOnline(false));

  await pressButton('Verify');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
