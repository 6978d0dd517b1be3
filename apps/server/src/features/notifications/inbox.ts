import type { Page, PageQuery } from '@steadykin/domain';
import {
  MAX_UNREAD_COUNT,
  type InboxSummary,
  type Notification,
} from '@steadykin/domain/notifications';
import { and, desc, eq, lt, not, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { preparePageQuery } from '../../platform/database/page-query';
import { createPage, decodeCursor, instantCursorSchema, MAX_UUID } from '../../platform/pagination';
import { getUserRoom } from '../../platform/socket/events';
import { notifications } from './tables';

const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

const { id, userId, kind, title, body, path, read, createdAt } = notifications;
const notificationColumns = { id, kind, title, body, path, read, createdAt };

export interface InboxReader {
  listNotifications(ownerId: string, query: PageQuery): Promise<Page<Notification>>;
  getSummary(ownerId: string): Promise<InboxSummary>;
}

export function createInboxReader(db: Database): InboxReader {
  const isOwned = eq(userId, sql.placeholder('ownerId'));
  const selectPage = preparePageQuery('list_notifications', () =>
    db
      .select(notificationColumns)
      .from(notifications)
      .where(
        and(
          isOwned,
          sql`(${createdAt}, ${id}) < (${sql.placeholder('beforeTime')}, ${sql.placeholder('beforeId')})`
        )
      )
      .orderBy(desc(createdAt), desc(id))
  );

  const isUnread = and(isOwned, not(read));
  const unreadRows = db.select({ id }).from(notifications).where(isUnread).limit(MAX_UNREAD_COUNT);
  const summaryQuery = db
    .select({
      latestUnread: notificationColumns,
      unreadCount: sql<number>`(select count(*)::int from ${unreadRows} as unread)`,
    })
    .from(notifications)
    .where(isUnread)
    .orderBy(desc(createdAt))
    .limit(1)
    .prepare('get_inbox_summary');

  return {
    async listNotifications(ownerId, { cursor, limit }) {
      const [beforeTime, beforeId] = decodeCursor(instantCursorSchema, cursor) ?? [
        'infinity',
        MAX_UUID,
      ];
      const rows = await selectPage(limit, { ownerId, beforeTime, beforeId });
      return createPage(rows, limit, row => [row.createdAt, row.id]);
    },
    async getSummary(ownerId) {
      const [summary] = await summaryQuery.execute({ ownerId });
      return summary ?? { unreadCount: 0, latestUnread: null };
    },
  };
}

/** Tells the user's connected devices, or with no `ownerId` every device, to refetch the inbox. */
export function signalInboxChange({ io }: ServerContext, ownerId?: string): void {
  (ownerId ? io.to(getUserRoom(ownerId)) : io).emit('notifications:changed');
}

// A notification that was read in the app is no longer pushed.
const READ_STATE = { read: true, pushAt: null };

export async function markNotificationRead(
  context: ServerContext,
  ownerId: string,
  notificationId: string
): Promise<void> {
  const { rowCount } = await context.db
    .update(notifications)
    .set(READ_STATE)
    .where(and(eq(id, notificationId), eq(userId, ownerId)));
  if (!rowCount) throw createNotFoundError('Notification', notificationId);
  signalInboxChange(context, ownerId);
}

/** With `subjectPath`, marks only the notifications that link to it. */
export async function markAllNotificationsRead(
  context: ServerContext,
  ownerId: string,
  subjectPath?: string
): Promise<void> {
  await context.db
    .update(notifications)
    .set(READ_STATE)
    .where(and(eq(userId, ownerId), not(read), subjectPath ? eq(path, subjectPath) : undefined));
  signalInboxChange(context, ownerId);
}

export async function deleteExpiredNotifications({ db, getNow }: ServerContext): Promise<void> {
  const cutoff = new Date(getNow().getTime() - RETENTION_MS).toISOString();
  await db.delete(notifications).where(lt(createdAt, cutoff));
}
