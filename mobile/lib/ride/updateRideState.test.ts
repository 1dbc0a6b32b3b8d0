import { TestRide } from '@/test/testRide';

import { hasWeakSignal } from './selectors';

it.each([
  ['a duplicate', 5000],
  ['an out-of-order', 4000],
])('ignores a fix with %s timestamp', (_name, timestampMs) => {
  const ride = new TestRide();
  ride.rider.standAt([0, 100], { timestampMs: 5000 });
  const { state } = ride;

  ride.rider.standAt([300, 900], { timestampMs });

  expect(ride.state).toBe(state);
  expect(ride.updates.at(-1).events).toEqual([]);
});

it('reports a weak signal for a fix whose accuracy is worse than 50 m', () => {
  const ride = new TestRide();

  ride.rider.standAt([0, 100], { accuracyM: 51 });

  expect(hasWeakSignal(ride.state)).toBe(true);
});

it.each([
  [9000, false],
  [10_000, true],
])('after %d ms without a fix, reports a weak signal: %s', (elapsedMs, isExpected) => {
  const ride = new TestRide();
  ride.rider.standAt([0, 100]);

  ride.dispatch({ type: 'timerTicked', elapsedMs });

  expect(hasWeakSignal(ride.state)).toBe(isExpected);
});

it('clears the weak signal with the next usable fix', () => {
  const ride = new TestRide();
  ride.dispatch({ type: 'timerTicked', elapsedMs: 60_000 });

  ride.rider.standAt([0, 100]);

  expect(hasWeakSignal(ride.state)).toBe(false);
});
