import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { OperatorError } from '@pedalane/server/commands/runCommand';
import { execa } from 'execa';

import type { DevPorts } from './devConfig';
import { LOOPBACK_ADDRESS } from './network';

const PREVIEW_DIRECTORY = import.meta.dirname;
const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const STATUS_POLL_INTERVAL_MS = 250;

const runOffline = execa({
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
});

export async function exportPreview(outputDirectory: string): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await runOffline('expo', args, { cwd: PREVIEW_DIRECTORY });
}

/** Runs Metro for the phone and for the preview until `signal` is aborted. */
export async function runMetroServers(
  ports: DevPorts,
  lanAddress: string | undefined,
  signal: AbortSignal,
): Promise<void> {
  const host = lanAddress ?? LOOPBACK_ADDRESS;
  const apiUrl = `http://${host}:${ports.api}`;
  // Through a pipe, Expo leaves the terminal and Ctrl-C to this process.
  const runMetro = runOffline({
    stdio: ['ignore', ['pipe', 'inherit'], 'inherit'],
    buffer: false,
    cancelSignal: signal,
    reject: false,
  });
  const subprocesses = [
    runMetro('expo', ['start', lanAddress ? '--lan' : '--localhost', `--port=${ports.metro}`], {
      cwd: MOBILE_DIRECTORY,
      env: { APP_VARIANT: 'development', API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    }),
    runMetro('expo', ['start', '--localhost', `--port=${ports.preview}`], {
      cwd: PREVIEW_DIRECTORY,
      env: { EXPO_PUBLIC_STAND_IN_URL: `http://${LOOPBACK_ADDRESS}:${ports.standIn}` },
    }),
  ];

  const firstExit = Promise.race(subprocesses).then(({ cwd, exitCode }) => {
    if (!signal.aborted) throw new OperatorError(`Metro in ${cwd} exited with code ${exitCode}.`);
  });

  await Promise.race([firstExit, Promise.all([ports.metro, ports.preview].map(waitForMetro))]);
  signal.throwIfAborted();
  console.log(`
  Browser preview      http://localhost:${ports.preview}
  Metro for the phone  http://${host}:${ports.metro}
  API                  ${apiUrl}

  Ctrl-C stops everything.
`);
  await Promise.all([firstExit, ...subprocesses]);
}

async function waitForMetro(port: number): Promise<void> {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    await delay(STATUS_POLL_INTERVAL_MS);
  }
}
