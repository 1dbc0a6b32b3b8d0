import type { RouteOption } from '@pedalane/core';
import { act, screen } from '@testing-library/react-native';

import type { LocationAccess } from '@/lib/device/location';

import type { FakeServices } from './fakeServices';
import { choosePlace, findRoutes, openPlanner } from './plannerActions';
import { mockRouteApi, mostLanesOption, routeOrigin } from './routeFixtures';
import { TestRider } from './testRide';
import { pressButton } from './userActions';

interface OpenRide extends FakeServices {
  /** Reports the fixes of `move`, and renders their result. */
  moveRider: (move: (rider: TestRider) => unknown) => void;
}

/** Plans a trip whose only route is `option`, and starts it. No fix has been reported yet. */
export async function openRide({
  option = mostLanesOption,
  access = 'precise',
}: { option?: RouteOption; access?: LocationAccess } = {}): Promise<OpenRide> {
  mockRouteApi([option]);
  const services = await openPlanner({ access });
  if (access !== 'precise') await choosePlace('From', routeOrigin);
  await findRoutes();
  await screen.findByRole('radio');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'End' });

  const rider = new TestRider(services.location.emitFix);
  return { ...services, moveRider: (move) => act(() => void move(rider)) };
}
