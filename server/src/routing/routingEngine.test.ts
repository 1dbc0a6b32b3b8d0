import { expect, it } from 'vitest';

import { createTown, createWorkspace, HEIDELBERG, writeFixture } from '../../test/importFixtures';
import { buildRoutingEngine } from '../../test/routingFixtures';
import { openRoutingEngine } from './routingEngine';

it('accepts a built graph', async () => {
  const engine = await buildRoutingEngine(await writeFixture(createTown(HEIDELBERG, {})));

  await expect(engine.checkGraph()).resolves.toBeUndefined();
});

it('rejects a graph directory without tiles', async () => {
  const directory = (await createWorkspace()).temporaryDirectory;

  const engine = openRoutingEngine({ version: 'test', directory });

  await expect(engine.checkGraph()).rejects.toThrow(directory);
});
