import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { REPORTED_AT, startFeedServer } from '../../test/feedServer';
import { MAX_FILE_SIZE_BYTES } from './fetchFeedFile';
import { fetchStations } from './fetchStations';

const EXPECTED_STATION = {
  stationId: 'a',
  name: 'Market Square',
  address: '',
  lat: 49.41,
  lng: 8.69,
  availability: { bikesAvailable: 7, docksAvailable: 12, reportedAt: REPORTED_AT },
};
const BIKE_TYPE = { vehicle_type_id: 1, form_factor: 'bicycle' };
const SCOOTER_TYPE = { vehicle_type_id: 2, form_factor: 'scooter' };

const fetchFeed = (feed) => fetchStations(feed.url, REPORTED_AT, new AbortController().signal);

async function fetchStation(overrides) {
  const [station] = await fetchFeed(await startFeedServer([overrides]));
  return station;
}

describe('versions', () => {
  it('reads 2.x', async () => {
    expect(await fetchStation({})).toEqual(EXPECTED_STATION);
  });

  it('reads 1.x, with numeric ids and flags', async () => {
    const row = { station_id: 98187918, is_installed: 1, is_renting: 1, is_returning: 1 };

    expect(await fetchStation(row)).toEqual({ ...EXPECTED_STATION, stationId: '98187918' });
  });

  it('reads 3.0, with translated names and RFC 3339 times', async () => {
    const feed = await startFeedServer([
      {
        name: [
          { text: '', language: 'fr' },
          { text: 'Market Square', language: 'en' },
        ],
        num_bikes_available: undefined,
        num_vehicles_available: 7,
        last_reported: '2025-06-01T10:00:00+02:00',
      },
    ]);
    feed.setFile('gbfs', () => ({ data: { feeds: feed.listFiles() } }));

    expect(await fetchFeed(feed)).toEqual([EXPECTED_STATION]);
  });
});

describe('availability', () => {
  it.each([
    [{ is_renting: 0 }, { bikesAvailable: 0, docksAvailable: 12 }],
    [{ is_returning: false }, { bikesAvailable: 7, docksAvailable: 0 }],
    [{ is_installed: 0 }, { bikesAvailable: 0, docksAvailable: 0 }],
    [{ num_docks_available: undefined }, { bikesAvailable: 7, docksAvailable: null }],
  ])('of %o is %o', async (row, expected) => {
    expect((await fetchStation(row)).availability).toMatchObject(expected);
  });

  it.each([0, 86_400, '0001-01-01T00:00:00Z', '9999-12-31T00:00:00Z', '', null, undefined])(
    'is null for the last_reported placeholder %o',
    async (placeholder) => {
      expect((await fetchStation({ last_reported: placeholder })).availability).toBeNull();
    },
  );
});

describe('scooters', () => {
  it('are not counted as bikes', async () => {
    const counts = [
      { vehicle_type_id: '1', count: 2 },
      { vehicle_type_id: '2', count: 5 },
    ];
    const feed = await startFeedServer([{ vehicle_types_available: counts }]);
    feed.setFile('vehicle_types', () => ({ data: { vehicle_types: [BIKE_TYPE, SCOOTER_TYPE] } }));

    const [station] = await fetchFeed(feed);

    expect(station.availability.bikesAvailable).toBe(2);
  });

  it('give no station in a system without bikes', async () => {
    const feed = await startFeedServer();
    feed.setFile('vehicle_types', () => ({ data: { vehicle_types: [SCOOTER_TYPE] } }));

    expect(await fetchFeed(feed)).toEqual([]);
  });
});

describe('rows', () => {
  it.each(['', null, []])('keeps a station whose name is %o', async (name) => {
    expect(await fetchStation({ name })).toEqual({ ...EXPECTED_STATION, name: '' });
  });

  it.each([
    { lat: 91 },
    { lon: null },
    { lat: 0, lon: 0 },
    { station_id: null },
    { station_id: 'b\0' },
  ])('omits only the row with %o', async (invalidFields) => {
    const feed = await startFeedServer([{ station_id: 'b', ...invalidFields }, {}]);

    expect(await fetchFeed(feed)).toEqual([EXPECTED_STATION]);
  });

  it('returns a repeated station once', async () => {
    expect(await fetchFeed(await startFeedServer([{}, {}]))).toEqual([EXPECTED_STATION]);
  });
});

it('rejects a file that exceeds the size limit when decompressed', async () => {
  const feed = await startFeedServer();
  const body = gzipSync(Buffer.alloc(MAX_FILE_SIZE_BYTES + 1, ' '));
  feed.setFile('station_status', (_, reply) => reply.header('content-encoding', 'gzip').send(body));

  await expect(fetchFeed(feed)).rejects.toThrow('is larger than');
});
