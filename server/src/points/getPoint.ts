import type { Point } from '@pedalane/core';

import type { Database } from '../database/connection';
import { createPointNotFoundError, createPointRetiredError } from './errors';
import { findPointsByIds } from './queries';

/** Returns the point, active or retired, without `createdBy`. Throws 404 for an unknown `id`. */
export async function getPoint(database: Database, id: string): Promise<Point> {
  const [point] = await findPointsByIds(database, [id]);
  if (!point) throw createPointNotFoundError(id);
  return point;
}

export async function getActivePoint(database: Database, id: string): Promise<Point> {
  const point = await getPoint(database, id);
  if (point.status !== 'active') throw createPointRetiredError(id);
  return point;
}
