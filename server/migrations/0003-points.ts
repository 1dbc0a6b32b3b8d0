import { sql, type Kysely } from 'kysely';

const CATEGORIES = ['bikeShare', 'guardedParking', 'rack', 'repair', 'store', 'fuelAir'].map(
  (category) => sql.lit(category),
);

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table points (
      id uuid primary key default gen_random_uuid(),
      category text not null check (category in (${sql.join(CATEGORIES)})),
      name text not null,
      lat double precision not null,
      lng double precision not null,
      location geometry(Point, 4326) generated always as (ST_Point(lng, lat, 4326)) stored,
      geohash text generated always as (ST_GeoHash(ST_Point(lng, lat, 4326), 9)) stored,
      address text not null,
      hours text not null,
      notes text not null,
      verified boolean not null default false,
      status text not null default 'active' check (status in ('active', 'retired')),
      source text not null check (source in ('team', 'contribution', 'business', 'import')),
      created_by uuid,
      is_moderated boolean not null default false,
      osm_key text,
      is_in_extract boolean not null default false,
      updated_at timestamptz not null default now()
    );
    create index points_active_location on points using gist (location) where status = 'active';
    create index points_active_position on points using spgist (point(lng, lat))
      where status = 'active';
    create index points_station_location on points using gist (location)
      where category = 'bikeShare';
    create unique index points_osm_key on points (osm_key) where osm_key is not null;

    create table feed_stations (
      point_id uuid primary key references points on delete cascade,
      feed_url text not null,
      station_id text not null,
      is_listed boolean not null,
      unique (feed_url, station_id)
    );

    create table station_statuses (
      point_id uuid primary key references points on delete cascade,
      bikes_available integer not null,
      docks_available integer,
      reported_at timestamptz not null
    );
  `.execute(database);

  // With these, a filter on a rare category does not scan the points of the others.
  for (const category of CATEGORIES) {
    await sql`
      create index on points using spgist (point(lng, lat))
      where status = 'active' and category = ${category}
    `.execute(database);
  }
}
