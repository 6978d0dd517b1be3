import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const childProfiles = pgTable(
  'child_profiles',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    nickname: text().notNull(),
    /** YYYY-MM. The day of birth is not collected. */
    birthMonth: text(),
    communication: text().notNull().default(''),
    sensitivities: text().notNull().default(''),
    interests: text().notNull().default(''),
    calmingStrategies: text().notNull().default(''),
    isSharedWithAssistant: boolean().notNull().default(true),
    sharesPatternsWithAssistant: boolean().notNull().default(false),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.userId, table.createdAt)]
);
