import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  createImportTarget,
  createTown,
  HEIDELBERG,
  SYDNEY,
  writeFixture,
} from '../../test/importFixtures';
import { findCurrentGraphVersion } from './graphVersions';
import { importRegion } from './importRegion';

const town = createTown(HEIDELBERG, { name: 'Old Street' });
const renamedTown = createTown(HEIDELBERG, { name: 'New Street' });
const otherTown = createTown(SYDNEY, { name: 'Harbour Road' }, 100);

async function createTargetWithTown() {
  const target = await createImportTarget();
  await target.importFixture('town', town);
  return target;
}

it('reports the start and the end of each stage', async () => {
  const { options } = await createImportTarget();
  const lines = [];

  await importRegion({
    ...options,
    filePath: await writeFixture(town),
    reportProgress: (line) => lines.push(line),
  });

  for (const title of ['Lane segments', 'Search index', 'Points', 'Routing graph']) {
    expect(lines).toContain(`${title}: started`);
    expect(lines).toContainEqual(expect.stringMatching(`^${title}: (\\d+ rows|finished) after`));
  }
});

it('commits the graph version in the transaction of the lanes', async () => {
  const { database } = await createTargetWithTown();

  const { rows: transactionIds } = await sql`
    select xmin::text from lane_segments union all select xmin::text from routing_graphs
  `.execute(database);

  expect(transactionIds).toEqual([transactionIds[0], transactionIds[0]]);
});

it('imports a region without lanes', async () => {
  const target = await createImportTarget();

  await target.importFixture('town', createTown(HEIDELBERG, { cycleway: 'no' }));

  expect(await target.listLaneNames()).toEqual([]);
  expect(await target.listGraphVersions()).toEqual([
    await findCurrentGraphVersion(target.database),
  ]);
});

it('keeps both regions of two simultaneous imports', async () => {
  const target = await createImportTarget();

  await Promise.all([target.importFixture('town', town), target.importFixture('other', otherTown)]);

  expect(await target.listLaneNames()).toEqual(['Harbour Road', 'Old Street']);
});

describe('a second import', () => {
  it('of the same file changes no row and no file', async () => {
    const target = await createTargetWithTown();
    const snapshot = await target.readSnapshot();

    await target.importFixture('town', town);

    expect(await target.readSnapshot()).toEqual(snapshot);
  });

  it('of the same file builds a new graph with force', async () => {
    const { database, options } = await createTargetWithTown();
    const oldVersion = await findCurrentGraphVersion(database);

    await importRegion({ ...options, filePath: await writeFixture(town), force: true });

    expect(await findCurrentGraphVersion(database)).not.toBe(oldVersion);
  });

  it('of the same file restores a lost data directory', async () => {
    const target = await createTargetWithTown();
    await rm(target.options.dataDirectory, { recursive: true });

    await target.importFixture('town', town);

    expect(await target.listGraphVersions()).toEqual([
      await findCurrentGraphVersion(target.database),
    ]);
  });

  it('refreshes the region that is named after the file', async () => {
    const target = await createTargetWithTown();

    await importRegion({
      ...target.options,
      filePath: await writeFixture(renamedTown, 'Town.osm'),
    });

    expect(await target.database.selectFrom('regions').select('name').execute()).toEqual([
      { name: 'town' },
    ]);
    expect(await target.listLaneNames()).toEqual(['New Street']);
  });

  it('deletes a lane that has gone', async () => {
    const target = await createTargetWithTown();

    await target.importFixture('town', createTown(HEIDELBERG, { cycleway: 'no' }));

    expect(await target.listLaneNames()).toEqual([]);
  });

  it("leaves the operator's own files in the data directory", async () => {
    const target = await createTargetWithTown();
    const directory = path.join(target.options.dataDirectory, 'extracts');
    await writeFile(path.join(directory, 'download.osm.pbf'), '');

    await target.importFixture('town', renamedTown);

    expect(await readdir(directory)).toContain('download.osm.pbf');
  });

  it('names the regions whose stored extracts are missing', async () => {
    const target = await createTargetWithTown();
    await rm(target.options.dataDirectory, { recursive: true });

    await expect(target.importFixture('other', otherTown)).rejects.toThrow(
      'lacks the stored extract of "town"',
    );
  });

  it.each([
    ['another city', otherTown, 'would drop 100% of the roads of region "town"'],
    ['another city with the same ids', createTown(SYDNEY, {}), 'would drop 100%'],
    ['a region whose graph fails', createTown(HEIDELBERG, { bicycle: 'no' }), 'bicycles'],
  ])('of %s is rejected and changes nothing', async (_description, fixture, expectedMessage) => {
    const target = await createTargetWithTown();
    const snapshot = await target.readSnapshot();

    await expect(target.importFixture('town', fixture)).rejects.toThrow(expectedMessage);

    expect(await target.readSnapshot()).toEqual(snapshot);
  });

  it('of a small part of the region is rejected', async () => {
    const target = await createImportTarget();
    const city = createTown(HEIDELBERG, {});
    city.addWay(
      [1, 2, 3, 4, 5, 6].map((index) => [0, index * 1000]),
      { highway: 'primary' },
    );
    await target.importFixture('town', city);

    await expect(target.importFixture('town', town)).rejects.toThrow('would drop 67%');
  });
});
