import { expect, it } from 'vitest';

import { formatOpeningHours } from './openingHours';

it.each([
  [undefined, ''],
  ['24/7', 'Open 24 hours'],
  ['Mo-Su,PH 00:00-24:00', 'Open 24 hours'],
  [
    'Mo - Fr 09:00-13:00,14:00-18:00;Sa,Su off;',
    'Mon–Fri 09:00–13:00, 14:00–18:00; Sat, Sun closed',
  ],
  ['We-Su 00:00-24:00; PH off', 'Wed–Sun open 24 hours; Public holidays closed'],
  ['Apr-Aug: Tu 12:00+', 'Apr–Aug: Tue 12:00 onwards'],
  ['Th "drop-off only"', 'Thu drop-off only'],
  ['Mondays and Sábado', 'Mondays and Sábado'],
])('formats %o as %o', (value, expected) => {
  expect(formatOpeningHours(value)).toBe(expected);
});
