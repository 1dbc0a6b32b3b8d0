import {
  DUPLICATE_DISTANCE_M,
  type Point,
  type PointUpdate,
  type Report,
  type Submission,
} from '@pedalane/core';
import { sql, type Insertable } from 'kysely';
import keyBy from 'lodash/keyBy.js';

import type { Database, Tables } from '../database/connection';
import { findPointsByIds, isWithinDistance } from '../points/queries';

/**
 * Returns, by contribution id, the active points of the contribution's category within
 * `DUPLICATE_DISTANCE_M`, nearest first. One spatial query serves all `contributions`.
 */
export async function findPointsNearContributions(
  database: Database,
  contributions: (Submission | Report)[],
): Promise<Map<string, Point[]>> {
  const centers = contributions.map((contribution) => {
    const { category, lat, lng } =
      'draft' in contribution ? contribution.draft : contribution.point;
    return { id: contribution.id, category, lat, lng };
  });
  const center = sql`st_point(centers.lng, centers.lat, 4326)`;
  const { rows } = await sql<{ id: string; pointIds: string[] }>`
    select centers.id, array(
      select points.id from points
      where points.status = 'active' and points.category = centers.category
        and ${isWithinDistance(center, DUPLICATE_DISTANCE_M)}
      order by st_distance(points.location::geography, ${center}::geography, false)
    ) as point_ids
    from json_to_recordset(${JSON.stringify(centers)})
      as centers (id uuid, category text, lat float, lng float)
  `.execute(database);

  const points = await findPointsByIds(
    database,
    rows.flatMap(({ pointIds }) => pointIds),
  );
  const pointsById = keyBy(points, 'id');
  return new Map(rows.map((row) => [row.id, row.pointIds.flatMap((id) => pointsById[id] ?? [])]));
}

export async function insertPoint(
  database: Database,
  values: Insertable<Tables['points']>,
): Promise<string> {
  const { id } = await database
    .insertInto('points')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Locks in id order, so that two merges of the same points cannot deadlock. */
export async function lockPoints(transaction: Database, ids: string[]): Promise<void> {
  await transaction
    .selectFrom('points')
    .select('id')
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Sets `isModerated`, unless `update` is empty, so that imports and feeds keep the change. */
export async function applyPointUpdate(
  database: Database,
  id: string,
  update: PointUpdate,
  now: Date,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await database
    .updateTable('points')
    .set({ ...update, isModerated: true, updatedAt: now })
    .where('id', '=', id)
    .execute();
}
