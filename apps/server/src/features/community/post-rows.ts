import type { Post } from '@steadykin/domain/community';
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { users } from '../account/tables';
import { createPhotoUrl } from './post-photos';
import { postLikes, posts } from './tables';
import { matchReadable } from './visibility';

export type PostRow = Omit<Post, 'imageUrl'> & { imageKey: string | null };

/** Starts a query for posts as `viewerId` sees them. Of the author's profile it reads only the name. */
export function selectPostRows(db: Database, viewerId: string | SQLWrapper) {
  return db
    .select({
      id: posts.id,
      authorId: posts.authorId,
      authorName: users.displayName,
      authorRole: posts.authorRole,
      topic: posts.topic,
      body: posts.body,
      language: posts.language,
      imageKey: posts.imageKey,
      likeCount: posts.likeCount,
      commentCount: posts.commentCount,
      status: posts.status,
      createdAt: posts.createdAt,
      isLiked: sql<boolean>`exists(select from ${postLikes}
        where ${postLikes.userId} = ${viewerId} and ${postLikes.postId} = ${posts.id})`,
    })
    .from(posts)
    .leftJoin(users, eq(users.id, posts.authorId));
}

export function toPost({ config }: ServerContext, row: PostRow): Post {
  const imageKey = row.status === 'visible' ? row.imageKey : null;
  return { ...row, imageUrl: imageKey && createPhotoUrl(config, imageKey) };
}

export async function getReadablePostRow(
  db: Database,
  viewerId: string,
  id: string
): Promise<PostRow> {
  const [row] = await selectPostRows(db, viewerId).where(
    and(eq(posts.id, id), matchReadable(posts, viewerId))
  );
  if (!row) throw createNotFoundError('Post', id);
  return row;
}
