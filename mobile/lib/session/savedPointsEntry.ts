import { pointSchema, type Point } from '@pedalane/core';
import { z } from 'zod';

import type { StoreEntry } from '@/lib/storage/localStore';

/** The signed-in user's saved points as last loaded, for a launch without a connection. */
export const savedPointsEntry: StoreEntry<{ userId: string; points: Point[] } | null> = {
  key: 'savedPoints.v1',
  schema: z.object({ userId: z.string(), points: z.array(pointSchema) }).nullable(),
  defaultValue: null,
};
