import type { Point } from '@pedalane/core';
import { sql, type RawBuilder } from 'kysely';
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import mapKeys from 'lodash/mapKeys.js';
import snakeCase from 'lodash/snakeCase.js';

import type { Database } from '../../database/connection';
import { joinLabelParts } from '../labels';
import { createRowConverter, PLACE_VALUE_FIELDS, type Place } from './placeRow';

const BATCH_POINT_COUNT = 2000;
/** A point takes its town from the nearest street within this distance. */
const MAX_STREET_DISTANCE_M = 2000;
/** A business outranks its duplicate from OpenStreetMap. */
const BUSINESS_IMPORTANCE = 0.4;
/** Stations and racks are named after the street or landmark beside them, which ranks first. */
const FACILITY_IMPORTANCE = 0.1;

interface LocatedPoint extends Pick<Point, 'id' | 'category' | 'name' | 'address' | 'lat' | 'lng'> {
  district: string | null;
  town: string | null;
  streetContext: string | null;
}

/**
 * Updates the index entries of the points that changed since the last call. A trigger records the
 * changes, because the entries depend on text rules that SQL does not have.
 */
export async function indexChangedPoints(database: Database): Promise<void> {
  const change = await database
    .selectFrom('searchPointChanges')
    .selectAll()
    .limit(1)
    .executeTakeFirst();
  if (!change) return;

  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('pedalane point index'))`.execute(transaction);
    const changes = await transaction.deleteFrom('searchPointChanges').returningAll().execute();
    const pointIds = [...new Set(changes.map(({ pointId }) => pointId))];
    for (const batch of chunk(pointIds, BATCH_POINT_COUNT))
      await replaceEntries(transaction, batch);
    await flushPendingTerms(transaction);
  });
}

/** GIN collects new terms in an unsorted list, which every search would have to read. */
export async function flushPendingTerms(database: Database): Promise<void> {
  await sql`select gin_clean_pending_list('search_places_terms')`.execute(database);
}

async function replaceEntries(database: Database, pointIds: string[]): Promise<void> {
  const { rows: points } = await sql<LocatedPoint>`
    select points.id, category, points.name, address, points.lat, points.lng, district, town,
      street.context as street_context
    from points
    left join lateral find_nearest_street(location, ${MAX_STREET_DISTANCE_M}) segment on true
    left join search_places street on street.id = segment.street_id
    where points.id = any(${pointIds}) and status = 'active' and points.name <> ''
  `.execute(database);
  const rows = points
    .map(convertToPlace)
    .map(createRowConverter())
    .map((row) => mapKeys(row, (_value, field) => snakeCase(field)));

  const removedIds = difference(
    pointIds,
    points.map(({ id }) => id),
  );
  await sql`delete from search_places where id = any(${removedIds})`.execute(database);
  await sql`
    insert into search_places (is_point, id, ${listColumns()})
    select true, id, ${listColumns()}
    from json_populate_recordset(null::search_places, ${JSON.stringify(rows)})
    on conflict (id) do update set (${listColumns()}) = (${listColumns('excluded.')})
    where (search_places.*) is distinct from (excluded.*)
  `.execute(database);
}

function listColumns(prefix: string = ''): RawBuilder<unknown> {
  return sql.join(PLACE_VALUE_FIELDS.map((field) => sql.ref(prefix + field)));
}

function convertToPlace(point: LocatedPoint): Place {
  const { id, category, name, address, lat, lng } = point;
  const isBusiness = category === 'store' || category === 'repair' || category === 'fuelAir';
  return {
    id,
    resultType: category,
    label: name,
    secondaryLabel: joinLabelParts([address || point.district, point.town]),
    lat,
    lng,
    alternativeNames: [],
    contextNames: [address, point.streetContext ?? ''],
    numbers: [],
    importance: isBusiness ? BUSINESS_IMPORTANCE : FACILITY_IMPORTANCE,
  };
}
