import { convertToCoordinate, measureLine } from '@pedalane/core';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { lightColors } from '@/constants/colors';
import { getMapProps } from '@/test/FakeMapView';
import { mockApi } from '@/test/mockApi';
import { openRide } from '@/test/rideActions';
import { createRouteOption, mockRouteApi } from '@/test/routeFixtures';
import { doubleTurnOption } from '@/test/testRide';
import { pressButton } from '@/test/userActions';

afterEach(() => getLocales.mockReturnValue([{ measurementSystem: 'metric' }]));

describe('on the route', () => {
  it('shows the next manoeuvre and the distance to it', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.rideTo([120, 0]));

    expect(screen.getByText('180 m')).toBeOnTheScreen();
    expect(screen.getByText('Turn left onto Street 1')).toBeOnTheScreen();
    expect(screen.queryByText(/^Then/)).toBeNull();
  });

  it('shows a turn that follows closely', async () => {
    await openRide({ option: doubleTurnOption });

    expect(screen.getByText('Then turn left onto Street 2')).toBeOnTheScreen();
  });

  it('shows the remaining time and distance, and the arrival time', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.standAt([300, 300]));

    expect(screen.getByText('10 min')).toBeOnTheScreen();
    expect(screen.getByText(/^3\.0 km · arrive \d+:\d\d/)).toBeOnTheScreen();
  });

  it('names the lane kinds ahead', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.rideTo([85, 0]));

    expect(await screen.findByText('No lane for 200 m, then cycle path')).toBeOnTheScreen();
  });

  it("shows and speaks distances in the rider's units", async () => {
    getLocales.mockReturnValue([{ measurementSystem: 'us' }]);
    const { moveRider, speech } = await openRide();

    moveRider((rider) => rider.standAt([178, 0]));

    expect(screen.getByText('400 ft')).toBeOnTheScreen();
    expect(speech.speakText).toHaveBeenLastCalledWith(expect.stringContaining('In 400 feet'));
  });

  it('lists only the steps that are still ahead', async () => {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.standAt([300, 300]));

    await pressButton('Steps');

    expect(screen.queryByText('Turn left onto Street 1')).toBeNull();
    expect(screen.getByText('Arrive at your destination')).toBeOnTheScreen();
  });

  it('offers "Re-route from here" with the steps', async () => {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.standAt([0, 0]));
    mockRouteApi([doubleTurnOption]);

    await pressButton('Steps');
    await pressButton('Re-route from here');

    expect(await screen.findByText('Then turn left onto Street 2')).toBeOnTheScreen();
  });

  it('shows a weak signal', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.standAt([100, -120], { accuracyM: 90 }));

    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  it('says to turn round after 50 m backwards', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.rideTo([200, 0]).rideTo([140, 0]));

    expect(screen.getByRole('alert', { name: /Turn round/ })).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('draws the ridden part in grey', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.rideTo([120, 0]));

    const { positions } = getMapProps().lines.find(
      ({ color }) => color === lightColors.inactiveRoute,
    );
    expect(measureLine(positions.map(convertToCoordinate)).lengthM).toBeCloseTo(120, 0);
  });

  it('gets only one new polyline for a fix', async () => {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.standAt([300, 2000]));
    const previousArrays = getMapProps().lines.map(({ positions }) => positions);

    moveRider((rider) => rider.rideTo([300, 2005]));

    const newLines = getMapProps().lines.filter(
      ({ positions }) => !previousArrays.includes(positions),
    );
    expect(newLines).toMatchObject([{ positions: { length: 2 } }]);
  });

  it('follows the rider heading-up', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.rideTo([120, 0]));

    const { cameraTarget, markers } = getMapProps();
    expect(cameraTarget.center).toBe(markers.find(({ key }) => key === 'rider').position);
    expect(cameraTarget.headingDeg).toBeCloseTo(90, 0);
  });

  it('zooms out off the route', async () => {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.rideTo([100, 0]));
    const { zoom } = getMapProps().cameraTarget;

    moveRider((rider) => rider.standAt([100, -80]));

    expect(getMapProps().cameraTarget.zoom).toBeLessThan(zoom);
  });

  it('leaves the camera alone after a pan', async () => {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.rideTo([50, 0]));
    const { cameraTarget, onGestureStart } = getMapProps();

    act(onGestureStart);
    moveRider((rider) => rider.rideTo([120, 0]));

    expect(getMapProps().cameraTarget).toBe(cameraTarget);
  });

  it('recentres without waiting for a fix', async () => {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.rideTo([50, 0]));
    const { cameraTarget, onGestureStart } = getMapProps();
    act(onGestureStart);

    await pressButton('Recentre');

    expect(getMapProps().cameraTarget).not.toBe(cameraTarget);
    expect(getMapProps().cameraTarget).toEqual(cameraTarget);
  });
});

describe('off the route', () => {
  async function leaveRoute() {
    const ride = await openRide();
    ride.moveRider((rider) => rider.rideTo([100, 0]).standAt([100, -80]));
    return ride;
  }

  it('acceptance check 11: warns with a banner and a haptic cue at 80 m', async () => {
    const { haptics } = await leaveRoute();

    expect(screen.getByRole('alert', { name: /Off route/ })).toHaveTextContent(
      /You are 80 m from the route$/,
    );
    expect(haptics.playWarning).toHaveBeenCalledTimes(1);
  });

  it('says how far the start is before the rider has been on the route', async () => {
    const { moveRider } = await openRide();

    moveRider((rider) => rider.standAt([300, -400]));

    expect(screen.getByText('The start is 500 m away')).toBeOnTheScreen();
  });

  it('guides along a new route after "Re-route from here"', async () => {
    await leaveRoute();
    mockRouteApi([
      createRouteOption([
        [100, -80],
        [0, -80],
        [0, 3000],
      ]),
    ]);

    await pressButton('Re-route from here');

    expect(await screen.findByText('Turn right onto Street 1')).toBeOnTheScreen();
    const request = mockApi.history.post.findLast(({ url }) => url === '/routes');
    expect(JSON.parse(request.data).routingProfile).toBe('mostLanes');
  });

  it('says that the route stays while the phone is offline', async () => {
    const { connectivity } = await leaveRoute();
    act(() => connectivity.setOnline(false));

    await pressButton('Re-route from here');

    expect(await screen.findByText('No connection. Keeping your route')).toBeOnTheScreen();
  });
});

describe('without precise location', () => {
  it.each([
    ['denied', 'Location is not allowed'],
    ['switchedOff', 'Location is switched off'],
    ['approximate', 'Location is only approximate'],
  ])('explains %s and links to the settings', async (access, expectedTitle) => {
    const { location } = await openRide({ access });

    await pressButton('Open settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(location.openSettings).toHaveBeenCalled();
  });

  it('still lists the steps', async () => {
    await openRide({ access: 'denied' });

    await pressButton('Steps');

    expect(screen.getByText('Turn left onto Street 2')).toBeOnTheScreen();
  });

  it('starts tracking once the rider has allowed it in the settings', async () => {
    const { location } = await openRide({ access: 'denied' });

    location.setAccess('precise');
    act(() => focusManager.onFocus());

    await waitFor(() => expect(location.isTrackingRide()).toBe(true));
  });
});
