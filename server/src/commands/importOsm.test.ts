import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  createImportTarget,
  createTown,
  HEIDELBERG,
  writeFixture,
} from '../../test/importFixtures';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');

const town = createTown(HEIDELBERG, { name: 'Old Street' });
const renamedTown = createTown(HEIDELBERG, { name: 'New Street' });

function createEnvironment({ options }) {
  return { DATABASE_URL: options.databaseUrl, DATA_DIRECTORY: options.dataDirectory };
}

/** Runs the command in one process, so that a signal reaches it directly. */
function spawnImport(args, env = {}) {
  const commandPath = path.join(import.meta.dirname, 'importOsm.ts');
  return execa(process.execPath, ['--import', 'tsx', commandPath, ...args], { env, reject: false });
}

/** Runs `action` while an import of `renamedTown` is blocked at its last insert. */
async function runDuringImport(target, action) {
  const filePath = await writeFixture(renamedTown);
  const blockedSessions = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;

  // A table lock would also block the clean-up after an interruption.
  await sql`
    create function wait_for_test() returns trigger language plpgsql
    as 'begin perform pg_advisory_xact_lock(1); return new; end';
    create trigger wait_for_test before insert on routing_graphs execute function wait_for_test();
  `.execute(target.database);
  return target.database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(1)`.execute(transaction);
    const subprocess = spawnImport([filePath], createEnvironment(target));
    await expect
      .poll(async () => (await blockedSessions.execute(target.database)).rows, { timeout: 100_000 })
      .toHaveLength(1);
    const result = await action(subprocess);
    await killImport(subprocess, 'SIGKILL');
    return result;
  });
}

function killImport(subprocess, signalName) {
  subprocess.kill(signalName);
  return subprocess;
}

it("resolves FILE against the directory of npm's caller", async () => {
  const target = await createImportTarget();
  const cwd = path.dirname(await writeFixture(town, 'my town.osm'));

  await execa('npm', ['--prefix', REPOSITORY_DIRECTORY, 'run', 'import:osm', '--', 'my town.osm'], {
    cwd,
    env: createEnvironment(target),
  });

  expect(await target.listLaneNames()).toEqual(['Old Street']);
});

it('stores the region under the --region name, which region:remove takes', async () => {
  const target = await createImportTarget();
  const env = createEnvironment(target);
  await spawnImport([await writeFixture(town), '--region', 'Old Town'], env);

  const { stdout } = await execa('npm', ['run', 'region:remove', '--', 'Old Town'], {
    cwd: REPOSITORY_DIRECTORY,
    env,
  });

  expect(stdout).toContain('Removed old town.');
});

it('asks for no restart when nothing changed', async () => {
  const target = await createImportTarget();
  await target.importFixture('town', town);

  const { stdout } = await spawnImport([await writeFixture(town)], createEnvironment(target));

  expect(stdout).toMatch(/Nothing changed\.$/);
});

it.each([[[]], [['a.osm', 'b.osm']], [['a.osm', '--regoin', 'a']]])(
  'prints its usage for the arguments %j',
  async (args) => {
    const result = await spawnImport(args);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Usage:') });
  },
);

it('prints one line with the remedy when osmium is missing', async () => {
  const target = await createImportTarget();
  const env = { ...createEnvironment(target), PATH: target.options.dataDirectory };

  const { stderr } = await spawnImport([await writeFixture(town)], env);

  expect(stderr).toMatch(/^Cannot find osmium.*apt install osmium-tool.*$/);
});

describe('an import that is half way', () => {
  it('lets the server read the previous rows', async () => {
    const target = await createImportTarget();
    await target.importFixture('town', town);
    const { rows } = await target.readSnapshot();

    const snapshot = await runDuringImport(target, target.readSnapshot);

    expect(snapshot.rows).toEqual(rows);
  });

  it.each(['SIGINT', 'SIGTERM'])('reports %s as an interruption', async (signalName) => {
    const target = await createImportTarget();

    const result = await runDuringImport(target, (subprocess) =>
      killImport(subprocess, signalName),
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'Interrupted. The previous data is unchanged.',
    });
  });

  it('reports a lost database connection in one line', async () => {
    const target = await createImportTarget();

    const { stderr } = await runDuringImport(target, async (subprocess) => {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `.execute(target.database);
      return subprocess;
    });

    expect(stderr).toMatch(/^PostgreSQL became unavailable.*$/);
  });

  it('leaves nothing behind after SIGINT', async () => {
    const target = await createImportTarget();
    await target.importFixture('town', town);
    const snapshot = await target.readSnapshot();

    await runDuringImport(target, (subprocess) => killImport(subprocess, 'SIGINT'));

    expect(await target.readSnapshot()).toEqual(snapshot);
  });

  it('leaves the previous rows and files after SIGKILL', async () => {
    const target = await createImportTarget();
    await target.importFixture('town', town);
    const { rows, filePaths } = await target.readSnapshot();

    await runDuringImport(target, (subprocess) => killImport(subprocess, 'SIGKILL'));

    expect(await target.readSnapshot()).toEqual({
      rows,
      filePaths: expect.arrayContaining(filePaths),
    });
  });

  it('is cleaned up by the next import after SIGKILL', async () => {
    const target = await createImportTarget();
    await runDuringImport(target, (subprocess) => killImport(subprocess, 'SIGKILL'));

    const { stdout } = await spawnImport(
      [await writeFixture(renamedTown)],
      createEnvironment(target),
    );

    expect(stdout).toMatch(/An earlier import did not finish.*Imported region "town"/s);
    expect(await target.listGraphVersions()).toHaveLength(1);
    expect(await readdir(path.join(target.options.dataDirectory, 'temporary'))).toEqual([]);
  });
});
