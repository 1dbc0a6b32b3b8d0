import { expect, it } from 'vitest';

import { createImportTarget, createTown, HEIDELBERG } from '../../test/importFixtures';
import { isPositionCovered } from './coverage';

it.each([
  ['covers the land beside a road', [400, 700], true],
  ['excludes the land beyond the extract', [400, -3000], false],
  ['excludes land without roads inside the bounding box', [100_000, 0], false],
])('%s', async (_description, offset, expected) => {
  const target = await createImportTarget();
  const region = createTown(HEIDELBERG, {});
  region.addWay(
    [
      [100_000, 100_000],
      [101_000, 100_000],
    ],
    { highway: 'residential' },
  );
  await target.importFixture('region', region);

  expect(await isPositionCovered(target.database, region.getPosition(offset))).toBe(expected);
});
