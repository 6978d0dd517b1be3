import { resolveLanguage, type Page } from '@steadykin/domain';
import type { Video, VideoListQuery } from '@steadykin/domain/videos';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { preparePageQuery } from '../../platform/database/page-query';
import { createPage, decodeCursor, instantCursorSchema, MAX_UUID } from '../../platform/pagination';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import { videos } from './tables';
import { selectVideoRows, toVideo } from './video-records';

export type VideoLister = (user: Caller, query: VideoListQuery) => Promise<Page<Video>>;

export function createVideoLister(context: ServerContext): VideoLister {
  const { id, publishedAt } = videos;
  const isPublishedBeforeCursor = sql`(${publishedAt}, ${id}) < (
    least(${sql.placeholder('beforeTime')}::timestamptz, ${sql.placeholder('now')}::timestamptz),
    ${sql.placeholder('beforeId')})`;
  const buildQuery = (filter?: SQL) =>
    selectVideoRows(context.db, sql.placeholder('userId'), sql.placeholder('language'))
      .where(and(filter, isPublishedBeforeCursor))
      .orderBy(desc(publishedAt), desc(id));
  const selectPage = preparePageQuery('list_videos', buildQuery);
  const selectCategoryPage = preparePageQuery('list_category_videos', () =>
    buildQuery(eq(videos.category, sql.placeholder('category')))
  );

  return async (user, { category, cursor, limit }) => {
    const now = context.getNow().toISOString();
    const [beforeTime, beforeId] = decodeCursor(instantCursorSchema, cursor) ?? [now, MAX_UUID];
    const matches = await (category ? selectCategoryPage : selectPage)(limit, {
      userId: user.id,
      language: resolveLanguage(user.language),
      category,
      now,
      beforeTime,
      beforeId,
    });
    const rows = matches.map(match => match.row);
    const hasPremium = rows.some(row => row.premium) && (await hasPremiumAccess(context, user.id));
    const { items, nextCursor } = createPage(rows, limit, row => [row.publishedAt, row.id]);
    return { items: items.map(row => toVideo(context.media, row, hasPremium)), nextCursor };
  };
}
