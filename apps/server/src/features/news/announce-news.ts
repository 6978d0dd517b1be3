import { findSupportedLanguage } from '@steadykin/domain';
import type { NewsItem } from '@steadykin/domain/news';
import { and, arrayOverlaps, lte, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { detectLanguage } from '../../platform/language-detection';
import { createMessageFormatter } from '../../platform/messages';
import { users } from '../account/tables';
import { raiseDailyNotification } from '../notifications/daily-notifications';
import { findInterests } from './keywords';
import { newsItemColumns } from './latest-news';
import messages from './messages.json';
import { newsItems } from './tables';

/** A new feed's back catalog raises no notifications. */
const MAX_ANNOUNCED_AGE_MS = 48 * 60 * 60 * 1000;

const formatMessage = createMessageFormatter(messages);

async function announceItem(context: ServerContext, db: Database, item: NewsItem): Promise<void> {
  const text = `${item.title} ${item.summary}`;
  const itemLanguage = findSupportedLanguage(detectLanguage(text, 'en'));
  const interests = itemLanguage ? findInterests(text, itemLanguage) : [];
  if (interests.length === 0) return;
  await raiseDailyNotification(context, db, 'news', () => ({
    where: and(
      arrayOverlaps(users.interests, interests),
      sql`lower(split_part(${users.language}, '-', 1)) = ${itemLanguage}`
    ),
    path: `news/${item.id}`,
    getText: language => ({ title: formatMessage('title', language), body: item.title }),
  }));
}

/** Notifies each user of the newest new item that is in their language and matches an interest. */
export async function announceNewsItems(context: ServerContext): Promise<void> {
  const now = context.getNow();
  await context.db.transaction(async transaction => {
    const claimedItems = await transaction
      .update(newsItems)
      .set({ isAnnounced: true })
      .where(and(not(newsItems.isAnnounced), lte(newsItems.publishedAt, now.toISOString())))
      .returning(newsItemColumns);
    const recentItems = claimedItems
      .filter(item => now.getTime() - Date.parse(item.publishedAt) <= MAX_ANNOUNCED_AGE_MS)
      .toSorted((left, right) => right.publishedAt.localeCompare(left.publishedAt));
    for (const item of recentItems) await announceItem(context, transaction, item);
  });
}
