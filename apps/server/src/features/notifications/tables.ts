import type { NotificationKind } from '@steadykin/domain/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createOwnerColumn, sessions } from '../account/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    kind: text().$type<NotificationKind>().notNull(),
    /** Identifies the event. Its name does not end in `Key`, which would mark a stored file. */
    dedupeId: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    path: text(),
    read: boolean().notNull().default(false),
    /** When the push is due. Null when none is pending. */
    pushAt: instant(),
    createdAt: createTimestampColumn(),
  },
  table => [
    unique('notifications_event_unique').on(table.userId, table.kind, table.dedupeId),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.createdAt)
      .where(sql`not ${table.read}`),
    index()
      .on(table.pushAt)
      .where(sql`${table.pushAt} is not null`),
  ]
);

/** A user without a row has DEFAULT_NOTIFICATION_PREFERENCES. */
export const notificationPreferences = pgTable('notification_preferences', {
  userId: createOwnerColumn().primaryKey(),
  mutedKinds: text().array().$type<NotificationKind[]>().notNull(),
  tipMinute: integer().notNull(),
  studyMinute: integer().notNull(),
  hasQuietHours: boolean().notNull(),
  quietStartMinute: integer().notNull(),
  quietEndMinute: integer().notNull(),
});

/** One token a session, so that signing out stops the pushes to that device. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});
