import { sql, type Expression } from 'kysely';
import intersection from 'lodash/intersection.js';
import union from 'lodash/union.js';
import words from 'lodash/words.js';

import type { Database } from '../database/connection';
import { isWithinDistance } from '../points/queries';

/** Within this distance two stations match whatever their names. */
const UNCONDITIONAL_MATCH_DISTANCE_M = 50;
/** Operators move stations around a junction, and OSM follows late. */
const MAX_MATCH_DISTANCE_M = 100;
const MIN_SHARED_WORD_RATIO = 2 / 3;

export interface StationMatch {
  key: string;
  pointId: string;
}

interface CandidatePair extends StationMatch {
  stationName: string;
  pointName: string;
  distanceM: number;
}

/**
 * Pairs `stations`, a query with the columns key, name, lat and lng, with the bike-share points
 * that meet `pointCondition`: one to one, nearest pairs first. Retired points take part, so that a
 * second source cannot add again what a moderator retired.
 */
export async function matchStations(
  database: Database,
  stations: Expression<unknown>,
  pointCondition: Expression<unknown>,
): Promise<StationMatch[]> {
  const stationLocation = sql`st_point(station.lng, station.lat, 4326)`;
  // A feed under a new URL gets its own points back, even where a merged duplicate is nearer.
  const hasSameStationId = sql`
    exists (select from feed_stations where point_id = points.id and station_id = station.key)
  `;
  const { rows: pairs } = await sql<CandidatePair>`
    select station.key, station.name as station_name, points.id as point_id, points.name as point_name,
      st_distance(points.location::geography, ${stationLocation}::geography) as distance_m
    from (${stations}) station
    join points on points.category = 'bikeShare' and ${isWithinDistance(stationLocation, MAX_MATCH_DISTANCE_M)}
    where ${pointCondition}
    order by ${hasSameStationId} desc, distance_m, station.key, points.id
  `.execute(database);

  const matchedKeys = new Set<string>();
  const keysByPointId = new Map<string, string>();
  for (const { key, pointId } of pairs.filter(isSameStation)) {
    if (matchedKeys.has(key) || keysByPointId.has(pointId)) continue;
    matchedKeys.add(key);
    keysByPointId.set(pointId, key);
  }
  return Array.from(keysByPointId, ([pointId, key]) => ({ key, pointId }));
}

function isSameStation({ distanceM, stationName, pointName }: CandidatePair): boolean {
  if (distanceM <= UNCONDITIONAL_MATCH_DISTANCE_M || !stationName || !pointName) return true;
  const wordLists = [stationName, pointName].map((name) => words(name.toLowerCase()));
  return intersection(...wordLists).length / union(...wordLists).length >= MIN_SHARED_WORD_RATIO;
}
