import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { getMapProps } from '@/test/FakeMapView';
import { mockApi } from '@/test/mockApi';
import { openField, openPlanner } from '@/test/plannerActions';
import { getPositionAt } from '@/test/routeFixtures';
import { pressButton } from '@/test/userActions';

const center = getPositionAt([500, 500]);

async function movePicker(fieldLabel) {
  await openPlanner();
  await openField(fieldLabel);
  await pressButton('Choose on map');
  await screen.findByText('Move the map to place the pin');
  act(() => getMapProps().onViewportChange({ center, zoom: 14 }));
}

it.each([
  ['From', 'Set as start'],
  ['To', 'Set as destination'],
])('fills "%s" with the address under the pin', async (fieldLabel, buttonLabel) => {
  mockApi.onGet('/reverse', { params: center }).reply(200, { address: '7 Quay Street, Lindenau' });
  await movePicker(fieldLabel);
  await screen.findByText('7 Quay Street');

  await pressButton(buttonLabel);

  expect(
    await screen.findByRole('button', { name: `${fieldLabel}: 7 Quay Street` }),
  ).toBeOnTheScreen();
});

it.each([
  ['finds no address', 200],
  ['fails', 500],
])('takes the position when the lookup %s', async (_name, status) => {
  mockApi.onGet('/reverse').reply(status, { address: null });
  await movePicker('To');
  await screen.findByText('Dropped pin');

  await pressButton('Set as destination');

  expect(await screen.findByRole('button', { name: 'To: Dropped pin' })).toBeOnTheScreen();
});

it('cannot be confirmed while the map moves', async () => {
  await movePicker('To');
  await screen.findByText('Dropped pin');

  act(() => getMapProps().onGestureStart());

  expect(screen.getByRole('button', { name: 'Set as destination' })).toBeDisabled();
});

it('centres a tapped position at the same zoom', async () => {
  await movePicker('To');
  const position = getPositionAt([600, 400]);

  act(() => getMapProps().onPress(position));

  expect(getMapProps().cameraTarget).toEqual({ center: position, zoom: 14 });
});

it("limits iOS's back gesture to the edge, so that a pan moves the map", async () => {
  await movePicker('To');

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(
    false,
  );
});
