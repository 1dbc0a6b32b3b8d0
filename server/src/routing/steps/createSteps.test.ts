import { decodePolyline, measureLine } from '@pedalane/core';
import { describe, expect, it } from 'vitest';

import { HEIDELBERG } from '../../../test/importFixtures';
import { OsmFixture } from '../../../test/osmFixture';
import { CYCLE_PATH, parseOffsets, planOnlyOption, STREET } from '../../../test/routingFixtures';

const OXFORD = { lat: 51.76, lng: -1.26 };
const ORIGIN = [0, -300];

/** South Street runs north from the origin to a junction at 0,0. */
function createTown() {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay([ORIGIN, [0, 0]], { ...STREET, name: 'South Street' });
  return town;
}

/** Returns the steps between departure and arrival. */
async function planTurns(town, destination) {
  const { steps } = await planOnlyOption(town, { from: ORIGIN, to: destination });
  return steps.slice(1, -1);
}

describe('a route with one turn', () => {
  function planRoute() {
    const town = createTown();
    town.addWay(parseOffsets('-200,0 0,0 200,0'), { ...STREET, name: 'High Street' });
    return planOnlyOption(town, { from: ORIGIN, to: [-200, 0] });
  }

  it('has the steps depart, turn and arrive', async () => {
    const { steps } = await planRoute();

    expect(steps).toMatchObject([
      { maneuverType: 'depart', text: 'Head north on South Street' },
      { maneuverType: 'left', text: 'Turn left onto High Street', ...HEIDELBERG },
      { maneuverType: 'arrive', text: 'Arrive at your destination' },
    ]);
  });

  it('measures startDistanceM along the returned polyline', async () => {
    const { steps, polyline } = await planRoute();

    const { edges, lengthM } = measureLine(decodePolyline(polyline));
    expect(steps.map((step) => step.startDistanceM)).toEqual(
      [0, edges[1].startDistanceM, lengthM].map(Math.round),
    );
  });
});

describe('turns', () => {
  it.each([
    ['Keep right', 'slightRight', [60, 200]],
    ['Bear left', 'slightLeft', [-200, 200]],
    ['Turn right', 'right', [200, 0]],
    ['Turn sharp left', 'sharpLeft', [-140, -200]],
  ])('says "%s"', async (phrase, maneuverType, destination) => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 0,300'), { ...STREET, name: 'South Street' });
    town.addWay([[0, 0], destination], { ...STREET, name: 'Mill Lane' });

    const turns = await planTurns(town, destination);

    expect(turns).toMatchObject([{ text: `${phrase} onto Mill Lane`, maneuverType }]);
  });

  it('says where a street turns at a junction', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 0,300'), { ...STREET, name: 'Mill Lane' });
    town.addWay(parseOffsets('0,0 200,0'), { ...STREET, name: 'South Street' });

    const turns = await planTurns(town, [200, 0]);

    expect(turns).toMatchObject([{ text: 'Turn right to stay on South Street' }]);
  });

  it('names the street to which an unnamed slip road leads', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 60,0'), { highway: 'secondary_link' });
    town.addWay(parseOffsets('60,0 400,0'), { highway: 'secondary', name: 'Ring Road' });

    const turns = await planTurns(town, [400, 0]);

    expect(turns).toMatchObject([{ text: 'Turn right onto Ring Road' }]);
  });

  it('names the street towards which an unnamed link leads', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 35,0'), CYCLE_PATH);
    town.addWay(parseOffsets('35,-200 35,0 35,300'), { ...STREET, name: 'Mill Lane' });

    const turns = await planTurns(town, [35, 300]);

    expect(turns).toMatchObject([
      { text: 'Turn right towards Mill Lane' },
      { text: 'Turn left onto Mill Lane' },
    ]);
  });

  it.each([
    ['Keep right', '0,0 12,40 12,600'],
    ['Turn right', '0,0 12,0 12,600'],
  ])('says "%s" where the route leaves a street for its cycle path', async (phrase, offsets) => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 0,600'), { ...STREET, name: 'South Street' });
    town.addWay(parseOffsets(offsets), CYCLE_PATH);

    const turns = await planTurns(town, [12, 600]);

    expect(turns).toMatchObject([{ text: `${phrase} onto the cycle path along South Street` }]);
  });

  it('keeps punctuation and non-Latin letters in a name', async () => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 200,0'), { ...STREET, name: 'Арбат, "A=1" @ 100%' });

    const turns = await planTurns(town, [200, 0]);

    expect(turns).toMatchObject([{ text: 'Turn right onto Арбат, "A=1" @ 100%' }]);
  });
});

