import range from 'lodash/range';
import times from 'lodash/times';

import { createNoiseSource } from '@/test/rideSimulation';
import { doubleTurnOption, TestRide } from '@/test/testRide';

import { getRemainingDurationS, getStepIndex, getUpcomingManeuver } from './selectors';

describe.each([0, null])('waiting 90 s with jitter 20 m before a turn, speedMps %s', (speedMps) => {
  function waitBeforeTurn(seed = 1) {
    const ride = new TestRide(doubleTurnOption);
    const drawNoise = createNoiseSource(seed);
    ride.rider.rideTo([0, 480]);
    times(90, () => {
      const angleRad = 100 * drawNoise();
      ride.rider.standAt([8 * Math.sin(angleRad), 480 + 8 * Math.cos(angleRad)], { speedMps });
    });
    return ride;
  }

  it('keeps that turn as the next one', () => {
    const updates = range(1, 21).flatMap((seed) => waitBeforeTurn(seed).updates);

    const shownSteps = new Set(updates.map(({ state }) => getUpcomingManeuver(state).step));
    expect([...shownSteps]).toEqual([doubleTurnOption.steps[1]]);
  });

  it('keeps the remaining time at the planned pace', () => {
    expect(getRemainingDurationS(waitBeforeTurn().state)).toBeCloseTo(1070 / 5, -1);
  });

  it('requests no route', () => {
    expect(waitBeforeTurn().getEvents('routeNeeded')).toEqual([]);
  });
});

it('does not pass a turn for one stray fix beyond it', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.rideTo([0, 470]).standAt([30, 500], { speedMps: 5 });

  expect(getStepIndex(ride.state)).toBe(0);
});

it('does not go back for a fix that lags a few metres', () => {
  const ride = new TestRide();

  ride.rider.rideTo([0, 300]).standAt([0, 292], { speedMps: 5 });

  expect(ride.state.progress.distanceM).toBeCloseTo(300, 0);
});

describe('riding backwards', () => {
  it.each([
    [45, 0],
    [51, 1],
    [250, 1],
  ])('for %d m gives %d warnings', (distanceM, expectedCount) => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 300]).rideTo([0, 300 - distanceM]);

    expect(ride.getEvents('wrongWay')).toHaveLength(expectedCount);
  });

  it('ends once the rider has turned round', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 300]).rideTo([0, 200]).rideTo([0, 225]);

    expect(ride.state.progress.isWrongWay).toBe(false);
  });

  it('is not assumed when the rider rejoins the route at an earlier point', () => {
    const ride = new TestRide();

    ride.rider.rideTo([0, 300]).rideTo([80, 300]).rideTo([80, 100]).rideTo([0, 100]);

    expect(ride.getEvents('wrongWay')).toEqual([]);
  });
});
