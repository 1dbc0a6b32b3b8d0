import { createFakeLocation } from '@/test/fakeLocation';
import { routeDestination, routeOrigin } from '@/test/routeFixtures';

import { FIRST_FIX_TIMEOUT_MS, LocationTimeoutError, resolveTrip } from './resolveTrip';

it('resolves the current location as a destination', async () => {
  const location = createFakeLocation(jest.fn());
  location.emitFix(routeOrigin);

  const trip = await resolveTrip(routeDestination, 'currentLocation', location);

  expect(trip.destination).toEqual({ ...routeOrigin, label: 'Current location' });
});

it('rejects when no fix arrives before the timeout', async () => {
  const trip = resolveTrip('currentLocation', routeDestination, createFakeLocation(jest.fn()));

  jest.advanceTimersByTime(FIRST_FIX_TIMEOUT_MS);

  await expect(trip).rejects.toThrow(LocationTimeoutError);
});

it('stops watching after the first fix', async () => {
  const stopWatching = jest.fn();
  const watchPosition = jest.fn(() => stopWatching);
  const trip = resolveTrip('currentLocation', routeDestination, { watchPosition });
  const [onFix] = watchPosition.mock.lastCall;

  onFix(routeOrigin);
  await trip;

  expect(stopWatching).toHaveBeenCalledTimes(1);
});
