import { resolveLanguage } from '@steadykin/domain';
import type { Video } from '@steadykin/domain/videos';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { MediaStore } from '../../platform/media/store';
import { videoProgress, videos } from './tables';

export type VideoRow = Omit<Video, 'url' | 'posterUrl' | 'locked'> & {
  videoKey: string;
  posterKey: string | null;
};

/** Selects videos with one user's progress, and their titles in that user's language. */
export function selectVideoRows(
  db: Database,
  userId: string | Placeholder,
  language: string | Placeholder
) {
  const languageKey = typeof language === 'string' ? resolveLanguage(language) : language;
  // One JSON value a row, because Drizzle's mapping of thirteen columns dominates a page's cost.
  const row = sql<VideoRow>`json_build_object(
    'id', ${videos.id},
    'title', coalesce(${videos.title} ->> ${languageKey}, ${videos.title} ->> 'en'),
    'category', ${videos.category},
    'durationSec', ${videos.durationSec},
    'videoKey', ${videos.videoKey},
    'posterKey', ${videos.posterKey},
    'presenterName', ${videos.presenterName},
    'presenterCredentials', ${videos.presenterCredentials},
    'isModelWritten', ${videos.isModelWritten},
    'premium', ${videos.premium},
    'publishedAt', to_char(${videos.publishedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'positionSec', coalesce(${videoProgress.positionSec}, 0),
    'completed', coalesce(${videoProgress.completed}, false))`;
  return db
    .select({ row })
    .from(videos)
    .leftJoin(
      videoProgress,
      and(eq(videoProgress.videoId, videos.id), eq(videoProgress.userId, userId))
    );
}

export function toVideo(media: MediaStore, row: VideoRow, hasPremium: boolean): Video {
  const { videoKey, posterKey, ...fields } = row;
  const locked = row.premium && !hasPremium;
  return Object.assign(fields, {
    locked,
    url: locked ? undefined : media.createSignedUrl(videoKey),
    posterUrl: posterKey && media.createSignedUrl(posterKey),
  });
}
