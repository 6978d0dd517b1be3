import type { CreatePostRequest, LikeState, Post } from '@steadykin/domain/community';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { detectLanguage } from '../../platform/language-detection';
import { savePhoto } from '../../platform/media/photos';
import type { RateLimit } from '../../platform/rate-limits';
import { closeReports, createAutomaticReport } from '../moderation/reports';
import { assertNotSuspended } from '../moderation/suspensions';
import { lockTarget } from '../moderation/targets';
import { setPostStatus } from './content-status';
import { mayPromoteDangerousTreatment } from './dangerous-treatments';
import { getReadablePostRow, selectPostRows, toPost } from './post-rows';
import { createSearchVector } from './search';
import { postLikes, posts } from './tables';

const POST_RATE_LIMIT: RateLimit = { name: 'posts', maxCount: 10, windowSec: 60 };

type NewPost = Omit<typeof posts.$inferInsert, 'searchVector'>;

/** Indexes, screens and stores a post. Resolves to false when its id already exists. */
export async function insertPost(transaction: Database, post: NewPost): Promise<boolean> {
  const searchVector = await createSearchVector(transaction, post.body, post.language);
  const [row] = await transaction
    .insert(posts)
    .values({ ...post, searchVector })
    .onConflictDoNothing()
    .returning({ id: posts.id });
  if (row && mayPromoteDangerousTreatment(post.body))
    await createAutomaticReport(
      transaction,
      { targetType: 'post', targetId: row.id },
      'false_cure'
    );
  return row !== undefined;
}

async function publishPost(
  context: ServerContext,
  author: Caller,
  { id, topic, body, photo }: CreatePostRequest
): Promise<void> {
  await assertNotSuspended(context.db, author.id);
  await context.consumeRateLimit(POST_RATE_LIMIT, author.id);
  const language = detectLanguage(body, author.language);
  const imageKey = photo ? await savePhoto(context, photo) : null;
  const post = {
    id,
    topic,
    body,
    language,
    imageKey,
    authorId: author.id,
    authorRole: author.role,
  };
  let isInserted = false;
  try {
    isInserted = await context.db.transaction(transaction => insertPost(transaction, post));
  } finally {
    if (imageKey && !isInserted) await context.media.deleteFile(imageKey);
  }
}

/** A replay returns the stored post in its current status, and is not rate limited. */
export async function createPost(
  context: ServerContext,
  author: Caller,
  request: CreatePostRequest
): Promise<Post> {
  const { db } = context;
  const id = request.id ?? crypto.randomUUID();
  const isReplay = (await db.$count(posts, eq(posts.id, id))) > 0;
  if (!isReplay) await publishPost(context, author, { ...request, id });

  const row = getSingleRow(await selectPostRows(db, author.id).where(eq(posts.id, id)));
  if (row.authorId !== author.id)
    throw new ApiError(409, 'conflict', `id ${id} belongs to another user's post`);
  return toPost(context, row);
}

export function deletePost({ db }: ServerContext, authorId: string, id: string): Promise<void> {
  return db.transaction(async transaction => {
    await lockTarget(transaction, id);
    const postCount = await transaction.$count(
      posts,
      and(eq(posts.id, id), eq(posts.authorId, authorId))
    );
    if (postCount === 0) throw createNotFoundError('Post', id);
    await setPostStatus(transaction, id, 'deleted');
    await closeReports(transaction, { targetType: 'post', targetId: id }, 'actioned');
  });
}

export function setPostLiked(
  { db }: ServerContext,
  userId: string,
  postId: string,
  isLiked: boolean
): Promise<LikeState> {
  return db.transaction(async transaction => {
    if (isLiked) await assertNotSuspended(transaction, userId);
    const { likeCount } = await getReadablePostRow(transaction, userId, postId);
    const { rowCount } = isLiked
      ? await transaction.insert(postLikes).values({ userId, postId }).onConflictDoNothing()
      : await transaction
          .delete(postLikes)
          .where(and(eq(postLikes.userId, userId), eq(postLikes.postId, postId)));
    if (!rowCount) return { likeCount, isLiked };

    const rows = await transaction
      .update(posts)
      .set({ likeCount: sql`${posts.likeCount} + ${isLiked ? 1 : -1}` })
      .where(eq(posts.id, postId))
      .returning({ likeCount: posts.likeCount });
    return { ...getSingleRow(rows), isLiked };
  });
}
