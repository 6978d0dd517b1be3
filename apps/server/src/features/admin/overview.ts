import { ACTIVITY_DAY_COUNT, type ActivityMetric, type Overview } from '@steadykin/domain/admin';
import { and, count, eq, gte, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { DateTime } from 'luxon';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { getCapabilities } from '../../platform/services';
import { users } from '../account/tables';
import { messages } from '../chat/tables';
import { orders, products } from '../commerce/tables';
import { posts } from '../community/tables';
import { guideIndexState } from '../guides/tables';
import { feedback } from '../help-center/tables';
import { countReportedTargets } from '../moderation/queue';
import { newsFeeds } from '../news/tables';
import { examAttempts } from '../rbt-study/tables';

async function countByDay(
  db: Database,
  firstDay: DateTime,
  column: PgColumn,
  condition?: SQL
): Promise<Overview['activity'][ActivityMetric]> {
  const days = Array.from({ length: ACTIVITY_DAY_COUNT + 1 }, (_, index) =>
    firstDay.plus({ days: index })
  );
  // The bounds are computed here because PostgreSQL fails the statement on a zone name that it lacks.
  const bounds = sql.param(days.map(day => day.toISO()));
  const rows = await db
    .select({
      dayIndex: sql<number>`width_bucket(${column}, ${bounds}::timestamptz[]) - 1`,
      count: count(),
    })
    .from(column.table)
    .where(and(gte(column, firstDay.toISO()), condition))
    .groupBy(sql`1`);
  return days.slice(0, -1).map((day, dayIndex) => ({
    date: day.toISODate() as string,
    count: rows.find(row => row.dayIndex === dayIndex)?.count ?? 0,
  }));
}

/** Reads counts only, and never the text of a private record. */
export async function getOverview(context: ServerContext, timeZone: string): Promise<Overview> {
  const { db } = context;
  const firstDay = DateTime.fromJSDate(context.getNow(), { zone: timeZone })
    .startOf('day')
    .minus({ days: ACTIVITY_DAY_COUNT - 1 });
  return {
    attention: {
      reports: await countReportedTargets(db),
      feedback: await db.$count(feedback, isNull(feedback.handledAt)),
      orders: await db.$count(orders, eq(orders.state, 'paid')),
      feeds: await db.$count(
        newsFeeds,
        and(eq(newsFeeds.isEnabled, true), isNotNull(newsFeeds.lastErrorCode))
      ),
      products: await db.$count(
        products,
        and(eq(products.isPublished, true), eq(products.stock, 0))
      ),
    },
    activity: {
      signUps: await countByDay(db, firstDay, users.createdAt),
      chatMessages: await countByDay(db, firstDay, messages.createdAt, eq(messages.sender, 'user')),
      studySessions: await countByDay(db, firstDay, examAttempts.startedAt),
      posts: await countByDay(db, firstDay, posts.createdAt),
    },
    services: {
      guideClassifier:
        (await db.$count(guideIndexState, isNotNull(guideIndexState.classifier))) > 0,
      ...getCapabilities(context),
    },
  };
}
