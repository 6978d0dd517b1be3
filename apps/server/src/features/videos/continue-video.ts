import type { Video } from '@steadykin/domain/videos';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import { videoProgress, videos } from './tables';
import { selectVideoRows, toVideo } from './video-records';

/** Returns the video that the user most recently left unfinished and can still watch. */
export async function findContinueVideo(
  context: ServerContext,
  user: Pick<Caller, 'id' | 'language'>
): Promise<Video | undefined> {
  const hasPremium = await hasPremiumAccess(context, user.id);
  const [match] = await selectVideoRows(context.db, user.id, user.language)
    .where(
      and(
        gt(videoProgress.positionSec, 0),
        lte(videos.publishedAt, context.getNow().toISOString()),
        hasPremium ? undefined : eq(videos.premium, false)
      )
    )
    .orderBy(desc(videoProgress.updatedAt))
    .limit(1);
  return match && toVideo(context.media, match.row, hasPremium);
}
