import { describe, expect, it } from 'vitest';

import { createImportTarget, HEIDELBERG } from '../../test/importFixtures';
import { OsmFixture } from '../../test/osmFixture';
import {
  hasVertex,
  parseOffsets,
  planOnlyOption,
  planTrip,
  STREET,
} from '../../test/routingFixtures';

/** Two streets along the south and east sides of a 3 km square. */
function createTown() {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay(parseOffsets('0,0 1000,0 2000,0 3000,0'), STREET);
  town.addWay(parseOffsets('3000,0 3000,1500 3000,3000'), STREET);
  return town;
}

describe('endpoints', () => {
  it('starts on a street 480 m from the origin', async () => {
    const town = createTown();

    const option = await planOnlyOption(town, { from: [500, 480], to: [3000, 3000] });

    expect(hasVertex(option, town, [500, 0])).toBe(true);
  });

  it.each([30, 300])(
    'starts on the street %i m from an origin beside an isolated way',
    async (northM) => {
      const town = createTown();
      town.addWay(parseOffsets(`450,${northM} 550,${northM}`), { highway: 'service' });

      const option = await planOnlyOption(town, { from: [500, northM], to: [3000, 3000] });

      expect(hasVertex(option, town, [500, 0])).toBe(true);
    },
  );

  it('ends on the street near a destination beside an isolated way', async () => {
    const town = createTown();
    town.addWay(parseOffsets('450,30 550,30'), { highway: 'service' });

    const option = await planOnlyOption(town, { from: [3000, 3000], to: [500, 35] });

    expect(hasVertex(option, town, [500, 0])).toBe(true);
  });

  it('keeps the destination when it moves an origin beside an isolated way', async () => {
    const town = createTown();
    town.addWay(parseOffsets('450,30 550,30'), { highway: 'service' });
    town.addWay(parseOffsets('3000,1500 2000,200'), STREET);

    const option = await planOnlyOption(town, { from: [500, 30], to: [2000, 200] });

    expect(hasVertex(option, town, [2000, 200])).toBe(true);
  });

  it('does not start on the stairs beside the origin', async () => {
    const town = createTown();
    town.addWay(parseOffsets('1000,0 1000,40'), { highway: 'steps' });

    const { routeWarnings } = await planOnlyOption(town, { from: [1002, 30], to: [3000, 3000] });

    expect(routeWarnings).toEqual([]);
  });

  it('plans a trip between two villages that one road joins', async () => {
    const region = new OsmFixture(HEIDELBERG);
    const westVillage = ['0,0 -200,0', '-200,0 -200,200', '-200,200 0,0'];
    const road = ['0,0 500,0', '500,0 1000,0', '1000,0 1500,0'];
    const eastVillage = ['1500,0 1700,0', '1700,0 1700,200', '1700,200 1500,0'];
    for (const way of [...westVillage, ...road, ...eastVillage])
      region.addWay(parseOffsets(way), STREET);

    const { distanceM } = await planOnlyOption(region, { from: [-200, 50], to: [1700, 50] });

    expect(distanceM).toBeCloseTo(2000, -1);
  });

  it('plans a trip of 30 m along one street', async () => {
    const { distanceM } = await planOnlyOption(createTown(), { from: [100, 0], to: [130, 0] });

    expect(distanceM).toBeCloseTo(30, -1);
  });
});

describe('no route', () => {
  it.each([
    ['originFarFromNetwork', { from: [1000, 520], to: [0, 0] }],
    ['destinationFarFromNetwork', { from: [0, 0], to: [1000, 520] }],
    ['originOutsideCoverage', { from: [-18_000, 0], to: [0, 0] }],
    ['destinationOutsideCoverage', { from: [0, 0], to: [100_000, 0] }],
  ])('gives the reason %s', async (noRouteReason, trip) => {
    const { database, importFixture } = await createImportTarget();
    await importFixture('town', createTown());

    const response = await planTrip(createTown(), trip, { database });

    expect(response).toEqual({ options: [], noRouteReason });
  });

  it.each([
    ['equal', { from: [500, 0], to: [500, 0] }],
    ['on opposite sides of a street', { from: [500, 15], to: [500, -15] }],
  ])('gives the reason sameOriginAndDestination for endpoints that are %s', async (_case, trip) => {
    const response = await planTrip(createTown(), trip);

    expect(response).toEqual({ options: [], noRouteReason: 'sameOriginAndDestination' });
  });

  it('gives the reason notConnected where the only ferry takes no bicycles', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 0,2000'), { route: 'ferry', bicycle: 'no' });
    town.addWay(parseOffsets('0,2000 500,2000'), STREET);

    const response = await planTrip(town, { from: [1000, 0], to: [500, 2000] });

    expect(response).toEqual({ options: [], noRouteReason: 'notConnected' });
  });

  it('gives the reason notConnected for the opposite bank of a river', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,-200 3000,-200'), STREET);

    const response = await planTrip(town, { from: [1000, 0], to: [1100, -200] });

    expect(response).toEqual({ options: [], noRouteReason: 'notConnected' });
  });
});
