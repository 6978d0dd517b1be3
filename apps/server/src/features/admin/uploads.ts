import type { RecordValues, Upload, UploadKind } from '@steadykin/domain/admin';
import { and, eq, lt, or } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { savePhoto } from '../../platform/media/photos';
import { products } from '../commerce/tables';
import { videos } from '../videos/tables';
import { staffUploads } from './tables';

const UPLOAD_RETENTION_MS = 24 * 60 * 60 * 1000;

interface MediaReference {
  field: string;
  mediaKey: string;
  kind: UploadKind;
}

export function listMediaReferences(values: RecordValues): MediaReference[] {
  return Object.entries(values).flatMap(([field, mediaKey]) =>
    field.endsWith('Key') && typeof mediaKey === 'string'
      ? [{ field, mediaKey, kind: field === 'videoKey' ? 'video' : 'image' } as const]
      : []
  );
}

async function registerUpload(
  { db, media, getNow }: ServerContext,
  mediaKey: string,
  kind: UploadKind
): Promise<Upload> {
  const createdAt = getNow().toISOString();
  await db
    .insert(staffUploads)
    .values({ mediaKey, kind, createdAt })
    .onConflictDoUpdate({ target: staffUploads.mediaKey, set: { createdAt } });
  return { key: mediaKey, url: media.createSignedUrl(mediaKey) };
}

/** Refuses a key that staff did not upload, since the media directory also holds members' private photos. */
export async function assertUploaded(
  db: Database,
  { field, mediaKey, kind }: MediaReference
): Promise<void> {
  if (
    await db.$count(
      staffUploads,
      and(eq(staffUploads.mediaKey, mediaKey), eq(staffUploads.kind, kind))
    )
  )
    return;
  const problem = `must be the key of a recent ${kind} upload`;
  throw new ApiError(400, 'upload_expired', `${field} ${problem}`, { [field]: problem });
}

export async function assertMediaUploaded(db: Database, values: RecordValues): Promise<void> {
  for (const reference of listMediaReferences(values)) await assertUploaded(db, reference);
}

/** Schedules the files in `values` for deletion. Until then, URLs that members hold stay valid. */
export async function releaseMedia(context: ServerContext, values: RecordValues): Promise<void> {
  for (const { mediaKey, kind } of listMediaReferences(values))
    await registerUpload(context, mediaKey, kind);
}

/** Accepts MP4 and QuickTime, which both phone platforms play. A video with no audio track has no `durationSec`. */
export async function saveVideo(
  context: ServerContext,
  content: AsyncIterable<Uint8Array>
): Promise<Upload> {
  const { media } = context;
  const { parseFile } = await import('music-metadata');
  const key = await media.saveFile(content, 'mp4');
  const metadata = await parseFile(media.getFilePath(key), {
    duration: true,
    skipCovers: true,
  }).catch(() => undefined);
  if (!metadata?.format.hasVideo) {
    await media.deleteFile(key);
    throw new ApiError(400, 'invalid_video', 'The request body must be an MP4 or QuickTime video');
  }
  const { duration } = metadata.format;
  const durationSec = duration ? Math.max(1, Math.round(duration)) : undefined;
  return { ...(await registerUpload(context, key, 'video')), durationSec };
}

export async function saveImage(context: ServerContext, dataUri: string): Promise<Upload> {
  return registerUpload(context, await savePhoto(context, dataUri), 'image');
}

export async function saveSheet(
  context: ServerContext,
  content: AsyncIterable<Uint8Array>
): Promise<Upload> {
  return registerUpload(context, await context.media.saveFile(content, 'sheet'), 'sheet');
}

export async function deleteUnusedUploads({ db, media, getNow }: ServerContext): Promise<void> {
  const isExpired = lt(
    staffUploads.createdAt,
    new Date(getNow().getTime() - UPLOAD_RETENTION_MS).toISOString()
  );
  for (const { mediaKey } of await db.delete(staffUploads).where(isExpired).returning()) {
    const referenceCount =
      (await db.$count(videos, or(eq(videos.videoKey, mediaKey), eq(videos.posterKey, mediaKey)))) +
      (await db.$count(products, eq(products.imageKey, mediaKey)));
    if (referenceCount === 0) await media.deleteFile(mediaKey);
  }
}
