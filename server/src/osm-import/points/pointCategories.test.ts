import { expect, it } from 'vitest';

import { getPointCategories } from './pointCategories';

it.each([
  [{ amenity: 'bicycle_rental', network: 'Wheels' }, ['bikeShare']],
  [{ amenity: 'bicycle_rental', bicycle_rental: 'docking_station' }, ['bikeShare']],
  [{ amenity: 'bicycle_rental', name: 'Bike Tours' }, []],
  [{ amenity: 'bicycle_parking', supervised: 'yes' }, ['guardedParking']],
  [{ amenity: 'bicycle_parking', bicycle_parking: 'lockers' }, ['guardedParking']],
  [{ amenity: 'bicycle_parking', covered: 'yes', fee: 'yes' }, ['rack']],
  [{ amenity: 'bicycle_parking', access: 'private' }, []],
  [{ amenity: 'bicycle_parking', access: 'no' }, []],
  [{ amenity: 'bicycle_repair_station' }, ['repair']],
  [{ shop: 'bicycle', 'service:bicycle:repair': 'yes' }, ['repair', 'store']],
  [{ shop: 'bicycle', 'service:bicycle:repair': 'no' }, ['store']],
  [{ shop: 'sports', 'service:bicycle:retail': 'yes' }, ['store']],
  [{ amenity: 'compressed_air' }, ['fuelAir']],
  [{ amenity: 'fuel', compressed_air: 'yes' }, ['fuelAir']],
  [{ amenity: 'fuel', 'service:bicycle:pump': 'yes' }, ['fuelAir']],
  [{ amenity: 'fuel' }, []],
])('gives %o the categories %o', (tags, expected) => {
  expect(getPointCategories(tags)).toEqual(expected);
});
