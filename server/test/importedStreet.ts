import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RouteRequest } from '@pedalane/core';

import { importRegion } from '../src/osm-import/importRegion';
import { OsmFixture } from './osmFixture';

export interface ImportedStreet {
  dataDirectory: string;
  /** A trip along the street. */
  trip: RouteRequest;
  /** Imports the same file again, which commits a new graph. */
  rebuildGraph: () => Promise<unknown>;
  removeFiles: () => Promise<void>;
}

/** Imports a region of one street with a lane, for tests of the server as a whole. */
export async function importStreet(databaseUrl: string): Promise<ImportedStreet> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pedalane-test-'));
  const options = {
    databaseUrl,
    dataDirectory: path.join(directory, 'data'),
    filePath: path.join(directory, 'street.osm'),
  };
  const fixture = new OsmFixture({ lat: 55.68, lng: 12.57 });
  fixture.addWay(
    [
      [0, 0],
      [1000, 0],
    ],
    { highway: 'residential', name: 'Havnegade', cycleway: 'lane' },
  );
  await fixture.writeFile(options.filePath);
  await importRegion(options);

  return {
    dataDirectory: options.dataDirectory,
    trip: { origin: fixture.getPosition([100, 0]), destination: fixture.getPosition([900, 0]) },
    rebuildGraph: () => importRegion({ ...options, force: true }),
    removeFiles: () => rm(directory, { recursive: true }),
  };
}
