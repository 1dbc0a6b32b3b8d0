import { randomInt } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { createImportTarget } from '@pedalane/server/test/importFixtures';
import { dropDatabase } from '@pedalane/server/test/serverDatabases';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';

import { DEV_DATA_DIRECTORY, readDevConfig } from '../devConfig';
import { assertPortIsFree } from '../network';
import { readPostgresUrl } from '../prerequisites';

/** Runs a command of this directory on ports and a database of its own, until it is ready. */
async function startCommand(fileName, settings = {}) {
  const port = randomInt(20_000, 30_000);
  const env = { DEV_PORT: `${port}`, DEV_DATABASE: `pedalane_dev_test_${port}`, ...settings };
  const subprocess = execa('node', ['--import', 'tsx', fileName], {
    cwd: import.meta.dirname,
    env,
  });
  onTestFinished(async () => {
    subprocess.kill('SIGINT');
    await Promise.allSettled([subprocess]);
    await dropDatabase(readPostgresUrl(), env.DEV_DATABASE);
    await rm(path.join(DEV_DATA_DIRECTORY, env.DEV_DATABASE), { recursive: true, force: true });
  });

  const readiness = new Promise((resolve) => {
    subprocess.stdout.on('data', (chunk) => chunk.includes('Ctrl-C stops') && resolve());
  });
  await Promise.race([readiness, subprocess]);
  return { subprocess, ports: readDevConfig(env).ports };
}

it('writes nothing to the database and data directory that the environment names', async () => {
  const production = await createImportTarget();
  const snapshot = await production.readSnapshot();

  await startCommand('dev.mts', {
    DATABASE_URL: production.options.databaseUrl,
    DATA_DIRECTORY: production.options.dataDirectory,
  });

  expect(await production.readSnapshot()).toEqual(snapshot);
});

it('frees all its ports on SIGINT', async () => {
  const { subprocess, ports } = await startCommand('dev.mts');

  subprocess.kill('SIGINT');
  await subprocess;

  await expect(Promise.all(Object.values(ports).map(assertPortIsFree))).resolves.toHaveLength(4);
});

it('starts the fake server without a database', async () => {
  const { ports } = await startCommand('devFake.mts', { DATABASE_URL: '' });

  const response = await fetch(`http://127.0.0.1:${ports.api}/points`);

  expect(response.status).toBe(200);
});
