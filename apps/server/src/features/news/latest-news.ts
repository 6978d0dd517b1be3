import type { NewsItem } from '@steadykin/domain/news';
import { desc, lte } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { newsItems } from './tables';

export const newsItemColumns = {
  id: newsItems.id,
  title: newsItems.title,
  summary: newsItems.summary,
  sourceName: newsItems.sourceName,
  url: newsItems.url,
  publishedAt: newsItems.publishedAt,
};

export function listLatestNews({ db, getNow }: ServerContext, limit: number): Promise<NewsItem[]> {
  return db
    .select(newsItemColumns)
    .from(newsItems)
    .where(lte(newsItems.publishedAt, getNow().toISOString()))
    .orderBy(desc(newsItems.publishedAt), desc(newsItems.id))
    .limit(limit);
}
