import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const pathSteps = pgTable('path_steps', {
  id: createIdColumn(),
  order: integer().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  url: text(),
  createdAt: createTimestampColumn(),
});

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
