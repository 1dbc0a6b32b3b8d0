import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createNameKey } from '../../geocoding/text/wordClasses';
import { parseRelation } from '../opl';
import { OPL_FORMAT, streamOsmiumLines } from '../osmium';
import { selectByTags } from '../selectObjects';
import type { ImportContext, MergedExtract } from '../types';

/** A longer run between two numbered nodes is a mapping error. */
const MAX_INTERPOLATED_SPAN = 500;

/** Fills the temporary table `street_members`. */
export async function stageStreetMembers(context: ImportContext): Promise<void> {
  const { extract, database, copyRows } = context;
  await sql`
    create temporary table street_members (
      osm_id text collate "C", street_osm_id text collate "C", name text, name_key text
    ) on commit drop
  `.execute(database);
  const columns = ['osm_id', 'street_osm_id', 'name', 'name_key'];
  await copyRows('street_members', columns, streamMemberRows(extract));
}

/** Names the street of each house that has it only through an `associatedStreet` relation. */
export async function applyStreetRelations(database: Database): Promise<void> {
  await sql`
    analyze osm_elements (osm_id, kind, name_key, city_key), street_members;

    update osm_elements house
    set name = coalesce(street.name, member.name), name_key = coalesce(street.name_key, member.name_key)
    from street_members member
    left join osm_elements street on street.osm_id = member.street_osm_id and street.kind = 'street'
    where house.osm_id = member.osm_id and house.kind = 'address' and house.name_key is null;
  `.execute(database);
}

async function* streamMemberRows(extract: MergedExtract): AsyncGenerator<unknown[]> {
  const relationsPath = await selectByTags(extract, ['r/type=associatedStreet,street']);
  const args = ['cat', relationsPath, '-f', OPL_FORMAT];
  for await (const line of streamOsmiumLines(args, extract.signal)) {
    const { tags, members } = parseRelation(line);
    const street = members.find((member) => member.role === 'street');
    const nameKey = tags.name && createNameKey(tags.name);
    for (const { osmId } of members) yield [osmId, street?.osmId, tags.name, nameKey];
  }
}

/** Adds the houses that an `addr:interpolation` way implies between its numbered nodes. */
export async function interpolateAddresses(database: Database): Promise<void> {
  await sql`
    with vertices as materialized (
      select osm_id, geometry, interpolation_step as step, (ST_DumpPoints(geometry)).geom as location
      from osm_elements where kind = 'interpolation'
    ),
    anchors as (
      select way.osm_id, way.geometry, step, name, name_key, postcode, city, city_key, number,
        ST_LineLocatePoint(way.geometry, way.location) as fraction
      from vertices way join osm_elements house
        on (ST_X(house.location), ST_Y(house.location)) = (ST_X(way.location), ST_Y(way.location))
      where house.kind = 'address'
    ),
    spans as (
      select *, lead(number) over way - number as span, lead(fraction) over way as end_fraction
      from anchors window way as (partition by osm_id order by number)
    )
    insert into osm_elements (
      osm_id, kind, name, name_key, postcode, city, city_key, house_number, number, geometry
    )
    select osm_id, 'address', name, name_key, postcode, city, city_key, number + increment,
      number + increment,
      ST_LineInterpolatePoint(geometry, fraction + (end_fraction - fraction) * increment / span)
    from spans, generate_series(step, span - 1, step) increment
    where span <= ${MAX_INTERPOLATED_SPAN}
  `.execute(database);
}
