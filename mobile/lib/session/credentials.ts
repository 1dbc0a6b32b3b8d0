import { userSchema } from '@pedalane/core';
import { z } from 'zod';

/** The key of the `Credentials` JSON in the secure store. */
export const CREDENTIALS_KEY = 'credentials.v1';

/** Omits `savedPointIds`, which could exceed the size limit of the secure store. */
const sessionUserSchema = userSchema.omit({ savedPointIds: true });
export type SessionUser = z.infer<typeof sessionUserSchema>;

const sessionSchema = z.object({
  token: z.string(),
  user: sessionUserSchema,
  /** While true, a 401 means that the account is deleted and the response to that was lost. */
  isDeletionSent: z.boolean().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

/** One value, so that an interrupted write cannot pair a token with another user. */
export const credentialsSchema = z.object({
  guestToken: z.string(),
  session: sessionSchema.nullable(),
  /** Tokens that are signed out on this phone, until the server has revoked them. */
  unrevokedTokens: z.array(z.string()),
});
export type Credentials = z.infer<typeof credentialsSchema>;
