import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const callSessions = pgTable(
  'call_sessions',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    startedAt: createTimestampColumn(),
    endedAt: instant(),
    durationSec: integer().notNull().default(0),
    summary: text(),
  },
  table => [index().on(table.userId)]
);
