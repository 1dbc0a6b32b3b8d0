import Fastify, { type RouteHandlerMethod } from 'fastify';
import { onTestFinished } from 'vitest';

import { systemClock } from '../src/clock';
import type { Database } from '../src/database/connection';
import { pollFeeds } from '../src/stations/feedPoller';

export const REPORTED_AT = new Date('2025-06-01T08:00:00Z');

/** The fields of `station_information` and `station_status` in one row. */
export const STATION_ROW = {
  station_id: 'a',
  name: 'Market Square',
  lat: 49.41,
  lon: 8.69,
  num_bikes_available: 7,
  num_docks_available: 12,
  is_installed: true,
  is_renting: true,
  is_returning: true,
  last_reported: REPORTED_AT.getTime() / 1000,
};

export interface FeedServer {
  url: string;
  requestedNames: string[];
  /** Serves `STATION_ROW` once for each of `overrides`, in both station files. */
  setStations: (overrides: object[]) => void;
  /** Serves `<name>.json`, and lists it in `gbfs.json`. */
  setFile: (name: string, handler: RouteHandlerMethod) => void;
  listFiles: () => { name: string; url: string }[];
}

/** Starts a GBFS 2.x feed on loopback, which stops after the current test. */
export async function startFeedServer(stationOverrides: object[] = [{}]): Promise<FeedServer> {
  const handlers = new Map<string, RouteHandlerMethod>();
  const server = Fastify({ forceCloseConnections: true });
  server.get<{ Params: { name: string } }>('/:name.json', (request, reply) => {
    feed.requestedNames.push(request.params.name);
    return handlers.get(request.params.name)?.call(server, request, reply);
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const feed: FeedServer = {
    url: `${origin}/gbfs.json`,
    requestedNames: [],
    setStations: (overrides) => {
      const stations = overrides.map((override) => ({ ...STATION_ROW, ...override }));
      handlers.set('station_information', () => ({ data: { stations } }));
      handlers.set('station_status', () => ({ data: { stations } }));
    },
    setFile: (name, handler) => void handlers.set(name, handler),
    listFiles: () =>
      Array.from(handlers.keys(), (name) => ({ name, url: `${origin}/${name}.json` })),
  };
  feed.setFile('gbfs', () => ({ data: { en: { feeds: feed.listFiles() } } }));
  feed.setStations(stationOverrides);
  return feed;
}

/** Polls `feeds` once, and returns the logged warnings. */
export async function pollTestFeeds(
  database: Database,
  feeds: FeedServer[],
  feedTimeoutMs?: number,
): Promise<unknown[]> {
  const warnings: unknown[] = [];
  const logger = { warn: (entry: unknown) => void warnings.push(entry) };
  const feedUrls = feeds.map(({ url }) => url);
  await pollFeeds(
    { database, clock: systemClock, logger, feedUrls, feedTimeoutMs },
    new AbortController().signal,
  );
  return warnings;
}
