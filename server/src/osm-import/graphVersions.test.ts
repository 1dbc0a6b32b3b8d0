import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createImportTarget, createTown, HEIDELBERG } from '../../test/importFixtures';
import { findCurrentGraphVersion, leaseCurrentGraph } from './graphVersions';

function importTown(target, streetName) {
  return target.importFixture('town', createTown(HEIDELBERG, { name: streetName }));
}

async function createTargetWithLease() {
  const target = await createImportTarget();
  await importTown(target, 'First Street');
  const lease = await leaseCurrentGraph(target.database, target.options.dataDirectory);
  onTestFinished(lease.release);
  return { target, lease };
}

function expireLeases({ database }) {
  return database.updateTable('routingGraphs').set('leasedUntil', new Date(0)).execute();
}

async function readModificationTimes(directory) {
  const filePaths = await readdir(directory, { recursive: true });
  const stats = await Promise.all(
    filePaths.map((filePath) => stat(path.join(directory, filePath))),
  );
  return stats.map(({ mtimeMs }) => mtimeMs);
}

it('leases nothing before the first import', async () => {
  const { database, options } = await createImportTarget();

  expect(await leaseCurrentGraph(database, options.dataDirectory)).toBeUndefined();
});

it('leaves a leased graph untouched by later imports', async () => {
  const { target, lease } = await createTargetWithLease();
  const modificationTimes = await readModificationTimes(lease.directory);

  await importTown(target, 'Second Street');
  await importTown(target, 'Third Street');

  expect(await readModificationTimes(lease.directory)).toEqual(modificationTimes);
});

it('deletes a superseded graph that no server has leased', async () => {
  const target = await createImportTarget();
  await importTown(target, 'First Street');

  await importTown(target, 'Second Street');

  expect(await target.listGraphVersions()).toEqual([
    await findCurrentGraphVersion(target.database),
  ]);
});

it('deletes a superseded graph whose lease has expired', async () => {
  const { target, lease } = await createTargetWithLease();
  await expireLeases(target);

  await importTown(target, 'Second Street');

  expect(await target.listGraphVersions()).not.toContain(lease.version);
});

it('renews a lease every minute', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { target } = await createTargetWithLease();
  await expireLeases(target);
  const liveLeases = target.database
    .selectFrom('routingGraphs')
    .select('version')
    .where('leasedUntil', '>', new Date());

  vi.advanceTimersByTime(60_000);

  await expect.poll(() => liveLeases.execute(), { timeout: 30_000 }).toHaveLength(1);
});
