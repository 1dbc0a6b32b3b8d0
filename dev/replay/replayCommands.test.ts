import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodePolyline } from '@pedalane/core';
import { execa } from 'execa';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { readFixes } from './readFixes';
import { readRouteOption } from './readRouteOption';

const option = {
  distanceM: 1112,
  durationS: 220,
  polyline: encodePolyline([
    [50, 8],
    [50.01, 8],
  ]),
  steps: [
    { text: 'Start', lat: 50, lng: 8, maneuverType: 'depart', startDistanceM: 0 },
    { text: 'Arrive', lat: 50.01, lng: 8, maneuverType: 'arrive', startDistanceM: 1112 },
  ],
};

let directory;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'pedalane-replay-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function writeInput(name, text) {
  const filePath = path.join(directory, name);
  await writeFile(filePath, text);
  return filePath;
}

function formatFixes(...rows) {
  return rows
    .map(([lat, lng, timestampMs]) => JSON.stringify({ lat, lng, timestampMs }))
    .join('\n');
}

function runScript(...scriptArguments) {
  const root = path.join(import.meta.dirname, '../..');
  return execa('npm', ['--prefix', root, 'run', '--silent', ...scriptArguments], {
    cwd: directory,
    reject: false,
  });
}

it('replay:ride prints a line for every fix, ignored ones and those after arrival included', async () => {
  await writeInput('route.json', JSON.stringify(option));
  await writeInput(
    'fixes.jsonl',
    formatFixes([50, 8, 0], [50.005, 8, 0], [50, 8.002, 1000], [50.01, 8, 2000], [50, 8, 3000]),
  );

  const { stdout } = await runScript('replay:ride', 'route.json', 'fixes.jsonl');

  expect(stdout.split('\n').map((line) => JSON.parse(line))).toEqual([
    { remainingDistanceM: 1112, stepIndex: 0, isOffRoute: false, hasArrived: false },
    { remainingDistanceM: 1112, stepIndex: 0, isOffRoute: false, hasArrived: false },
    { remainingDistanceM: 1112, stepIndex: 0, isOffRoute: true, hasArrived: false },
    { remainingDistanceM: 0, stepIndex: 1, isOffRoute: false, hasArrived: true },
    { remainingDistanceM: 0, stepIndex: 1, isOffRoute: false, hasArrived: true },
  ]);
});

it('replay:check fails when one of the recordings does not arrive', async () => {
  const fixes = formatFixes([50, 8, 0], [50.005, 8, 100_000], [50.005, 8.005, 200_000]);
  await writeInput('accurate.jsonl', fixes);
  await writeInput('inaccurate.jsonl', fixes.replaceAll('}', ',"accuracyM":90}'));

  const { stdout, exitCode } = await runScript('replay:check', '.');

  expect(stdout).toMatch(/^PASS accurate.*\nFAIL inaccurate/);
  expect(exitCode).toBe(1);
});

describe('readFixes', () => {
  it('reads a file with a byte order mark, CRLF and blank lines', async () => {
    const text = `\ufeff${formatFixes([50, 8, 0])}\r\n\r\n${formatFixes([51, 8, 1])}\r\n`;

    expect(await readFixes(await writeInput('fixes', text))).toMatchObject([
      { lat: 50 },
      { lat: 51 },
    ]);
  });

  it.each([
    ['a JSON array', '[\n  {"lat": 50, "lng": -8.5, "timestampMs": 0}\n]'],
    ['numbers in quotes', '{"lat":"50","lng":"-8.5","timestampMs":"0"}'],
  ])('reads %s', async (_name, text) => {
    expect(await readFixes(await writeInput('fixes', text))).toMatchObject([
      { lat: 50, lng: -8.5, timestampMs: 0 },
    ]);
  });

  it('rejects an empty file', async () => {
    await expect(readFixes(await writeInput('fixes', '\n'))).rejects.toThrow('holds no fix');
  });

  it('reads a missing or negative measurement as null', async () => {
    const filePath = await writeInput('fixes', '{"lat":50,"lng":8,"timestampMs":0,"speedMps":-1}');

    expect(await readFixes(filePath)).toMatchObject([{ accuracyM: null, speedMps: null }]);
  });

  it.each([
    [0, null],
    [4, 0],
  ])('with a top speed of %d, reads a speed of 0 as %s', async (topSpeedMps, expectedSpeedMps) => {
    const text = [0, topSpeedMps]
      .map((speedMps, timestampMs) => JSON.stringify({ lat: 50, lng: 8, timestampMs, speedMps }))
      .join('\n');

    const [fix] = await readFixes(await writeInput('fixes', text));

    expect(fix.speedMps).toBe(expectedSpeedMps);
  });

  it.each([
    ['{"lat":50,', /line 3 is not a fix: .*JSON/],
    ['{"lat":91,"lng":8,"timestampMs":1}', /line 3 is not a fix: lat: /],
    ['{"lat":50,"lng":8}', /line 3 is not a fix: timestampMs: /],
  ])('names the line of %s', async (line, expectedMessage) => {
    const filePath = await writeInput('fixes', `${formatFixes([50, 8, 0])}\n\n${line}`);

    await expect(readFixes(filePath)).rejects.toThrow(expectedMessage);
  });
});

describe('readRouteOption', () => {
  it('locates steps that have only a position, also where the route passes them twice', async () => {
    const coords = [
      [50, 8],
      [50.01, 8],
      [50, 8],
    ];
    const steps = coords.map(([lat, lng]) => ({ text: 'Step', lat, lng }));
    const text = JSON.stringify({ polyline: encodePolyline(coords), steps });

    const route = await readRouteOption(await writeInput('route', text));

    expect(route.steps.map((step) => Math.round(step.startDistanceM))).toEqual([0, 1112, 2224]);
  });

  it.each([
    ['polyline', { polyline: encodePolyline([[50, 8]]) }],
    ['polyline', { polyline: '50.0,8.0 50.01,8.0' }],
    ['steps', { steps: option.steps.toReversed() }],
    ['options', { options: [option] }],
  ])('names an invalid %s', async (field, overrides) => {
    const filePath = await writeInput('route', JSON.stringify({ ...option, ...overrides }));

    await expect(readRouteOption(filePath)).rejects.toThrow(`not one route option: ${field}: `);
  });
});
