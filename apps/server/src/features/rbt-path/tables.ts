import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';
import { createOwnerColumn } from '../account/tables';

export const PATH_STEP_TITLE = sql<string>`title`;

export const pathSteps = pgTable(
  'path_steps',
  {
    id: createIdColumn(),
    order: integer().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    url: text(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.createdAt, table.id),
    index().on(table.order, table.id),
    ...createTitleIndexes('path_steps', PATH_STEP_TITLE),
  ]
);

export const pathProgress = pgTable(
  'path_progress',
  {
    userId: createOwnerColumn(),
    stepId: uuid()
      .notNull()
      .references(() => pathSteps.id, { onDelete: 'cascade' }),
    doneAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.stepId] })]
);
