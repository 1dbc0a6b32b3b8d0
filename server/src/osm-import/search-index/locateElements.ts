import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/connection';

/** In every country, a boundary of a higher level is a part of a municipality. */
const MAX_TOWN_ADMIN_LEVEL = sql.lit(8);
/** Elements in one cell of about 200 m share the lookups of their district and nearest town. */
const CELL_SIZE_DEG = sql.lit(0.002);
const BLOCK_SIZE_DEG = sql.lit(0.01);
const MAX_TOWN_DISTANCE_M = sql.lit(25_000);
const MAX_DISTRICT_DISTANCE_M = sql.lit(900);

/** Fills the temporary table `located_elements`: the places and addresses, with town and district. */
export async function locateElements(database: Database): Promise<void> {
  await createAreas(database);
  await createCities(database);
  await assignKnownTowns(database);
  await assignRemainingTowns(database);
  await assignDistricts(database);
}

/**
 * Gives each town and district the boundary that has its name. The admin level alone does not tell a
 * town: level 8 is a municipality in Spain and a district in Moscow.
 */
async function createAreas(database: Database): Promise<void> {
  await sql`
    create temporary table boundaries on commit drop as
    select name, name_key, admin_level, ST_MakeValid(geometry) as geometry
    from osm_elements where kind = 'boundary';
    create index on boundaries using gist (geometry);

    create temporary table areas on commit drop as
    select osm_id, kind, name, name_key, importance, location, boundary.*
    from osm_elements area left join lateral (
      select geometry as boundary, admin_level from boundaries
      where ST_Intersects(geometry, area.location) and strpos(name_key, area.name_key) > 0
      order by name_key <> area.name_key,
        area.kind = 'town' and admin_level > ${MAX_TOWN_ADMIN_LEVEL}, admin_level desc
      limit 1
    ) boundary on true
    where kind in ('town', 'district');
    create index on areas using gist (location);

    create temporary table town_tiles on commit drop as
    select name, ST_Area(boundary) as town_area, ST_Subdivide(boundary, 32) as tile
    from areas where kind = 'town' and admin_level <= ${MAX_TOWN_ADMIN_LEVEL};
  `.execute(database);
}

/** Keeps the values of `addr:city` that name a mapped town or prevail somewhere. The rest are typos. */
async function createCities(database: Database): Promise<void> {
  await sql`
    create temporary table cities on commit drop as
    select distinct on (city_key) city_key, name from (
      select name_key as city_key, name, 1 as priority from areas where kind = 'town'
      union all
      select city_key, mode() within group (order by city), 2 from osm_elements
      where city_key in (
        select mode() within group (order by city_key) from osm_elements
        where city_key is not null group by ${createCellId(BLOCK_SIZE_DEG)}
      )
      group by city_key
    ) names
    order by city_key, priority, name
  `.execute(database);
}

/** The lookup runs from each tile to its elements, so that PostGIS prepares each tile once. */
async function assignKnownTowns(database: Database): Promise<void> {
  await sql`
    create index on osm_elements using gist (location);

    create temporary table town_elements on commit drop as
    select osm_id, kind, element.name, name_key, alternative_names, importance, street, house_number,
      number, postcode, city, location, case when kind = 'street' then geometry end as geometry,
      ${createCellId(CELL_SIZE_DEG)} as cell_id, ${createCellId(BLOCK_SIZE_DEG)} as block_id,
      coalesce(enclosing.name, case when kind = 'town' then element.name end, cities.name) as town
    from osm_elements element
    left join cities using (city_key)
    left join (
      select distinct on (element_id) element_id, name from town_tiles,
        unnest(array(select element_id from osm_elements where ST_Intersects(tile, location))) element_id
      order by element_id, town_area, name
    ) enclosing using (element_id)
    where kind <> 'boundary' and name_key is not null;
    analyze town_elements (osm_id, kind, name_key, cell_id, block_id, town);
  `.execute(database);
}

