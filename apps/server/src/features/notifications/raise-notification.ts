import { LANGUAGES, type Language } from '@steadykin/domain';
import type { Role } from '@steadykin/domain/account';
import { isReminderKind, type NotificationKind } from '@steadykin/domain/notifications';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { enqueueJob } from '../../platform/jobs';
import { users } from '../account/tables';
import { notificationPreferences, notifications } from './tables';

export const SIGNAL_INBOX_JOB = 'signal_inbox_change';
export const SEND_PUSHES_JOB = 'send_due_pushes';

interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationEvent {
  kind: NotificationKind;
  /** A user is notified at most once for each kind and key. */
  dedupeKey: string;
  /** The deep link path of the subject, such as `news/ID`. */
  path?: string | null;
  getText(language: Language): NotificationText;
}

/** Mirrors `resolveLanguage`, so that any number of recipients takes one statement. */
function selectByUserLanguage(getValue: (language: Language) => string): SQL {
  const cases = LANGUAGES.map(language => sql`when ${language} then ${getValue(language)}`);
  return sql`case lower(split_part(${users.language}, '-', 1))
    ${sql.join(cases, sql` `)} else ${getValue('en')} end`;
}

async function insertNotifications(
  context: ServerContext,
  db: Database,
  { kind, dedupeKey, path, getText }: NotificationEvent,
  recipients: SQL | undefined
): Promise<number> {
  const now = context.getNow().toISOString();
  const isPushed = Boolean(context.services.pushSender) && !isReminderKind(kind);
  const isNotMuted = sql`(${kind} = any(${notificationPreferences.mutedKinds})) is not true`;
  const { rowCount } = await db.execute(sql`
    insert into ${notifications} (user_id, kind, dedupe_id, title, body, path, push_at, created_at)
    select ${users.id}, ${kind}, ${dedupeKey},
      ${selectByUserLanguage(language => getText(language).title)},
      ${selectByUserLanguage(language => getText(language).body)},
      ${path?.replace(/^\//, '') ?? null}, ${isPushed ? now : null}::timestamptz, ${now}::timestamptz
    from ${users}
    left join ${notificationPreferences} on ${notificationPreferences.userId} = ${users.id}
    where ${and(isNotMuted, recipients)}
    order by ${users.id} -- A fixed order prevents a deadlock between two processes.
    on conflict do nothing`);
  if (rowCount && isPushed) await enqueueJob(db, SEND_PUSHES_JOB);
  return rowCount ?? 0;
}

/**
 * Adds a notification to a user's inbox, unless they muted its kind or already have it. Pass the
 * open transaction as `db`: devices are told only after it commits.
 */
export async function raiseNotification(
  context: ServerContext,
  db: Database,
  { userId, ...event }: NotificationEvent & { userId: string }
): Promise<void> {
  const insertedCount = await insertNotifications(context, db, event, eq(users.id, userId));
  if (insertedCount > 0) await enqueueJob(db, SIGNAL_INBOX_JOB, { userId });
}

export interface BulkNotificationEvent extends NotificationEvent {
  /** Absent or empty means every role. */
  roles?: readonly Role[];
  /** A further condition on the `users` table. */
  where?: SQL;
}

/** `raiseNotification` for every matching onboarded user. Returns the number of users notified. */
export async function raiseBulkNotification(
  context: ServerContext,
  db: Database,
  { roles, where, ...event }: BulkNotificationEvent
): Promise<number> {
  const hasRole = roles?.length ? inArray(users.role, [...roles]) : undefined;
  const recipients = and(isNotNull(users.termsAcceptedAt), hasRole, where);
  const insertedCount = await insertNotifications(context, db, event, recipients);
  if (insertedCount > 0) await enqueueJob(db, SIGNAL_INBOX_JOB, {}, { jobKey: SIGNAL_INBOX_JOB });
  return insertedCount;
}
