import type { ProfessionalReview } from '@steadykin/domain';
import type { CrisisNumber } from '@steadykin/domain/crisis-support';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';

export const CRISIS_NUMBER_TITLE = sql<string>`country || ' · ' || number || coalesce(' · ' || name, '')`;

export const crisisNumbers = pgTable(
  'crisis_numbers',
  {
    id: createIdColumn(),
    country: text().notNull(),
    kind: text().$type<CrisisNumber['kind']>().notNull(),
    name: text(),
    number: text().notNull(),
    contactMethod: text().$type<CrisisNumber['contactMethod']>().notNull(),
    textKeyword: text(),
    hasLimitedHours: boolean().notNull(),
    review: jsonb().$type<ProfessionalReview>(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.country),
    index().on(table.createdAt, table.id),
    ...createTitleIndexes('crisis_numbers', CRISIS_NUMBER_TITLE),
  ]
);
