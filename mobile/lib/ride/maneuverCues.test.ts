import times from 'lodash/times';

import { replayFixes, simulateFixes, startRide } from '@/test/rideSimulation';
import { doubleTurnOption, TestRide } from '@/test/testRide';

/** Returns the cues after the one that the first fix causes. */
function getCues(ride) {
  return ride
    .getEvents('maneuverAhead')
    .slice(1)
    .map(({ cue }) => cue);
}

it.each([3, 5, 8])('cues a turn about 25 s and 6 s before it at %d m/s', (speedMps) => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.rideTo([0, 499], { speedMps });

  const leadTimesS = getCues(ride).map(({ distanceM }) => Math.ceil(distanceM / speedMps));
  expect(leadTimesS).toEqual([25, 6]);
});

it.each([1, 6, 11, 16, 21])(
  'with a fix every 5 s from %d m, gives the final cue at least 5 s before the turn',
  (startM) => {
    const fixes = simulateFixes(doubleTurnOption, { startM, intervalS: 5, speedMps: 5 });

    const events = replayFixes(startRide(doubleTurnOption), fixes).flatMap(({ events }) => events);

    const { cue } = events.find((event) => event.cue?.stage === 'final');
    expect(cue.distanceM).toBeGreaterThanOrEqual(25);
  },
);

it('cues the first turn with the first fix, however far it is', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.standAt([0, 0]);

  expect(ride.getEvents('maneuverAhead')).toMatchObject([{ cue: { stepIndex: 1 } }]);
});

it('gives only the final cue for a turn that closely follows another', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.rideTo([0, 500]).rideTo([50, 500]);

  expect(getCues(ride).filter(({ stepIndex }) => stepIndex === 2)).toMatchObject([
    { stage: 'final' },
  ]);
});

it('does not repeat a cue while the rider waits before the turn', () => {
  const ride = new TestRide(doubleTurnOption);
  ride.rider.rideTo([0, 480]);

  times(45, () => ride.rider.standAt([0, 472]).standAt([0, 488]));

  expect(getCues(ride)).toHaveLength(2);
});

it('does not cue the turns that were passed during a gap in the fixes', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.rideTo([0, 300]).skipFixes(60).standAt([50, 520], { speedMps: 5 });

  expect(getCues(ride)).toEqual([]);
});

it('does not cue a turn from inaccurate fixes', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.rideTo([0, 300]).rideTo([0, 500], { accuracyM: 65 });

  expect(getCues(ride)).toEqual([]);
});

it('cues a missed turn again after the rider has gone back', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.rideTo([0, 495]).rideTo([0, 400]).rideTo([0, 495]);

  expect(getCues(ride).filter(({ stage }) => stage === 'final')).toHaveLength(2);
});
