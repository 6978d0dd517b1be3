import type {
  JournalIntensity,
  JournalKind,
  JournalLocation,
  JournalSupport,
  JournalTrigger,
} from '@steadykin/domain/journal';
import { customType, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';
import { childProfiles } from '../child-profiles/tables';

/** A timestamp without a time zone, read and written as YYYY-MM-DDTHH:mm:ss. */
const wallClockTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(0)',
  fromDriver: value => value.replace(' ', 'T'),
});

export const journalEntries = pgTable(
  'journal_entries',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    childId: uuid()
      .notNull()
      .references(() => childProfiles.id, { onDelete: 'cascade' }),
    kind: text().$type<JournalKind>().notNull(),
    localDateTime: wallClockTime().notNull(),
    triggers: text().array().$type<JournalTrigger[]>().notNull().default([]),
    supports: text().array().$type<JournalSupport[]>().notNull().default([]),
    location: text().$type<JournalLocation>(),
    durationMin: integer(),
    intensity: text().$type<JournalIntensity>(),
    note: text().notNull().default(''),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.childId, table.localDateTime, table.id), index().on(table.userId)]
);
