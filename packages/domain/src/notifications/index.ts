import { z } from 'zod';
import { createSingleLineSchema, idSchema, instantSchema } from '../primitives';

export * from './quiet-hours';

const NOTIFICATION_KINDS = ['tip', 'news', 'community', 'path', 'order', 'system'] as const;
const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The kinds that the device schedules itself, and that are therefore never pushed. */
export type ReminderKind = 'tip' | 'path';

export function isReminderKind(kind: NotificationKind): kind is ReminderKind {
  return kind === 'tip' || kind === 'path';
}

/** The kinds whose text concerns the user, and is replaced by a generic one outside the app. */
export function isPrivateKind(kind: NotificationKind): kind is 'community' | 'order' {
  return kind === 'community' || kind === 'order';
}

export const MAX_UNREAD_COUNT = 100;

export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  /** The deep link path of the subject. */
  path: z.string().nullable(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const inboxSummarySchema = z.object({
  /** At most MAX_UNREAD_COUNT. */
  unreadCount: z.int(),
  latestUnread: notificationSchema.nullable(),
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

export const TIME_STEP_MINUTES = 30;
export const MINUTES_PER_DAY = 24 * 60;

const minuteOfDaySchema = z
  .int()
  .min(0)
  .max(MINUTES_PER_DAY - 1)
  .multipleOf(TIME_STEP_MINUTES);

export const notificationPreferencesSchema = z.object({
  mutedKinds: z.array(notificationKindSchema).max(NOTIFICATION_KINDS.length),
  tipMinute: minuteOfDaySchema,
  studyMinute: minuteOfDaySchema,
  hasQuietHours: z.boolean(),
  quietStartMinute: minuteOfDaySchema,
  quietEndMinute: minuteOfDaySchema,
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  mutedKinds: [],
  tipMinute: 8 * 60,
  studyMinute: 18 * 60,
  hasQuietHours: true,
  quietStartMinute: 21 * 60,
  quietEndMinute: 7 * 60,
};

export const REMINDER_TIME_FIELDS = { tip: 'tipMinute', path: 'studyMinute' } as const;

export const subjectReadRequestSchema = z.object({ path: z.string().min(1).max(500) });

export const pushTokenRequestSchema = z.object({ token: createSingleLineSchema(1, 1000) });

/** What a push service carries. Its text is safe for a lock screen. */
export type PushMessage = Pick<Notification, 'id' | 'kind' | 'title' | 'body' | 'path'>;
