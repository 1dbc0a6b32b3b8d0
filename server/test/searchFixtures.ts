import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { GeocodeResponse, GeocodeResult, Position, ReverseResponse } from '@pedalane/core';

import type { Database } from '../src/database/connection';
import { runImportSession } from '../src/osm-import/importSession';
import { mergeExtracts } from '../src/osm-import/mergeExtracts';
import { loadPoints } from '../src/osm-import/points/loadPoints';
import { loadSearchIndex } from '../src/osm-import/search-index/loadSearchIndex';
import { createTemporaryPath, writeOsmiumOutput } from '../src/osm-import/selectObjects';
import type { OsmTags } from '../src/osm-import/types';
import { ApiClient } from './apiClient';
import type { Offset, OsmFixture } from './osmFixture';
import { createTestDatabase } from './testDatabase';
import { createTestServer } from './testServer';

export interface SearchTarget {
  database: Database;
  client: ApiClient;
  /** Runs the search and point stages of an import, without the slower routing graph. */
  importFixtures: (fixtures: OsmFixture[]) => Promise<void>;
  findResults: (query: string, position?: Position) => Promise<GeocodeResult[]>;
  findLabels: (query: string, position?: Position) => Promise<string[]>;
  findAddress: (position: Position) => Promise<string | null>;
  drop: () => Promise<void>;
}

export async function createSearchTarget(fixtures: OsmFixture[]): Promise<SearchTarget> {
  const { database, databaseUrl, drop } = await createTestDatabase();
  const client = new ApiClient(await createTestServer({ database }));
  await importFixtures(databaseUrl, fixtures);

  const findResults: SearchTarget['findResults'] = async (query, position) => {
    const url = `/geocode?${new URLSearchParams({ q: query })}&${position ? formatPosition(position) : ''}`;
    return (await client.getJson<GeocodeResponse>(url)).results;
  };
  return {
    database,
    client,
    importFixtures: (newFixtures) => importFixtures(databaseUrl, newFixtures),
    findResults,
    findLabels: async (query, position) =>
      (await findResults(query, position)).map(({ label }) => label),
    findAddress: async (position) =>
      (await client.getJson<ReverseResponse>(`/reverse?${formatPosition(position)}`)).address,
    drop,
  };
}

function formatPosition({ lat, lng }: Position): string {
  return `lat=${lat}&lng=${lng}`;
}

async function importFixtures(databaseUrl: string, fixtures: OsmFixture[]): Promise<void> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'pedalane-test-'));
  await runImportSession({ databaseUrl, dataDirectory }, async (session) => {
    const filePaths: string[] = [];
    for (const fixture of fixtures) {
      const filePath = createTemporaryPath(session, 'osm');
      await fixture.writeFile(filePath);
      filePaths.push(filePath);
    }
    const extractPath = await writeOsmiumOutput(session, ['merge', ...filePaths], 'pbf');
    const extract = await mergeExtracts(session, [extractPath]);
    await session.database.transaction().execute(async (database) => {
      await loadSearchIndex({ ...session, extract, database });
      await loadPoints({ ...session, extract, database });
    });
  }).finally(() => rm(dataDirectory, { recursive: true }));
}

/** Adds a street that runs 200 m east from `start`. */
export function addStreet(
  fixture: OsmFixture,
  start: Offset,
  name: string,
  tags: OsmTags = {},
): number {
  const end: Offset = [start[0] + 200, start[1]];
  return fixture.addWay([start, end], { highway: 'residential', name, ...tags });
}

export function createAddressTags(street: string, houseNumber: string): OsmTags {
  return { 'addr:street': street, 'addr:housenumber': houseNumber };
}

/** Returns a closed ring around `center`. */
export function createSquare([eastM, northM]: Offset, sideM: number): Offset[] {
  const [west, east] = [eastM - sideM / 2, eastM + sideM / 2];
  const [south, north] = [northM - sideM / 2, northM + sideM / 2];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
