import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { runExpoCommand } from './expoCommand';

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'pedalane-export-'));
  await runExpoCommand([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  return () => rm(outputDirectory, { recursive: true });
});

async function readModulePaths(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(directory, sourceMapName), 'utf8'));
  return sources;
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  it('holds the Google map adapter', async () => {
    expect(await readModulePaths(platform)).toContainEqual(
      expect.stringMatching(/GoogleMapView\.tsx$/),
    );
  });

  it('holds no module from dev/, test/ or server/', async () => {
    const ownPaths = (await readModulePaths(platform)).filter(
      (modulePath) => !modulePath.includes('node_modules/'),
    );

    expect(
      ownPaths.filter((modulePath) => /(^|\/)(dev|test|server)\/|\.test\./.test(modulePath)),
    ).toEqual([]);
  });
});
