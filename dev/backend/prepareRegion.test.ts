import {
  createFilePath,
  createImportTarget,
  createTown,
  HEIDELBERG,
  SYDNEY,
  writeFixture,
} from '@pedalane/server/test/importFixtures';
import { beforeEach, expect, it } from 'vitest';

import { prepareRegion } from './prepareRegion';

let target;
let heidelbergPath;

beforeEach(async () => {
  target = await createImportTarget();
  heidelbergPath = await writeFixture(createTown(HEIDELBERG, { name: 'Hauptstraße' }), 'map.osm');
  await switchToFile(heidelbergPath);
});

function switchToFile(filePath) {
  const { signal } = new AbortController();
  return prepareRegion(target.database, filePath, { ...target.options, signal });
}

it('replaces the region with another city under the same file name', async () => {
  await switchToFile(await writeFixture(createTown(SYDNEY, { name: 'George Street' }), 'map.osm'));

  expect(await target.listLaneNames()).toEqual(['George Street']);
});

it('does not import an unchanged file again', async () => {
  const snapshot = await target.readSnapshot();

  await switchToFile(heidelbergPath);

  expect(await target.readSnapshot()).toEqual(snapshot);
});

it('keeps the region when the new file is missing', async () => {
  await expect(switchToFile(await createFilePath('missing.osm'))).rejects.toThrow('does not exist');

  expect(await target.listLaneNames()).toEqual(['Hauptstraße']);
});
