import { act, screen } from '@testing-library/react-native';

import { mockApi } from '@/test/mockApi';
import {
  choosePlace,
  findCardLabels,
  findRoutes,
  openField,
  openPlanner,
} from '@/test/plannerActions';
import { mockRouteApi, routeDestination, routeOrigin } from '@/test/routeFixtures';
import { pressButton } from '@/test/userActions';

const NO_ROUTE = 'No bicycle route found between these places.';

async function searchOffline() {
  const { connectivity } = await openPlanner();
  await choosePlace('To', routeDestination);
  act(() => connectivity.setOnline(false));
  await pressButton('Find routes');
  await screen.findByText('No connection');
  return connectivity;
}

describe('without a connection', () => {
  it('shows "No connection" and keeps both fields', async () => {
    await searchOffline();

    expect(screen.getByRole('button', { name: 'From: Current location' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To: 40 Harbour Road' })).toBeOnTheScreen();
  });

  it('finishes the search when the connection returns', async () => {
    mockRouteApi();
    const connectivity = await searchOffline();

    act(() => connectivity.setOnline(true));

    expect(await findCardLabels()).toHaveLength(3);
  });

  it('shows "No connection" after a timeout', async () => {
    mockApi.onPost('/routes').timeout();
    await openPlanner();

    await findRoutes();

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

describe('without a route', () => {
  it.each([
    [
      'an empty result',
      200,
      { options: [], noRouteReason: 'destinationOutsideCoverage' },
      /destination is outside/,
    ],
    [
      'a refusal',
      400,
      { code: 'trip_too_long', message: 'This trip is too long.' },
      'This trip is too long.',
    ],
    ['a server error', 502, 'Bad Gateway', /Something went wrong/],
  ])('gives the reason for %s', async (_name, status, body, expectedReason) => {
    mockApi.onPost('/routes').reply(status, body);
    await openPlanner();

    await findRoutes();

    expect(await screen.findByText(NO_ROUTE)).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('has its own message for equal origin and destination', async () => {
    mockApi
      .onPost('/routes')
      .reply(200, { options: [], noRouteReason: 'sameOriginAndDestination' });
    await openPlanner();

    await findRoutes();

    expect(await screen.findByText('Start and destination are the same place')).toBeOnTheScreen();
  });

  it('searches again on "Find routes"', async () => {
    mockApi.onPost('/routes').replyOnce(503);
    mockRouteApi();
    await openPlanner();
    await findRoutes();
    await screen.findByText(NO_ROUTE);

    await pressButton('Find routes');

    expect(await findCardLabels()).toHaveLength(3);
  });
});

describe('when the lanes fail to load', () => {
  beforeEach(async () => {
    mockApi.onPost('/lanes/corridor').replyOnce(500);
    mockRouteApi();
    await openPlanner();
    await findRoutes();
  });

  it('sorts by duration and shows no percentage', async () => {
    expect(await findCardLabels()).toEqual([
      '10 min, 3.0 km, Lane share unavailable, Fastest',
      '11 min, 3.3 km, Lane share unavailable',
      '12 min, 3.6 km, Lane share unavailable',
    ]);
  });

  it('shows the lane shares after a retry', async () => {
    await pressButton('Retry lane share');

    expect(await screen.findByRole('radio', { name: /84%/ })).toBeChecked();
  });
});

describe('with location denied', () => {
  it('disables "Current location"', async () => {
    await openPlanner({ access: 'denied' });

    await openField('From');

    expect(screen.getByRole('button', { name: 'Current location' })).toBeDisabled();
  });

  it('leaves the origin empty', async () => {
    await openPlanner({ access: 'denied' });

    expect(await screen.findByRole('button', { name: 'From: Choose a start' })).toBeOnTheScreen();
  });

  it('plans between two typed addresses', async () => {
    mockRouteApi();
    await openPlanner({ access: 'denied' });
    await choosePlace('From', routeOrigin);

    await findRoutes();

    expect(await findCardLabels()).toHaveLength(3);
  });
});

it.each(['denied', 'switchedOff', 'approximate'] as const)(
  'links to the settings when location access is %s',
  async (access) => {
    const { location } = await openPlanner({ access });

    await pressButton('Open settings');

    expect(location.openSettings).toHaveBeenCalledTimes(1);
  },
);
