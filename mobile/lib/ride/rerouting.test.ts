import times from 'lodash/times';

import { createNoiseSource } from '@/test/rideSimulation';
import { createRouteOption, getPositionAt } from '@/test/routeFixtures';
import { straightOption, TestRide } from '@/test/testRide';

const offlineAction = { type: 'rerouteFailed', failure: 'noConnection' };
const newOption = createRouteOption([
  [101, 100],
  [300, 100],
  [0, 2000],
]);

/** Returns a ride that is 51 m east of the route, at the fix that caused the warning. */
function leaveRoute(option = straightOption) {
  const ride = new TestRide(option);
  ride.rider.rideTo([1, 100]).rideTo([51, 100]);
  return ride;
}

/** Returns a ride that is 101 m east of the route, at the fix that caused the first request. */
function requestRoute(option = straightOption) {
  const ride = leaveRoute(option);
  ride.rider.rideTo([101, 100]);
  return ride;
}

describe('an automatic request', () => {
  it.each([
    [9, 0],
    [10, 1],
  ])('after %d s off route has been sent %d times', (durationS, expectedCount) => {
    const ride = leaveRoute();

    ride.rider.rideTo([51 + 5 * durationS, 100]);

    expect(ride.getEvents('routeNeeded')).toHaveLength(expectedCount);
  });

  it('has the position, the heading, the destination and the routingProfile', () => {
    const ride = requestRoute({ ...straightOption, routingProfile: 'fastest' });

    const { lat, lng } = ride.state.destination;
    expect(ride.getEvents('routeNeeded')[0].request).toEqual({
      origin: { ...getPositionAt([101, 100]), headingDeg: 90 },
      destination: { lat, lng },
      routingProfile: 'fastest',
    });
  });

  it('derives the movement and the heading from fixes that lack them', () => {
    const ride = new TestRide();

    ride.rider.rideTo([120, 0], { speedMps: null, headingDeg: null });

    expect(ride.getEvents('routeNeeded')).toMatchObject([
      { request: { origin: { headingDeg: 90 } } },
    ]);
  });

  it('is not sent before the rider has been on the route', () => {
    const ride = new TestRide();

    ride.rider.standAt([500, 0]).rideTo([100, 0]);

    expect(ride.getEvents('routeNeeded')).toEqual([]);
  });

  it('is not sent while the rider stands 120 m off for a minute', () => {
    const ride = leaveRoute();

    times(60, () => ride.rider.standAt([120, 100]));

    expect(ride.getEvents('routeNeeded')).toEqual([]);
  });

  it('is not repeated when jitter at a standstill looks like movement', () => {
    const ride = requestRoute();
    ride.dispatch(offlineAction);
    const drawNoise = createNoiseSource(1);

    times(60, () => ride.rider.standAt([120 + 8 * drawNoise(), 100], { speedMps: 2 }));

    expect(ride.getEvents('routeNeeded')).toHaveLength(1);
  });

  it('is not sent from a position that is 10 s old', () => {
    const ride = leaveRoute();

    ride.dispatch({ type: 'timerTicked', elapsedMs: 10_000 });

    expect(ride.getEvents('routeNeeded')).toEqual([]);
  });

  it('is not sent while another is pending', () => {
    const ride = requestRoute();

    ride.rider.rideTo([400, 100]);

    expect(ride.getEvents('routeNeeded')).toHaveLength(1);
  });

  it.each([
    [45, 9, 1],
    [60, 4, 1],
    [55, 5, 2],
  ])('%d m and %d s after a failure makes %d in all', (distanceM, durationS, expectedCount) => {
    const ride = requestRoute();
    ride.dispatch(offlineAction);

    ride.rider.rideTo([101 + distanceM, 100], { speedMps: distanceM / durationS });

    expect(ride.getEvents('routeNeeded')).toHaveLength(expectedCount);
  });
});

describe('a request by the rider', () => {
  it('is sent at once and without a heading from a standstill before the start', () => {
    const ride = new TestRide();
    ride.rider.standAt([500, 0], { headingDeg: 200 });

    ride.dispatch({ type: 'rerouteRequested' });

    expect(ride.getEvents('routeNeeded')[0].request.origin).toEqual(getPositionAt([500, 0]));
  });

  it('adds nothing to a pending request', () => {
    const ride = requestRoute();

    ride.dispatch({ type: 'rerouteRequested' });
    ride.dispatch(offlineAction);
    ride.dispatch({ type: 'timerTicked', elapsedMs: 5000 });

    expect(ride.getEvents('routeNeeded')).toHaveLength(1);
  });

  it.each([
    [4000, 1],
    [5000, 2],
  ])('%d ms after a failed request makes %d in all', (elapsedMs, expectedCount) => {
    const ride = requestRoute();
    ride.dispatch(offlineAction);

    ride.dispatch({ type: 'rerouteRequested' });
    ride.dispatch({ type: 'timerTicked', elapsedMs });

    expect(ride.getEvents('routeNeeded')).toHaveLength(expectedCount);
  });
});

describe('a response', () => {
  it('replaces the route and clears the warning without another fix', () => {
    const ride = requestRoute();

    ride.dispatch({ type: 'rerouteSucceeded', option: newOption });

    expect(ride.state.route.option).toBe(newOption);
    expect(ride.state.deviation).toBeNull();
  });

  it('continues from where the rider is by then', () => {
    const ride = requestRoute();
    ride.rider.rideTo([171, 100]);

    ride.dispatch({ type: 'rerouteSucceeded', option: newOption });

    expect(ride.state.progress.distanceM).toBeCloseTo(70, -1);
  });

  it('clears the warning when the new route starts on a street 45 m away', () => {
    const ride = requestRoute();
    ride.rider.standAt([101, 55]);

    ride.dispatch({ type: 'rerouteSucceeded', option: newOption });

    expect(ride.state.deviation).toBeNull();
  });

  it('gives no second warning when the new route starts far from the rider', () => {
    const ride = requestRoute();

    ride.dispatch({ type: 'rerouteSucceeded', option: straightOption });
    ride.rider.standAt([101, 100]);

    expect(ride.getEvents('offRoute')).toHaveLength(1);
  });

  it('is dropped after the rider has rejoined the route', () => {
    const ride = requestRoute();
    ride.rider.rideTo([0, 150]);

    ride.dispatch({ type: 'rerouteSucceeded', option: newOption });

    expect(ride.state.route.option).toBe(straightOption);
  });

  it('is dropped after the rider has rejoined and left again', () => {
    const ride = requestRoute();
    ride.rider.rideTo([-60, 150]);

    ride.dispatch({ type: 'rerouteSucceeded', option: newOption });

    expect(ride.state.route.option).toBe(straightOption);
  });
});

describe('a failure', () => {
  it('keeps the old route, and guidance goes on', () => {
    const ride = requestRoute();

    ride.dispatch(offlineAction);
    ride.rider.rideTo([0, 150]).rideTo([0, 2000]);

    expect(ride.state.hasArrived).toBe(true);
  });

  it('is reported once for a departure', () => {
    const ride = requestRoute();

    ride.dispatch(offlineAction);
    ride.rider.rideTo([200, 100]);
    ride.dispatch(offlineAction);

    expect(ride.getEvents('routeKept')).toHaveLength(1);
  });
});
