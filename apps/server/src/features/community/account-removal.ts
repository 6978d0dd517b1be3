import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { closeReports } from '../moderation/reports';
import { lockTarget } from '../moderation/targets';
import { commentReportTarget, postReportTarget } from './report-targets';
import { comments, postLikes, posts } from './tables';

const CONTRIBUTION_TYPES = [
  { targetType: 'comment', table: comments, handler: commentReportTarget },
  { targetType: 'post', table: posts, handler: postReportTarget },
] as const;

async function removeLikes(transaction: Database, userId: string): Promise<void> {
  const isOwnLike = eq(postLikes.userId, userId);
  const likedPostIds = transaction
    .select({ id: postLikes.postId })
    .from(postLikes)
    .where(isOwnLike);
  await transaction
    .update(posts)
    .set({ likeCount: sql`${posts.likeCount} - 1` })
    .where(inArray(posts.id, likedPostIds));
  await transaction.delete(postLikes).where(isOwnLike);
}

async function detachPhotos(transaction: Database, userId: string): Promise<string[]> {
  const hasOwnPhoto = and(eq(posts.authorId, userId), isNotNull(posts.imageKey));
  const rows = await transaction
    .select({ imageKey: posts.imageKey })
    .from(posts)
    .where(hasOwnPhoto);
  await transaction.update(posts).set({ imageKey: null }).where(hasOwnPhoto);
  return rows.flatMap(row => row.imageKey ?? []);
}

async function deleteContributions(transaction: Database, userId: string): Promise<void> {
  for (const { targetType, table, handler } of CONTRIBUTION_TYPES) {
    const rows = await transaction
      .select({ id: table.id })
      .from(table)
      .where(eq(table.authorId, userId));
    for (const { id } of rows) {
      await lockTarget(transaction, id);
      await handler.setStatus?.(transaction, id, 'deleted');
      await closeReports(transaction, { targetType, targetId: id }, 'actioned');
    }
  }
}

/**
 * Call it in the transaction that deletes the account, before the user row. Likes and photos go in
 * both modes, as a photo can identify a family. Returns the media keys to delete after the commit.
 */
export async function removeUserContent(
  transaction: Database,
  userId: string,
  mode: 'anonymize' | 'delete'
): Promise<string[]> {
  const imageKeys = await detachPhotos(transaction, userId);
  if (mode === 'delete') await deleteContributions(transaction, userId);
  await removeLikes(transaction, userId);
  for (const { table } of CONTRIBUTION_TYPES) {
    await transaction
      .update(table)
      .set({ authorId: null, authorRole: null })
      .where(eq(table.authorId, userId));
  }
  return imageKeys;
}
