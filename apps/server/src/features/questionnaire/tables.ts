import type { Band } from '@steadykin/domain/questionnaire';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const questionnaireResults = pgTable(
  'questionnaire_results',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    childAgeMonths: integer().notNull(),
    /** Parallel to `answers`, so that a result outlives a change to its age range's items. */
    itemIds: text().array().notNull(),
    answers: boolean().array().notNull(),
    score: integer().notNull(),
    band: text().$type<Band>().notNull(),
    hasSkillLoss: boolean().notNull(),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.userId, table.createdAt, table.id)]
);
