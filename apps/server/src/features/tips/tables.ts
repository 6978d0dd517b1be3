import type { Localized } from '@steadykin/domain';
import type { TipAudience } from '@steadykin/domain/tips';
import { date, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';

export const tips = pgTable('tips', {
  id: createIdColumn(),
  text: jsonb().$type<Localized<string>>().notNull(),
  audience: text().$type<TipAudience>().notNull(),
  date: date(),
  /** The order of the rotation. */
  sequenceNumber: integer().generatedAlwaysAsIdentity(),
  createdAt: createTimestampColumn(),
});
