import { z } from 'zod';

import { DECISION_REASON_LENGTH, POINT_NAME_LENGTH } from '../limits';
import { pointDraftUpdateSchema, reportSchema, submissionSchema } from './contributions';
import { createTextSchema, idSchema, queryNumberSchema, timestampSchema } from './fields';
import { pointSchema } from './points';
import { threadSchema, threadStatusSchema } from './threads';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
  limit: queryNumberSchema.pipe(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
  cursor: z
    .string()
    .describe('The nextCursor of the previous page')
    .transform((text) => text.split('_'))
    .pipe(z.tuple([timestampSchema, idSchema]))
    .transform(([timestamp, id]) => ({ time: new Date(timestamp), id }))
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

const pageSchema = z.object({
  totalCount: z.int().describe('Counts all pages'),
  nextCursor: z.string().nullable().describe('Null on the last page'),
});

const queueItemFields = {
  authorName: z.string(),
  nearbyPoints: z
    .array(pointSchema)
    .describe('Other active points of the same category within 30 m, nearest first'),
};

export const submissionQueueItemSchema = submissionSchema.extend(queueItemFields);
export type SubmissionQueueItem = z.infer<typeof submissionQueueItemSchema>;

export const reportQueueItemSchema = reportSchema.extend({
  type: z.literal('report'),
  ...queueItemFields,
});
export type ReportQueueItem = z.infer<typeof reportQueueItemSchema>;

export type QueueItem = SubmissionQueueItem | ReportQueueItem;

export const queueResponseSchema = pageSchema.extend({
  items: z.array(z.discriminatedUnion('type', [submissionQueueItemSchema, reportQueueItemSchema])),
});
export type QueueResponse = z.infer<typeof queueResponseSchema>;

export const pointUpdateSchema = pointDraftUpdateSchema.extend({
  verified: z.boolean().optional(),
  status: pointSchema.shape.status.optional(),
});
export type PointUpdate = z.infer<typeof pointUpdateSchema>;

const decisionSchema = z.object({
  expectedVersion: z.int().describe('The version of the item that the moderator saw'),
});

export const approveRequestSchema = decisionSchema.extend({
  draft: pointDraftUpdateSchema.optional().describe('Corrections to the submitted draft'),
  verified: z.boolean().optional(),
});
export type ApproveRequest = z.infer<typeof approveRequestSchema>;

export const decisionReasonFormSchema = z.object({
  reason: createTextSchema(DECISION_REASON_LENGTH),
});

/** Rejects a submission or dismisses a report. */
export const rejectRequestSchema = decisionSchema.extend(decisionReasonFormSchema.shape);
export type RejectRequest = z.infer<typeof rejectRequestSchema>;

/** The chosen name may be that of an imported point, which can be one character long. */
const mergedDraftSchema = pointDraftUpdateSchema.extend({
  name: createTextSchema({ ...POINT_NAME_LENGTH, min: 1 }).optional(),
});

export const mergeRequestSchema = decisionSchema.extend({
  pointId: idSchema.describe('The point that stays on the map'),
  draft: mergedDraftSchema.optional().describe('The values that the moderator chose'),
});
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

export const resolveRequestSchema = decisionSchema.extend({
  pointUpdate: pointUpdateSchema.optional().describe('Absent when the point is already corrected'),
});
export type ResolveRequest = z.infer<typeof resolveRequestSchema>;

export const moderationThreadsQuerySchema = pageQuerySchema.extend({
  status: threadStatusSchema.default('open'),
});
export type ModerationThreadsQuery = z.infer<typeof moderationThreadsQuerySchema>;

export const moderationThreadSchema = threadSchema.extend({
  authorName: z.string().nullable().describe('Null for a guest'),
});
export type ModerationThread = z.infer<typeof moderationThreadSchema>;

export const moderationThreadsResponseSchema = pageSchema.extend({
  threads: z.array(moderationThreadSchema),
});
export type ModerationThreadsResponse = z.infer<typeof moderationThreadsResponseSchema>;
