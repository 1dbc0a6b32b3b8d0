import { z } from 'zod';

/** The response schema of status 204. */
export const noContentSchema = z.undefined();
