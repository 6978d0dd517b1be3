import { resolveLanguage, selectLocalized } from '@steadykin/domain';
import {
  getPlaybackProgress,
  parseCaptions,
  type VideoDetail,
  type VideoProgress,
} from '@steadykin/domain/videos';
import { and, eq, lte, sql } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { getSingleRow } from '../../platform/database/connection';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import { videoProgress, videos } from './tables';
import { selectVideoRows, toVideo, type VideoRow } from './video-records';

async function getWatchableRow(
  context: ServerContext,
  user: Caller,
  videoId: string
): Promise<VideoRow> {
  const [match] = await selectVideoRows(context.db, user.id, user.language).where(
    and(eq(videos.id, videoId), lte(videos.publishedAt, context.getNow().toISOString()))
  );
  if (!match) throw createNotFoundError('Video', videoId);
  const { row } = match;
  if (row.premium && !(await hasPremiumAccess(context, user.id)))
    throw new ApiError(402, 'premium_required', `Video ${videoId} requires a subscription`);
  return row;
}

export async function getVideoDetail(
  context: ServerContext,
  user: Caller,
  videoId: string
): Promise<VideoDetail> {
  const row = await getWatchableRow(context, user, videoId);
  const [texts] = await context.db
    .select({ summary: videos.summary, captions: videos.captions })
    .from(videos)
    .where(eq(videos.id, videoId));
  const { summary, captions } = texts ?? {};
  const language = resolveLanguage(user.language);
  return {
    ...toVideo(context.media, row, true),
    url: context.media.createSignedUrl(row.videoKey),
    summary: summary ? selectLocalized(summary, language) : null,
    cues: captions ? parseCaptions(selectLocalized(captions, language)) : [],
    captionLanguage: captions?.[language] ? language : 'en',
  };
}

/** The latest position wins. A video stays completed while it is watched again. */
export async function saveVideoProgress(
  context: ServerContext,
  user: Caller,
  videoId: string,
  positionSec: number
): Promise<VideoProgress> {
  const { durationSec } = await getWatchableRow(context, user, videoId);
  const progress = {
    ...getPlaybackProgress(positionSec, durationSec),
    updatedAt: context.getNow().toISOString(),
  };
  const rows = await context.db
    .insert(videoProgress)
    .values({ ...progress, userId: user.id, videoId })
    .onConflictDoUpdate({
      target: [videoProgress.userId, videoProgress.videoId],
      set: { ...progress, completed: sql`${videoProgress.completed} or ${progress.completed}` },
    })
    .returning();
  return getSingleRow(rows);
}
