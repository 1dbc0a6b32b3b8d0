import { expect, it } from 'vitest';

import { getDefaultRegionName } from './regionName';

it.each([
  ['st.louis.osm.pbf', 'st.louis'],
  ['town.osm.pbf.1', 'town'],
  ['town.osm (1).pbf', 'town'],
  ['town.osm(1).pbf', 'town'],
  ['map', 'map'],
])('names the region of %s "%s"', (fileName, expectedName) => {
  expect(getDefaultRegionName(`/downloads/${fileName}`)).toBe(expectedName);
});
