import fc from 'fast-check';
import times from 'lodash/times';

import { createNoiseSource, replayFixes, simulateFixes, startRide } from '@/test/rideSimulation';
import { createRouteOption } from '@/test/routeFixtures';
import { TestRide } from '@/test/testRide';

import { createRideState } from './rideState';
import { getUpcomingManeuver } from './selectors';

// prettier-ignore
const shapes = {
  outAndBack: [[0, 0], [0, 500], [15, 500], [15, 0]],
  sameStreetBack: [[0, 0], [0, 500], [0, 0]],
  figureOfEight: [[0, 0], [400, 400], [400, 0], [0, 400], [0, 10]],
  loop: [[0, 0], [0, 500], [500, 500], [500, 0], [10, 0]],
  hairpins: [[0, 0], [150, 10], [0, 20], [150, 30], [0, 40], [150, 50]],
  twoLaps: [[0, 0], [0, 300], [300, 0], [0, 0], [0, 300], [300, 0], [0, 0]],
  zigzag: [[0, 0], [0, 200], [200, 200], [200, 400], [400, 400], [400, 600], [600, 600], [600, 900]],
};

/** Returns the largest difference between the progress and the true distance, arrival included. */
function measureErrorM(option, fixes) {
  const updates = replayFixes(startRide(option), fixes);
  return Math.max(
    ...updates.map(({ state }, index) => Math.abs(state.progress.distanceM - fixes[index].alongM)),
  );
}

describe.each([true, false])('with heading and speed in the fixes: %s', (hasMotion) => {
  it.each(Object.keys(shapes))('stays on its leg of %s with fixes 10 m to the right', (name) => {
    const option = createRouteOption(shapes[name]);
    const fixes = simulateFixes(option, { offsetM: 10, hasMotion });

    expect(measureErrorM(option, fixes)).toBeLessThan(40);
  });

  it.each(Object.keys(shapes))('stays on its leg of %s with a fix every 10 s', (name) => {
    const option = createRouteOption(shapes[name]);
    const fixes = simulateFixes(option, { intervalS: 10, hasMotion });

    expect(measureErrorM(option, fixes)).toBeLessThan(40);
  });

  it('finds the return leg when the ride starts on it', () => {
    const option = createRouteOption(shapes.outAndBack);
    const fixes = simulateFixes(option, { startM: 700, offsetM: 10, hasMotion }).slice(0, 6);

    const { state } = replayFixes(startRide(option), fixes).at(-1);

    expect(state.progress.distanceM).toBeCloseTo(725, -1);
  });
});

it('resumes on the leg where the ride was interrupted', () => {
  const option = createRouteOption(shapes.sameStreetBack);
  const ride = new TestRide(option);
  ride.state = createRideState({ option, destination: ride.state.destination, progressM: 650 });

  ride.rider.standAt([0, 300]);

  expect(ride.state.progress.distanceM).toBeCloseTo(700, -1);
});

it('moves to the return leg when the rider turns round early', () => {
  const ride = new TestRide(createRouteOption(shapes.outAndBack));

  ride.rider.rideTo([0, 300]).rideTo([15, 300]).rideTo([15, 200]);

  expect(ride.state.progress.distanceM).toBeCloseTo(815, -1);
  expect(ride.getEvents('wrongWay')).toEqual([]);
});

it('stays on its leg while the rider waits before a hairpin and the fixes drift', () => {
  const ride = new TestRide(createRouteOption(shapes.outAndBack));
  ride.rider.rideTo([5, 480], { headingDeg: null });

  times(30, () => ride.rider.skipFixes(4).standAt([13, 480]));

  expect(ride.state.progress.distanceM).toBeCloseTo(480, -1);
});

describe('a 2 km loop whose ends are 10 m apart', () => {
  const option = createRouteOption(shapes.loop);

  it('does not arrive while the rider waits at the destination before the ride', () => {
    const ride = new TestRide(option);
    const drawNoise = createNoiseSource(1);

    times(300, () =>
      ride.rider.standAt([10 + 8 * drawNoise(), 8 * drawNoise()], { speedMps: null }),
    );

    expect(ride.state.progress.distanceM).toBeLessThan(30);
  });

  it('does not arrive when the rider comes to the start along its last leg', () => {
    const ride = new TestRide(option);

    ride.rider.standAt([150, 0]).rideTo([0, 0]).rideTo([0, 100]);

    expect(ride.state.progress.distanceM).toBeCloseTo(100, -1);
  });
});

it('shows the next turn, and no warning, after leaving at step 2 and rejoining at step 5', () => {
  const option = createRouteOption(shapes.zigzag);
  const ride = new TestRide(option);
  ride.rider.rideTo([0, 200]).rideTo([200, 200]).rideTo([200, 300]);

  ride.rider.rideTo([500, 300]).rideTo([500, 600]);

  expect(getUpcomingManeuver(ride.state).step).toBe(option.steps[6]);
  expect(ride.state.deviation).toBeNull();
});

it('shows the next turn, and no warning, after a 60 s gap in the fixes', () => {
  const option = createRouteOption(shapes.zigzag);
  const ride = new TestRide(option);

  ride.rider.rideTo([0, 150]).skipFixes(60).standAt([200, 250]);

  expect(getUpcomingManeuver(ride.state).step).toBe(option.steps[3]);
  expect(ride.getEvents('offRoute')).toEqual([]);
});

describe('on any route, with noise', () => {
  const legArbitrary = fc.record({
    lengthM: fc.integer({ min: 15, max: 400 }),
    turnDeg: fc.integer({ min: -130, max: 130 }),
  });
  const rideArbitrary = fc
    .record({
      legs: fc.array(legArbitrary, { minLength: 3, maxLength: 10 }),
      speedMps: fc.integer({ min: 3, max: 9 }),
      intervalS: fc.constantFrom(1, 2, 5, 15),
      noiseM: fc.integer({ min: 0, max: 5 }),
      seed: fc.integer({ min: 1, max: 1_000_000 }),
      hasMotion: fc.boolean(),
    })
    .map(({ legs, ...simulation }) => ({ offsets: convertToOffsets(legs), simulation }));

  function convertToOffsets(legs) {
    const offsets = [[0, 0]];
    let headingRad = 0;
    for (const { lengthM, turnDeg } of legs) {
      const [eastM, northM] = offsets.at(-1);
      headingRad += (turnDeg * Math.PI) / 180;
      offsets.push([
        eastM + lengthM * Math.sin(headingRad),
        northM + lengthM * Math.cos(headingRad),
      ]);
    }
    return offsets;
  }

  function assertForRides(assertRide) {
    const property = fc.property(rideArbitrary, ({ offsets, simulation }) => {
      const option = createRouteOption(offsets);
      assertRide(option, simulateFixes(option, simulation));
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  }

  it('arrives once and never warns', () => {
    assertForRides((option, fixes) => {
      const events = replayFixes(startRide(option), fixes).flatMap((update) => update.events);

      const types = events.map(({ type }) => type).filter((type) => type !== 'maneuverAhead');
      expect(types).toEqual(['departed', 'arrived']);
    });
  });

  it('keeps the progress near the true distance', () => {
    assertForRides((option, fixes) => {
      expect(measureErrorM(option, fixes)).toBeLessThan(60);
    });
  });
});
