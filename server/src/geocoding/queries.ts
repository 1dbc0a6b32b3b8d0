import { computeMetersPerLngDegree, METERS_PER_LAT_DEGREE, type Position } from '@pedalane/core';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { listRingFilters } from './index/filters';
import type { PlaceRow } from './index/placeRow';
import { DISTANCE_WEIGHT } from './ranking/costs';

/** For each filter. These two limits keep the work of a search independent of the data's size. */
const MAX_SCANNED_ROW_COUNT = 500;
const MAX_CANDIDATE_COUNT = 30;

const MAX_ADDRESS_DISTANCE_M = 75;

export interface CandidateAddress extends Position {
  number: number;
  houseNumber: string;
  postcode: string | null;
  district: string | null;
  town: string | null;
}

export interface Candidate extends Omit<PlaceRow, 'terms'> {
  /** The addresses of a street that have one of the requested numbers. */
  addresses: CandidateAddress[];
}

interface CandidateRequest {
  filters: string[];
  numbers: number[];
  position?: Position;
}

/** Returns the nearest and most important places that pass each of the `filters`. */
export async function findCandidates(
  database: Database,
  { filters, numbers, position }: CandidateRequest,
): Promise<Candidate[]> {
  const rings = position ? listRingFilters(position).map((ring) => ` & ${ring}`) : [''];
  // The rings are scanned in order, and only until the limit is reached. `materialized` hides that
  // limit from the planner, which would otherwise expect a sequential scan to reach it sooner.
  const { rows } = await sql<Candidate>`
    select result_type, label, secondary_label, lat, lng, importance, spellings, context, (
      select coalesce(json_agg(json_build_object(
        'number', number, 'houseNumber', house_number, 'postcode', postcode, 'district', district,
        'town', town, 'lat', ST_Y(location), 'lng', ST_X(location)
      )), '[]')
      from search_addresses
      where street_id = candidates.id and number = any(${numbers}::integer[])
    ) as addresses
    from (
      select distinct on (id) best.*
      from unnest(${filters}::text[]) filter, lateral (
        select * from (
          select matches.*
          from unnest(${rings}::text[]) ring, lateral (
            with matches as materialized (
              select id, result_type, label, secondary_label, lat, lng, importance, spellings, context
              from search_places where terms @@ (select (filter || ring)::tsquery)
            )
            select * from matches
          ) matches
          limit ${MAX_SCANNED_ROW_COUNT}
        ) scanned
        order by ${computeDistanceCost(position)} - importance, id
        limit ${MAX_CANDIDATE_COUNT}
      ) best
      order by id
    ) candidates
  `.execute(database);
  return rows;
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
