import type { NewsItem } from '@steadykin/domain/news';
import { desc, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { cacheStatement } from '../../platform/database/statements';
import { newsItems } from './tables';

export const newsItemColumns = {
  id: newsItems.id,
  title: newsItems.title,
  summary: newsItems.summary,
  sourceName: newsItems.sourceName,
  url: newsItems.url,
  publishedAt: newsItems.publishedAt,
};

const getLatestNewsStatement = cacheStatement(db =>
  db
    .select(newsItemColumns)
    .from(newsItems)
    .where(lte(newsItems.publishedAt, sql.placeholder('now')))
    .orderBy(desc(newsItems.publishedAt), desc(newsItems.id))
    .limit(sql.placeholder('limit'))
    .prepare('select_latest_news')
);

export function listLatestNews({ db, getNow }: ServerContext, limit: number): Promise<NewsItem[]> {
  return getLatestNewsStatement(db).execute({ now: getNow().toISOString(), limit });
}
