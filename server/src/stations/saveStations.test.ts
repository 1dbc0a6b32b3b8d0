import { offsetPosition } from '@pedalane/core';
import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { insertTestPoint } from '../../test/contributionFixtures';
import { pollTestFeeds, REPORTED_AT, startFeedServer, STATION_ROW } from '../../test/feedServer';
import { listPoints, moderatePoints } from '../../test/pointFixtures';
import { acquireStationLock } from './locks';

const OTHER_STATION = { station_id: 'b', name: 'Zoo', lat: 49.5 };

function insertOsmStation(database, { eastM, ...values }) {
  return insertTestPoint(database, {
    ...offsetPosition({ lat: STATION_ROW.lat, lng: STATION_ROW.lon }, { eastM }),
    category: 'bikeShare',
    osmKey: 'n1',
    isInExtract: true,
    ...values,
  });
}

/** Polls one feed once for each list of stations. */
async function pollVersions(database, ...versions) {
  const feed = await startFeedServer();
  for (const stations of versions) {
    feed.setStations(stations);
    expect(await pollTestFeeds(database, [feed])).toEqual([]);
  }
  return feed;
}

it('adds a point with the counts and the time of the report', async ({ database }) => {
  await pollVersions(database, [{}]);

  expect(await listPoints(database)).toMatchObject([
    {
      category: 'bikeShare',
      name: 'Market Square',
      stationStatus: {
        bikesAvailable: 7,
        docksAvailable: 12,
        reportedAt: REPORTED_AT.toISOString(),
      },
    },
  ]);
});

it('updates the same point on a later poll', async ({ database }) => {
  await pollVersions(database, [{}], [{ name: 'Old Market', lat: 49.42, num_bikes_available: 1 }]);

  expect(await listPoints(database)).toMatchObject([
    { name: 'Old Market', lat: 49.42, stationStatus: { bikesAvailable: 1 } },
  ]);
});

it('removes the counts when the time becomes a placeholder', async ({ database }) => {
  await pollVersions(database, [{}], [{ last_reported: 86_400 }]);

  expect(await listPoints(database)).toMatchObject([{ status: 'active', stationStatus: null }]);
});

it('keeps the last counts of a station whose status row is invalid', async ({ database }) => {
  await pollVersions(database, [{}], [{ num_bikes_available: -1 }]);

  expect(await listPoints(database)).toMatchObject([{ stationStatus: { bikesAvailable: 7 } }]);
});

it('retires a station that leaves its feed', async ({ database }) => {
  await pollVersions(database, [{}, OTHER_STATION], [OTHER_STATION]);

  expect((await listPoints(database))[0]).toMatchObject({ status: 'retired', stationStatus: null });
});

it('revives a station that returns to its feed', async ({ database }) => {
  await pollVersions(database, [{}], [OTHER_STATION], [{}, OTHER_STATION]);

  expect(await listPoints(database)).toMatchObject([{ status: 'active' }, { status: 'active' }]);
});

it('keeps the points of a feed whose URL changes', async ({ database }) => {
  await pollVersions(database, [{}]);

  await pollVersions(database, [{ num_bikes_available: 1 }]);

  expect(await listPoints(database)).toMatchObject([
    { status: 'active', stationStatus: { bikesAvailable: 1 } },
  ]);
});

it('updates counts, but adds no point, while an import holds the lock', async ({ database }) => {
  const feed = await pollVersions(database, [{}]);
  feed.setStations([{ num_bikes_available: 1 }, OTHER_STATION]);

  await database.transaction().execute(async (transaction) => {
    await acquireStationLock(transaction);
    await pollTestFeeds(database, [feed]);
  });

  expect(await listPoints(database)).toMatchObject([{ stationStatus: { bikesAvailable: 1 } }]);
});

describe('with an OSM station', () => {
  it.for([
    { eastM: 40, name: 'Marktplatz', pointCount: 1 },
    { eastM: 80, name: 'MARKET SQUARE East', pointCount: 1 },
    { eastM: 80, name: '', pointCount: 1 },
    { eastM: 80, name: 'Castle Square', pointCount: 2 },
    { eastM: 120, name: 'Market Square', pointCount: 2 },
  ])('$name at $eastM m gives $pointCount', async ({ pointCount, ...station }, { database }) => {
    await insertOsmStation(database, station);

    await pollVersions(database, [{}]);

    expect(await listPoints(database)).toHaveLength(pointCount);
  });

  it('gives its point to the nearer of two stations', async ({ database }) => {
    const id = await insertOsmStation(database, { eastM: 5 });

    await pollVersions(database, [{ ...OTHER_STATION, lat: STATION_ROW.lat + 0.0002 }, {}]);

    expect(await listPoints(database)).toMatchObject([
      { id, name: 'Market Square' },
      { name: 'Zoo' },
    ]);
  });

  it('keeps it, without counts, when its feed is no longer configured', async ({ database }) => {
    await insertOsmStation(database, { eastM: 5 });
    await pollVersions(database, [{}]);

    await pollTestFeeds(database, []);

    expect(await listPoints(database)).toMatchObject([{ status: 'active', stationStatus: null }]);
  });
});

describe('after moderation', () => {
  it('keeps an edit, and still updates the counts', async ({ database }) => {
    const feed = await pollVersions(database, [{}]);
    await moderatePoints(database, { name: 'Edited', lat: 49.3 });
    feed.setStations([{ num_bikes_available: 1 }]);

    await pollTestFeeds(database, [feed]);

    expect(await listPoints(database)).toMatchObject([
      { name: 'Edited', lat: 49.3, stationStatus: { bikesAvailable: 1 } },
    ]);
  });

  it('does not add again a retired OSM station', async ({ database }) => {
    await insertOsmStation(database, { eastM: 5 });
    await moderatePoints(database, { status: 'retired' });

    await pollVersions(database, [{}], [{}]);

    expect(await listPoints(database)).toMatchObject([{ status: 'retired' }]);
  });
});
