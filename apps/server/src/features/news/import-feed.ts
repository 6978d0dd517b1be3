import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { FeedError } from './feed-error';
import { containsKeyword } from './keywords';
import type { FeedEntry } from './parse-feed';
import { importedNewsEntries, newsFeeds, newsItems } from './tables';

const FETCH_INTERVAL_MS = 30 * 60 * 1000;
const NO_VALIDATORS = { etag: null, lastModified: null };
const TRACKING_PARAMETER = /^(utm_.*|wt_mc|fbclid|gclid)$/;

type NewsFeed = typeof newsFeeds.$inferSelect;

function hashValues(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url');
}

function hashFeedSettings({ url, keywords }: NewsFeed): string {
  return hashValues(url, keywords);
}

/** Equal for links to one article that differ only in scheme or tracking parameters. */
function hashArticleUrl(url: string): string {
  const { host, pathname, searchParams, hash } = new URL(url);
  const parameters = [...searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name));
  return hashValues(host, pathname.replace(/\/$/, ''), parameters, hash);
}

async function insertNewEntries(
  transaction: Database,
  feed: NewsFeed,
  entries: FeedEntry[],
  now: Date
): Promise<void> {
  const entriesByHash = new Map(entries.map(entry => [hashArticleUrl(entry.url), entry]));
  if (entriesByHash.size === 0) return;
  const claims = await transaction
    .insert(importedNewsEntries)
    .values(
      [...entriesByHash].map(([urlHash, { guid }]) => ({
        urlHash,
        guidHash: guid ? hashValues(feed.id, guid) : null,
      }))
    )
    .onConflictDoNothing()
    .returning({ urlHash: importedNewsEntries.urlHash });

  const rows = claims
    .flatMap(claim => entriesByHash.get(claim.urlHash) ?? [])
    .map(({ title, summary, url, publishedAt }) => ({
      title,
      summary,
      url,
      sourceName: feed.name,
      publishedAt: (publishedAt && publishedAt < now ? publishedAt : now).toISOString(),
    }));
  if (rows.length > 0) await transaction.insert(newsItems).values(rows);
}

function matchesKeywords({ title, summary }: FeedEntry, keywords: string[]): boolean {
  return keywords.length === 0 || containsKeyword(`${title} ${summary}`, keywords);
}

async function importFeedEntries(context: ServerContext, feed: NewsFeed): Promise<void> {
  const now = context.getNow();
  const settingsHash = hashFeedSettings(feed);
  const { etag, lastModified } = settingsHash === feed.settingsHash ? feed : NO_VALIDATORS;
  const attempt = { settingsHash, etag, lastModified, lastFetchedAt: now.toISOString() };
  const isThisFeed = eq(newsFeeds.id, feed.id);

  try {
    // Loaded on demand, so that a server with no feeds does not hold their libraries in memory.
    const [{ fetchFeed }, { parseFeedEntries }] = await Promise.all([
      import('./fetch-feed'),
      import('./parse-feed'),
    ]);
    const document = await fetchFeed(feed.url, attempt, context.services.feedFetchPolicy);
    const entries = document ? parseFeedEntries(document.text, feed.url) : [];
    const matchingEntries = entries.filter(entry => matchesKeywords(entry, feed.keywords));
    const validators = document && { etag: document.etag, lastModified: document.lastModified };
    await context.db.transaction(async transaction => {
      await transaction
        .update(newsFeeds)
        .set({ ...attempt, ...validators, lastErrorCode: null, lastError: null })
        .where(isThisFeed);
      await insertNewEntries(transaction, feed, matchingEntries, now);
    });
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    await context.db
      .update(newsFeeds)
      .set({ ...attempt, lastErrorCode: error.code, lastError: error.message })
      .where(isThisFeed);
  }
}

/** Fetches one feed now. A failure of the feed is stored in its row, not thrown. */
export async function importNewsFeed(context: ServerContext, feedId: string): Promise<void> {
  const [feed] = await context.db.select().from(newsFeeds).where(eq(newsFeeds.id, feedId));
  if (feed) await importFeedEntries(context, feed);
}

function isFeedDue(feed: NewsFeed, now: Date): boolean {
  if (!feed.lastFetchedAt || feed.settingsHash !== hashFeedSettings(feed)) return true;
  return now.getTime() - Date.parse(feed.lastFetchedAt) >= FETCH_INTERVAL_MS;
}

/** Fetches one feed at a time, so that slow feeds occupy one job worker and not all of them. */
export async function importDueNewsFeeds(context: ServerContext): Promise<void> {
  const feeds = await context.db.select().from(newsFeeds).where(eq(newsFeeds.isEnabled, true));
  for (const feed of feeds.filter(candidate => isFeedDue(candidate, context.getNow()))) {
    await importFeedEntries(context, feed).catch((error: unknown) =>
      context.logger.error({ error, feedId: feed.id }, 'feed import failed')
    );
  }
}
