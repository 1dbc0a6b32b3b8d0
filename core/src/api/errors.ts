import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string().describe('Text that the app shows to the rider'),
  details: z.unknown().optional().describe('The parameters and values that caused the error'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
