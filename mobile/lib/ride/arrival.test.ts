import { createRouteOption, getPositionAt } from '@/test/routeFixtures';
import { straightOption, TestRide } from '@/test/testRide';

import { createRideState } from './rideState';
import { getDestinationGapM, getRemainingDistanceM } from './selectors';

function createRideTo(destinationOffset) {
  const ride = new TestRide();
  const destination = { ...getPositionAt(destinationOffset), label: 'Boathouse' };
  ride.state = createRideState({ option: straightOption, destination });
  return ride;
}

describe('arrival', () => {
  it('emits one arrival, and nothing for the fixes after it', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 2200]);

    const lastEvents = ride.updates.slice(380).flatMap(({ events }) => events);
    expect(lastEvents).toEqual([{ type: 'arrived' }]);
  });

  it('leaves no remaining distance', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 1985]);

    expect(getRemainingDistanceM(ride.state)).toBe(0);
  });

  it('arrives at the end of the route by another way', () => {
    const ride = new TestRide();

    ride.rider.rideTo([300, 100]).rideTo([300, 2000]).rideTo([0, 2000]);

    expect(ride.state.hasArrived).toBe(true);
  });

  it('arrives when the rider passes the end during a gap in the fixes', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 1940]).skipFixes(25).standAt([0, 2070]);

    expect(ride.updates.at(-1).events).toEqual([{ type: 'arrived' }]);
  });

  it('arrives when the fix after that gap is on an earlier part of the route', () => {
    // prettier-ignore
    const ride = new TestRide(createRouteOption([[0, 0], [0, 600], [200, 600], [200, 300], [60, 300]]));

    ride.rider.standAt([200, 300]).rideTo([120, 300]).skipFixes(25).standAt([0, 300]);

    expect(ride.state.hasArrived).toBe(true);
  });

  it('warns a rider who leaves the route just before its end', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 1960]).standAt([80, 1960]);

    expect(ride.updates.at(-1).events).toEqual([{ type: 'offRoute' }]);
  });

  it.each([
    [35, true],
    [45, false],
  ])('after a stop %d m before the end, has arrived: %s', (remainingM, isExpected) => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 2000 - remainingM]).standAt([0, 2000 - remainingM]);

    expect(ride.state.hasArrived).toBe(isExpected);
  });

  it('arrives at a destination that is 45 m beside the end of the route', () => {
    const ride = createRideTo([45, 2000]);

    ride.rider.rideTo([45, 1900]).rideTo([45, 2000]);

    expect(ride.state.hasArrived).toBe(true);
  });

  it('does not arrive where the route passes its end early', () => {
    const ride = new TestRide(
      createRouteOption([
        [0, 0],
        [0, 600],
        [200, 600],
        [5, 300],
      ]),
    );

    ride.rider.rideTo([5, 300]).standAt([5, 300]).rideTo([0, 500]);

    expect(ride.state.hasArrived).toBe(false);
  });
});

describe('a route that stops 120 m short of the destination', () => {
  it('gives the distance left at its end', () => {
    const ride = createRideTo([120, 2000]);

    ride.rider.rideTo([0, 2000]);

    expect(getDestinationGapM(ride.state)).toBeCloseTo(120, 0);
  });

  it('arrives with no distance left when the rider reaches the destination itself', () => {
    const ride = createRideTo([120, 2000]);

    ride.rider.rideTo([0, 1800]).rideTo([120, 2000]);

    expect(ride.state.hasArrived).toBe(true);
    expect(getDestinationGapM(ride.state)).toBeNull();
  });
});
