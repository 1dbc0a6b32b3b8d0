import { describe, expect, it } from 'vitest';

import { HEIDELBERG } from '../../test/importFixtures';
import { OsmFixture } from '../../test/osmFixture';
import {
  CYCLE_PATH,
  hasVertex,
  parseOffsets,
  planOnlyOption,
  planTrip,
  STREET,
} from '../../test/routingFixtures';

const TRIP = { from: [-20, 0], to: [3020, 0] };

/** A straight street of 3 km without a lane. */
function createTown(streetTags = STREET) {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay(parseOffsets('-20,0 0,0 1500,0 3000,0 3020,0'), streetTags);
  return town;
}

/** Adds a route that is 1.25 times as long, all on lanes, and one of 1.15 times, 90% on lanes. */
function createThreeCorridorTown() {
  const town = createTown();
  town.addWay(parseOffsets('0,0 1500,1125 3000,0'), CYCLE_PATH);
  town.addWay(parseOffsets('0,0 1330,-800'), CYCLE_PATH);
  town.addWay(parseOffsets('1330,-800 1670,-800'), STREET);
  town.addWay(parseOffsets('1670,-800 3000,0'), CYCLE_PATH);
  return town;
}

describe('options', () => {
  it('offers the most lanes, the best trade-off and the fastest route', async () => {
    const { options } = await planTrip(createThreeCorridorTown(), TRIP);

    expect(options).toMatchObject([
      { routingProfile: 'mostLanes', distanceM: expect.closeTo(3790, -1) },
      { routingProfile: 'balanced', distanceM: expect.closeTo(3484, -1) },
      { routingProfile: 'fastest', distanceM: expect.closeTo(3040, -1) },
    ]);
  });

  it.each([
    ['path', CYCLE_PATH],
    ['lane', { highway: 'primary', cycleway: 'lane' }],
    ['signedRoute', { ...STREET, lcn: 'yes' }],
  ])('rides a quarter farther for the lane kind %s', async (_kind, laneTags) => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 1500,1125 3000,0'), laneTags);

    const { options } = await planTrip(town, TRIP);

    expect(hasVertex(options[0], town, [1500, 1125])).toBe(true);
  });

  it('offers nothing longer than 1.3 times the shortest option', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 1500,1300 3000,0'), CYCLE_PATH);

    const { distanceM } = await planOnlyOption(town, TRIP);

    expect(distanceM).toBeCloseTo(3040, -1);
  });

  it('finds the most lanes within that limit when a longer route has more', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 1500,9000 3000,0'), CYCLE_PATH);
    town.addWay(parseOffsets('0,0 1125,-1100'), CYCLE_PATH);
    town.addWay(parseOffsets('1125,-1100 3000,0'), STREET);

    const { options } = await planTrip(town, TRIP);

    expect(hasVertex(options[0], town, [1125, -1100])).toBe(true);
  });

  it('finds lanes within that limit when a route just beyond it is all on lanes', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 1500,1470 3000,0'), CYCLE_PATH);
    town.addWay(parseOffsets('0,0 1400,-540'), CYCLE_PATH);
    town.addWay(parseOffsets('1400,-540 3000,0'), STREET);

    const { options } = await planTrip(town, TRIP);

    expect(hasVertex(options[0], town, [1400, -540])).toBe(true);
  });

  it('gives one option where two routes share over 85% of their length', async () => {
    const town = new OsmFixture(HEIDELBERG);
    town.addWay(parseOffsets('-20,0 1400,0 1700,0 3020,0'), STREET);
    town.addWay(parseOffsets('1400,0 1550,150 1700,0'), CYCLE_PATH);

    const option = await planOnlyOption(town, TRIP);

    expect(hasVertex(option, town, [1550, 150])).toBe(true);
  });

  it('gives one option for a street and the cycle path beside it', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 0,12 3000,12 3000,0'), CYCLE_PATH);

    const option = await planOnlyOption(town, TRIP);

    expect(hasVertex(option, town, [0, 12])).toBe(true);
  });

  it('prefers a side street to a slightly shorter main road', async () => {
    const town = createTown({ highway: 'primary' });
    town.addWay(parseOffsets('0,0 1500,600 3000,0'), STREET);

    const { options } = await planTrip(town, TRIP);

    expect(hasVertex(options[0], town, [1500, 600])).toBe(true);
  });

  it('does not cut a corner through a car park to save 30 m', async () => {
    const town = new OsmFixture(HEIDELBERG);
    town.addWay(parseOffsets('-500,0 -50,0 0,0 0,50 0,500'), STREET);
    town.addWay(parseOffsets('-50,0 0,50'), { highway: 'service', service: 'parking_aisle' });

    const option = await planOnlyOption(town, { from: [-500, 0], to: [0, 500] });

    expect(hasVertex(option, town, [0, 0])).toBe(true);
  });
});

describe('durations', () => {
  it('assumes 15 km/h with and without lanes', async () => {
    const { options } = await planTrip(createThreeCorridorTown(), TRIP);

    const speedsKph = options.map(({ distanceM, durationS }) =>
      Math.round((3.6 * distanceM) / durationS),
    );

    expect(speedsKph).toEqual([15, 15, 15]);
  });

  it('assumes 12 km/h on gravel', async () => {
    const town = createTown({ ...STREET, surface: 'gravel' });

    const { distanceM, durationS } = await planOnlyOption(town, TRIP);

    expect((3.6 * distanceM) / durationS).toBeCloseTo(12, 0);
  });
});

describe('re-routing', () => {
  it.each([
    ['mostLanes', 3790],
    ['balanced', 3484],
    ['fastest', 3040],
  ])('returns only the option of routingProfile %s', async (routingProfile, expectedDistanceM) => {
    const { options } = await planTrip(createThreeCorridorTown(), { ...TRIP, routingProfile });

    expect(options).toMatchObject([
      { routingProfile, distanceM: expect.closeTo(expectedDistanceM, -1) },
    ]);
  });

  it('keeps a single profile within the detour limit', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 1500,1300 3000,0'), CYCLE_PATH);

    const { distanceM } = await planOnlyOption(town, { ...TRIP, routingProfile: 'mostLanes' });

    expect(distanceM).toBeCloseTo(3040, -1);
  });

  it('starts in the direction of headingDeg', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 0,100 1500,100 1500,0'), STREET);

    const { steps } = await planOnlyOption(town, {
      ...TRIP,
      from: [100, 0],
      headingDeg: 270,
      routingProfile: 'fastest',
    });

    expect(steps[0].text).toBe('Head west');
  });

  it('turns the rider round where headingDeg leads far away', async () => {
    const trip = { ...TRIP, from: [2500, 0], headingDeg: 270, routingProfile: 'fastest' };

    const { steps } = await planOnlyOption(createTown(), trip);

    expect(steps[0].text).toBe('Head east');
  });

  it('turns the rider round where headingDeg is against a one-way street', async () => {
    const trip = { ...TRIP, from: [100, 0], headingDeg: 270, routingProfile: 'fastest' };

    const { steps } = await planOnlyOption(createTown({ ...STREET, oneway: 'yes' }), trip);

    expect(steps[0].text).toBe('Head east');
  });
});
