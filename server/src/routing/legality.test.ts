import { describe, expect, it } from 'vitest';

import { HEIDELBERG } from '../../test/importFixtures';
import { OsmFixture } from '../../test/osmFixture';
import {
  CYCLE_PATH,
  hasVertex,
  parseOffsets,
  planOnlyOption,
  STREET,
} from '../../test/routingFixtures';

const EASTBOUND = { from: [-100, 0], to: [500, 0] };
const WESTBOUND = { from: [500, 0], to: [-100, 0] };
const SHORTCUT_VERTEX = [200, 0];
const DETOUR_VERTEX = [0, 200];

/** A shortcut of 400 m, drawn eastwards, and a detour of 800 m. */
function createShortcutTown(shortcutTags) {
  const town = new OsmFixture(HEIDELBERG);
  const approachId = town.addWay(parseOffsets('-100,0 0,0'), STREET);
  const shortcutId = town.addWay(parseOffsets('0,0 200,0 400,0'), shortcutTags);
  town.addWay(parseOffsets('0,0 0,200 400,200 400,0'), STREET);
  town.addWay(parseOffsets('400,0 500,0'), STREET);
  const shortcutEntry = [
    { type: 'way', id: approachId, role: 'from' },
    { type: 'node', id: town.addNode([0, 0]), role: 'via' },
    { type: 'way', id: shortcutId, role: 'to' },
  ];
  return { town, shortcutEntry };
}

describe('access', () => {
  it.each([
    { ...STREET, bicycle: 'no' },
    { ...STREET, access: 'private' },
    { ...STREET, vehicle: 'no' },
    { ...STREET, bicycle: 'use_sidepath' },
    { ...CYCLE_PATH, access: 'private' },
    { highway: 'motorway', oneway: 'no' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'construction', bicycle: 'yes' },
    { highway: 'footway' },
  ])('avoids a way with %j', async (tags) => {
    const { town } = createShortcutTown(tags);

    const option = await planOnlyOption(town, EASTBOUND);

    expect(hasVertex(option, town, DETOUR_VERTEX)).toBe(true);
  });

  it.each([
    { ...STREET, access: 'private', bicycle: 'yes' },
    { ...STREET, motor_vehicle: 'no' },
    { highway: 'footway', bicycle: 'yes' },
  ])('uses a way with %j', async (tags) => {
    const { town } = createShortcutTown(tags);

    const option = await planOnlyOption(town, EASTBOUND);

    expect(hasVertex(option, town, SHORTCUT_VERTEX)).toBe(true);
  });

  it('keeps the fastest route on a compulsory side path', async () => {
    const { town } = createShortcutTown({ highway: 'secondary', bicycle: 'use_sidepath' });
    town.addWay(parseOffsets('0,0 0,-40 400,-40 400,0'), CYCLE_PATH);

    const option = await planOnlyOption(town, { ...EASTBOUND, routingProfile: 'fastest' });

    expect(hasVertex(option, town, [0, -40])).toBe(true);
  });
});

describe('one-way streets', () => {
  it.each([
    [{ ...STREET, oneway: 'yes' }, WESTBOUND],
    [{ ...STREET, oneway: '-1' }, EASTBOUND],
    [{ ...CYCLE_PATH, oneway: 'yes' }, WESTBOUND],
  ])('does not ride against %j', async (tags, trip) => {
    const { town } = createShortcutTown(tags);

    const option = await planOnlyOption(town, trip);

    expect(hasVertex(option, town, DETOUR_VERTEX)).toBe(true);
  });

  it.each([
    ['yes', EASTBOUND],
    ['-1', WESTBOUND],
  ])('rides in the direction of oneway=%s', async (oneway, trip) => {
    const { town } = createShortcutTown({ ...STREET, oneway });

    const option = await planOnlyOption(town, trip);

    expect(hasVertex(option, town, SHORTCUT_VERTEX)).toBe(true);
  });

  it.each([{ 'oneway:bicycle': 'no' }, { cycleway: 'opposite_lane' }])(
    'uses the legal contraflow of %j',
    async (tags) => {
      const { town } = createShortcutTown({ ...STREET, oneway: 'yes', ...tags });

      const option = await planOnlyOption(town, WESTBOUND);

      expect(hasVertex(option, town, SHORTCUT_VERTEX)).toBe(true);
    },
  );
});

describe('barriers', () => {
  it.each([{ barrier: 'gate', access: 'private' }, { barrier: 'stile' }])(
    'avoids %j',
    async (tags) => {
      const { town } = createShortcutTown(STREET);
      town.addNode(SHORTCUT_VERTEX, tags);

      const option = await planOnlyOption(town, EASTBOUND);

      expect(hasVertex(option, town, DETOUR_VERTEX)).toBe(true);
    },
  );

  it.each([{ barrier: 'bollard' }, { barrier: 'lift_gate' }])('passes %j', async (tags) => {
    const { town } = createShortcutTown(STREET);
    town.addNode(SHORTCUT_VERTEX, tags);

    const option = await planOnlyOption(town, EASTBOUND);

    expect(hasVertex(option, town, SHORTCUT_VERTEX)).toBe(true);
  });
});

describe('turn restrictions', () => {
  it.each([
    { restriction: 'no_straight_on' },
    { restriction: 'no_straight_on', except: 'psv' },
    { 'restriction:bicycle': 'no_straight_on' },
  ])('obeys %j', async (tags) => {
    const { town, shortcutEntry } = createShortcutTown(STREET);
    town.addRelation(shortcutEntry, { type: 'restriction', ...tags });

    const option = await planOnlyOption(town, EASTBOUND);

    expect(hasVertex(option, town, DETOUR_VERTEX)).toBe(true);
  });

  it.each([
    { restriction: 'no_straight_on', except: 'psv;bicycle' },
    { 'restriction:hgv': 'no_straight_on' },
  ])('ignores %j', async (tags) => {
    const { town, shortcutEntry } = createShortcutTown(STREET);
    town.addRelation(shortcutEntry, { type: 'restriction', ...tags });

    const option = await planOnlyOption(town, EASTBOUND);

    expect(hasVertex(option, town, SHORTCUT_VERTEX)).toBe(true);
  });
});
