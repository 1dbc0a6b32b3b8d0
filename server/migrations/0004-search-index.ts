import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table search_places (
      id text collate "C" primary key,
      is_point boolean not null default false,
      result_type text not null,
      label text not null,
      secondary_label text not null,
      lat double precision not null,
      lng double precision not null,
      importance real not null,
      spellings jsonb not null,
      context text not null,
      terms tsvector not null
    ) with (toast_tuple_target = 8160);
    create index search_places_terms on search_places using gin (terms);

    create table search_addresses (
      street_id text collate "C",
      number integer,
      house_number text collate "C",
      osm_id text collate "C",
      street text not null,
      postcode text,
      district text,
      town text,
      location geometry(Point, 4326) not null,
      primary key (street_id, number, house_number, osm_id)
    );
    create index search_addresses_location on search_addresses using gist (location);

    create table street_segments (
      osm_id text collate "C" primary key,
      street_id text collate "C" not null,
      name text not null,
      district text,
      town text,
      geometry geometry(Geometry, 4326) not null
    );
    create index street_segments_geometry on street_segments using gist (geometry);

    create function expand_by_meters(origin geometry, radius_m double precision) returns geometry
    language sql immutable parallel safe
    return ST_Expand(origin, radius_m / 111195 / cos(radians(ST_Y(origin))), radius_m / 111195);

    -- The index orders by degrees, which are shorter east to west, so metres decide among the first.
    create function find_nearest_street(origin geometry, radius_m double precision default 250)
    returns setof street_segments language sql stable parallel safe as $$
      select * from (
        select * from street_segments where geometry && expand_by_meters(origin, radius_m)
        order by geometry <-> origin limit 4
      ) segments
      order by ST_Scale(geometry, cos(radians(ST_Y(origin))), 1)
        <-> ST_Scale(origin, cos(radians(ST_Y(origin))), 1), osm_id
      limit 1
    $$;

    create function find_nearest_street_name(origin geometry) returns text
    language sql stable parallel safe
    return (select name from find_nearest_street(origin));

    -- No key, so that two transactions that change one point never wait for each other here.
    create table search_point_changes (point_id uuid not null);

    create function record_point_change() returns trigger language plpgsql as $$
    begin
      insert into search_point_changes values (coalesce(new.id, old.id));
      return null;
    end $$;

    create trigger search_insert after insert on points for each row
    when (new.name <> '') execute function record_point_change();

    create trigger search_delete after delete on points for each row
    when (old.name <> '') execute function record_point_change();

    create trigger search_update after update on points for each row
    when (
      (old.name, old.category, old.address, old.lat, old.lng, old.status)
      <> (new.name, new.category, new.address, new.lat, new.lng, new.status)
    ) execute function record_point_change();
  `.execute(database);
}
