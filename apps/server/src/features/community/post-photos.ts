import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';
import type { Config } from '../../platform/config';
import type { ServerContext } from '../../platform/context';
import { defineJob, type Job } from '../../platform/jobs';
import { posts } from './tables';

export const DELETE_PHOTO_JOB = 'delete_post_photo';

/** The key is random, and unlike a signed media URL this one stops working when the post is hidden. */
export function createPhotoUrl(config: Config, imageKey: string): string {
  return `${config.STEADYKIN_PUBLIC_URL.replace(/\/$/, '')}/post-photos/${imageKey}`;
}

export function createPhotoPages({ db, media }: ServerContext): Hono {
  return new Hono().get('/post-photos/:key{[0-9a-f-]{36}\\.jpg}', async http => {
    const key = http.req.param('key');
    const postCount = await db.$count(
      posts,
      and(eq(posts.imageKey, key), eq(posts.status, 'visible'))
    );
    if (postCount === 0) return http.notFound();
    return http.body(await readFile(media.getFilePath(key)), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'private, no-cache',
    });
  });
}

export function createDeletePhotoJob({ media }: ServerContext): Job {
  return defineJob({
    name: DELETE_PHOTO_JOB,
    payload: z.object({ imageKey: z.string() }),
    run: ({ imageKey }) => media.deleteFile(imageKey),
  });
}
