import type { Localized } from '@steadykin/domain';
import type { VideoCategory } from '@steadykin/domain/videos';
import { sql } from 'drizzle-orm';
import {
  boolean,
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

export const VIDEO_TITLE = sql<string>`title ->> 'en'`;

export const videos = pgTable(
  'videos',
  {
    id: createIdColumn(),
    title: jsonb().$type<Localized<string>>().notNull(),
    summary: jsonb().$type<Localized<string>>(),
    category: text().$type<VideoCategory>().notNull(),
    durationSec: integer().notNull(),
    videoKey: text().notNull(),
    posterKey: text(),
    captions: jsonb().$type<Localized<string>>(),
    presenterName: text(),
    presenterCredentials: text(),
    isModelWritten: boolean().notNull().default(false),
    premium: boolean().notNull().default(false),
    publishedAt: createTimestampColumn(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.publishedAt, table.id),
    index().on(table.category, table.publishedAt, table.id),
    index().on(table.createdAt, table.id),
    ...createTitleIndexes('videos', VIDEO_TITLE),
  ]
);

export const videoProgress = pgTable(
  'video_progress',
  {
    userId: createOwnerColumn(),
    videoId: uuid()
      .notNull()
      .references(() => videos.id, { onDelete: 'cascade' }),
    positionSec: integer().notNull(),
    completed: boolean().notNull(),
    updatedAt: createTimestampColumn(),
  },
  table => [primaryKey({ columns: [table.userId, table.videoId] }), index().on(table.videoId)]
);
