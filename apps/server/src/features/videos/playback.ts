import { resolveLanguage, selectLocalized } from '@steadykin/domain';
import {
  getPlaybackProgress,
  parseCaptions,
  type VideoDetail,
  type VideoProgress,
  type VideoProgressRequest,
} from '@steadykin/domain/videos';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { getSingleRow } from '../../platform/database/connection';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import { videoProgress, videos } from './tables';
import { selectVideoRows, toVideo, type VideoRow } from './video-records';

/** Transit time makes the order of two saves uncertain within this interval. */
const ORDERING_TOLERANCE_SEC = 60;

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

/** The most recently watched position wins, whenever it arrives. Completion is permanent. */
export async function saveVideoProgress(
  context: ServerContext,
  user: Caller,
  videoId: string,
  { positionSec, ageSec }: VideoProgressRequest
): Promise<VideoProgress> {
  const { durationSec } = await getWatchableRow(context, user, videoId);
  const progress = getPlaybackProgress(positionSec, durationSec);
  const watchedAtMs = context.getNow().getTime() - ageSec * 1000;
  const updatedAt = new Date(watchedAtMs).toISOString();
  const isSuperseded = gt(
    videoProgress.updatedAt,
    new Date(watchedAtMs + ORDERING_TOLERANCE_SEC * 1000).toISOString()
  );
  const rows = await context.db
    .insert(videoProgress)
    .values({ ...progress, updatedAt, userId: user.id, videoId })
    .onConflictDoUpdate({
      target: [videoProgress.userId, videoProgress.videoId],
      set: {
        positionSec: sql`case when ${isSuperseded} then ${videoProgress.positionSec} else ${progress.positionSec} end`,
        completed: sql`${videoProgress.completed} or ${progress.completed}`,
        updatedAt: sql`greatest(${videoProgress.updatedAt}, ${updatedAt})`,
      },
    })
    .returning();
  return getSingleRow(rows);
}
