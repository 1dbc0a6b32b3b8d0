import { describe, expect, it, vi } from 'vitest';

import { insertTestPoint } from '../../../test/contributionFixtures';
import { pollTestFeeds, startFeedServer } from '../../../test/feedServer';
import { createImportTarget, HEIDELBERG } from '../../../test/importFixtures';
import { OsmFixture } from '../../../test/osmFixture';
import { listPoints, moderatePoints } from '../../../test/pointFixtures';

// The routing graph takes most of an import's time, and no point depends on it.
vi.mock('../routing-graph/buildRoutingGraph', () => ({ buildRoutingGraph: async () => {} }));

const RACK = { amenity: 'bicycle_parking' };
const SHOP = { shop: 'bicycle', name: 'Wheels' };
const STATION = { amenity: 'bicycle_rental', ref: '7', name: 'Marktplatz', opening_hours: '24/7' };
const SQUARE = [
  [0, 20],
  [20, 20],
  [20, 40],
  [0, 40],
  [0, 20],
];

function createStreet(...nodeTags) {
  const fixture = new OsmFixture(HEIDELBERG);
  fixture.addWay(
    [
      [0, 0],
      [800, 0],
    ],
    { highway: 'residential', name: 'Mill Street' },
  );
  nodeTags.forEach((tags, index) => fixture.addNode([index * 100, 10], tags));
  return fixture;
}

async function createImporter() {
  const { database, importFixture } = await createImportTarget();
  async function importPoints(fixture) {
    await importFixture('town', fixture);
    return listPoints(database);
  }
  return { database, importPoints };
}

describe('a first import', () => {
  it('loads all six categories', async () => {
    const { importPoints } = await createImporter();
    const workshop = { 'service:bicycle:repair': 'yes' };
    const store = { 'service:bicycle:retail': 'yes' };
    const pump = { amenity: 'fuel', compressed_air: 'yes' };

    const points = await importPoints(
      createStreet(STATION, { ...RACK, supervised: 'yes' }, RACK, workshop, store, pump),
    );

    expect(new Set(points.map(({ category }) => category)).size).toBe(6);
  });

  it('gives a point without an address the nearest street', async () => {
    const { importPoints } = await createImporter();

    expect(await importPoints(createStreet(RACK))).toMatchObject([
      { name: '', address: 'Mill Street' },
    ]);
  });

  it('loads a way and a multipolygon as one point each', async () => {
    const { importPoints } = await createImporter();
    const fixture = createStreet();
    fixture.addWay(SQUARE, RACK);
    const outerWay = { type: 'way', id: fixture.addWay(SQUARE, {}), role: 'outer' };
    fixture.addRelation([outerWay], { type: 'multipolygon', ...SHOP });
    const lat = expect.closeTo(fixture.getPosition([10, 30]).lat, 5);

    const points = await importPoints(fixture);

    expect(points).toMatchObject([
      { category: 'rack', lat },
      { category: 'store', lat },
    ]);
  });
});

describe('a later import', () => {
  it('keeps the id of a point whose tags changed', async () => {
    const { importPoints } = await createImporter();
    const [{ id }] = await importPoints(createStreet(RACK));

    const points = await importPoints(createStreet({ ...RACK, supervised: 'yes', name: 'Depot' }));

    expect(points).toMatchObject([{ id, category: 'guardedParking', name: 'Depot' }]);
  });

  it('keeps the store unchanged when a shop starts to repair', async () => {
    const { importPoints } = await createImporter();
    const [store] = await importPoints(createStreet(SHOP));

    const points = await importPoints(createStreet({ ...SHOP, 'service:bicycle:repair': 'yes' }));

    expect(points).toHaveLength(2);
    expect(points).toContainEqual(store);
  });

  it.each([{ name: 'Edited', category: 'repair' }, { status: 'retired' }])(
    "keeps a moderator's change %o",
    async (change) => {
      const { database, importPoints } = await createImporter();
      await importPoints(createStreet(RACK));
      await moderatePoints(database, change);

      expect(await importPoints(createStreet({ ...RACK, name: 'Depot' }))).toMatchObject([change]);
    },
  );

  it('retires an imported point that has gone, but no contributed point', async () => {
    const { database, importPoints } = await createImporter();
    await importPoints(createStreet(RACK));
    await insertTestPoint(database, { source: 'contribution' });

    expect(await importPoints(createStreet())).toMatchObject([
      { source: 'import', status: 'retired' },
      { source: 'contribution', status: 'active' },
    ]);
  });

  it('revives a point that had gone and has returned', async () => {
    const { importPoints } = await createImporter();
    const [{ id }] = await importPoints(createStreet(RACK));
    await importPoints(createStreet());

    expect(await importPoints(createStreet(RACK))).toMatchObject([{ id, status: 'active' }]);
  });
});

describe('a station that a feed added first', () => {
  async function importAfterFeed() {
    const { database, importPoints } = await createImporter();
    await pollTestFeeds(database, [await startFeedServer()]);
    return { importPoints, points: await importPoints(createStreet(STATION)) };
  }

  it("is one point with the feed's name and OSM's hours", async () => {
    const { points } = await importAfterFeed();

    expect(points).toMatchObject([{ name: 'Market Square', hours: 'Open 24 hours' }]);
  });

  it('stays active when it leaves the extract', async () => {
    const { importPoints } = await importAfterFeed();

    expect(await importPoints(createStreet())).toMatchObject([{ status: 'active' }]);
  });
});
