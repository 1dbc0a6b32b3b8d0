import { convertToPosition, decodePolyline } from '@pedalane/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { lightColors } from '@/constants/colors';
import { distanceUnitsEntry } from '@/lib/hooks/useDistanceUnits';
import { getMapProps } from '@/test/FakeMapView';
import { mockApi } from '@/test/mockApi';
import {
  choosePlace,
  createDeferredReply,
  findCardLabels,
  findRoutes,
  openPlanner,
} from '@/test/plannerActions';
import {
  balancedOption,
  fastestOption,
  getPositionAt,
  mockRouteApi,
  mostLanesOption,
  routeDestination,
  routeOrigin,
} from '@/test/routeFixtures';
import { chooseOption, pressButton } from '@/test/userActions';

const otherPlace = { ...getPositionAt([2000, 0]), label: 'Old Bridge' };

function getRouteRequests() {
  return mockApi.history.post
    .filter(({ url }) => url === '/routes')
    .map(({ data }) => JSON.parse(data));
}

function getPositions(option) {
  return decodePolyline(option.polyline).map(convertToPosition);
}

async function showRoutes(options?) {
  mockRouteApi(options);
  const services = await openPlanner();
  await findRoutes();
  await findCardLabels();
  return services;
}

describe('route cards', () => {
  it('shows km, minutes and lane share between two addresses, sorted by lane share', async () => {
    mockRouteApi();
    await openPlanner();
    await choosePlace('From', routeOrigin);

    await findRoutes();

    expect(await findCardLabels()).toEqual([
      '12 min, 3.6 km, 84% on bike lanes, Most lanes',
      '11 min, 3.3 km, 50% on bike lanes',
      '10 min, 3.0 km, 20% on bike lanes, Fastest',
    ]);
  });

  it('selects the first card', async () => {
    await showRoutes();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/84%/);
  });

  it('shows the extra time over the fastest route', async () => {
    await showRoutes();

    expect(screen.getByText('3.6 km · +2 min')).toBeOnTheScreen();
  });

  it('shows the warnings of a route', async () => {
    await showRoutes([{ ...fastestOption, routeWarnings: ['stairs', 'ferry', 'dismount'] }]);

    expect(screen.getByRole('radio')).toHaveTextContent(/Stairs.*Ferry.*Walk your bike/);
  });

  it('follows the units setting', async () => {
    await AsyncStorage.setItem(distanceUnitsEntry.key, '"mi"');

    await showRoutes([fastestOption]);

    expect(screen.getByText('1.9 mi')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('colours the route of the pressed card by lane kind', async () => {
    await showRoutes();

    await chooseOption(/50%/);

    const { lane, noLane } = lightColors.lane;
    const selectedLines = getMapProps().lines.filter(({ width }) => width === 6);
    expect(selectedLines.map(({ color }) => color)).toEqual([noLane, lane, noLane]);
  });

  it('fits the route of the pressed card', async () => {
    await showRoutes();

    await chooseOption(/50%/);

    expect(getMapProps().cameraTarget).toEqual({
      fitPositions: expect.arrayContaining(getPositions(balancedOption)),
    });
  });

  it('selects the route whose line is pressed', async () => {
    await showRoutes([mostLanesOption, fastestOption]);
    const greyLine = getMapProps().lines.find(({ color }) => color === lightColors.inactiveRoute);

    act(() => greyLine.onPress());

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/Fastest/);
  });

  it('keeps the camera when a fix arrives', async () => {
    const { location } = await showRoutes();
    const { cameraTarget } = getMapProps();

    act(() => location.emitFix(getPositionAt([0, 500])));

    expect(getMapProps().cameraTarget).toBe(cameraTarget);
  });

  it('starts Ride view on the selected route', async () => {
    await showRoutes();
    await chooseOption(/50%/);

    await pressButton('Start');

    expect(await screen.findByRole('button', { name: /^End/ })).toBeOnTheScreen();
    expect(screen.getByText(/3\.3 km/)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('disables "Find routes" without a destination', async () => {
    await openPlanner();

    expect(screen.getByRole('button', { name: 'Find routes' })).toBeDisabled();
  });

  it('swaps origin and destination', async () => {
    await openPlanner();
    await choosePlace('To', routeDestination);

    await pressButton('Swap start and destination');

    expect(screen.getByRole('button', { name: 'From: 40 Harbour Road' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To: Current location' })).toBeOnTheScreen();
  });

  it.each(['From', 'To'] as const)('clears the options when "%s" changes', async (label) => {
    await showRoutes();

    await choosePlace(label, otherPlace);

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('ignores the late response of an earlier search', async () => {
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi.onPost('/routes').replyOnce(waitForReply);
    mockRouteApi([fastestOption]);
    await openPlanner();
    await findRoutes();
    await choosePlace('To', otherPlace);
    await pressButton('Find routes');
    await findCardLabels();

    await sendReply({ options: [mostLanesOption] });

    expect(await findCardLabels()).toEqual(['10 min, 3.0 km, 20% on bike lanes']);
  });
});

describe('current location', () => {
  it('is read when the search runs', async () => {
    const { location } = await openPlanner();
    await choosePlace('To', routeDestination);
    const position = getPositionAt([40, 0]);
    act(() => location.emitFix(position));

    await pressButton('Find routes');

    await waitFor(() => expect(getRouteRequests()).toMatchObject([{ origin: position }]));
  });

  it('is awaited when there is no fix yet', async () => {
    mockRouteApi();
    const { location } = await openPlanner({ hasFix: false });
    await findRoutes();
    await screen.findByText('Finding your location…');

    act(() => location.emitFix(routeOrigin));

    expect(await findCardLabels()).toHaveLength(3);
  });

  it('is read again on request after the rider has moved', async () => {
    const { location } = await showRoutes();
    const position = getPositionAt([0, 500]);
    act(() => location.emitFix(position));

    await pressButton('Update routes from here');

    await waitFor(() => expect(getRouteRequests()[1]).toMatchObject({ origin: position }));
  });
});
