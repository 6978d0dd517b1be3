import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  deferPastQuietHours,
  isPrivateKind,
  type PushMessage,
} from '@steadykin/domain/notifications';
import { eq, inArray, lte, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { createMessageFormatter } from '../../platform/messages';
import type { PushSender } from '../../platform/push-sender';
import { sessions, users } from '../account/tables';
import messages from './messages.json';
import { notificationPreferences, notifications, pushTokens } from './tables';

const PUSH_BATCH_SIZE = 200;

const formatMessage = createMessageFormatter(messages);

interface DuePush {
  userId: string;
  message: PushMessage;
}

/** Also removes the token from any other session, such as the device's previous user's. */
export async function registerPushToken(
  db: Database,
  sessionId: string,
  token: string
): Promise<void> {
  await db.transaction(async transaction => {
    await transaction
      .delete(pushTokens)
      .where(or(eq(pushTokens.token, token), eq(pushTokens.sessionId, sessionId)));
    await transaction.insert(pushTokens).values({ sessionId, token }).onConflictDoNothing();
  });
}

function createPushMessage(notification: PushMessage, language: string): PushMessage {
  const { id, kind, title, body, path } = notification;
  const text = isPrivateKind(kind)
    ? { title: formatMessage(kind, language), body: formatMessage('privateBody', language) }
    : { title, body };
  return { id, kind, path, ...text };
}

/** Claims a batch, postponing pushes that fall in quiet hours. Returns undefined when none is due. */
async function claimDuePushes(transaction: Database, now: Date): Promise<DuePush[] | undefined> {
  const rows = await transaction
    .select({
      notification: notifications,
      preferences: notificationPreferences,
      language: users.language,
      timeZone: users.timeZone,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, users.id))
    .where(lte(notifications.pushAt, now.toISOString()))
    .limit(PUSH_BATCH_SIZE)
    .for('update', { of: notifications, skipLocked: true });
  if (rows.length === 0) return undefined;

  const claims = rows.map(({ notification, preferences, language, timeZone }) => {
    const quietHours = preferences ?? DEFAULT_NOTIFICATION_PREFERENCES;
    const allowedAt = deferPastQuietHours(now, timeZone, quietHours);
    return {
      userId: notification.userId,
      message: createPushMessage(notification, language),
      postponedTo: allowedAt > now ? allowedAt.toISOString() : null,
    };
  });
  const changes = claims.map(claim => ({ id: claim.message.id, push_at: claim.postponedTo }));
  await transaction.execute(sql`
    update ${notifications} set push_at = change.push_at
    from jsonb_to_recordset(${JSON.stringify(changes)}) as change(id uuid, push_at timestamptz)
    where ${notifications.id} = change.id`);
  return claims.filter(claim => claim.postponedTo === null);
}

async function sendPushes(
  { db, logger }: ServerContext,
  sender: PushSender,
  pushes: DuePush[]
): Promise<void> {
  const userIds = pushes.map(push => push.userId);
  const devices = await db
    .select({ userId: sessions.userId, token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(inArray(sessions.userId, userIds));

  async function sendToDevice(token: string, message: PushMessage): Promise<void> {
    try {
      if ((await sender.sendMessage(token, message)) === 'unregistered')
        await db.delete(pushTokens).where(eq(pushTokens.token, token));
    } catch (error) {
      logger.warn({ error, notificationId: message.id }, 'push failed');
    }
  }
  await Promise.all(
    pushes.flatMap(({ userId, message }) =>
      devices
        .filter(device => device.userId === userId)
        .map(device => sendToDevice(device.token, message))
    )
  );
}

/** A push is claimed before it is sent, so that it is sent at most once. */
export async function sendDuePushes(context: ServerContext): Promise<void> {
  const sender = context.services.pushSender;
  if (!sender) return;
  const claimBatch = (): Promise<DuePush[] | undefined> =>
    context.db.transaction(transaction => claimDuePushes(transaction, context.getNow()));
  for (let pushes = await claimBatch(); pushes; pushes = await claimBatch())
    await sendPushes(context, sender, pushes);
}
