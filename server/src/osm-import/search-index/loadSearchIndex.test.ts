import { computeDistanceM } from '@pedalane/core';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { HEIDELBERG } from '../../../test/importFixtures';
import { OsmFixture } from '../../../test/osmFixture';
import {
  addStreet,
  createAddressTags,
  createSearchTarget,
  createSquare,
} from '../../../test/searchFixtures';

describe('addresses', () => {
  const town = new OsmFixture(HEIDELBERG);
  const streetId = addStreet(town, [0, 0], 'Lindenweg');
  town.addWay(createSquare([0, 300], 20), {
    building: 'yes',
    ...createAddressTags('Lindenweg', '2'),
  });
  town.addNode([2, 302], {
    shop: 'bakery',
    name: 'Kornblume',
    ...createAddressTags('Lindenweg', '2'),
  });
  town.addRelation(
    [{ type: 'way', id: town.addWay(createSquare([0, 600], 20), {}), role: 'outer' }],
    {
      type: 'multipolygon',
      ...createAddressTags('Lindenweg', '4'),
    },
  );
  town.addRelation(
    [
      { type: 'way', id: streetId, role: 'street' },
      { type: 'node', id: town.addNode([0, 900], { 'addr:housenumber': '6' }), role: 'house' },
    ],
    { type: 'associatedStreet' },
  );
  town.addNode([0, 1200], { 'addr:place': 'Kohlhof', 'addr:housenumber': '8' });
  town.addNode([0, 1500], createAddressTags('Lindenweg', '19'));
  town.addNode([400, 1500], createAddressTags('Lindenweg', '11'));
  town.addWay(
    [
      [0, 1500],
      [400, 1500],
    ],
    { 'addr:interpolation': 'odd' },
  );
  town.addNode([0, 1800], { ...createAddressTags('Lindenweg', '30'), 'addr:postcode': '69115' });
  town.addNode([0, 3800], { ...createAddressTags('Lindenweg', '30'), 'addr:postcode': '69121' });

  const tokyo = new OsmFixture({ lat: 35.68, lng: 139.77 }, 1000);
  tokyo.addNode([900, 0], { place: 'city', name: '千代田区', wikidata: 'Q214051' });
  tokyo.addNode([90, 0], { railway: 'station', name: '東京', wikidata: 'Q283196' });
  for (const [northM, block, house] of [
    [0, '9', '1'],
    [300, '1', '9'],
  ]) {
    tokyo.addNode([0, northM], {
      'addr:quarter': '丸の内',
      'addr:neighbourhood': '一丁目',
      'addr:block_number': block,
      'addr:housenumber': house,
    });
  }

  let target;
  beforeAll(async () => {
    target = await createSearchTarget([town, tokyo]);
    return target.drop;
  });

  it.each([
    ['on a building', 'Lindenweg 2', [0, 300]],
    ['on a multipolygon', 'Lindenweg 4', [0, 600]],
    ['in an associatedStreet relation', 'Lindenweg 6', [0, 900]],
    ['with addr:place', 'Kohlhof 8', [0, 1200]],
    ['on an interpolation way', 'Lindenweg 13', [300, 1500]],
    ['by its postcode', 'Lindenweg 30 69115', [0, 1800]],
    ['by another postcode', 'Lindenweg 30 69121', [0, 3800]],
  ])('locates an address %s', async (_description, query, offset) => {
    const [result] = await target.findResults(query);

    expect(computeDistanceM(result, town.getPosition(offset))).toBeLessThan(5);
  });

  it('lists the address of a building and of its shop once', async () => {
    expect(await target.findLabels('Lindenweg 2')).toEqual(['Lindenweg 2', 'Lindenweg']);
  });

  it.each([
    ['丸の内1-9-1', '丸の内一丁目9-1'],
    ['丸の内1-1-9', '丸の内一丁目1-9'],
    ['東京都千代田区丸の内1-9-1', '丸の内一丁目9-1'],
    ['東京都千代田区丸の内一丁目9番1号', '丸の内一丁目9-1'],
  ])('finds the Japanese block address %s', async (query, expectedLabel) => {
    const [label] = await target.findLabels(query);

    expect(label).toBe(expectedLabel);
  });
});

describe('towns', () => {
  const region = new OsmFixture(HEIDELBERG);
  const addBoundary = (center, sideM, name) => {
    const outer = {
      type: 'way',
      id: region.addWay(createSquare(center, sideM), {}),
      role: 'outer',
    };
    region.addRelation([outer], {
      type: 'boundary',
      boundary: 'administrative',
      admin_level: '8',
      name,
    });
  };
  const addHouse = (offset, street, city) =>
    region.addNode(offset, { ...createAddressTags(street, String(offset[1])), 'addr:city': city });

  region.addNode([0, 0], { place: 'town', name: 'Neustadt' });
  addBoundary([0, 0], 6000, 'Neustadt');
  region.addNode([3200, 0], { place: 'town', name: 'Ostheim' });
  addStreet(region, [2600, 0], 'Grenzweg');
  addBoundary([5000, 0], 600, 'Bezirk Mitte');
  addStreet(region, [4900, 0], 'Marktgasse');
  addStreet(region, [9000, 0], 'Feldweg');
  addHouse([9100, 10], 'Feldweg', 'Fernau K');
  addHouse([9100, 12], 'Feldweg', 'Fernau SV');
  addHouse([9100, 14], 'Feld Weg', 'Frenau');
  region.addNode([90_000, 0], { place: 'town', name: 'Neustadt' });
  addStreet(region, [0, 100], 'Schulstraße');
  addStreet(region, [90_000, 100], 'Schulstraße');

  let target;
  beforeAll(async () => {
    target = await createSearchTarget([region]);
    return target.drop;
  });

  it.each([
    ['prefers a boundary to a nearer town centre', 'Grenzweg', ['Neustadt']],
    ['ignores a boundary that no town is named after', 'Marktgasse', ['Ostheim']],
    ['merges the spellings of addr:city and addr:street', 'Feldweg', ['Fernau']],
    ['keeps apart distant towns of one name', 'Schulstraße', ['Neustadt', 'Neustadt']],
  ])('%s', async (_description, street, expectedTowns) => {
    const results = await target.findResults(street);

    expect(results.map((result) => result.secondaryLabel)).toEqual(expectedTowns);
  });
});

describe('a second import', () => {
  function createTown(street) {
    const town = new OsmFixture(HEIDELBERG);
    addStreet(town, [0, 0], street);
    town.addNode([20, 10], { shop: 'bicycle', name: 'Speiche', ...createAddressTags(street, '1') });
    return town;
  }

  async function readRowVersions(target) {
    await target.findResults('Speiche');
    const { rows } = await sql`
      select xmin::text from search_places union all select xmin::text from search_addresses
      union all select xmin::text from street_segments
    `.execute(target.database);
    return rows;
  }

  it('rewrites no row for the same data', async () => {
    const target = await createSearchTarget([createTown('Lindenweg')]);
    onTestFinished(target.drop);
    const rowVersions = await readRowVersions(target);

    await target.importFixtures([createTown('Lindenweg')]);

    expect(await readRowVersions(target)).toEqual(rowVersions);
  });

  it('replaces a renamed street', async () => {
    const target = await createSearchTarget([createTown('Lindenweg')]);
    onTestFinished(target.drop);

    await target.importFixtures([createTown('Ahornallee')]);

    expect(await target.findLabels('Lindenweg 1')).toEqual([]);
    expect(await target.findLabels('Ahornallee 1')).toContain('Ahornallee 1');
  });
});
