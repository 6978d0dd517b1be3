import type { FeedErrorCode } from '@steadykin/domain/news';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';

export const NEWS_FEED_TITLE = sql<string>`name`;

export const NEWS_ITEM_TITLE = sql<string>`title`;

export const newsFeeds = pgTable(
  'news_feeds',
  {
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
  },
  table => [
    index().on(table.createdAt, table.id),
    ...createTitleIndexes('news_feeds', NEWS_FEED_TITLE),
  ]
);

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
    index().on(table.createdAt, table.id),
    ...createTitleIndexes('news_items', NEWS_ITEM_TITLE),
  ]
);

/** Outlives the items, so that an item that staff deleted is not imported again. */
export const importedNewsEntries = pgTable('imported_news_entries', {
  urlHash: text().primaryKey(),
  guidHash: text().unique(),
});
