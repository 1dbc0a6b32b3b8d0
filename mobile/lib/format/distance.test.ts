import { formatDistanceLabel } from './distance';

it.each([
  [184, 'km', '180 m'],
  [996, 'km', '1.0 km'],
  [7060, 'km', '7.1 km'],
  [123_400, 'km', '123 km'],
  [100, 'mi', '330 ft'],
  [1609.34, 'mi', '1.0 mi'],
])('formats %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatDistanceLabel(distanceM, units)).toBe(expected);
});

it('rounds a short distance to shortStep', () => {
  expect(formatDistanceLabel(4.2, 'km', 1)).toBe('4 m');
});
