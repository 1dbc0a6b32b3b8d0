import type { Point } from '@pedalane/core';

import type { Database } from '../database/connection';
import { findPoint } from '../points/queries';
import { createPointNotFoundError, createPointRetiredError } from './errors';

export async function getPoint(database: Database, id: string): Promise<Point> {
  const point = await findPoint(database, id);
  if (!point) throw createPointNotFoundError(id);
  return point;
}

export async function getActivePoint(database: Database, id: string): Promise<Point> {
  const point = await getPoint(database, id);
  if (point.status !== 'active') throw createPointRetiredError(id);
  return point;
}
