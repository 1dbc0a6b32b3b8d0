import { once } from 'node:events';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { importStreet } from '../test/importedStreet';
import { createTestDatabase } from '../test/testDatabase';

const serverDirectory = path.join(import.meta.dirname, '..');

let testDatabase;
let street;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  street = await importStreet(testDatabase.databaseUrl);
  await execa('npm', ['run', 'build'], { cwd: serverDirectory });
  return () => Promise.all([testDatabase.drop(), street.removeFiles()]);
});

function spawnServer(environment = {}) {
  const serverProcess = execa(process.execPath, [path.join(serverDirectory, 'dist/main.js')], {
    cwd: tmpdir(),
    reject: false,
    extendEnv: false,
    env: {
      DATABASE_URL: testDatabase.databaseUrl,
      DATA_DIRECTORY: street.dataDirectory,
      PGAPPNAME: 'server-under-test',
      USER: process.env.USER,
      PORT: '0',
      SMTP_URL: 'smtp://127.0.0.1:2525',
      MAIL_FROM: 'codes@example.test',
      TRUST_PROXY: 'false',
      ...environment,
    },
  });
  onTestFinished(async () => {
    serverProcess.kill();
    await serverProcess;
  });
  return serverProcess;
}

async function startServer() {
  const serverProcess = spawnServer();
  let output = '';
  serverProcess.stdout.on('data', (chunk) => (output += chunk));
  const [url] = await vi.waitUntil(() => output.match(/http:\/\/127\.0\.0\.1:\d+/), 60_000);
  return { url, serverProcess };
}

async function fetchRouteOptions(url) {
  const response = await fetch(`${url}/routes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(street.trip),
  });
  return (await response.json()).options;
}

describe('at start-up', () => {
  it.each([
    ['TRUST_PROXY', 'true'],
    ['PORT', 'eighty'],
    ['DATA_DIRECTORY', 'missing-directory'],
  ])('refuses %s=%s, naming the variable', async (name, value) => {
    expect(await spawnServer({ [name]: value })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(`^${name}: `),
    });
  });

  it('is healthy', async () => {
    const { url } = await startServer();

    expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ isRestartPending: false });
  });
});

describe('after an import', () => {
  it('keeps routing on the graph that it started with', async () => {
    const { url } = await startServer();

    await street.rebuildGraph();

    expect(await fetchRouteOptions(url)).toHaveLength(1);
  });

  it('reports that a restart is pending', async () => {
    const { url } = await startServer();

    await street.rebuildGraph();

    expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ isRestartPending: true });
  });
});

it('recovers after PostgreSQL closes all its connections', async () => {
  const { url } = await startServer();

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'server-under-test'
  `.execute(testDatabase.database);

  await expect
    .poll(async () => (await fetch(`${url}/health`)).status, { timeout: 60_000 })
    .toBe(200);
});

describe('on SIGTERM during a request', () => {
  async function terminateDuringRequest() {
    const { url, serverProcess } = await startServer();
    const request = http.request(`${url}/routes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');

    process.kill(serverProcess.pid, 'SIGTERM');
    await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 60_000);
    request.end(JSON.stringify(street.trip));
    const [response] = await once(request, 'response');
    return { response: response.resume(), result: await serverProcess };
  }

  it('finishes the request', async () => {
    const { response } = await terminateDuringRequest();

    expect(response.statusCode).toBe(200);
  });

  it('exits with code 0', async () => {
    const { result } = await terminateDuringRequest();

    expect(result.exitCode).toBe(0);
  });
});
