import type { Position } from '@pedalane/core';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

export async function isPositionCovered(
  database: Database,
  { lat, lng }: Position,
): Promise<boolean> {
  const region = await database
    .selectFrom('regions')
    .select('name')
    .where(sql<boolean>`st_intersects(coverage, st_point(${lng}, ${lat}, 4326))`)
    .executeTakeFirst();
  return region !== undefined;
}
