import { readFile } from 'node:fs/promises';

import { createWorkspace } from '@pedalane/server/test/importFixtures';
import { expect, it } from 'vitest';

import { createStreets } from './streets';
import { writeSampleTown } from './writeSampleTown';

it('writes the same file on every call', async () => {
  const { temporaryDirectory } = await createWorkspace();

  const firstContents = await readFile(await writeSampleTown(temporaryDirectory));
  const secondContents = await readFile(await writeSampleTown(temporaryDirectory));

  expect(firstContents.equals(secondContents)).toBe(true);
});

it('names every street', () => {
  expect(createStreets().filter(({ tags }) => !tags.name)).toEqual([]);
});
