import { getPositionAt } from '@/test/routeFixtures';

import { addRecentDestination } from './recentDestinations';

const bakery = { ...getPositionAt([0, 0]), label: 'Bakery' };
const station = { ...getPositionAt([0, 900]), label: 'Station' };

it('moves a repeated destination to the front', () => {
  expect(addRecentDestination([station, bakery], bakery)).toEqual([bakery, station]);
});

it('keeps two distant places with one name', () => {
  const otherBakery = { ...station, label: 'Bakery' };

  expect(addRecentDestination([bakery], otherBakery)).toEqual([otherBakery, bakery]);
});

it('drops the oldest of more than eight', () => {
  const places = [...'ABCDEFGH'].map((label) => ({ ...station, label }));

  expect(addRecentDestination(places, bakery)).toEqual([bakery, ...places.slice(0, 7)]);
});
