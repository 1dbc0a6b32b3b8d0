import { positionSchema, routeOptionSchema } from '@pedalane/core';
import { z } from 'zod';

export const ridePlanSchema = z.object({
  option: routeOptionSchema,
  destination: positionSchema.extend({ label: z.string() }),
  /** Distance along `option` at which an interrupted ride resumes. */
  progressM: z.number().optional(),
});
export type RidePlan = z.infer<typeof ridePlanSchema>;
