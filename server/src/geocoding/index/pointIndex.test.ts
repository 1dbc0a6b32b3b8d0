import { beforeAll, expect, it } from 'vitest';

import { HEIDELBERG, SYDNEY } from '../../../test/importFixtures';
import { OsmFixture } from '../../../test/osmFixture';
import { addStreet, createSearchTarget } from '../../../test/searchFixtures';

const town = new OsmFixture(HEIDELBERG);
town.addNode([0, -50], { place: 'town', name: 'Westheim' });
addStreet(town, [0, 0], 'Hauptstraße');
town.addNode([20, 10], { shop: 'bicycle', 'service:bicycle:repair': 'yes', name: 'Speiche' });
town.addNode([90, 10], { shop: 'bicycle', name: 'Kettenblatt' });

let target;
beforeAll(async () => {
  target = await createSearchTarget([town]);
  return target.drop;
});

async function insertPoint(name, position = HEIDELBERG) {
  const texts = { name, address: '', hours: '', notes: '' };
  const point = { category: 'repair', source: 'team', ...texts, ...position };
  await target.database.insertInto('points').values(point).execute();
}

/** Searches first, so that the change applies to a point that is already indexed. */
async function updateIndexedPoint(name, changes) {
  expect(await target.findLabels(name)).toEqual([name]);
  await target.database.updateTable('points').set(changes).where('name', '=', name).execute();
}

it('finds a new point at once, with its category and town', async () => {
  await insertPoint('Radküche');

  expect(await target.findResults('radkueche')).toEqual([
    { label: 'Radküche', secondaryLabel: 'Westheim', resultType: 'repair', ...HEIDELBERG },
  ]);
});

it('finds a new point in each of several concurrent searches', async () => {
  await insertPoint('Freilauf');

  const labels = await Promise.all([1, 2, 3].map(() => target.findLabels('Freilauf')));

  expect(labels).toEqual([['Freilauf'], ['Freilauf'], ['Freilauf']]);
});

it('finds a point outside the imported regions', async () => {
  await insertPoint('Harbour Cycles', SYDNEY);

  expect(await target.findLabels('harbour')).toEqual(['Harbour Cycles']);
});

it('keeps searching after a point is named without letters', async () => {
  await insertPoint("'\\🚲");

  expect(await target.findLabels('Hauptstraße')).toEqual(['Hauptstraße']);
});

it('finds a renamed point under its new name only', async () => {
  await insertPoint('Felge');

  await updateIndexedPoint('Felge', { name: 'Lenker' });

  expect(await target.findLabels('Lenker')).toEqual(['Lenker']);
  expect(await target.findLabels('Felge')).toEqual([]);
});

it('lists a shop that sells and repairs once', async () => {
  expect(await target.findLabels('Speiche')).toEqual(['Speiche']);
});

it('finds neither a retired point nor the shop that it was imported from', async () => {
  await updateIndexedPoint('Kettenblatt', { status: 'retired', isModerated: true });

  await target.importFixtures([town]);

  expect(await target.findLabels('Kettenblatt')).toEqual([]);
});

it('keeps a contributed point through an import', async () => {
  await insertPoint('Sattel');
  await target.findLabels('Sattel');

  await target.importFixtures([town]);

  expect(await target.findLabels('Sattel')).toEqual(['Sattel']);
});
