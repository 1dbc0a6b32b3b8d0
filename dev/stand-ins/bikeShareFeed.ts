import type { FastifyInstance } from 'fastify';

import { STALE_STATION, STATIONS } from '../sample-town/places';

export const FEED_PATH = '/gbfs/gbfs.json';

const DOCK_COUNT = 18;
const STALE_AGE_S = 20 * 60;

/** Serves the sample town's stations as a GBFS 2.3 feed. */
export function registerBikeShareFeed(server: FastifyInstance): void {
  server.get(FEED_PATH, () => {
    const feeds = ['station_information', 'station_status'].map((name) => ({
      name,
      url: `${server.listeningOrigin}/gbfs/${name}.json`,
    }));
    return createFeedFile({ en: { feeds } });
  });

  server.get('/gbfs/station_information.json', () => {
    const stations = STATIONS.map(({ name, position }) => ({
      station_id: name,
      name,
      lat: position.lat,
      lon: position.lng,
      capacity: DOCK_COUNT,
    }));
    return createFeedFile({ stations });
  });

  server.get('/gbfs/station_status.json', () => {
    const stations = STATIONS.map((station, index) => {
      const bikeCount = (7 + 5 * index) % DOCK_COUNT;
      return {
        station_id: station.name,
        num_bikes_available: bikeCount,
        num_docks_available: DOCK_COUNT - bikeCount,
        is_installed: true,
        is_renting: true,
        is_returning: true,
        last_reported: getPosixTimeS() - (station === STALE_STATION ? STALE_AGE_S : 0),
      };
    });
    return createFeedFile({ stations });
  });
}

function createFeedFile(data: object): object {
  return { last_updated: getPosixTimeS(), ttl: 0, version: '2.3', data };
}

function getPosixTimeS(): number {
  return Math.floor(Date.now() / 1000);
}
