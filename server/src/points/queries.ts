import { METERS_PER_LAT_DEGREE, type Point, type PointDraft } from '@pedalane/core';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../database/connection';

/** Returns the points, active or retired, in the order of `ids`. */
export function findPointsByIds(database: Database, ids: string[]): Promise<Point[]> {
  return selectPoints(database, sql`select * from unnest(${ids}::uuid[]) with ordinality`);
}

/** Returns the active points of `category` within `distanceM` of a position, nearest first. */
export function findNearbyPoints(
  database: Database,
  { category, lat, lng }: Pick<PointDraft, 'category' | 'lat' | 'lng'>,
  distanceM: number,
): Promise<Point[]> {
  const center = sql`st_point(${lng}, ${lat}, 4326)`;
  return selectPoints(
    database,
    sql`
      select id, st_distance(location::geography, ${center}::geography, false) from points
      where status = 'active' and category = ${category} and ${isWithinDistance(center, distanceM)}
    `,
  );
}

export async function findPointCreatorId(database: Database, id: string): Promise<string | null> {
  const { createdBy } = await database
    .selectFrom('points')
    .select('createdBy')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return createdBy;
}

/** A condition on `points.location`. The box lets it use the indexes, which are in degrees. */
export function isWithinDistance(
  center: Expression<unknown>,
  distanceM: number,
): Expression<SqlBool> {
  const latMarginDeg = sql`${distanceM / METERS_PER_LAT_DEGREE}::float`;
  const box = sql`st_expand(${center}, ${latMarginDeg} / greatest(cosd(st_y(${center})), 1e-9), ${latMarginDeg})`;
  const wrappedBox = sql`st_translate(${box}, -360 * sign(st_x(${center})), 0)`;
  return sql`
    (points.location && ${box} or points.location && ${wrappedBox})
    and st_dwithin(points.location::geography, ${center}::geography, ${distanceM}, false)
  `;
}

/** `selection` is a query with two columns: a point's id, and the value to sort the points by. */
export async function selectPoints(
  database: Database,
  selection: Expression<unknown>,
): Promise<Point[]> {
  const rows = await database
    .selectFrom(
      sql<{ id: string; sortKey: number }>`(${selection})`.as<'selection'>(
        sql`selection (id, sort_key)`,
      ),
    )
    .innerJoin('points', 'points.id', 'selection.id')
    .leftJoin('stationStatuses', 'stationStatuses.pointId', 'points.id')
    .select(['points.id', 'category', 'name', 'lat', 'lng', 'geohash', 'address', 'hours', 'notes'])
    .select(['verified', 'status', 'source', 'updatedAt'])
    .select(['bikesAvailable', 'docksAvailable', 'reportedAt'])
    .orderBy('selection.sortKey')
    .execute();

  return rows.map(({ bikesAvailable, docksAvailable, reportedAt, ...point }) => ({
    ...point,
    updatedAt: point.updatedAt.toISOString(),
    stationStatus:
      bikesAvailable === null || reportedAt === null
        ? null
        : {
            pointId: point.id,
            bikesAvailable,
            docksAvailable,
            reportedAt: reportedAt.toISOString(),
          },
  }));
}
