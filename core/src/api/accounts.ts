import { z } from 'zod';

import { DISPLAY_NAME_LENGTH } from '../limits';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { pointSchema } from './points';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_EMAIL_LENGTH = 254;
const MAX_UPDATED_POINT_COUNT = 1000;

/** Zero-width and text-direction marks, which a copy from a mail or a contact card carries. */
function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');
}

export const emailSchema = z
  .string('Enter your e-mail address.')
  .overwrite(removeInvisibleCharacters)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: 'This e-mail address is too long.', abort: true })
  .regex(
    /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/,
    'Enter an e-mail address like name@example.com.',
  );

const signInCodeSchema = z
  .string('Enter the six digits from the e-mail.')
  .normalize('NFKC')
  .overwrite((text) => removeInvisibleCharacters(text).replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the six digits from the e-mail.');

export const unitsSchema = z.enum(['km', 'mi']);
export type Units = z.infer<typeof unitsSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const sessionRequestSchema = codeRequestSchema.extend({
  code: signInCodeSchema,
  units: unitsSchema.optional().describe('The setting of a new account; km when absent'),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  isModerator: z.boolean(),
  units: unitsSchema,
  savedPointIds: z.array(idSchema).describe('Last saved first'),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const userUpdateSchema = z
  .object({
    displayName: createTextSchema(DISPLAY_NAME_LENGTH),
    units: unitsSchema,
    savedPointIds: z
      .array(idSchema.toLowerCase())
      .max(MAX_UPDATED_POINT_COUNT)
      .describe('Replaces the saved points'),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const savedPointsResponseSchema = z.object({ points: z.array(pointSchema) });
export type SavedPointsResponse = z.infer<typeof savedPointsResponseSchema>;

export const GUEST_TOKEN_HEADER = 'guest-token';
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

export const guestHeadersSchema = z.object({
  [GUEST_TOKEN_HEADER]: z
    .string()
    .regex(/^[\w-]{32,128}$/)
    .optional()
    .describe("The random token that owns a guest's threads"),
});

export const idempotencyHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z
    .string()
    .regex(/^[ -~]{1,255}$/)
    .optional()
    .describe('A request that repeats a key returns the stored resource and stores nothing'),
});
