import { expect, it } from 'vitest';

import { getPointTexts } from './pointTexts';

const geometry = { type: 'Point', coordinates: [8.69, 49.41] };
const getTexts = (tags, category = 'rack') => getPointTexts({ tags, geometry }, category);

it.each([
  [
    'rack',
    { capacity: '12', covered: 'yes', fee: 'no' },
    'Space for 12 bikes. Covered. Free to use.',
  ],
  ['rack', { capacity: 'about 10', fee: 'yes' }, 'There is a fee.'],
  ['bikeShare', { network: 'Wheels', capacity: '1' }, 'Wheels station. Space for 1 bike.'],
  ['repair', { amenity: 'bicycle_repair_station', capacity: '2' }, 'Self-service repair stand.'],
])('gives a %s with %o the notes %o', (category, tags, expected) => {
  expect(getTexts(tags, category).notes).toBe(expected);
});

it("writes the address in its country's order", () => {
  const tags = { 'addr:street': 'Hauptstraße', 'addr:housenumber': '5' };

  expect(getTexts(tags).address).toBe('Hauptstraße 5');
});

it("shortens a name to the limit of a moderator's form", () => {
  expect(getTexts({ name: 'x'.repeat(200) }).name).toBe(`${'x'.repeat(79)}…`);
});
