import type { ContentStatus } from '@steadykin/domain/community';
import { and, eq, ne, sql } from 'drizzle-orm';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { enqueueJob } from '../../platform/jobs';
import { DELETE_PHOTO_JOB } from './post-photos';
import { comments, posts, translations } from './tables';

async function deleteTranslations(
  transaction: Database,
  sourceType: 'post' | 'comment',
  sourceId: string
): Promise<void> {
  await transaction
    .delete(translations)
    .where(and(eq(translations.sourceId, sourceId), eq(translations.sourceType, sourceType)));
}

/** Returns the new count. `commentCount` counts visible comments only. */
export async function addToCommentCount(
  transaction: Database,
  postId: string,
  difference: number
): Promise<number> {
  const rows = await transaction
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${difference}` })
    .where(eq(posts.id, postId))
    .returning({ commentCount: posts.commentCount });
  return getSingleRow(rows).commentCount;
}

/** Deletion is final, and erases the text, its translations and the photo. */
export async function setPostStatus(
  transaction: Database,
  id: string,
  status: ContentStatus
): Promise<void> {
  const [post] = await transaction
    .update(posts)
    .set({ status })
    .where(and(eq(posts.id, id), ne(posts.status, 'deleted')))
    .returning({ imageKey: posts.imageKey });
  if (!post || status !== 'deleted') return;

  await transaction
    .update(posts)
    .set({ body: '', searchVector: '', imageKey: null })
    .where(eq(posts.id, id));
  await deleteTranslations(transaction, 'post', id);
  if (post.imageKey) await enqueueJob(transaction, DELETE_PHOTO_JOB, post);
}

/** Deletion is final, and erases the text and its translations. */
export async function setCommentStatus(
  transaction: Database,
  id: string,
  status: ContentStatus
): Promise<void> {
  const [comment] = await transaction
    .select()
    .from(comments)
    .where(and(eq(comments.id, id), ne(comments.status, 'deleted')))
    .for('update');
  if (!comment) return;

  const isDeleted = status === 'deleted';
  await transaction
    .update(comments)
    .set({ status, body: isDeleted ? '' : comment.body })
    .where(eq(comments.id, id));
  if (isDeleted) await deleteTranslations(transaction, 'comment', id);
  const difference = Number(status === 'visible') - Number(comment.status === 'visible');
  if (difference !== 0) await addToCommentCount(transaction, comment.postId, difference);
}
