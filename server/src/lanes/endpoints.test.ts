import {
  computeLaneShare,
  convertToCoordinate,
  createLaneIndex,
  decodePolyline,
  encodePolyline,
  measureLine,
  offsetPosition,
} from '@pedalane/core';
import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { HEIDELBERG } from '../../test/importFixtures';
import { createTestDatabase } from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';
import { withImportConnection } from '../osm-import/importConnection';
import { loadLaneChains } from '../osm-import/lanes/loadLaneChains';
import { formatLineString } from './formatLineString';

const TOWN_BOX = '8.68,49.4,8.78,49.5';

let testDatabase;
let server;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  server = await createTestServer({ database: testDatabase.database });
});
afterAll(() => testDatabase.drop());

/** `offsetsM` alternates between metres east and metres north of `origin`. */
function createLine(offsetsM, origin = HEIDELBERG) {
  return chunk(offsetsM, 2).map(([eastM, northM]) =>
    convertToCoordinate(offsetPosition(origin, { eastM, northM })),
  );
}

/** Returns a straight street of 4 km as 400 lines. */
function createStreetLines() {
  return range(0, 4000, 10).map((eastM) => createLine([eastM, 0, eastM + 10, 0]));
}

async function storeLanes(lines, getFields = () => ({})) {
  const { database, databaseUrl } = testDatabase;
  const rows = lines.map((coords, index) => ({
    id: `w${index}`,
    kind: 'path',
    geometry: formatLineString(coords),
    ...getFields(index),
  }));
  await database.deleteFrom('laneSegments').execute();
  await database.insertInto('laneSegments').values(rows).execute();
  await withImportConnection(databaseUrl, new AbortController().signal, (connection) =>
    connection.database
      .transaction()
      .execute((transaction) => loadLaneChains({ ...connection, database: transaction })),
  );
}

async function fetchViewport(bbox) {
  return (await server.inject(`/lanes?bbox=${bbox}`)).json();
}

function postCorridor(polylines) {
  return server.inject().post('/lanes/corridor').body({ polylines });
}

async function fetchCorridorIds(...routes) {
  return (await postCorridor(routes.map(encodePolyline))).json().lanes.map(({ id }) => id);
}

describe('GET /lanes', () => {
  it('returns the segments in the box', async () => {
    await storeLanes([createLine([0, 0, 0, 100]), createLine([-5000, 0, -5100, 0])], () => ({
      name: 'Uferweg',
    }));

    expect(await fetchViewport(TOWN_BOX)).toEqual({
      lanes: [
        {
          id: 'w0',
          kind: 'path',
          name: 'Uferweg',
          geohash: expect.stringMatching(/^u0y1j..$/),
          coords: [
            [49.41, 8.69],
            [49.410899, 8.69],
          ],
        },
      ],
      isTruncated: false,
    });
  });

  it('joins many segments into one simplified line for each kind', async () => {
    await storeLanes(createStreetLines(), (index) => ({ kind: index < 100 ? 'lane' : 'path' }));

    const { lanes, isTruncated } = await fetchViewport(TOWN_BOX);

    expect(lanes.map(({ kind, coords }) => [kind, coords.length])).toEqual([
      ['path', 2],
      ['lane', 2],
    ]);
    expect(isTruncated).toBe(false);
  });

  it('clips a joined line to the box', async () => {
    await storeLanes(createStreetLines());

    const { lanes } = await fetchViewport('8.68,49.4,8.74,49.5');

    expect(lanes).toMatchObject([
      {
        coords: [
          [49.41, 8.69],
          [49.41, expect.closeTo(8.74, 4)],
        ],
      },
    ]);
  });

  it('keeps the longest 1,000 lines of the whole world', async () => {
    const shortLines = range(1, 1500).map((northM) => createLine([0, northM, 20, northM]));
    await storeLanes([...shortLines, createLine([0, 0, 3000, 0])]);

    const { lanes, isTruncated } = await fetchViewport('-180,-90,180,90');

    expect(lanes).toHaveLength(1000);
    expect(measureLine(lanes[0].coords).lengthM).toBeCloseTo(3000, -1);
    expect(isTruncated).toBe(true);
  });

  it('returns at most 10,000 vertices', async () => {
    const zigzags = range(100).map((northM) =>
      createLine(range(200).flatMap((index) => [index * 20, northM + (index % 2) * 100])),
    );
    await storeLanes(zigzags);

    const { lanes, isTruncated } = await fetchViewport(TOWN_BOX);

    expect(sumBy(lanes, ({ coords }) => coords.length)).toBe(10_000);
    expect(isTruncated).toBe(true);
  });

  it.each([1, 200])('returns %i lanes on each side of the antimeridian', async (laneCount) => {
    const lines = [179.95, -179.95, 0].flatMap((lng) =>
      range(laneCount).map((northM) => createLine([0, northM, 100, northM], { lat: -16.8, lng })),
    );
    await storeLanes(lines);

    const { lanes } = await fetchViewport('179.9,-17,-179.9,-16');

    expect(lanes.map(({ coords }) => Math.abs(coords[0][1]))).toEqual(
      Array(2 * laneCount).fill(179.95),
    );
  });

  it('accepts a box without area', async () => {
    await storeLanes(createStreetLines());

    expect((await fetchViewport('8.68,49.41,8.78,49.41')).lanes).toHaveLength(1);
  });

  it.each(['', '1,2,3', '1,2,3,x', '0,10,1,5', '0,0,181,1'])(
    'refuses the bbox "%s"',
    async (bbox) => {
      expect(await fetchViewport(bbox)).toMatchObject({ code: 'invalid_request' });
    },
  );
});

