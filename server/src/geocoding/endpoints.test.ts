import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { HEIDELBERG, SYDNEY } from '../../test/importFixtures';
import { OsmFixture } from '../../test/osmFixture';
import {
  addStreet,
  createAddressTags,
  createSearchTarget,
  createSquare,
} from '../../test/searchFixtures';

const region = new OsmFixture(HEIDELBERG);
region.addNode([0, -50], { place: 'town', name: 'Westheim' });
region.addNode([8000, -50], { place: 'town', name: 'Ostheim' });
region.addNode([0, 3000], { place: 'suburb', name: 'Mühlviertel' });
for (const eastM of [0, 200, 400, 8000]) addStreet(region, [eastM, 0], 'Hauptstraße');
region.addNode([20, 10], createAddressTags('Hauptstraße', '1'));
region.addNode([60, 10], createAddressTags('Hauptstraße', '3'));
region.addNode([8020, 10], createAddressTags('Hauptstraße', '1'));
addStreet(region, [0, 2900], 'Parkstraße');
region.addNode([0, 500], {
  railway: 'station',
  name: 'Westheim Hauptbahnhof',
  'name:en': 'Central Station',
});
region.addNode([30, 520], { highway: 'bus_stop', name: 'Westheim Hauptbahnhof' });
region.addNode([50, 500], { amenity: 'cafe', name: 'Café am Hauptbahnhof' });
region.addWay(createSquare([600, 600], 100), {
  leisure: 'park',
  name: 'Rosengarten',
  alt_name: 'Liebeswiese',
});
region.addWay(createSquare([900, 600], 100), { amenity: 'school', name: 'Goethe-Schule' });
region.addNode([0, 1500], { railway: 'station', name: 'Lindenhof' });
addStreet(region, [0, 1000], 'Lindenhof');
region.addNode([3000, 0], { shop: 'supermarket', name: 'Frischmarkt' });
region.addNode([100, 20], { shop: 'supermarket', name: 'Frischmarkt City' });
addStreet(region, [0, -600], 'Ringstraße');
addStreet(region, [8000, -600], 'Ringstraße');
for (let number = 1; number <= 200; number++) {
  region.addNode([number, -610], createAddressTags('Ringstraße', String(number)));
}
for (let index = 0; index < 25; index++) {
  region.addNode([2000, 100 * index], { amenity: 'cafe', name: 'Park' });
  region.addNode([2500, 100 * index], { tourism: 'museum', name: `Galerie ${index}` });
}
region.addNode([7000, 900], { amenity: 'cafe', name: 'Galerie' });
region.addNode([5000, 1900], { tourism: 'museum', name: 'La Gondola' });
for (let index = 0; index < 700; index++) {
  region.addNode([100 * index, -5000], { shop: 'bakery', name: 'Kornblume' });
}

let target;
beforeAll(async () => {
  target = await createSearchTarget([region]);
  return target.drop;
});

