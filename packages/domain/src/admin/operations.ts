import { z } from 'zod';
import { roleSchema } from '../account';
import { orderStateSchema } from '../commerce';
import { feedbackSchema } from '../help-center';
import { createLocalizedSchema } from '../languages';
import {
  createSingleLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../primitives';
import { listQuerySchema } from './records';

export const feedbackQuerySchema = listQuerySchema.extend({
  state: z.enum(['open', 'handled']).optional(),
});
export type FeedbackQuery = z.infer<typeof feedbackQuerySchema>;

export const adminFeedbackSchema = feedbackSchema.extend({ authorName: z.string() });
export type AdminFeedback = z.infer<typeof adminFeedbackSchema>;

/** `q` is an order number. */
export const orderQuerySchema = listQuerySchema.extend({ state: orderStateSchema.optional() });
export type OrderQuery = z.infer<typeof orderQuerySchema>;

/** Staff find an account by its whole address, and cannot list every member. */
export const accountQuerySchema = pageQuerySchema.extend({
  address: z.string().trim().max(254).optional(),
  state: z.enum(['granted', 'suspended']).default('granted'),
});
export type AccountQuery = z.infer<typeof accountQuerySchema>;

export const adminAccountSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  authId: z.string(),
  role: roleSchema,
  isSuspended: z.boolean(),
  grantedUntil: instantSchema.nullable(),
});
export type AdminAccount = z.infer<typeof adminAccountSchema>;

export const announcementSchema = z.object({
  title: createLocalizedSchema(createSingleLineSchema(1, 80)),
  body: createLocalizedSchema(createTextSchema(1, 500)),
  roles: z.array(roleSchema).min(1).max(4),
});
export const announcementRequestSchema = announcementSchema.extend({ id: idSchema.optional() });
export type AnnouncementRequest = z.infer<typeof announcementRequestSchema>;

const auditActionSchema = z.enum([
  'create',
  'update',
  'delete',
  'review',
  'clear_review',
  'move',
  'import',
  'export',
  'fetch_feed',
  'remove_reported',
  'dismiss_reports',
  'suspend',
  'reinstate',
  'grant_premium',
  'withdraw_premium',
  'handle_feedback',
  'reopen_feedback',
  'ship_order',
  'cancel_order',
  'announce',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: idSchema,
  /** Null once the staff account is deleted. */
  actorName: z.string().nullable(),
  action: auditActionSchema,
  targetType: z.string(),
  targetId: idSchema.nullable(),
  title: z.string(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const ACTIVITY_DAY_COUNT = 14;
export const ACTIVITY_METRICS = ['signUps', 'chatMessages', 'studySessions', 'posts'] as const;
export type ActivityMetric = (typeof ACTIVITY_METRICS)[number];

export const overviewSchema = z.object({
  attention: z.object({
    reports: z.number(),
    feedback: z.number(),
    orders: z.number(),
    feeds: z.number(),
    products: z.number(),
  }),
  activity: z.record(
    z.enum(ACTIVITY_METRICS),
    z.array(z.object({ date: z.iso.date(), count: z.number() }))
  ),
  services: z.record(z.string(), z.boolean()),
});
export type Overview = z.infer<typeof overviewSchema>;
