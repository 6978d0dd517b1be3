import type { SafetyContact } from '@steadykin/domain/safety-sheet';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createOwnerColumn } from '../account/tables';
import { childProfiles } from '../child-profiles/tables';

export const safetySheets = pgTable(
  'safety_sheets',
  {
    id: uuid()
      .primaryKey()
      .references(() => childProfiles.id, { onDelete: 'cascade' }),
    userId: createOwnerColumn(),
    fullName: text().notNull().default(''),
    /** Stored in the row, so that deleting the child's profile deletes the photo too. */
    photoDataUri: text(),
    appearance: text().notNull().default(''),
    likelyLocations: text().notNull().default(''),
    medicalNeeds: text().notNull().default(''),
    contacts: jsonb().$type<SafetyContact[]>().notNull().default([]),
  },
  table => [index().on(table.userId)]
);
