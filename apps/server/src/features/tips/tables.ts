import type { Localized } from '@steadykin/domain';
import type { TipAudience } from '@steadykin/domain/tips';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';

export const TIP_TITLE = sql<string>`text ->> 'en'`;

export const tips = pgTable(
  'tips',
  {
    id: createIdColumn(),
    text: jsonb().$type<Localized<string>>().notNull(),
    audience: text().$type<TipAudience>().notNull(),
    date: date(),
    /** The order of the rotation. */
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.createdAt, table.id), ...createTitleIndexes('tips', TIP_TITLE)]
);
