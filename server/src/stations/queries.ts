import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { isWritableByImport } from '../points/importedStatus';
import type { FeedStation } from './fetchStations';
import type { StationMatch } from './matchStations';

export async function findListedFeedUrls(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('feedStations')
    .select('feedUrl')
    .distinct()
    .where('isListed', '=', true)
    .execute();
  return rows.map(({ feedUrl }) => feedUrl);
}

/** Creates `staged_stations` for the queries below. A new station has no `point_id` yet. */
export async function stageStations(
  transaction: Database,
  feedUrl: string,
  stations: FeedStation[],
): Promise<void> {
  const rows = stations.map(({ stationId, availability, ...details }) => ({
    ...details,
    station_id: stationId,
    has_status_row: availability !== undefined,
    bikes_available: availability?.bikesAvailable,
    docks_available: availability?.docksAvailable,
    reported_at: availability?.reportedAt,
  }));
  await sql`
    create temporary table staged_stations on commit drop as
    select station.*, link.point_id
    from json_to_recordset(${JSON.stringify(rows)}) as station (
      station_id text, name text, address text, lat float, lng float, has_status_row boolean,
      bikes_available integer, docks_available integer, reported_at timestamptz
    )
    left join feed_stations link on (link.feed_url, link.station_id) = (${feedUrl}, station.station_id)
  `.execute(transaction);
  await sql`analyze staged_stations`.execute(transaction);
}

export async function updateListings(transaction: Database, feedUrl: string): Promise<void> {
  await sql`
    update feed_stations set is_listed = not is_listed
    where feed_url = ${feedUrl}
      and is_listed <> (station_id in (select station_id from staged_stations))
  `.execute(transaction);
}

/** Replaces any link that a matched point has to a station that is no longer listed. */
export async function linkStations(
  transaction: Database,
  feedUrl: string,
  matches: StationMatch[],
): Promise<void> {
  await sql`
    with matched as (
      update staged_stations set point_id = match."pointId"
      from json_to_recordset(${JSON.stringify(matches)}) as match (key text, "pointId" uuid)
      where station_id = match.key
      returning point_id, station_id
    )
    insert into feed_stations (point_id, feed_url, station_id, is_listed)
    select point_id, ${feedUrl}, station_id, true from matched
    on conflict (point_id) do update
      set feed_url = excluded.feed_url, station_id = excluded.station_id, is_listed = true
  `.execute(transaction);
}

export async function insertUnlinkedStations(
  transaction: Database,
  feedUrl: string,
): Promise<void> {
  await sql`
    with added as (
      update staged_stations set point_id = gen_random_uuid() where point_id is null returning *
    ), added_points as (
      insert into points (id, category, name, lat, lng, address, hours, notes, source)
      select point_id, 'bikeShare', name, lat, lng, address, '', '', 'import' from added
    )
    insert into feed_stations (point_id, feed_url, station_id, is_listed)
    select point_id, ${feedUrl}, station_id, true from added
  `.execute(transaction);
}

/** The feed decides a station's name and position, and its address unless OSM has the station. */
export async function updateStationPoints(transaction: Database): Promise<void> {
  await sql`
    update staged_stations
    set address = coalesce(find_nearest_street_name(st_point(lng, lat, 4326)), '')
    where address = ''
  `.execute(transaction);

  const values = sql`(
    coalesce(nullif(station.name, ''), points.name),
    case when points.is_in_extract then points.address else station.address end,
    station.lat,
    station.lng
  )`;
  await sql`
    update points set (name, address, lat, lng) = ${values}, updated_at = now()
    from staged_stations station
    where points.id = station.point_id and ${isWritableByImport}
      and (points.name, points.address, points.lat, points.lng) <> ${values}
  `.execute(transaction);
}

/** A listed station without a valid status row keeps its last counts. */
export async function saveAvailability(transaction: Database, feedUrl: string): Promise<void> {
  await sql`
    delete from station_statuses where point_id in (
      select point_id from feed_stations where feed_url = ${feedUrl} and not is_listed
      union all
      select point_id from staged_stations where has_status_row and reported_at is null
    )
  `.execute(transaction);

  const values = sql`(excluded.bikes_available, excluded.docks_available, excluded.reported_at)`;
  await sql`
    insert into station_statuses as saved (point_id, bikes_available, docks_available, reported_at)
    select point_id, bikes_available, docks_available, reported_at from staged_stations
    where point_id is not null and reported_at is not null
    on conflict (point_id) do update set (bikes_available, docks_available, reported_at) = ${values}
    where (saved.bikes_available, saved.docks_available, saved.reported_at) is distinct from ${values}
  `.execute(transaction);
}
