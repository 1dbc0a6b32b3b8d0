import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Position } from '@pedalane/core';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';

import type { Database } from '../src/database/connection';
import { importRegion } from '../src/osm-import/importRegion';
import type { Workspace } from '../src/osm-import/selectObjects';
import type { ImportOptions, OsmTags } from '../src/osm-import/types';
import { OsmFixture } from './osmFixture';
import { createTestDatabase } from './testDatabase';

export const HEIDELBERG = { lat: 49.41, lng: 8.69 };
export const SYDNEY = { lat: -33.87, lng: 151.2 };

export interface ImportTarget {
  database: Database;
  options: ImportOptions;
  importFixture: (regionName: string, fixture: OsmFixture) => Promise<unknown>;
  listLaneNames: () => Promise<(string | null)[]>;
  listGraphVersions: () => Promise<string[]>;
  /** Every table row with its row version, and every file in the data directory. */
  readSnapshot: () => Promise<{ rows: unknown[]; filePaths: string[] }>;
}

/** Returns a temporary directory that is deleted after the current test. */
export async function createWorkspace(): Promise<Workspace> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pedalane-test-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
  return { temporaryDirectory, signal: new AbortController().signal };
}

export async function createFilePath(fileName: string): Promise<string> {
  return path.join((await createWorkspace()).temporaryDirectory, fileName);
}

export async function writeFixture(
  fixture: OsmFixture,
  fileName: string = 'town.osm',
): Promise<string> {
  const filePath = await createFilePath(fileName);
  await fixture.writeFile(filePath);
  return filePath;
}

/** Returns one street of 800 m with a painted lane, and a bicycle rack beside it. */
export function createTown(origin: Position, streetTags: OsmTags, firstId: number = 1): OsmFixture {
  const town = new OsmFixture(origin, firstId);
  const offsets = [0, 400, 800].map((eastM): [number, number] => [eastM, 0]);
  town.addWay(offsets, { highway: 'residential', cycleway: 'lane', ...streetTags });
  town.addNode([100, 10], { amenity: 'bicycle_parking' });
  return town;
}

/** Returns an empty database and data directory, which are deleted after the current test. */
export async function createImportTarget(): Promise<ImportTarget> {
  const { database, databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);
  const dataDirectory = (await createWorkspace()).temporaryDirectory;
  const options = { databaseUrl, dataDirectory };

  return {
    database,
    options,
    importFixture: async (regionName, fixture) =>
      importRegion({ ...options, regionName, filePath: await writeFixture(fixture) }),
    listLaneNames: async () => {
      const lanes = await database
        .selectFrom('laneSegments')
        .select('name')
        .orderBy('name')
        .execute();
      return lanes.map(({ name }) => name);
    },
    listGraphVersions: () => readdir(path.join(dataDirectory, 'graphs')),
    readSnapshot: async () => ({
      rows: await readImportedRows(database),
      filePaths: await readdir(dataDirectory, { recursive: true }),
    }),
  };
}

async function readImportedRows(database: Database): Promise<unknown[]> {
  const tables = await database.introspection.getTables();
  const selections = tables
    .filter(({ name, isView }) => !isView && !['imports', 'spatial_ref_sys'].includes(name))
    .map(({ name }) => sql`select xmin::text, stored::text from ${sql.table(name)} stored`);
  return (await sql`${sql.join(selections, sql` union all `)} order by 2`.execute(database)).rows;
}
