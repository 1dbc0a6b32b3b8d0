import { z } from 'zod';

import { THREAD_MESSAGE_LENGTH, THREAD_SUBJECT_LENGTH } from '../limits';
import { guestHeadersSchema, idempotencyHeadersSchema } from './accounts';
import { createTextSchema, idSchema, timestampSchema } from './fields';

export const threadPostHeadersSchema = guestHeadersSchema.extend(idempotencyHeadersSchema.shape);

export const threadRequestSchema = z.object({
  subject: createTextSchema(THREAD_SUBJECT_LENGTH),
  text: createTextSchema(THREAD_MESSAGE_LENGTH),
});
export type ThreadRequest = z.infer<typeof threadRequestSchema>;

export const threadUpdateSchema = threadRequestSchema.partial();
export type ThreadUpdate = z.infer<typeof threadUpdateSchema>;

/** A reply or an answer. Unlike the first message, it may be as short as "Thanks". */
export const replyRequestSchema = z.object({
  text: createTextSchema({ ...THREAD_MESSAGE_LENGTH, min: 1 }),
});
export type ReplyRequest = z.infer<typeof replyRequestSchema>;

export const messageParamsSchema = z.object({ id: idSchema, messageId: idSchema });

export const threadMessageSchema = z.object({
  id: idSchema,
  from: z.enum(['user', 'team']),
  text: z.string(),
  at: timestampSchema,
});
export type ThreadMessage = z.infer<typeof threadMessageSchema>;

export const threadStatusSchema = z.enum(['open', 'answered']);
export type ThreadStatus = z.infer<typeof threadStatusSchema>;

export const threadSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable().describe('Null for a guest'),
  subject: z.string(),
  messages: z.array(threadMessageSchema).describe('Oldest first'),
  status: threadStatusSchema,
  lastMessageAt: timestampSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const threadsResponseSchema = z.object({ threads: z.array(threadSchema) });
export type ThreadsResponse = z.infer<typeof threadsResponseSchema>;
