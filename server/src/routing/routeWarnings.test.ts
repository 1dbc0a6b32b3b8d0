import { expect, it } from 'vitest';

import { HEIDELBERG } from '../../test/importFixtures';
import { OsmFixture } from '../../test/osmFixture';
import { CYCLE_PATH, parseOffsets, planOnlyOption, STREET } from '../../test/routingFixtures';

const TRIP = { from: [-500, 0], to: [520, 0] };
const STAIRS = { highway: 'steps' };
const FERRY = { route: 'ferry' };
const FOOTWAY = { highway: 'footway', bicycle: 'dismount' };

/** Two cycle paths, joined by a link of 20 m. */
function createLinkedTown(linkTags) {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay(parseOffsets('-500,0 0,0'), { ...CYCLE_PATH, name: 'West Path' });
  town.addWay(parseOffsets('0,0 20,0'), linkTags);
  town.addWay(parseOffsets('20,0 520,0'), { ...CYCLE_PATH, name: 'East Path' });
  return town;
}

it.each([STAIRS, FERRY, FOOTWAY])('prefers a 150 m detour to 20 m of %j', async (linkTags) => {
  const town = createLinkedTown(linkTags);
  town.addWay(parseOffsets('0,0 0,75 20,75 20,0'), STREET);

  const { routeWarnings } = await planOnlyOption(town, TRIP);

  expect(routeWarnings).toEqual([]);
});

it.each([
  ['stairs', STAIRS],
  ['ferry', FERRY],
  ['dismount', FOOTWAY],
  ['dismount', { highway: 'pedestrian' }],
])('warns of %s where %j saves 6 km', async (expectedWarning, linkTags) => {
  const town = createLinkedTown(linkTags);
  town.addWay(parseOffsets('0,0 0,3000 20,3000 20,0'), STREET);

  const { routeWarnings } = await planOnlyOption(town, TRIP);

  expect(routeWarnings).toEqual([expectedWarning]);
});

it.each([
  ['Take the stairs', STAIRS],
  ['Take the ferry (Line 9)', { ...FERRY, name: 'Line 9' }],
  ['Walk your bike', FOOTWAY],
])('says "%s", and where to ride on', async (expectedText, linkTags) => {
  const { steps } = await planOnlyOption(createLinkedTown(linkTags), TRIP);

  expect(steps.slice(1, -1).map(({ text }) => text)).toEqual([
    expectedText,
    'Ride on along East Path',
  ]);
});

it('does not take a ferry that runs along a street without a lane', async () => {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay(parseOffsets('-500,0 0,0 8000,0 8500,0'), STREET);
  town.addWay(parseOffsets('0,0 100,50 7900,50 8000,0'), FERRY);

  const { routeWarnings } = await planOnlyOption(town, { from: [-500, 0], to: [8500, 0] });

  expect(routeWarnings).toEqual([]);
});

it('rides round a bay where a ferry is shorter but much slower', async () => {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay(parseOffsets('-500,0 0,0 4000,4000 8000,0 8500,0'), STREET);
  town.addWay(parseOffsets('0,0 8000,0'), { ...FERRY, duration: '01:20' });

  const { routeWarnings } = await planOnlyOption(town, { from: [-500, 0], to: [8500, 0] });

  expect(routeWarnings).toEqual([]);
});

it('uses the tagged duration of a ferry', async () => {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay(parseOffsets('-250,0 0,0'), STREET);
  town.addWay(parseOffsets('0,0 10000,0'), { ...FERRY, duration: '00:20' });
  town.addWay(parseOffsets('10000,0 10250,0'), STREET);

  const { durationS } = await planOnlyOption(town, { from: [-250, 0], to: [10_250, 0] });

  const [ridingMinutes, waitingMinutes, crossingMinutes] = [2, 5, 20];
  expect(durationS / 60).toBeCloseTo(ridingMinutes + waitingMinutes + crossingMinutes, 0);
});

it('counts the wait for a ferry in the duration', async () => {
  const bridge = await planOnlyOption(createLinkedTown(CYCLE_PATH), TRIP);

  const ferry = await planOnlyOption(createLinkedTown(FERRY), TRIP);

  expect(ferry.durationS - bridge.durationS).toBeGreaterThanOrEqual(300);
});
