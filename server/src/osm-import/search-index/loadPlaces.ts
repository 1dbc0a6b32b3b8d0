import type { Position, ResultType } from '@pedalane/core';
import { sql, type RawBuilder } from 'kysely';
import snakeCase from 'lodash/snakeCase.js';

import type { Database } from '../../database/connection';
import { getCountryCode, getCountryName } from '../../geocoding/countries';
import { createRowConverter, PLACE_VALUE_FIELDS, type Place } from '../../geocoding/index/placeRow';
import { flushPendingTerms } from '../../geocoding/index/pointIndex';
import { formatAddress, joinLabelParts } from '../../geocoding/labels';
import { STATION_WORDS } from '../../geocoding/text/vocabulary';
import { replaceRows } from '../replaceRows';
import type { ImportContext } from '../types';
import { MIN_STATION_IMPORTANCE, MINOR_STREET_IMPORTANCE } from './placeRules';

const BATCH_ROW_COUNT = sql.lit(50_000);

interface OsmPlace extends Position {
  id: string;
  resultType: ResultType;
  name: string;
  /** Separated by semicolons, like the other lists of names. */
  alternativeNames: string | null;
  importance: number;
  street: string | null;
  houseNumber: string | null;
  district: string | null;
  town: string | null;
  /** The alternative names of the town. */
  townNames: string | null;
  /** The county or state around a town. */
  parentArea: string | null;
  contextNames: string;
  numbers: number[] | null;
}

/** Makes the places that are not points match `located_elements`. */
export async function loadPlaces({ database, copyRows }: ImportContext): Promise<void> {
  await sql`
    create temporary table staged_places (like search_places including defaults)
    with (toast_tuple_target = 8160) on commit drop;
    create temporary view osm_places as select * from search_places where not is_point;

    declare places_cursor no scroll cursor for
    select * from (${selectStreets()} union all ${selectDestinations()}) places
    left join (
      select name as town, string_agg(distinct alternative_names, ';') as town_names
      from located_elements where kind = 'town' group by name
    ) towns using (town)
    -- Rows in spatial order let a search near the rider skip the other pages of table and index.
    order by ST_Point(lng, lat, 4326), id;
  `.execute(database);

  const valueColumns = PLACE_VALUE_FIELDS.map(snakeCase);
  await copyRows('staged_places', ['id', ...valueColumns], streamRows(database));
  await replaceRows(database, {
    table: 'osm_places',
    stagingTable: 'staged_places',
    keyColumns: ['id'],
    valueColumns,
  });
  await sql`close places_cursor; drop view osm_places; analyze search_places (id, is_point)`.execute(
    database,
  );
  await flushPendingTerms(database);
}

/** Merges the ways and addresses of a street. Among streets of one name, a larger one ranks first. */
function selectStreets(): RawBuilder<OsmPlace> {
  return sql`
    select id, 'street' as result_type, name, alternative_names, importance, null as street,
      null as house_number, district, town, null as parent_area, context_names, numbers,
      ST_Y(center) as lat, ST_X(center) as lng
    from (
      select street_id as id, min(town) as town, mode() within group (order by district) as district,
        coalesce(
          mode() within group (order by name) filter (where kind = 'street'),
          mode() within group (order by name)
        ) as name,
        concat_ws(';', string_agg(distinct name, ';'), string_agg(distinct alternative_names, ';'))
          as alternative_names,
        coalesce(max(importance), ${sql.lit(MINOR_STREET_IMPORTANCE)}) + 0.04 * ln(count(*)::float) as importance,
        concat_ws(';', string_agg(distinct district, ';'), string_agg(distinct postcode, ';'),
          string_agg(distinct city, ';')) as context_names,
        array_agg(distinct number) filter (where kind = 'address') as numbers,
        coalesce(ST_Collect(location) filter (where kind = 'street'), ST_Collect(location)) as locations
      from located_elements where street_id is not null group by street_id
    ) streets, ST_ClosestPoint(locations, ST_Centroid(locations)) center
  `;
}

function selectDestinations(): RawBuilder<OsmPlace> {
  return sql`
    select osm_id, kind, name, alternative_names, importance,
      case when kind not in ('town', 'district', 'park')
        then coalesce(street, (select name from find_nearest_street(location))) end,
      case when street is not null then house_number end,
      district, town,
      case when kind = 'town' then (
        select name from boundaries
        where ST_Intersects(geometry, location) and admin_level between 3 and 7
          and strpos(name_key, destination.name_key) = 0
        order by admin_level desc, name limit 1
      ) end,
      concat_ws(';', postcode, city), null, ST_Y(location), ST_X(location)
    from located_elements destination where street_id is null
  `;
}

async function* streamRows(database: Database): AsyncGenerator<unknown[]> {
  const convertToRow = createRowConverter();
  for (;;) {
    const { rows: places } =
      await sql<OsmPlace>`fetch ${BATCH_ROW_COUNT} from places_cursor`.execute(database);
    if (places.length === 0) return;
    for (const place of places) {
      const row = convertToRow(convertToPlace(place));
      yield [row.id, ...PLACE_VALUE_FIELDS.map((field) => row[field])];
    }
  }
}

function convertToPlace(place: OsmPlace): Place {
  const { id, resultType, lat, lng, importance } = place;
  const secondaryLabel = formatSecondaryLabel(place);
  const isStation = resultType === 'station' && importance >= MIN_STATION_IMPORTANCE;
  return {
    id,
    resultType,
    label: place.name,
    secondaryLabel,
    lat,
    lng,
    importance,
    alternativeNames: [omitTownName(place), ...(place.alternativeNames?.split(';') ?? [])],
    contextNames: [
      secondaryLabel,
      place.contextNames,
      place.townNames,
      isStation ? STATION_WORDS : '',
    ]
      .join(';')
      .split(/;|, /),
    numbers: place.numbers ?? [],
  };
}

/** Locals say "Ferry Building" for the "San Francisco Ferry Building". */
function omitTownName({ resultType, name, town }: OsmPlace): string {
  if (!town || resultType === 'street' || !name.startsWith(`${town} `)) return name;
  return name.slice(town.length);
}

function formatSecondaryLabel(place: OsmPlace): string {
  const { resultType, street, houseNumber, district, town, parentArea } = place;
  if (resultType === 'town')
    return joinLabelParts([parentArea, getCountryName(getCountryCode(place))]);
  if (resultType === 'district') return town ?? '';
  const address = street && houseNumber ? formatAddress(street, houseNumber, place) : street;
  return joinLabelParts([address === place.name ? null : address, district, town]);
}
