import type {
  ScheduleKind,
  SchedulePhotos,
  ScheduleStep,
} from '@steadykin/domain/visual-schedules';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const visualSchedules = pgTable(
  'visual_schedules',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    title: text().notNull(),
    kind: text().$type<ScheduleKind>().notNull(),
    steps: jsonb().$type<ScheduleStep[]>().notNull(),
    /** Stored in the row: the photos are small, have no URL, and are deleted with it. */
    photos: jsonb().$type<SchedulePhotos>().notNull().default({}),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.userId, table.createdAt)]
);
