import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { replaceRows } from '../replaceRows';
import { runConcurrently, type Task } from '../runConcurrently';
import type { ImportContext } from '../types';
import {
  applyStreetRelations,
  interpolateAddresses,
  stageStreetMembers,
} from './completeAddresses';
import { loadPlaces } from './loadPlaces';
import { locateElements } from './locateElements';
import { stageElements } from './stageElements';

/**
 * Makes the search index match the extract, and returns the number of its places.
 * `backgroundTasks` start when the work moves from Node to PostgreSQL.
 */
export async function loadSearchIndex(
  context: ImportContext,
  backgroundTasks: Task[] = [],
): Promise<number> {
  const { database, extract } = context;
  await runConcurrently(extract.signal, [
    () => stageElements(context),
    () => stageStreetMembers(context),
  ]);
  await runConcurrently(extract.signal, [...backgroundTasks, () => loadSearchTables(context)]);
  return countPlaces(database);
}

async function loadSearchTables(context: ImportContext): Promise<void> {
  const { database, extract } = context;
  await applyStreetRelations(database);
  await interpolateAddresses(database);
  await locateElements(database);

  await loadStreetSegments(database);
  // Node converts the places while PostgreSQL writes the addresses.
  await runConcurrently(extract.signal, [() => loadPlaces(context), () => loadAddresses(database)]);
  // The town of any point may have changed with the streets.
  await sql`insert into search_point_changes select id from points where name <> ''`.execute(
    database,
  );
}

async function countPlaces(database: Database): Promise<number> {
  const { rows } = await sql<{ count: string }>`select count(*) from staged_places`.execute(
    database,
  );
  return Number(rows[0]?.count);
}

async function loadStreetSegments(database: Database): Promise<void> {
  await sql`
    create temporary table staged_segments on commit drop as
    select osm_id, street_id, name, district, town, geometry from located_elements where kind = 'street'
  `.execute(database);
  await replaceRows(database, {
    table: 'street_segments',
    stagingTable: 'staged_segments',
    keyColumns: ['osm_id'],
    valueColumns: ['street_id', 'name', 'district', 'town', 'geometry'],
  });
}

/** A building and the shops in it repeat one address, of which each cell keeps one row. */
async function loadAddresses(database: Database): Promise<void> {
  await sql`
    create temporary table staged_addresses on commit drop as
    select distinct on (street_id, number, house_number, cell_id)
      street_id, number, house_number, osm_id, name as street, postcode, district, town, location
    from located_elements where kind = 'address'
    order by street_id, number, house_number, cell_id, postcode, osm_id desc
  `.execute(database);
  await replaceRows(database, {
    table: 'search_addresses',
    stagingTable: 'staged_addresses',
    keyColumns: ['street_id', 'number', 'house_number', 'osm_id'],
    valueColumns: ['street', 'postcode', 'district', 'town', 'location'],
  });
}
