import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { mockApi } from '@/test/mockApi';
import { createPoint } from '@/test/pointFixture';
import { renderApp } from '@/test/renderApp';
import { openRide } from '@/test/rideActions';
import { createRouteOption, getPositionAt } from '@/test/routeFixtures';
import { pressButton } from '@/test/userActions';

async function restartApp() {
  // Lets pending writes to the storage finish.
  await act(() => Promise.resolve());
  await screen.unmountAsync();
  return renderApp();
}

describe('End', () => {
  it('returns to the planner with the plan intact', async () => {
    const { location } = await openRide();

    await pressButton('End');

    expect(await screen.findByRole('radio', { name: /3\.6 km/ })).toBeOnTheScreen();
    expect(location.isTrackingRide()).toBe(false);
  });

  it('leaves no ride to resume', async () => {
    await openRide();
    await pressButton('End');

    await restartApp();

    expect(screen.queryByText('Resume your ride?')).toBeNull();
  });
});

describe('the back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  function pressBack() {
    act(() => void addListener.mock.calls.findLast(([, onBack]) => onBack()));
  }

  beforeEach(() => addListener.mockClear());

  it('asks first, and the ride goes on', async () => {
    const { location } = await openRide();

    pressBack();

    expect(screen.getByText('End this ride?')).toBeOnTheScreen();
    expect(location.isTrackingRide()).toBe(true);
  });

  it('ends the ride once the rider confirms', async () => {
    await openRide();
    pressBack();

    await pressButton('End ride');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('only closes the steps while they are open', async () => {
    await openRide();
    await pressButton('Steps');

    pressBack();

    expect(screen.queryByRole('heading')).toBeNull();
  });
});

describe('after the app was killed', () => {
  async function interruptRide() {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.standAt([300, 1300]));
    return restartApp();
  }

  it('offers to resume the ride', async () => {
    await interruptRide();

    expect(screen.getByText('You had 2.0 km left to 40 Harbour Road.')).toBeOnTheScreen();
  });

  it('resumes at the saved progress without a connection', async () => {
    const { connectivity } = await interruptRide();
    act(() => connectivity.setOnline(false));

    await pressButton('Resume ride');

    expect(await screen.findByText('Turn left onto Street 2')).toBeOnTheScreen();
  });

  it('does not offer a discarded ride again', async () => {
    await interruptRide();
    await pressButton('Discard');

    await restartApp();

    expect(screen.queryByText('Resume your ride?')).toBeNull();
  });

  it('remembers that the voice is muted', async () => {
    await openRide();
    await pressButton('Mute voice');
    const { location, speech } = await restartApp();
    await pressButton('Resume ride');
    await screen.findByRole('button', { name: 'Turn voice on' });

    act(() => location.emitFix(getPositionAt([100, -80])));

    expect(screen.getByText('Off route')).toBeOnTheScreen();
    expect(speech.speakText).not.toHaveBeenCalled();
  });
});

describe('arrival', () => {
  function createParking(name, eastM, category = 'rack') {
    return createPoint({ ...getPositionAt([eastM, 3000]), name, category });
  }

  function mockParking(allPoints) {
    mockApi.onGet('/points').reply(({ params }) => {
      const points = allPoints.filter(({ category }) => category === params.categories);
      return [200, { points, isTruncated: false }];
    });
  }

  async function rideToDestination() {
    const { moveRider } = await openRide();
    moveRider((rider) => rider.standAt([300, 3000]).skipFixes(60).standAt([0, 3000]));
  }

  it('names the destination, and Done returns to the planner', async () => {
    await rideToDestination();
    expect(screen.getByRole('heading', { name: 'You have arrived' })).toBeOnTheScreen();

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('gives the distance left when the route stops short', async () => {
    const { moveRider } = await openRide({
      option: createRouteOption([
        [0, 0],
        [0, 2880],
      ]),
    });

    moveRider((rider) => rider.standAt([0, 2800]).rideTo([0, 2880]));

    expect(await screen.findByText('40 Harbour Road is 120 m away')).toBeOnTheScreen();
  });

  it('lists the two nearest racks and the nearest guarded parking', async () => {
    mockParking([
      createParking('Far rack', 90),
      createParking('Second rack', 60),
      createParking('Station cage', 400, 'guardedParking'),
      createParking('Near rack', -20),
    ]);

    await rideToDestination();

    const subtitles = await screen.findAllByText(/ · \d+ m$/);
    expect(subtitles.map((subtitle) => subtitle.props.children)).toEqual([
      'Bike rack · 20 m',
      'Bike rack · 60 m',
      'Guarded parking · 400 m',
    ]);
  });

  it('searches a smaller area when the racks are truncated', async () => {
    mockApi
      .onGet('/points')
      .replyOnce(200, { points: [createParking('Far rack', 90)], isTruncated: true });
    mockParking([createParking('Near rack', 20)]);

    await rideToDestination();

    expect(await screen.findByText('Near rack')).toBeOnTheScreen();
  });

  it('plans a route to the parking that is pressed', async () => {
    mockParking([createParking('Station cage', 400, 'guardedParking')]);
    await rideToDestination();

    await pressButton(/Guarded parking · 400 m/);

    expect(await screen.findByRole('button', { name: 'To: Station cage' })).toBeOnTheScreen();
  });

  it('says when no parking is known', async () => {
    mockParking([]);

    await rideToDestination();

    expect(await screen.findByText('No parking known nearby')).toBeOnTheScreen();
  });

  it('loads the parking again after a failure', async () => {
    await rideToDestination();
    await screen.findByText('Parking could not be loaded');
    mockParking([createParking('Near rack', 20)]);

    await pressButton('Try again');

    expect(await screen.findByText('Near rack')).toBeOnTheScreen();
  });
});
