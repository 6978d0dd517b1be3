import { getLocalDate } from '@steadykin/domain';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  getLocalMinute,
  isReminderKind,
  REMINDER_TIME_FIELDS,
  type ReminderKind,
} from '@steadykin/domain/notifications';
import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { users } from '../account/tables';
import { raiseBulkNotification, type BulkNotificationEvent } from './raise-notification';
import { notificationPreferences } from './tables';

/** The cron schedule for a job that raises reminders. Every UTC offset is a multiple of it. */
export const REMINDER_SCHEDULE = '*/15 * * * *';
/** How late a reminder is still raised, for example after an outage. */
const CATCH_UP_MINUTES = 4 * 60;

export type DailyNotification = Omit<BulkNotificationEvent, 'kind' | 'dedupeKey'>;

// Time zones are resolved here because PostgreSQL fails the statement on a name that it lacks.
async function groupTimeZonesByDate(db: Database, now: Date): Promise<Map<string, string[]>> {
  const groups = new Map<string, string[]>();
  for (const { timeZone } of await db.selectDistinct({ timeZone: users.timeZone }).from(users)) {
    const localDate = getLocalDate(now, timeZone);
    groups.set(localDate, [...(groups.get(localDate) ?? []), timeZone]);
  }
  return groups;
}

function createIsDueCondition(kind: ReminderKind, timeZones: string[], now: Date): SQL {
  const field = REMINDER_TIME_FIELDS[kind];
  const localMinutes = Object.fromEntries(timeZones.map(zone => [zone, getLocalMinute(now, zone)]));
  return sql`(${JSON.stringify(localMinutes)}::jsonb ->> ${users.timeZone})::int
    - coalesce(${notificationPreferences[field]}, ${DEFAULT_NOTIFICATION_PREFERENCES[field]})
    between 0 and ${CATCH_UP_MINUTES}`;
}

/**
 * Raises at most one notification of `kind` for each user and local date; a reminder only once the
 * user's chosen time has come. `getNotification` is called for each date that is current somewhere.
 * Returns the number of users notified.
 */
export async function raiseDailyNotification(
  context: ServerContext,
  db: Database,
  kind: ReminderKind | 'news',
  getNotification: (
    localDate: string
  ) => DailyNotification | undefined | Promise<DailyNotification | undefined>
): Promise<number> {
  const now = context.getNow();
  let notifiedCount = 0;
  for (const [localDate, timeZones] of await groupTimeZonesByDate(db, now)) {
    const notification = await getNotification(localDate);
    if (!notification) continue;
    const isDue = isReminderKind(kind)
      ? createIsDueCondition(kind, timeZones, now)
      : inArray(users.timeZone, timeZones);
    notifiedCount += await raiseBulkNotification(context, db, {
      ...notification,
      kind,
      dedupeKey: localDate,
      where: and(isDue, notification.where),
    });
  }
  return notifiedCount;
}
