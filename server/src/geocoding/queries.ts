import { computeMetersPerLngDegree, METERS_PER_LAT_DEGREE, type Position } from '@pedalane/core';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { listScopeFilters, type FilterGroup } from './index/filters';
import type { PlaceRow } from './index/placeRow';
import { DISTANCE_WEIGHT } from './ranking/costs';

/** For each filter. */
const CANDIDATE_COUNT = 20;
/** For each filter and scope. */
const MAX_SCANNED_ROW_COUNT = 600;

const MAX_ADDRESS_DISTANCE_M = 75;

export interface CandidateAddress extends Position {
  /** As the address's own tag spells it. */
  street: string;
  number: number;
  houseNumber: string;
  postcode: string | null;
  district: string | null;
  town: string | null;
}

export interface Candidate extends Omit<PlaceRow, 'id' | 'terms'> {
  /** The addresses of a street that have one of the requested numbers. */
  addresses: CandidateAddress[];
}

interface CandidateRequest {
  filterGroups: FilterGroup[];
  numbers: number[];
  position?: Position;
}

/**
 * Returns the nearest and most important places that pass each filter of `filterGroups`. Each is tried
 * in the narrowest scope first, so the work for a common word does not grow with the data.
 */
export async function findCandidates(
  database: Database,
  { filterGroups, numbers, position }: CandidateRequest,
): Promise<Candidate[]> {
  const scopes = sql`(${listScopeFilters(position)}::tsquery[])`;
  const condition = sql<boolean>`terms @@ next_scan.filter`;
  const scopedIds = selectBestIds(
    sql`${condition} and terms @@ ${scopes}[next_scan.step]`,
    position,
  );
  const worldwideIds = selectBestIds(condition, position);
  const { rows } = await sql<Candidate>`
    with recursive scans as (
      select filter, subfilters, 0 as step, '{}'::text[] collate "C" as ids
      from json_to_recordset(${JSON.stringify(filterGroups)}) as (filter tsquery, subfilters tsquery[])
      union all
      select next_scan.*,
        case when next_scan.step <= cardinality(${scopes}) then ${scopedIds} else ${worldwideIds} end
      from scans, lateral (
        -- Below the row limit, the scope widens. At the limit, the subfilters start in that scope.
        select filter, subfilters, step + 1 as step
        where cardinality(ids) < ${CANDIDATE_COUNT} and step <= cardinality(${scopes})
        union all
        select unnest(subfilters), null, step where cardinality(ids) = ${CANDIDATE_COUNT}
      ) next_scan
    )
    select result_type, label, secondary_label, lat, lng, importance, spellings, context, (
      select coalesce(json_agg(json_build_object(
        'street', street, 'number', number, 'houseNumber', house_number, 'postcode', postcode,
        'district', district, 'town', town, 'lat', ST_Y(location), 'lng', ST_X(location)
      )), '[]')
      from search_addresses where street_id = id and number = any(${numbers}::integer[])
    ) as addresses
    from search_places where id = any(array(select unnest(ids) from scans))
    order by id
  `.execute(database);
  return rows;
}

/** `materialized` hides the limit from the planner, which would choose a sequential scan for it. */
function selectBestIds(condition: RawBuilder<boolean>, position?: Position): RawBuilder<string[]> {
  return sql`array(
    with matches as materialized (
      select id, lat, lng, importance from search_places where ${condition}
    )
    select id from (select * from matches limit ${MAX_SCANNED_ROW_COUNT}) scanned
    order by ${computeDistanceCost(position)} - importance, id limit ${CANDIDATE_COUNT}
  )`;
}

function computeDistanceCost(position?: Position): RawBuilder<number> {
  if (!position) return sql`0`;
  const eastM = sql`(lng - ${position.lng}) * ${computeMetersPerLngDegree(position.lat)}`;
  const northM = sql`(lat - ${position.lat}) * ${METERS_PER_LAT_DEGREE}`;
  return sql`${DISTANCE_WEIGHT} * ln(1 + (point(${eastM}, ${northM}) <-> point(0, 0)) / 1000)`;
}

interface NearestStreet {
  street: string;
  town: string | null;
}

export async function findNearestAddress(
  database: Database,
  { lat, lng }: Position,
): Promise<(NearestStreet & { houseNumber: string }) | undefined> {
  const origin = sql`ST_Point(${lng}, ${lat}, 4326)`;
  const { rows } = await sql<NearestStreet & { houseNumber: string }>`
    select label as street, house_number, town
    from search_addresses join search_places on id = street_id
    where location && expand_by_meters(${origin}, ${MAX_ADDRESS_DISTANCE_M})
    order by location::geography <-> ${origin}::geography, number, house_number
    limit 1
  `.execute(database);
  return rows[0];
}

export async function findNearestStreet(
  database: Database,
  { lat, lng }: Position,
): Promise<NearestStreet | undefined> {
  const { rows } = await sql<NearestStreet>`
    select name as street, town from find_nearest_street(ST_Point(${lng}, ${lat}, 4326))
  `.execute(database);
  return rows[0];
}
