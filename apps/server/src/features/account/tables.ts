import type { AuthProvider, Role } from '@steadykin/domain/account';
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    /** The normalized e-mail address or phone number. */
    authId: text().notNull().unique(),
    role: text().$type<Role>().notNull().default('other'),
    displayName: text().notNull().default('Member'),
    language: text().notNull().default('en'),
    timeZone: text().notNull().default('UTC'),
    country: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    areaName: text(),
    interests: text().array().notNull().default([]),
    termsAcceptedAt: instant(),
    isStaff: boolean().notNull().default(false),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.createdAt, table.id)]
);

/** The owner of a private row. Deleting the account deletes the row. */
export function createOwnerColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    tokenHash: text().notNull().unique(),
    deviceName: text(),
    lastUsedAt: createTimestampColumn(),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.userId)]
);

export const signInChallenges = pgTable('sign_in_challenges', {
  id: createIdColumn(),
  provider: text().$type<AuthProvider>().notNull(),
  address: text().notNull(),
  language: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});
