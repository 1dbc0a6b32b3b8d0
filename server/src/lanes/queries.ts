import {
  METERS_PER_LAT_DEGREE,
  type BoundingBox,
  type LaneSegment,
  type Position,
} from '@pedalane/core';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';

const GEOHASH_LENGTH = 7;
/** About 0.1 m, for lane share. */
const SEGMENT_DECIMAL_COUNT = 6;
/** About 1 m, for drawing. */
const CHAIN_DECIMAL_COUNT = 5;

type LaneRow = Omit<LaneSegment, 'name'> & { name: string | null };

/** Counts, up to `limit`, the segments whose bounding box overlaps one of `boxes`. */
export async function countSegments(
  database: Database,
  boxes: BoundingBox[],
  limit: number,
): Promise<number> {
  const { rows } = await sql<{ count: string }>`
    select count(*) from (select from lane_segments where ${overlapsBoxes(boxes)} limit ${limit}) segments
  `.execute(database);
  return Number(rows[0]?.count);
}

export function findSegmentsInBoxes(
  database: Database,
  boxes: BoundingBox[],
): Promise<LaneSegment[]> {
  const segments = sql`select * from lane_segments where ${intersectsBoxes(boxes)} order by id`;
  return readLanes(database, segments, SEGMENT_DECIMAL_COUNT);
}

/** Returns the simplified parts inside `boxes` of the `limit` longest chains, the longest first. */
export function findLongestChains(
  database: Database,
  boxes: BoundingBox[],
  toleranceDeg: number,
  limit: number,
): Promise<LaneSegment[]> {
  const parts = sql`
    select concat_ws('-', id, box.number, part.path[1]) as id, kind, null as name, part.geom as geometry
    from
      (
        select id, kind, length_m, st_simplify(geometry, ${toleranceDeg}, true) as geometry
        from lane_chains where ${intersectsBoxes(boxes)}
        order by length_m desc limit ${limit}
      ) chain,
      unnest(array[${sql.join(boxes.map(selectEnvelope))}]) with ordinality box (envelope, number),
      st_dump(st_clipbybox2d(chain.geometry, box.envelope)) part
    order by length_m desc
  `;
  return readLanes(database, parts, CHAIN_DECIMAL_COUNT);
}

/** Each of `lines` must be short, because distances are measured in a plane at its latitude. */
export function findSegmentsNearLines(
  database: Database,
  lines: Position[][],
  radiusM: number,
): Promise<LaneSegment[]> {
  const coordinates = lines.map((line) => line.map(({ lat, lng }) => [lng, lat]));
  const radiusDeg = radiusM / METERS_PER_LAT_DEGREE;
  const segments = sql`
    select distinct on (id) lane_segments.*
    from
      st_dump(st_geomfromgeojson(${JSON.stringify({ type: 'MultiLineString', coordinates })}::text)) line,
      greatest(cosd(st_ymax(line.geom)), 1e-6) lng_scale,
      lane_segments
    where geometry && st_expand(line.geom, ${radiusDeg} / lng_scale, ${radiusDeg})
      and st_dwithin(st_transscale(geometry, 0, 0, lng_scale, 1), st_transscale(line.geom, 0, 0, lng_scale, 1), ${radiusDeg})
  `;
  return readLanes(database, segments, SEGMENT_DECIMAL_COUNT);
}

/** `source` selects `id`, `kind`, `name` and `geometry`. */
async function readLanes(
  database: Database,
  source: RawBuilder<unknown>,
  decimalCount: number,
): Promise<LaneSegment[]> {
  const { rows } = await sql<LaneRow>`
    select id, kind, name,
      st_geohash(st_startpoint(geometry), ${GEOHASH_LENGTH}) as geohash,
      st_asgeojson(st_flipcoordinates(geometry), ${decimalCount}::integer)::json -> 'coordinates' as coords
    from (${source}) lanes
  `.execute(database.withoutPlugins());
  return rows.map((row) => ({ ...row, name: row.name ?? undefined }));
}

function overlapsBoxes(boxes: BoundingBox[]): RawBuilder<unknown> {
  return sql.join(
    boxes.map((box) => sql`geometry && ${selectEnvelope(box)}`),
    sql` or `,
  );
}

function intersectsBoxes(boxes: BoundingBox[]): RawBuilder<unknown> {
  return sql.join(
    boxes.map((box) => sql`st_intersects(geometry, ${selectEnvelope(box)})`),
    sql` or `,
  );
}

function selectEnvelope({ west, south, east, north }: BoundingBox): RawBuilder<unknown> {
  return sql`st_makeenvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
}
