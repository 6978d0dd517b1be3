import { createPageSchema, idParamsSchema, pageQuerySchema } from '@steadykin/domain';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  inboxSummarySchema,
  notificationPreferencesSchema,
  notificationSchema,
  pushTokenRequestSchema,
  subjectReadRequestSchema,
} from '@steadykin/domain/notifications';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createInboxReader, markAllNotificationsRead, markNotificationRead } from './inbox';
import { registerPushToken } from './push';
import { notificationPreferences } from './tables';

export function createNotificationRoutes(context: ServerContext): Route[] {
  const { db } = context;
  const inbox = createInboxReader(db);
  return [
    defineRoute({
      method: 'get',
      path: '/notifications',
      summary: 'List the inbox, newest first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(notificationSchema),
      handle: ({ user, query }) => inbox.listNotifications(user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/notifications/summary',
      summary: 'Get the unread count and the newest unread notification',
      access: 'member',
      response: inboxSummarySchema,
      handle: ({ user }) => inbox.getSummary(user.id),
    }),
    defineRoute({
      method: 'post',
      path: '/notifications/{id}/read',
      summary: 'Mark a notification read',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => markNotificationRead(context, user.id, params.id),
    }),
    defineRoute({
      method: 'post',
      path: '/notifications/read-all',
      summary: 'Mark every notification read',
      access: 'member',
      handle: ({ user }) => markAllNotificationsRead(context, user.id),
    }),
    defineRoute({
      method: 'post',
      path: '/notifications/read-subject',
      summary: 'Mark the notifications that link to one deep link path read',
      access: 'member',
      body: subjectReadRequestSchema,
      handle: ({ user, body }) => markAllNotificationsRead(context, user.id, body.path),
    }),
    defineRoute({
      method: 'get',
      path: '/notification-preferences',
      summary: 'Get the muted kinds, reminder times and quiet hours',
      access: 'member',
      response: notificationPreferencesSchema,
      async handle({ user }) {
        const [preferences] = await db
          .select()
          .from(notificationPreferences)
          .where(eq(notificationPreferences.userId, user.id));
        return preferences ?? DEFAULT_NOTIFICATION_PREFERENCES;
      },
    }),
    defineRoute({
      method: 'put',
      path: '/notification-preferences',
      summary: 'Replace the muted kinds, reminder times and quiet hours',
      access: 'member',
      body: notificationPreferencesSchema,
      response: notificationPreferencesSchema,
      async handle({ user, body }) {
        await db
          .insert(notificationPreferences)
          .values({ ...body, userId: user.id })
          .onConflictDoUpdate({ target: notificationPreferences.userId, set: body });
        return body;
      },
    }),
    defineRoute({
      method: 'put',
      path: '/push-token',
      summary: "Set the push token of this session's device",
      access: 'member',
      body: pushTokenRequestSchema,
      handle: ({ user, body }) => registerPushToken(db, user.sessionId, body.token),
    }),
  ];
}
