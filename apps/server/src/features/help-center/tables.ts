import type { FeedbackKind } from '@steadykin/domain/help-center';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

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
  table => [index().on(table.userId), index().on(table.createdAt, table.id)]
);
