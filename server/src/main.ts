import { existsSync } from 'node:fs';

import closeWithGrace from 'close-with-grace';

import { createSmtpMailer } from './auth/mailer';
import { systemClock } from './clock';
import { OperatorError, runCommand } from './commands/runCommand';
import { readConfig, serverConfigSchema } from './config';
import { createServer } from './createServer';
import { connectDatabase, type Database } from './database/connection';
import { assertMigrated } from './database/migrator';
import { describeErrorForLog } from './http/requestLogging';
import { leaseCurrentGraph } from './osm-import/graphVersions';
import { openRoutingEngine, type RoutingEngine } from './routing/routingEngine';
import { startFeedPoller } from './stations/feedPoller';

/** Longer than the app's request timeout, so that no request that a rider awaits is cut off. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function openCurrentGraph(database: Database, dataDirectory: string): Promise<RoutingEngine> {
  const graph = await leaseCurrentGraph(database, dataDirectory);
  if (!graph) throw new OperatorError('No region is imported. Run: npm run import:osm -- FILE');
  if (!existsSync(graph.directory)) {
    throw new OperatorError(
      `DATA_DIRECTORY: ${dataDirectory} does not hold graph ${graph.version}. Set it to the directory that the import used.`,
    );
  }
  return openRoutingEngine(graph);
}

await runCommand(async () => {
  const config = readConfig(serverConfigSchema);
  const database = await connectDatabase(config.DATABASE_URL);
  await assertMigrated(database);

  const dependencies = {
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    routingEngine: await openCurrentGraph(database, config.DATA_DIRECTORY),
    clock: systemClock,
  };
  const server = await createServer(dependencies, {
    logger: true,
    trustProxy: config.TRUST_PROXY,
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
  });
  await server.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new OperatorError(`Cannot listen on HOST and PORT (${error.message}).`);
  });
  const stopFeedPoller = startFeedPoller({
    ...dependencies,
    logger: server.log,
    feedUrls: config.GBFS_FEED_URLS,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) server.log.error({ error: describeErrorForLog(error) }, 'Uncaught error');
    await Promise.all([server.close(), stopFeedPoller()]);
    await database.destroy();
  });
});
