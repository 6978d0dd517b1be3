import { createPageSchema, idParamsSchema, pageQuerySchema } from '@steadykin/domain';
import { newsItemSchema } from '@steadykin/domain/news';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { preparePageQuery } from '../../platform/database/page-query';
import { defineRoute, type Route } from '../../platform/http/route';
import { createPage, decodeCursor, instantCursorSchema, MAX_UUID } from '../../platform/pagination';
import { newsItemColumns } from './latest-news';
import { newsItems } from './tables';

export function createNewsRoutes({ db, getNow }: ServerContext): Route[] {
  const { id, publishedAt } = newsItems;
  const selectPage = preparePageQuery('list_news', () =>
    db
      .select(newsItemColumns)
      .from(newsItems)
      .where(
        sql`(${publishedAt}, ${id}) < (
        least(${sql.placeholder('beforeTime')}::timestamptz, ${sql.placeholder('now')}::timestamptz),
        ${sql.placeholder('beforeId')})`
      )
      .orderBy(desc(publishedAt), desc(id))
  );

  return [
    defineRoute({
      method: 'get',
      path: '/news',
      summary: 'List news, newest first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(newsItemSchema),
      async handle({ query: { cursor, limit } }) {
        const now = getNow().toISOString();
        const [beforeTime, beforeId] = decodeCursor(instantCursorSchema, cursor) ?? [now, MAX_UUID];
        const rows = await selectPage(limit, { now, beforeTime, beforeId });
        return createPage(rows, limit, row => [row.publishedAt, row.id]);
      },
    }),
    defineRoute({
      method: 'get',
      path: '/news/{id}',
      summary: 'Get a news item',
      access: 'member',
      params: idParamsSchema,
      response: newsItemSchema,
      async handle({ params }) {
        const [item] = await db
          .select(newsItemColumns)
          .from(newsItems)
          .where(and(eq(id, params.id), lte(publishedAt, getNow().toISOString())));
        if (!item) throw createNotFoundError('NewsItem', params.id);
        return item;
      },
    }),
  ];
}
