import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  computeDistanceM,
  computeLaneShare,
  createLaneIndex,
  decodePolyline,
  laneKindSchema,
  measureLine,
  pointCategorySchema,
  STATION_STATUS_MAX_AGE_MS,
} from '@pedalane/core';
import { ApiClient } from '@pedalane/server/test/apiClient';
import { createTestDatabase } from '@pedalane/server/test/testDatabase';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { LANDMARKS, SAMPLE_TRIP, STALE_STATION, STATIONS } from '../sample-town/places';
import { TEST_LOGINS } from '../testLogins';
import { restoreSampleQueue } from './sampleQueue';
import { startBackend } from './startBackend';
import { createTestAccount } from './testAccounts';

let backend;
let guest;

beforeAll(async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'pedalane-test-'));
  backend = await startBackend({
    databaseUrl,
    dataDirectory,
    apiHost: '127.0.0.1',
    ports: { api: 0, standIn: 0 },
    reportProgress: () => {},
    signal: new AbortController().signal,
  });
  guest = new ApiClient(backend.apiServer);

  return async () => {
    await backend.stop();
    await drop();
    await rm(dataDirectory, { recursive: true });
  };
});

async function planSampleTrip() {
  const { options } = await guest.postJson('/routes', {
    origin: SAMPLE_TRIP.origin.position,
    destination: SAMPLE_TRIP.destination.position,
  });
  const polylines = options.map(({ polyline }) => polyline);
  const { lanes } = await guest.postJson('/lanes/corridor', { polylines });
  return { polylines, lanes };
}

async function listPoints(category) {
  return (await guest.getJson(`/points?bbox=1.6,48.1,1.8,48.3&categories=${category}`)).points;
}

describe('the sample town', () => {
  it('gives the sample trip three options with different lane shares', async () => {
    const { polylines, lanes } = await planSampleTrip();

    const percents = polylines
      .map((polyline) => measureLine(decodePolyline(polyline)))
      .map((line) => Math.round(computeLaneShare(line, createLaneIndex(lanes)).percent));
    expect(new Set(percents).size).toBe(3);
  });

  it('has every lane kind along the sample trip', async () => {
    const { lanes } = await planSampleTrip();

    expect(new Set(lanes.map(({ kind }) => kind))).toEqual(new Set(laneKindSchema.options));
  });

  it.each(pointCategorySchema.options)('has %s points', async (category) => {
    expect(await listPoints(category)).not.toHaveLength(0);
  });

  it.each(Object.values({ ...SAMPLE_TRIP, ...LANDMARKS }))(
    'finds $name',
    async ({ name, position }) => {
      const { results } = await guest.getJson(`/geocode?q=${encodeURIComponent(name)}`);

      expect(computeDistanceM(results[0], position)).toBeLessThan(5);
    },
  );
});

describe('the stand-ins', () => {
  it('report fresh counts for every station but one', async () => {
    const stations = await vi.waitFor(async () => {
      const points = await listPoints('bikeShare');
      expect(points.filter(({ stationStatus }) => stationStatus)).toHaveLength(STATIONS.length);
      return points;
    }, 30_000);

    const staleStations = stations.filter(
      ({ stationStatus }) =>
        Date.now() - Date.parse(stationStatus.reportedAt) > STATION_STATUS_MAX_AGE_MS,
    );
    expect(staleStations).toMatchObject([{ name: STALE_STATION.name }]);
  });

  it('show a code that signs the test moderator in', async () => {
    await createTestAccount(backend.database, TEST_LOGINS.moderator);
    await guest.post('/auth/codes', { email: TEST_LOGINS.moderator.email });
    const [sentCode] = await (await fetch(`${backend.standInUrl}/sign-in-codes`)).json();

    const { user } = await guest.postJson('/auth/sessions', sentCode);

    expect(user).toMatchObject(TEST_LOGINS.moderator);
  });

  it('do not share the sign-in codes with a page from another origin', async () => {
    const { headers } = await fetch(`${backend.standInUrl}/sign-in-codes`, {
      headers: { origin: 'https://example.test' },
    });

    expect(headers.has('access-control-allow-origin')).toBe(false);
  });
});

describe('restoreSampleQueue', () => {
  it('leaves one copy of each sample after a second start', async () => {
    const token = await createTestAccount(backend.database, TEST_LOGINS.moderator);
    const moderator = guest.withHeaders({ authorization: `Bearer ${token}` });

    await restoreSampleQueue(backend);
    await restoreSampleQueue(backend);

    const { items } = await moderator.getJson('/moderation/queue');
    const { threads } = await moderator.getJson('/moderation/threads');
    expect(items.map(({ type }) => type)).toEqual(['newPoint', 'business', 'report', 'newPoint']);
    expect(threads).toHaveLength(1);
  });
});
