import type { Point } from '@pedalane/core';
import type { Updateable } from 'kysely';

import type { Database, Tables } from '../src/database/connection';
import { selectPoints } from '../src/points/queries';

/** Returns every point, active or retired, by name. */
export function listPoints(database: Database): Promise<Point[]> {
  return selectPoints(database, database.selectFrom('points').select(['id', 'name']));
}

/** Changes every point as a moderator's edit does. */
export async function moderatePoints(
  database: Database,
  values: Updateable<Tables['points']>,
): Promise<void> {
  await database
    .updateTable('points')
    .set({ ...values, isModerated: true })
    .execute();
}
