import type { ReportState, ReportTargetType } from '@steadykin/domain/moderation';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createOwnerColumn, users } from '../account/tables';

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    // A report outlives its reporter, or a hidden post could leave the queue unreviewed.
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    isAutomatic: boolean().notNull().default(false),
    reason: text().notNull(),
    note: text(),
    state: text().$type<ReportState>().notNull().default('open'),
    createdAt: createTimestampColumn(),
  },
  table => [
    unique('reports_one_per_reporter').on(table.targetId, table.targetType, table.reporterId),
    index().on(table.reporterId),
    index('reports_open_index')
      .on(table.targetId, table.targetType, table.createdAt)
      .where(sql`state = 'open'`),
    index('reports_queue_index')
      .on(table.createdAt, table.targetId)
      .where(sql`state = 'open'`),
  ]
);

export const blocks = pgTable(
  'blocks',
  {
    userId: createOwnerColumn(),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ]
);

export const suspensions = pgTable('suspensions', {
  userId: createOwnerColumn().primaryKey(),
  createdAt: createTimestampColumn(),
});
