import { offsetPosition } from '@pedalane/core';
import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { decideReport, insertTestPoint, submitReport } from '../../test/contributionFixtures';
import { pollTestFeeds, startFeedServer } from '../../test/feedServer';
import { listPoints } from '../../test/pointFixtures';
import { getPoint } from '../points/getPoint';

const OTHER_STATION = { station_id: 'b', name: 'Zoo', lat: 49.5, num_bikes_available: 2 };

async function createStations(database) {
  const feed = await startFeedServer([{}, OTHER_STATION]);
  await pollTestFeeds(database, [feed]);
  const [station, otherStation] = await listPoints(database);
  return { feed, station, otherStation };
}

async function mergePoint(moderator, duplicateId, pointId) {
  await decideReport(moderator, await submitReport(moderator, duplicateId), 'merge', { pointId });
}

async function getBikeCount(database, pointId) {
  return (await getPoint(database, pointId)).stationStatus?.bikesAvailable;
}

describe("the point that a feed's station is merged into", () => {
  it('has its counts at once', async ({ database, moderator }) => {
    const { station } = await createStations(database);
    const pointId = await insertTestPoint(database, { category: 'bikeShare' });

    await mergePoint(moderator, station.id, pointId);

    expect(await getBikeCount(database, pointId)).toBe(7);
  });

  it('gets the counts of later polls', async ({ database, moderator }) => {
    const { feed, station } = await createStations(database);
    const pointId = await insertTestPoint(database, { category: 'bikeShare' });
    await mergePoint(moderator, station.id, pointId);
    feed.setStations([{ num_bikes_available: 1 }]);

    await pollTestFeeds(database, [feed]);

    expect(await getBikeCount(database, pointId)).toBe(1);
  });

  it('keeps the counts when the URL of the feed changes', async ({ database, moderator }) => {
    const { station } = await createStations(database);
    const position = offsetPosition(station, { eastM: 20 });
    const pointId = await insertTestPoint(database, { category: 'bikeShare', ...position });
    await mergePoint(moderator, station.id, pointId);

    await pollTestFeeds(database, [await startFeedServer()]);

    expect(await getBikeCount(database, pointId)).toBe(7);
  });

  it('keeps its own counts if a feed lists it too', async ({ database, moderator }) => {
    const { station, otherStation } = await createStations(database);

    await mergePoint(moderator, station.id, otherStation.id);

    expect(await getBikeCount(database, otherStation.id)).toBe(2);
  });
});
