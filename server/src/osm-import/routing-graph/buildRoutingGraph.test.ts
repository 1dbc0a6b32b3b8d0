import { readFile, writeFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { createFilePath, HEIDELBERG, writeFixture } from '../../../test/importFixtures';
import { OsmFixture } from '../../../test/osmFixture';
import { buildRoutingEngine, parseOffsets, STREET } from '../../../test/routingFixtures';

it('rejects an extract without a way that is open to bicycles', async () => {
  const town = new OsmFixture(HEIDELBERG);
  town.addWay(parseOffsets('0,0 500,0'), { highway: 'motorway' });

  const build = buildRoutingEngine(await writeFixture(town));

  await expect(build).rejects.toThrow('no way that is open to bicycles');
});

it.each([
  ['along its first part', [0, 0], [500, 0], true],
  ['along its last part', [2500, 0], [3000, 0], true],
  ['not across the gap', [0, 0], [3000, 0], false],
])('routes a way with a missing node %s', async (_case, from, to, isConnected) => {
  const town = new OsmFixture(HEIDELBERG);
  town.addNode([1500, 0], { note: 'missing' });
  town.addWay(parseOffsets('0,0 500,0 1500,0 2500,0 3000,0'), STREET);
  const filePath = await writeFixture(town);
  await writeFile(filePath, (await readFile(filePath, 'utf8')).replace(/.*missing.*/, ''));
  const engine = await buildRoutingEngine(filePath);

  const path = await engine.findPath({
    origin: town.getPosition(from),
    destination: town.getPosition(to),
    laneWeight: 0,
  });

  expect(path !== undefined).toBe(isConnected);
});

it('builds a graph from negative ids', async () => {
  const filePath = await createFilePath('edited.opl');
  const nodes = 'n-1 x8.69 y49.41\nn-2 x8.69 y49.42\nn5 x8.69 y49.43\n';
  await writeFile(
    filePath,
    `${nodes}w-1 Thighway=cycleway Nn-1,n-2\nw7 Thighway=cycleway Nn-2,n5\n`,
  );
  const engine = await buildRoutingEngine(filePath);

  const path = await engine.findPath({
    origin: HEIDELBERG,
    destination: { lat: 49.43, lng: 8.69 },
    laneWeight: 0,
  });

  expect(path.distanceM).toBe(2224);
});
