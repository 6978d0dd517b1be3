import type { FeedbackKind } from '@steadykin/domain/help-center';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createSearchIndex } from '../../platform/database/title-indexes';
import { createOwnerColumn } from '../account/tables';

export const FEEDBACK_SEARCH_TEXT = sql<string>`coalesce(subject, '') || ' ' || text`;

export const feedback = pgTable(
  'feedback',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    kind: text().$type<FeedbackKind>().notNull(),
    rating: integer(),
    subject: text(),
    replyAddress: text(),
    text: text().notNull(),
    /** Set by staff. */
    handledAt: instant(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.userId),
    index().on(table.createdAt, table.id),
    index('feedback_unhandled_index')
      .on(table.createdAt, table.id)
      .where(sql`handled_at is null`),
    index('feedback_handled_index')
      .on(table.createdAt, table.id)
      .where(sql`handled_at is not null`),
    createSearchIndex('feedback', FEEDBACK_SEARCH_TEXT),
  ]
);
