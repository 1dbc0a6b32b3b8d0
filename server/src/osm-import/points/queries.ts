import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { isListedByFeed, isWritableByImport } from '../../points/importedStatus';
import { matchStations } from '../../stations/matchStations';

const isPointStaged = sql`exists (select from staged_points where osm_key = points.osm_key)`;
const newPoints = sql`(
  select * from staged_points staged
  where not exists (select from points where osm_key = staged.osm_key)
) new_points`;

export async function createFeatureTable(database: Database): Promise<void> {
  await sql`
    create temporary table point_features (
      osm_key text, category text, name text, address text, hours text, notes text, geojson text
    ) on commit drop
  `.execute(database);
}

/** Creates `staged_points`, giving each feature a position, and a street if it has no address. */
export async function stagePoints(database: Database): Promise<void> {
  await sql`
    create temporary table staged_points on commit drop as
    select osm_key, category, name, hours, notes,
      round(st_y(location)::numeric, 7)::float as lat, round(st_x(location)::numeric, 7)::float as lng,
      coalesce(nullif(address, ''), find_nearest_street_name(location), '') as address
    from point_features, st_pointonsurface(st_geomfromgeojson(geojson)) as feature (location);

    create unique index on staged_points (osm_key);
    analyze staged_points;
  `.execute(database);
}

/** Gives the key of each new OSM station to the point that a feed has for the same station. */
export async function linkFeedStations(database: Database): Promise<void> {
  const matches = await matchStations(
    database,
    sql`select osm_key as key, name, lat, lng from ${newPoints} where category = 'bikeShare'`,
    sql`points.id in (select point_id from feed_stations) and not ${isPointStaged}`,
  );
  await sql`
    update points set osm_key = match.key
    from json_to_recordset(${JSON.stringify(matches)}) as match (key text, "pointId" uuid)
    where id = match."pointId"
  `.execute(database);
}

export async function updateExtractMembership(database: Database): Promise<void> {
  await sql`
    update points set is_in_extract = not is_in_extract where is_in_extract <> ${isPointStaged}
  `.execute(database);
}

/** A station that a feed lists keeps the feed's name and position, which are more current. */
export async function updateExistingPoints(database: Database): Promise<void> {
  const columns = ['category', 'name', 'lat', 'lng', 'address', 'hours', 'notes'];
  const [targets, savedValues, stagedValues] = ['', 'points.', 'staged.'].map((prefix) =>
    sql.join(columns.map((column) => sql.ref(prefix + column))),
  );
  await sql`
    update staged_points staged
    set (category, lat, lng) = (points.category, points.lat, points.lng),
      name = coalesce(nullif(points.name, ''), staged.name)
    from points where points.osm_key = staged.osm_key and ${isListedByFeed};

    update points set (${targets}) = (${stagedValues}), updated_at = now()
    from staged_points staged
    where points.osm_key = staged.osm_key and ${isWritableByImport}
      and (${savedValues}) <> (${stagedValues});
  `.execute(database);
}

export async function insertNewPoints(database: Database): Promise<void> {
  await sql`
    insert into points (osm_key, category, name, lat, lng, address, hours, notes, source, is_in_extract)
    select osm_key, category, name, lat, lng, address, hours, notes, 'import', true from ${newPoints};

    analyze points;
  `.execute(database);
}
