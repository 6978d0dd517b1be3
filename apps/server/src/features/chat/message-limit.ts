import { getLocalDate, getNextLocalMidnight } from '@steadykin/domain';
import { FREE_DAILY_MESSAGE_LIMIT } from '@steadykin/domain/chat';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/database/connection';
import { messageUsage } from './tables';

export interface Allowance {
  remainingCount: number;
  resetsAt: string;
}

/**
 * A new day needs a later local date and the end of the counted day in the zone that began it,
 * so a change of time zone is followed without granting extra messages.
 */
function isNewDay(localDate: string | Placeholder, now: string | Placeholder): SQL<boolean> {
  return sql`(${localDate} > ${messageUsage.localDate} and ${now} >= ${messageUsage.resetsAt})`;
}

/**
 * Counts one message and returns a row, or returns none at the limit. The row lock makes it exact.
 * Its placeholders take `getAllowanceValues`.
 */
export function buildAllowanceUpsert(db: Database) {
  const isReset = isNewDay(sql.placeholder('localDate'), sql.placeholder('now'));
  return db
    .insert(messageUsage)
    .values({
      userId: sql.placeholder('userId'),
      localDate: sql.placeholder('localDate'),
      resetsAt: sql.placeholder('resetsAt'),
      messageCount: 1,
    })
    .onConflictDoUpdate({
      target: messageUsage.userId,
      set: {
        messageCount: sql`case when ${isReset} then 1 else ${messageUsage.messageCount} + 1 end`,
        localDate: sql`case when ${isReset} then excluded.local_date else ${messageUsage.localDate} end`,
        resetsAt: sql`case when ${isReset} then excluded.resets_at else ${messageUsage.resetsAt} end`,
      },
      setWhere: sql`${isReset} or ${messageUsage.messageCount} < ${FREE_DAILY_MESSAGE_LIMIT}`,
    })
    .returning({ userId: messageUsage.userId });
}

export function getAllowanceValues(user: Caller, now: Date): Record<string, string> {
  return {
    userId: user.id,
    now: now.toISOString(),
    localDate: getLocalDate(now, user.timeZone),
    resetsAt: getNextLocalMidnight(now, user.timeZone).toISOString(),
  };
}

export async function getMessageAllowance(
  db: Database,
  user: Caller,
  now: Date
): Promise<Allowance> {
  const [usage] = await db
    .select({
      messageCount: messageUsage.messageCount,
      resetsAt: messageUsage.resetsAt,
      isReset: isNewDay(getLocalDate(now, user.timeZone), now.toISOString()),
    })
    .from(messageUsage)
    .where(eq(messageUsage.userId, user.id));
  const nextMidnight = getNextLocalMidnight(now, user.timeZone).toISOString();
  if (!usage || usage.isReset)
    return { remainingCount: FREE_DAILY_MESSAGE_LIMIT, resetsAt: nextMidnight };
  return {
    remainingCount: FREE_DAILY_MESSAGE_LIMIT - usage.messageCount,
    resetsAt: usage.resetsAt > now.toISOString() ? usage.resetsAt : nextMidnight,
  };
}
