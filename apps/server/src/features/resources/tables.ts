import type { Localized } from '@steadykin/domain';
import type { ProgrammeType, ResourceType } from '@steadykin/domain/resources';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';
import { createOwnerColumn } from '../account/tables';

export const PROGRAMME_TITLE = sql<string>`name ->> 'en'`;

export const RESOURCE_TITLE = sql<string>`name`;

export const resources = pgTable(
  'resources',
  {
    id: createIdColumn(),
    name: text().notNull(),
    type: text().$type<ResourceType>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    isApproximate: boolean().notNull().default(false),
    addressText: text().notNull().default(''),
    phone: text(),
    website: text(),
    description: text().notNull().default(''),
    createdAt: createTimestampColumn(),
  },
  table => [
    index('resources_location_index').using('gist', sql`point(${table.lng}, ${table.lat})`),
    index().on(table.createdAt, table.id),
    ...createTitleIndexes('resources', RESOURCE_TITLE),
  ]
);

export const savedResources = pgTable(
  'saved_resources',
  {
    userId: createOwnerColumn(),
    resourceId: uuid()
      .notNull()
      .references(() => resources.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn(),
  },
  table => [primaryKey({ columns: [table.userId, table.resourceId] }), index().on(table.resourceId)]
);

export const programmes = pgTable(
  'programmes',
  {
    id: createIdColumn(),
    type: text().$type<ProgrammeType>().notNull(),
    /** Null shows the record in every country. */
    country: text(),
    sortOrder: integer().notNull().default(0),
    name: jsonb().$type<Localized<string>>().notNull(),
    summary: jsonb().$type<Localized<string>>().notNull(),
    eligibility: jsonb().$type<Localized<string>>().notNull(),
    howToApply: jsonb().$type<Localized<string>>().notNull(),
    website: text().notNull(),
    phone: text(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.createdAt, table.id),
    ...createTitleIndexes('programmes', PROGRAMME_TITLE),
  ]
);
