import { resolveLanguage } from '@steadykin/domain';
import type { Video } from '@steadykin/domain/videos';
import { and, desc, gt, lte, sql } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { cacheStatement } from '../../platform/database/statements';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import { videoProgress, videos } from './tables';
import { selectVideoRows, toVideo } from './video-records';

const MAX_STARTED_VIDEO_COUNT = 20;

const getStartedVideoStatement = cacheStatement(db =>
  selectVideoRows(db, sql.placeholder('userId'), sql.placeholder('language'))
    .where(and(gt(videoProgress.positionSec, 0), lte(videos.publishedAt, sql.placeholder('now'))))
    .orderBy(desc(videoProgress.updatedAt))
    .limit(MAX_STARTED_VIDEO_COUNT)
    .prepare('select_started_videos')
);

/** Returns the video that the user most recently left unfinished and can still watch. */
export async function findContinueVideo(
  context: ServerContext,
  user: Pick<Caller, 'id' | 'language'>
): Promise<Video | undefined> {
  const matches = await getStartedVideoStatement(context.db).execute({
    userId: user.id,
    language: resolveLanguage(user.language),
    now: context.getNow().toISOString(),
  });
  const hasPremium =
    matches.some(({ row }) => row.premium) && (await hasPremiumAccess(context, user.id));
  const match = matches.find(({ row }) => hasPremium || !row.premium);
  return match && toVideo(context.media, match.row, hasPremium);
}