describe('GET /geocode', () => {
  it.each([
    ['ostheim', 'Ostheim', 'town'],
    ['ostheim, bayern', 'Ostheim', 'town'],
    ['muhlviertel', 'Mühlviertel', 'district'],
    ['parkstr', 'Parkstraße', 'street'],
    ['hauptbahnhof', 'Westheim Hauptbahnhof', 'station'],
    ['westheim hbf', 'Westheim Hauptbahnhof', 'station'],
    ['central station', 'Westheim Hauptbahnhof', 'station'],
    ['lindenhof bahnhof', 'Lindenhof', 'station'],
    ['rosengarten', 'Rosengarten', 'park'],
    ['liebeswiese', 'Rosengarten', 'park'],
    ['goethe', 'Goethe-Schule', 'school'],
    ['kornblume', 'Kornblume', 'shop'],
  ])('answers "%s" with %s, a %s', async (query, label, resultType) => {
    const [result] = await target.findResults(query);

    expect(result).toMatchObject({ label, resultType });
  });

  it.each([
    [0, ['Westheim', 'Ostheim']],
    [5000, ['Ostheim', 'Westheim']],
  ])('lists a street once a town, nearest first from %i m east', async (eastM, expectedTowns) => {
    const results = await target.findResults('Hauptstraße', region.getPosition([eastM, 0]));

    expect(results.map((result) => result.secondaryLabel)).toEqual(expectedTowns);
  });

  it('lists a nearer street before a larger one of the same name', async () => {
    const [result] = await target.findResults('Ringstraße', region.getPosition([4500, 0]));

    expect(result.secondaryLabel).toBe('Ostheim');
  });

  it('lists the larger of two streets first without a position', async () => {
    const [result] = await target.findResults('Ringstraße');

    expect(result.secondaryLabel).toBe('Westheim');
  });

  it('lists a nearby branch before a distant one with a shorter name', async () => {
    const labels = await target.findLabels('frischmarkt', HEIDELBERG);

    expect(labels).toEqual(['Frischmarkt City', 'Frischmarkt']);
  });

  it('names the nearest street of a shop that has no address', async () => {
    const [result] = await target.findResults('Frischmarkt City');

    expect(result.secondaryLabel).toBe('Hauptstraße, Westheim');
  });

  it('finds the nearest of more places than one scan reads', async () => {
    const position = region.getPosition([69_000, -5000]);

    const [result] = await target.findResults('korn', position);

    expect(result.lng).toBeCloseTo(position.lng, 5);
  });

  it('prefers the typed town to the nearer one', async () => {
    const [result] = await target.findResults('Hauptstraße 1 Ostheim', HEIDELBERG);

    expect(result).toMatchObject({ label: 'Hauptstraße 1', secondaryLabel: 'Ostheim' });
  });

  it('prefers the street of the typed town to the house number in another town', async () => {
    const [result] = await target.findResults('Hauptstraße 3 Ostheim', HEIDELBERG);

    expect(result).toMatchObject({ label: 'Hauptstraße', secondaryLabel: 'Ostheim' });
  });

  it('names the district and the town in secondaryLabel', async () => {
    const [result] = await target.findResults('Parkstraße');

    expect(result.secondaryLabel).toBe('Mühlviertel, Westheim');
  });

  it('keeps a longer name listed among many exact matches', async () => {
    expect(await target.findLabels('Park')).toContain('Parkstraße');
  });

  it('keeps an exact match listed among many better-known longer names', async () => {
    expect(await target.findLabels('Galerie', HEIDELBERG)).toContain('Galerie');
  });

  it('keeps a name listed at the first letter after its article', async () => {
    expect(await target.findLabels('La G', HEIDELBERG)).toContain('La Gondola');
  });

  it('lists a station and its bus stop once', async () => {
    const labels = await target.findLabels('Hauptbahnhof');

    expect(labels).toEqual(['Westheim Hauptbahnhof', 'Café am Hauptbahnhof']);
  });

  it.each(['Fliederweg Ostheim', 'Ostheim Fliederweg 4'])(
    'does not answer the unknown street "%s" with the centre of its town',
    async (query) => {
      expect(await target.findLabels(query)).toEqual([]);
    },
  );

  it.each([
    '',
    'H',
    ' H ',
    '?!.,',
    '%_',
    "':* & !(\\",
    '\0\0',
    '🚲🚲',
    'zzzz qqqq',
    '9'.repeat(200),
  ])('returns an empty list for %j', async (query) => {
    expect(await target.findResults(query)).toEqual([]);
  });

  it('answers any text with status 200', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const response = await target.client.get(`/geocode?q=${encodeURIComponent(text)}`);

      expect(response.statusCode).toBe(200);
    });

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('reads operators of SQL and of text search as separators', async () => {
    expect(await target.findLabels("Rosengarten'); -- & | !\0")).toEqual(['Rosengarten']);
  });

  it.each([
    ['10,000 characters', `q=${'a'.repeat(10_000)}`],
    ['no q', 'lat=49&lng=8'],
    ['lat without lng', 'q=park&lat=49'],
    ['a latitude of 91', 'q=park&lat=91&lng=8'],
  ])('refuses %s', async (_description, parameters) => {
    const response = await target.client.get(`/geocode?${parameters}`);

    expect(response.statusCode).toBe(400);
  });

  it.each([SYDNEY, { lat: 90, lng: 180 }])('finds a place from %j', async (position) => {
    expect(await target.findLabels('Rosengarten', position)).toEqual(['Rosengarten']);
  });
});

describe('GET /reverse', () => {
  it('returns the nearest address', async () => {
    expect(await target.findAddress(region.getPosition([45, 0]))).toBe('Hauptstraße 3, Westheim');
  });

  it('returns the nearest street when no address is near', async () => {
    expect(await target.findAddress(region.getPosition([500, 90]))).toBe('Hauptstraße, Westheim');
  });

  it('returns null when no street is near', async () => {
    expect(await target.findAddress(region.getPosition([4000, 0]))).toBeNull();
  });

  it('returns null at the pole', async () => {
    expect(await target.findAddress({ lat: 90, lng: 0 })).toBeNull();
  });

  it('refuses an empty longitude', async () => {
    expect((await target.client.get('/reverse?lat=49&lng=')).statusCode).toBe(400);
  });
});
