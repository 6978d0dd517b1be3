import type { FeedErrorCode } from '@steadykin/domain/news';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';

export const newsFeeds = pgTable('news_feeds', {
  id: createIdColumn(),
  name: text().notNull(),
  url: text().notNull().unique(),
  keywords: text().array().notNull().default([]),
  isEnabled: boolean().notNull().default(true),
  etag: text(),
  lastModified: text(),
  /** The hash of the `url` and `keywords` for which `etag` and `lastModified` hold. */
  settingsHash: text(),
  lastFetchedAt: instant(),
  /** Null after a successful fetch. */
  lastErrorCode: text().$type<FeedErrorCode>(),
  lastError: text(),
  createdAt: createTimestampColumn(),
});

export const newsItems = pgTable(
  'news_items',
  {
    id: createIdColumn(),
    title: text().notNull(),
    summary: text().notNull(),
    sourceName: text().notNull(),
    url: text().notNull(),
    publishedAt: createTimestampColumn(),
    /** Whether the item has been matched against users' interests. */
    isAnnounced: boolean().notNull().default(false),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.publishedAt, table.id),
    index('news_items_unannounced_index')
      .on(table.publishedAt)
      .where(sql`not ${table.isAnnounced}`),
  ]
);

/** Outlives the items, so that an item that staff deleted is not imported again. */
export const importedNewsEntries = pgTable('imported_news_entries', {
  urlHash: text().primaryKey(),
  guidHash: text().unique(),
});
