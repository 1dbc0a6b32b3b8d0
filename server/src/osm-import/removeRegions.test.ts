import { rm } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { createImportTarget, createTown, HEIDELBERG, SYDNEY } from '../../test/importFixtures';
import { findCurrentGraphVersion } from './graphVersions';
import { removeRegions } from './removeRegions';

async function createTargetWithTwoRegions() {
  const target = await createImportTarget();
  await target.importFixture('heidelberg', createTown(HEIDELBERG, { name: 'Uferstraße' }));
  await target.importFixture('sydney', createTown(SYDNEY, { name: 'Harbour Road' }, 100));
  return target;
}

it('drops one region and keeps the other', async () => {
  const target = await createTargetWithTwoRegions();

  await removeRegions({ ...target.options, regionNames: ['Sydney'] });

  expect(await target.listLaneNames()).toEqual(['Uferstraße']);
});

it('leaves no graph and no extract after the last region', async () => {
  const target = await createTargetWithTwoRegions();

  await removeRegions({ ...target.options, regionNames: ['heidelberg', 'sydney'] });

  expect(await findCurrentGraphVersion(target.database)).toBeUndefined();
  expect((await target.readSnapshot()).filePaths).toEqual(['extracts', 'graphs', 'temporary']);
});

it('drops regions whose stored extracts are lost', async () => {
  const target = await createTargetWithTwoRegions();
  await rm(target.options.dataDirectory, { recursive: true });

  await removeRegions({ ...target.options, regionNames: ['heidelberg', 'sydney'] });

  expect(await target.listLaneNames()).toEqual([]);
});

it('lists the imported regions when a name is unknown', async () => {
  const { options } = await createTargetWithTwoRegions();

  await expect(removeRegions({ ...options, regionNames: ['paris'] })).rejects.toThrow(
    'There is no region "paris". Imported regions: heidelberg, sydney.',
  );
});