describe('an offset at a crossing', () => {
  function createCrossing(offsetM, name) {
    const town = createTown();
    town.addWay(parseOffsets(`-200,0 0,0 ${offsetM},0 200,0`), { ...STREET, name: 'High Street' });
    town.addWay(parseOffsets(`${offsetM},0 ${offsetM},300`), { ...STREET, name });
    return town;
  }

  it.each([
    [8, 'South Street', []],
    [8, 'North Street', ['Continue onto North Street']],
    [20, 'North Street', ['Turn right, then left onto North Street']],
    [60, 'North Street', ['Turn right onto High Street', 'Turn left onto North Street']],
  ])('of %i m towards %s gives %j', async (offsetM, name, expectedTexts) => {
    const turns = await planTurns(createCrossing(offsetM, name), [offsetM, 300]);

    expect(turns.map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('of 8 m in a cycle path gives no step', async () => {
    const town = new OsmFixture(HEIDELBERG);
    town.addWay([ORIGIN, [0, 0]], CYCLE_PATH);
    town.addWay(parseOffsets('-200,0 0,0 8,0 200,0'), { ...STREET, name: 'High Street' });
    town.addWay(parseOffsets('8,0 8,300'), CYCLE_PATH);

    expect(await planTurns(town, [8, 300])).toEqual([]);
  });
});

describe('an unnamed cycle path', () => {
  it.each([
    ['beside it', '0,10 400,10', 'Turn right onto Ring Road'],
    ['80 m away', '0,80 400,80', 'Turn right onto the cycle path'],
    ['across it', '200,-100 200,100', 'Turn right onto the cycle path'],
  ])('with a street %s', async (_case, streetOffsets, text) => {
    const town = createTown();
    town.addWay(parseOffsets('0,0 400,0'), CYCLE_PATH);
    town.addWay(parseOffsets(streetOffsets), {
      highway: 'primary',
      bicycle: 'use_sidepath',
      name: 'Ring Road',
    });

    const turns = await planTurns(town, [400, 0]);

    expect(turns).toMatchObject([{ text }]);
  });
});

describe('a roundabout', () => {
  const COUNTERCLOCKWISE_RING = parseOffsets(
    '0,-20 14,-14 20,0 14,14 0,20 -14,14 -20,0 -14,-14 0,-20',
  );

  function createRoundabout(position, ring) {
    const town = new OsmFixture(position);
    town.addWay(ring, { highway: 'tertiary', junction: 'roundabout' });
    town.addWay([ORIGIN, [0, -20]], { ...STREET, name: 'South Street' });
    town.addWay(parseOffsets('20,0 300,0'), { ...STREET, name: 'East Street' });
    town.addWay(parseOffsets('0,20 0,300'), { ...STREET, name: 'North Street' });
    town.addWay(parseOffsets('-20,0 -300,0'), { ...STREET, name: 'West Street' });
    return town;
  }

  it('in Germany turns left by the third exit', async () => {
    const turns = await planTurns(createRoundabout(HEIDELBERG, COUNTERCLOCKWISE_RING), [-300, 0]);

    expect(turns).toMatchObject([
      {
        text: 'At the roundabout, take the 3rd exit onto West Street',
        maneuverType: 'roundaboutCounterclockwise',
      },
    ]);
  });

  it('in Britain turns right by the third exit', async () => {
    const turns = await planTurns(
      createRoundabout(OXFORD, COUNTERCLOCKWISE_RING.toReversed()),
      [300, 0],
    );

    expect(turns).toMatchObject([
      {
        text: 'At the roundabout, take the 3rd exit onto East Street',
        maneuverType: 'roundaboutClockwise',
      },
    ]);
  });

  it('has no exit number when the destination is on it', async () => {
    const turns = await planTurns(createRoundabout(HEIDELBERG, COUNTERCLOCKWISE_RING), [14, 14]);

    expect(turns).toMatchObject([{ text: 'Enter the roundabout' }]);
  });
});
