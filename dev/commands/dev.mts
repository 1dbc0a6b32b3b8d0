import { rm } from 'node:fs/promises';
import path from 'node:path';

import { parseArguments, resolvePathArgument } from '@pedalane/server/commands/parseArguments';
import { OperatorError } from '@pedalane/server/commands/runCommand';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
} from '@pedalane/server/test/serverDatabases';

import { restoreSampleQueue } from '../backend/sampleQueue';
import { startBackend } from '../backend/startBackend';
import { createTestAccount } from '../backend/testAccounts';
import { DEV_DATA_DIRECTORY, readDevConfig } from '../devConfig';
import { runMetroServers } from '../expoCli';
import { ANY_ADDRESS, assertPortIsFree, findLanAddress, LOOPBACK_ADDRESS } from '../network';
import { assertPrerequisites, checkOsmium, checkPostgres, readPostgresUrl } from '../prerequisites';
import { TEST_LOGINS } from '../testLogins';
import { runUntilInterrupted } from './runUntilInterrupted';

const USAGE = 'Usage: npm run dev -- [--osm FILE] [--lan] [--reset]';

await runUntilInterrupted(async (signal) => {
  const { values, positionals } = parseArguments(USAGE, {
    osm: { type: 'string' },
    lan: { type: 'boolean' },
    reset: { type: 'boolean' },
  });
  if (positionals.length > 0) throw new OperatorError(USAGE);
  const { databaseName, ports } = readDevConfig();
  const lanAddress = values.lan ? findLanAddress() : undefined;
  await assertPrerequisites([
    checkPostgres(),
    checkOsmium(signal),
    ...Object.values(ports).map(assertPortIsFree),
  ]);

  const postgresUrl = readPostgresUrl();
  const dataDirectory = path.join(DEV_DATA_DIRECTORY, databaseName);
  if (values.reset) {
    await dropDatabase(postgresUrl, databaseName);
    await rm(dataDirectory, { recursive: true, force: true });
  }
  if (!(await hasDatabase(postgresUrl, databaseName)))
    await createDatabase(postgresUrl, databaseName);

  const backend = await startBackend({
    databaseUrl: getDatabaseUrl(postgresUrl, databaseName),
    dataDirectory,
    osmPath: values.osm === undefined ? undefined : resolvePathArgument(values.osm),
    apiHost: values.lan ? ANY_ADDRESS : LOOPBACK_ADDRESS,
    ports,
    reportProgress: console.log,
    signal,
  });
  for (const account of Object.values(TEST_LOGINS))
    await createTestAccount(backend.database, account);
  await restoreSampleQueue(backend);
  console.log(`Test logins: ${TEST_LOGINS.rider.email} and ${TEST_LOGINS.moderator.email}`);

  await runMetroServers(ports, lanAddress, signal);
  await backend.stop();
});
