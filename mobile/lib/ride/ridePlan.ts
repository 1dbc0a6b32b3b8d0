import { routeOptionSchema } from '@pedalane/core';
import { z } from 'zod';

import { placeSchema } from '@/lib/planner/place';

export const ridePlanSchema = z.object({
  option: routeOptionSchema,
  destination: placeSchema,
  /** Distance along `option` at which an interrupted ride resumes. */
  progressM: z.number().optional(),
});
export type RidePlan = z.infer<typeof ridePlanSchema>;
