import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../primitives';

/** Open reports from this many different users hide a post or comment. */
export const AUTO_HIDE_REPORT_COUNT = 3;

/** `message` is an assistant reply and `question` an exam question. */
const REPORT_TARGET_TYPES = ['post', 'comment', 'message', 'question'] as const;
const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const COMMUNITY_RULES = [
  'exam_content',
  'false_cure',
  'identifies_child',
  'harassment',
  'spam',
] as const;
export type CommunityRule = (typeof COMMUNITY_RULES)[number];

/** The reason codes that the app offers. The API also accepts free text as a reason. */
export const REPORT_REASONS = {
  post: [...COMMUNITY_RULES, 'other'],
  comment: [...COMMUNITY_RULES, 'other'],
  message: ['incorrect', 'unsafe', 'disrespectful', 'other'],
  question: ['incorrect', 'unclear', 'outdated', 'other'],
} as const satisfies Record<ReportTargetType, readonly string[]>;
export type ReportReason = (typeof REPORT_REASONS)[ReportTargetType][number];

export const MAX_REPORT_TEXT_LENGTH = 500;

const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportState = z.infer<typeof reportStateSchema>;

const reportTargetReferenceSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
});
export type ReportTargetReference = z.infer<typeof reportTargetReferenceSchema>;

export const createReportRequestSchema = reportTargetReferenceSchema.extend({
  id: idSchema.optional(),
  reason: createTextSchema(1, MAX_REPORT_TEXT_LENGTH),
  note: createTextSchema(0, MAX_REPORT_TEXT_LENGTH).optional(),
});
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export const reportSchema = reportTargetReferenceSchema.extend({
  id: idSchema,
  /** Null on an automatic report, and after the reporter's account is deleted. */
  reporterId: idSchema.nullable(),
  isAutomatic: z.boolean(),
  reason: z.string(),
  note: z.string().nullable(),
  state: reportStateSchema,
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** One reported record with all of its open reports. */
export const reportQueueItemSchema = reportTargetReferenceSchema.extend({
  /** Null when the record no longer exists. */
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  isHidden: z.boolean(),
  author: z.object({ id: idSchema, displayName: z.string(), isSuspended: z.boolean() }).nullable(),
  firstReportedAt: instantSchema,
  reports: z.array(reportSchema),
});
export type ReportQueueItem = z.infer<typeof reportQueueItemSchema>;

export const reportResolutionSchema = reportTargetReferenceSchema.extend({
  /** `remove` deletes a post or comment; for other targets it only marks the reports actioned. */
  decision: z.enum(['remove', 'dismiss']),
});
export type ReportResolution = z.infer<typeof reportResolutionSchema>;

/** An entry in a list of blocked or suspended users. */
export const restrictedUserSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  createdAt: instantSchema,
});
export type RestrictedUser = z.infer<typeof restrictedUserSchema>;

export const suspensionStatusSchema = z.object({ isSuspended: z.boolean() });
export type SuspensionStatus = z.infer<typeof suspensionStatusSchema>;