describe('POST /lanes/corridor', () => {
  it.each([0, 49, -78])(
    'returns a lane 14 m away but none 20 m away, at latitude %i',
    async (lat) => {
      const origin = { lat, lng: -170 };
      await storeLanes([14, 20].map((eastM) => createLine([eastM, 400, eastM, 500], origin)));

      expect(await fetchCorridorIds(createLine([0, 0, 0, 1000], origin))).toEqual(['w0']);
    },
  );

  it('omits a lane that is only inside the bounding box of the route', async () => {
    await storeLanes([createLine([900, 100, 950, 100])]);

    expect(await fetchCorridorIds(createLine([0, 0, 1000, 1000]))).toEqual([]);
  });

  it('returns a lane that several routes share once', async () => {
    await storeLanes([createLine([0, 0, 500, 0])]);

    const ids = await fetchCorridorIds(createLine([0, 0, 900, 0]), createLine([0, 0, 0, 900]));

    expect(ids).toEqual(['w0']);
  });

  it('returns the lanes near a line of one position', async () => {
    await storeLanes([createLine([-50, 5, 50, 5])]);

    expect(await fetchCorridorIds(createLine([0, 0]))).toEqual(['w0']);
  });

  it('returns all 5,000 segments along a route of 150 km', async () => {
    await storeLanes(
      range(0, 150_000, 30).map((northM) => createLine([0, northM, 0, northM + 20])),
    );

    expect(await fetchCorridorIds(createLine([0, 0, 0, 150_000]))).toHaveLength(5000);
  });

  it('gives the same lane share as all lanes do', async () => {
    const offsetM = fc.noBias(fc.integer({ min: -1500, max: 1500 }));
    const line = fc
      .array(offsetM, { minLength: 6, maxLength: 6 })
      .map((offsetsM) => createLine(offsetsM));
    const laneLines = fc.sample(line, { numRuns: 40, seed: 1 });
    await storeLanes(laneLines);
    const fullIndex = createLaneIndex(laneLines.map((coords) => ({ kind: 'path', coords })));

    await fc.assert(
      fc.asyncProperty(line.map(encodePolyline), async (polyline) => {
        const route = measureLine(decodePolyline(polyline));
        const corridorIndex = createLaneIndex((await postCorridor([polyline])).json().lanes);

        expect(computeLaneShare(route, corridorIndex).percent).toBeCloseTo(
          computeLaneShare(route, fullIndex).percent,
          0,
        );
      }),
      { numRuns: 30, seed: 2 },
    );
  });

  it.each([
    ['no polyline', []],
    ['four polylines', ['??', '??', '??', '??']],
    ['an empty polyline', ['']],
    ['characters outside the encoding', ['49.41,8.69']],
    ['a latitude without a longitude', ['_p~iF']],
    ['a truncated number', ['_p~iF~ps']],
    ['a latitude over 90', [encodePolyline([[494.1, 86.9]])]],
    ['a line over 750 km', [encodePolyline(createLine([0, 0, 0, 751_000]))]],
    ['over 80,000 characters', ['??'.repeat(40_001)]],
  ])('refuses %s', async (_description, polylines) => {
    expect((await postCorridor(polylines)).statusCode).toBe(400);
  });
});
