import {
  decodePolyline,
  METERS_PER_LAT_DEGREE,
  type BoundingBox,
  type LaneKind,
  type LaneSegment,
  type Coordinate,
} from '@pedalane/core';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { formatLineString } from './formatLineString';

const GEOHASH_LENGTH = 7;
/** Decimal places: about 0.1 m for lane share, and about 1 m for drawing. */
const SEGMENT_PRECISION = 6;
const CHAIN_PRECISION = 5;
/** PostGIS cannot clip to a box without area. */
const CLIP_MARGIN_DEG = 1e-5;

interface LaneRow {
  id: string;
  kind: LaneKind;
  geohash: string;
}

/** Counts, up to `limit`, the segments whose bounding box overlaps one of `boxes`. */
export async function countSegments(
  database: Database,
  boxes: BoundingBox[],
  limit: number,
): Promise<number> {
  const { rows } = await sql<{ count: string }>`
    select count(*)
    from (select from lane_segments where ${overlapsBoxes(boxes)} limit ${limit}) segments
  `.execute(database);
  return Number(rows[0]?.count);
}

export function findSegmentsInBoxes(
  database: Database,
  boxes: BoundingBox[],
): Promise<LaneSegment[]> {
  return readSegments(
    database,
    sql`select * from lane_segments where ${overlapsBoxes(boxes)} order by id`,
  );
}

/** Each of `lines` must be short, because distances are measured in a plane at its latitude. */
export function findSegmentsNearLines(
  database: Database,
  lines: Coordinate[][],
  radiusM: number,
): Promise<LaneSegment[]> {
  const lineTexts = lines.map(formatLineString);
  const radiusDeg = radiusM / METERS_PER_LAT_DEGREE;
  const segments = sql`
    select distinct on (id) lane_segments.*
    from
      unnest(${lineTexts}::text[]::geometry[]) line,
      greatest(cosd(st_ymax(line)), 1e-6) lng_scale,
      st_transscale(line, 0, 0, lng_scale, 1) scaled_line,
      lane_segments
    where geometry && st_expand(line, ${radiusDeg} / lng_scale, ${radiusDeg})
      and st_dwithin(st_transscale(geometry, 0, 0, lng_scale, 1), scaled_line, ${radiusDeg})
  `;
  return readSegments(database, segments);
}

/** Returns the `limit` longest chains, longest first, each as its simplified parts inside `boxes`. */
export async function findLongestChains(
  database: Database,
  boxes: BoundingBox[],
  toleranceDeg: number,
  limit: number,
): Promise<LaneSegment[][]> {
  const clippedGeometries = boxes.map(
    (box) => sql`st_clipbybox2d(geometry, st_expand(${selectEnvelope(box)}, ${CLIP_MARGIN_DEG}))`,
  );
  const { rows } = await sql<LaneRow & { polylines: string[] }>`
    select id, kind, st_geohash(st_startpoint(geometry), ${GEOHASH_LENGTH}) as geohash,
      array(
        select st_asencodedpolyline((st_dump(st_simplify(clipped, ${toleranceDeg}, true))).geom, ${CHAIN_PRECISION})
        from unnest(array[${sql.join(clippedGeometries)}]) clipped
      ) as polylines
    from lane_chains
    where ${overlapsBoxes(boxes)}
    order by length_m desc
    limit ${limit}
  `.execute(database);

  return rows.map(({ id, kind, geohash, polylines }) =>
    polylines.map((polyline, index) => ({
      id: `${id}-${index}`,
      kind,
      coords: decodePolyline(polyline, CHAIN_PRECISION),
      geohash,
    })),
  );
}

async function readSegments(
  database: Database,
  segments: RawBuilder<unknown>,
): Promise<LaneSegment[]> {
  const { rows } = await sql<LaneRow & { name: string | null; polyline: string }>`
    select id, kind, name, st_geohash(st_startpoint(geometry), ${GEOHASH_LENGTH}) as geohash,
      st_asencodedpolyline(geometry, ${SEGMENT_PRECISION}) as polyline
    from (${segments}) segments
  `.execute(database);

  return rows.map(({ id, kind, name, geohash, polyline }) => ({
    id,
    kind,
    coords: decodePolyline(polyline, SEGMENT_PRECISION),
    geohash,
    name: name ?? undefined,
  }));
}

function overlapsBoxes(boxes: BoundingBox[]): RawBuilder<unknown> {
  const conditions = boxes.map((box) => sql`geometry && ${selectEnvelope(box)}`);
  return sql.join(conditions, sql` or `);
}

function selectEnvelope({ west, south, east, north }: BoundingBox): RawBuilder<unknown> {
  return sql`st_makeenvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
}
