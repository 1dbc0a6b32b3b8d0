import { z } from 'zod';

import { BUSINESS_MESSAGE_LENGTH, REPORT_COMMENT_LENGTH } from '../limits';
import { MAX_EMAIL_LENGTH } from './accounts';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { pointDraftSchema, pointSchema } from './points';

const MIN_PHONE_DIGIT_COUNT = 5;
const CONTACT_MESSAGE = 'Enter a phone number or an e-mail address.';

/** Drops the defaults of `pointDraftSchema`, which would erase the fields that an update omits. */
export const pointDraftUpdateSchema = pointDraftSchema
  .extend({
    address: pointDraftSchema.shape.address.unwrap(),
    hours: pointDraftSchema.shape.hours.unwrap(),
    notes: pointDraftSchema.shape.notes.unwrap(),
  })
  .partial();
export type PointDraftUpdate = z.infer<typeof pointDraftUpdateSchema>;

/** A moderator reads the contact, so text around it ("Ask for Ana, 555 0134") is valid. */
function containsEmailOrPhoneNumber(text: string): boolean {
  const digitCount = text.match(/\p{Nd}/gu)?.length ?? 0;
  return digitCount >= MIN_PHONE_DIGIT_COUNT || /\S@[^\s@.]+\.\S/.test(text);
}

const contactTextSchema = createTextSchema({ min: 0, max: MAX_EMAIL_LENGTH });
const businessContactSchema = contactTextSchema.refine(containsEmailOrPhoneNumber, CONTACT_MESSAGE);
const businessMessageSchema = createTextSchema(BUSINESS_MESSAGE_LENGTH);

/** The values of the Business listing form. Those of Add Point are `pointDraftSchema`. */
export const businessFormSchema = pointDraftSchema.extend({
  contact: businessContactSchema,
  message: businessMessageSchema,
});
export type BusinessForm = z.infer<typeof businessFormSchema>;

const newPointRequestSchema = z.object({
  type: z.literal('newPoint'),
  draft: pointDraftSchema,
  contact: contactTextSchema.nullish(),
  message: businessMessageSchema.nullish(),
  duplicateConfirmed: z.boolean().optional(),
});

export const submissionRequestSchema = z.discriminatedUnion('type', [
  newPointRequestSchema,
  newPointRequestSchema.extend({ type: z.literal('business'), contact: businessContactSchema }),
]);
export type SubmissionRequest = z.infer<typeof submissionRequestSchema>;

export const submissionUpdateSchema = newPointRequestSchema
  .omit({ type: true })
  .extend({ draft: pointDraftUpdateSchema.optional(), contact: businessContactSchema.nullish() });
export type SubmissionUpdate = z.infer<typeof submissionUpdateSchema>;

const versionSchema = z.int().describe('Starts at 1 and increases with each edit');

export const submissionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(['newPoint', 'business']),
  draft: pointSchema.pick({
    category: true,
    name: true,
    lat: true,
    lng: true,
    address: true,
    hours: true,
    notes: true,
  }),
  contact: z.string().nullable(),
  message: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected', 'merged']),
  rejectReason: z.string().nullable(),
  resultPointId: idSchema.nullable(),
  version: versionSchema,
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const submissionsResponseSchema = z.object({ submissions: z.array(submissionSchema) });
export type SubmissionsResponse = z.infer<typeof submissionsResponseSchema>;

export const reportReasonSchema = z.enum(
  ['closed', 'wrongLocation', 'wrongInfo', 'duplicate', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  comment: createTextSchema(REPORT_COMMENT_LENGTH),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

export const reportRequestSchema = reportFormSchema.extend({
  pointId: idSchema,
  comment: reportFormSchema.shape.comment.default(''),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportUpdateSchema = reportFormSchema.partial();
export type ReportUpdate = z.infer<typeof reportUpdateSchema>;

export const reportSchema = z.object({
  id: idSchema,
  userId: idSchema,
  pointId: idSchema,
  point: pointSchema.describe('The point as it is now, retired or not'),
  reason: reportReasonSchema,
  comment: z.string(),
  status: z.enum(['open', 'resolved', 'dismissed']),
  dismissReason: z.string().nullable(),
  version: versionSchema,
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportsResponseSchema = z.object({ reports: z.array(reportSchema) });
export type ReportsResponse = z.infer<typeof reportsResponseSchema>;
