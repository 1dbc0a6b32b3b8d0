import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import type { Position } from '@pedalane/core';
import { resetRateLimits } from '@pedalane/server/auth/rateLimits';
import { systemClock as clock } from '@pedalane/server/clock';
import { createServer } from '@pedalane/server/createServer';
import { connectDatabase, type Database } from '@pedalane/server/database/connection';
import { migrateDatabase } from '@pedalane/server/database/migrator';
import type { Server } from '@pedalane/server/http/types';
import { leaseCurrentGraph } from '@pedalane/server/osm-import/graphVersions';
import type { ImportOptions } from '@pedalane/server/osm-import/types';
import { openRoutingEngine } from '@pedalane/server/routing/routingEngine';
import { startFeedPoller } from '@pedalane/server/stations/feedPoller';

import { loadBasemap } from '../basemap/loadBasemap';
import { getLoopbackUrl, LOOPBACK_ADDRESS, PREVIEW_CORS_OPTIONS } from '../network';
import { SAMPLE_TRIP } from '../sample-town/places';
import { writeSampleTown } from '../sample-town/writeSampleTown';
import { FEED_PATH, registerBikeShareFeed } from '../stand-ins/bikeShareFeed';
import { createStandInMailer } from '../stand-ins/mailer';
import { createStandInServer } from '../stand-ins/standInServer';
import { prepareRegion } from './prepareRegion';
import { createTestAccount, type TestAccount } from './testAccounts';

const SERVER_OPTIONS = { logger: { level: 'warn' }, rateLimitPerMinute: 100_000 };

interface BackendOptions extends Required<ImportOptions> {
  /** An extract to import in place of the sample town. */
  osmPath?: string;
  apiHost: string;
  ports: { api: number; standIn: number };
  /** A web export of the preview, for the stand-in server to serve. */
  exportDirectory?: string;
}

export interface Backend {
  database: Database;
  apiServer: Server;
  standInUrl: string;
  startPosition: Position;
  stop: () => Promise<void>;
}

/** Migrates the database, imports the region, and starts the real API and its stand-ins. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { osmPath, dataDirectory, exportDirectory, ports } = options;
  const database = await connectDatabase(options.databaseUrl);
  await migrateDatabase(database);
  const filePath = osmPath ?? (await writeSampleTown(dataDirectory));
  const basemap = await loadBasemap(
    await prepareRegion(database, filePath, options),
    options.signal,
  );
  const startPosition = osmPath ? basemap.center : SAMPLE_TRIP.origin.position;
  const graph = await leaseCurrentGraph(database, dataDirectory);
  if (!graph) throw new Error(`The import of ${filePath} stored no routing graph`);

  const standInServer = await createStandInServer(basemap, () => ({
    apiUrl: getLoopbackUrl(apiServer),
    startPosition,
  }));
  const mailer = createStandInMailer(standInServer, async ({ email, code }) => {
    options.reportProgress(`Sign-in code for ${email}: ${code}`);
    // Repeated test runs would use up the hourly codes of their one client address.
    await resetRateLimits(database, LOOPBACK_ADDRESS);
  });
  registerBikeShareFeed(standInServer);
  standInServer.post<{ Body: TestAccount }>('/accounts', ({ body }) =>
    createTestAccount(database, body),
  );
  if (exportDirectory) await standInServer.register(fastifyStatic, { root: exportDirectory });

  const routingEngine = openRoutingEngine(graph);
  const apiServer: Server = await createServer(
    { database, mailer, routingEngine, clock },
    SERVER_OPTIONS,
  );
  await apiServer.register(cors, PREVIEW_CORS_OPTIONS);
  await apiServer.listen({ host: options.apiHost, port: ports.api });
  const standInUrl = await standInServer.listen({ host: LOOPBACK_ADDRESS, port: ports.standIn });

  const feedUrls = osmPath ? [] : [`${standInUrl}${FEED_PATH}`];
  const stopPolling = startFeedPoller({ database, clock, logger: apiServer.log, feedUrls });

  return {
    database,
    apiServer,
    standInUrl,
    startPosition,
    stop: async () => {
      await Promise.all([stopPolling(), apiServer.close(), standInServer.close()]);
      graph.release();
      await database.destroy();
    },
  };
}