/**
 * An extract cuts most boundaries, and many addresses lack `addr:city`. Such an element takes the
 * town of its street, else of its neighbours, else the nearest town, where a city reaches farthest.
 */
async function assignRemainingTowns(database: Database): Promise<void> {
  const countVotes = (columns: string): RawBuilder<unknown> => sql`(
    select ${sql.raw(columns)}, mode() within group (order by town) as town from voters
    group by ${sql.raw(columns)}
  )`;
  await sql`
    with unassigned as (
      select distinct on (cell_id, block_id, name_key) cell_id, block_id, name_key, location
      from town_elements where town is null order by cell_id, block_id, name_key, osm_id
    ),
    voters as (
      select cell_id, block_id, name_key, town from town_elements
      where town is not null and block_id in (select block_id from unassigned)
    ),
    votes as materialized (
      select cell_id, block_id, name_key, coalesce(by_street.town, by_cell.town, by_block.town, (
        select name from areas
        where kind = 'town' and (admin_level <= ${MAX_TOWN_ADMIN_LEVEL}) is not true
          and areas.location && expand_by_meters(unassigned.location, ${MAX_TOWN_DISTANCE_M})
        order by (areas.location <-> unassigned.location) / exp(2 * importance), osm_id limit 1
      )) as town
      from unassigned
      left join ${countVotes('block_id, name_key')} by_street using (block_id, name_key)
      left join ${countVotes('cell_id')} by_cell using (cell_id)
      left join ${countVotes('block_id')} by_block using (block_id)
    )
    update town_elements element set town = votes.town from votes
    where element.town is null and (element.cell_id, element.block_id, element.name_key)
      = (votes.cell_id, votes.block_id, votes.name_key)
  `.execute(database);
}

/** Also numbers the towns, so that two distant towns of one name do not share their streets. */
async function assignDistricts(database: Database): Promise<void> {
  await sql`
    create temporary table districts on commit drop as
    select areas.name, town, coalesce(boundary, areas.location) as geometry, areas.location
    from areas join town_elements using (osm_id, kind)
    where areas.name is distinct from town;
    create index on districts using gist (geometry);

    create temporary table cells on commit drop as
    select cell_id, coalesce(town, '') as town_key, location, (
      select name from districts
      where town is not distinct from cell.town
        and geometry && expand_by_meters(cell.location, ${MAX_DISTRICT_DISTANCE_M})
        and (ST_Dimension(geometry) = 0 or ST_Intersects(geometry, cell.location))
      order by ST_Dimension(geometry) desc, location <-> cell.location, name limit 1
    ) as district
    from (
      select cell_id, town, ST_Point(avg(ST_X(location)), avg(ST_Y(location)), 4326) as location
      from town_elements group by cell_id, town
    ) cell;

    create temporary table blocks on commit drop as
    select block_id, town_key,
      ST_ClusterDBSCAN(location, 5 * ${BLOCK_SIZE_DEG}, 1) over (partition by town_key) as town_number
    from (
      select block_id, coalesce(town, '') as town_key,
        ST_Point(min(ST_X(location)), min(ST_Y(location))) as location
      from town_elements group by block_id, town
    ) block;
    analyze cells (cell_id, town_key), blocks;

    create temporary table located_elements on commit drop as
    select element.*, district, case when kind in ('street', 'address') then
      first_value(kind || '/' || osm_id) over (
        partition by name_key, town, town_number, kind in ('street', 'address')
        order by kind = 'address', osm_id
      ) end as street_id
    from (select *, coalesce(town, '') as town_key from town_elements) element
    join cells using (cell_id, town_key) join blocks using (block_id, town_key);
  `.execute(database);
}

function createCellId(sizeDeg: RawBuilder<number>): RawBuilder<number> {
  return sql`(floor(ST_Y(location) / ${sizeDeg}) * 1e6 + floor(ST_X(location) / ${sizeDeg}))::bigint`;
}
