import times from 'lodash/times';

import { createRouteOption } from '@/test/routeFixtures';
import { TestRide } from '@/test/testRide';

import { getDistanceToStartM } from './selectors';

describe('off route', () => {
  it('warns at the first fix more than 50 m from the route', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 100]).standAt([51, 100]);

    expect(ride.updates.at(-1).events).toEqual([{ type: 'offRoute' }]);
  });

  it('does not warn at 49 m', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 100]).standAt([49, 100]);

    expect(ride.state.deviation).toBeNull();
  });

  it.each([
    [36, true],
    [34, false],
  ])('after a return to %d m, keeps the warning: %s', (offsetM, isExpected) => {
    const ride = new TestRide();

    ride.rider.rideTo([80, 100]).standAt([offsetM, 100]);

    expect(ride.state.deviation !== null).toBe(isExpected);
  });

  it('warns once while fixes alternate between 45 m and 60 m for a minute', () => {
    const ride = new TestRide();

    times(30, () => ride.rider.standAt([45, 100]).standAt([60, 100]));

    expect(ride.getEvents('offRoute')).toHaveLength(1);
  });

  it('warns again for a second departure', () => {
    const ride = new TestRide();

    ride.rider.rideTo([60, 100]).rideTo([0, 200]).rideTo([60, 300]);

    expect(ride.getEvents('offRoute')).toHaveLength(2);
  });

  it('gives the distance to the start to a rider who has not been on the route', () => {
    const ride = new TestRide();

    ride.rider.standAt([300, 400]);

    expect(getDistanceToStartM(ride.state)).toBeCloseTo(500, 0);
  });

  it('gives no distance to the start to a rider who has left the route', () => {
    const ride = new TestRide();

    ride.rider.rideTo([300, 400]);

    expect(getDistanceToStartM(ride.state)).toBeNull();
  });
});

describe('accuracy', () => {
  it.each([
    [120, 90, 0],
    [145, 90, 1],
    [60, 50, 1],
    [60, null, 1],
  ])('%d m off with accuracyM %s gives %d warnings', (offsetM, accuracyM, expectedCount) => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 100]).standAt([offsetM, 100], { accuracyM });

    expect(ride.getEvents('offRoute')).toHaveLength(expectedCount);
  });

  it('does not clear the warning with an inaccurate fix on the route', () => {
    const ride = new TestRide();

    ride.rider.rideTo([80, 100]).standAt([0, 100], { accuracyM: 51 });

    expect(ride.state.deviation).not.toBeNull();
  });

  it('does not arrive with an inaccurate fix', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 1900]).rideTo([0, 2000], { accuracyM: 65 });

    expect(ride.state.hasArrived).toBe(false);
  });

  it('advances as far as inaccurate fixes prove', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 100]).rideTo([0, 500], { accuracyM: 65 });

    expect(ride.state.progress.distanceM).toBeCloseTo(435, 0);
  });

  it('does not advance to a later leg while an inaccurate fix also fits the current one', () => {
    // prettier-ignore
    const ride = new TestRide(createRouteOption([[0, 0], [0, 300], [80, 300], [80, 0]]));

    ride.rider.rideTo([0, 200]).skipFixes(30).standAt([80, 200], { accuracyM: 100 });

    expect(ride.state.progress.distanceM).toBeCloseTo(200, 0);
  });

  it('does not advance to an inaccurate fix that is out of reach', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 100]).standAt([0, 900], { accuracyM: 65 });

    expect(ride.state.progress.distanceM).toBeCloseTo(100, 0);
  });
});
