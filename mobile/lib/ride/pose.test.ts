import { computeDistanceM } from '@pedalane/core';

import { getPositionAt } from '@/test/routeFixtures';
import { doubleTurnOption, TestRide } from '@/test/testRide';

it('points along the route', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.rideTo([0, 500]).rideTo([25, 500], { headingDeg: 110 });

  expect(ride.state.pose.headingDeg).toBeCloseTo(90, 0);
});

it.each([90, null])(
  'points in the direction of travel off the route, headingDeg %s',
  (headingDeg) => {
    const ride = new TestRide();

    ride.rider.rideTo([200, 0], { headingDeg });

    expect(ride.state.pose.headingDeg).toBeCloseTo(90, 0);
  },
);

it.each([0, 100])('holds the heading at a standstill %d m from the route', (eastM) => {
  const ride = new TestRide();
  ride.rider.rideTo([eastM, 100]);
  const { headingDeg } = ride.state.pose;

  ride.rider.standAt([eastM + 5, 96], { speedMps: 0.4, headingDeg: 200 });

  expect(ride.state.pose.headingDeg).toBe(headingDeg);
});

it('holds the heading at a stop whose fixes have a heading but no speed', () => {
  const ride = new TestRide();

  ride.rider.rideTo([200, 0]).standAt([200, 0], { speedMps: null, headingDeg: 200 });

  expect(ride.state.pose.headingDeg).toBeCloseTo(90, 0);
});

it.each([
  [10, 0],
  [40, 40],
])('draws a fix %d m from the route at %d m from it', (eastM, expectedEastM) => {
  const ride = new TestRide();

  ride.rider.standAt([eastM, 100]);

  const expectedPosition = getPositionAt([expectedEastM, 100]);
  expect(computeDistanceM(ride.state.pose.position, expectedPosition)).toBeLessThan(1);
});
