import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '@pedalane/server/test/serverDatabases';

import { startBackend } from '../../dev/backend/startBackend';
import { readDevConfig } from '../../dev/devConfig';
import { exportPreview } from '../../dev/expoCli';
import { LOOPBACK_ADDRESS } from '../../dev/network';
import { readPostgresUrl } from '../../dev/prerequisites';
import { publishServerUrls } from './serverUrls';

type Teardown = () => Promise<void>;

/** With E2E_SERVER=dev, the specs use a running `npm run dev`; otherwise, servers of their own. */
export default async function setUpServers(): Promise<Teardown | undefined> {
  if (process.env.E2E_SERVER !== 'dev') return startTemporaryServers();

  const { ports } = readDevConfig();
  publishServerUrls({
    previewUrl: `http://localhost:${ports.preview}`,
    apiUrl: `http://${LOOPBACK_ADDRESS}:${ports.api}`,
    standInUrl: `http://${LOOPBACK_ADDRESS}:${ports.standIn}`,
  });
  return undefined;
}

async function startTemporaryServers(): Promise<Teardown> {
  const postgresUrl = readPostgresUrl();
  const databaseName = `pedalane_e2e_${randomUUID()}`;
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pedalane-e2e-'));
  const exportDirectory = path.join(temporaryDirectory, 'preview');

  async function removeTemporaryData(): Promise<void> {
    await dropDatabase(postgresUrl, databaseName);
    await rm(temporaryDirectory, { recursive: true });
  }

  try {
    await exportPreview(exportDirectory);
    await createDatabase(postgresUrl, databaseName);
    const { apiServer, standInUrl, stop } = await startBackend({
      databaseUrl: getDatabaseUrl(postgresUrl, databaseName),
      dataDirectory: path.join(temporaryDirectory, 'data'),
      exportDirectory,
      apiHost: LOOPBACK_ADDRESS,
      ports: { api: 0, standIn: 0 },
      reportProgress: () => {},
      signal: new AbortController().signal,
    });
    publishServerUrls({ previewUrl: standInUrl, apiUrl: apiServer.listeningOrigin, standInUrl });
    return () => stop().finally(removeTemporaryData);
  } catch (error) {
    await removeTemporaryData();
    throw error;
  }
}
