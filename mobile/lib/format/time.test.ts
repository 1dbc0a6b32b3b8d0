import { formatDurationLabel } from './time';

it.each([
  [10, '1 min'],
  [1490, '25 min'],
  [3590, '1 h'],
  [4500, '1 h 15 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDurationLabel(durationS)).toBe(expected);
});
