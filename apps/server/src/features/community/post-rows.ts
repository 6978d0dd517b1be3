import type { Post } from '@steadykin/domain/community';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { users } from '../account/tables';
import { createPhotoUrl } from './post-photos';
import { postLikes, posts } from './tables';
import { matchReadable } from './visibility';

export type PostRow = Omit<Post, 'imageUrl'> & { imageKey: string | null };

/** Aliased to its key, a column needs no mapping, so the feed can use the driver's rows as they are. */
function createAliasedField<Key extends keyof PostRow>(
  key: Key,
  value: SQLWrapper
): SQL.Aliased<PostRow[Key]> {
  return sql<PostRow[Key]>`${value}`.as(key);
}

/** Starts a query for posts as `viewerId` sees them. Of the author's profile it reads only the name. */
export function selectPostRows(db: Database, viewerId: string | SQLWrapper) {
  const createdAt = sql`to_char(${posts.createdAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  const isLiked = sql`exists(select from ${postLikes}
    where ${postLikes.userId} = ${viewerId} and ${postLikes.postId} = ${posts.id})`;
  return db
    .select({
      id: createAliasedField('id', posts.id),
      authorId: createAliasedField('authorId', posts.authorId),
      authorName: createAliasedField('authorName', users.displayName),
      authorRole: createAliasedField('authorRole', posts.authorRole),
      topic: createAliasedField('topic', posts.topic),
      body: createAliasedField('body', posts.body),
      language: createAliasedField('language', posts.language),
      imageKey: createAliasedField('imageKey', posts.imageKey),
      likeCount: createAliasedField('likeCount', posts.likeCount),
      commentCount: createAliasedField('commentCount', posts.commentCount),
      status: createAliasedField('status', posts.status),
      createdAt: createAliasedField('createdAt', createdAt),
      isLiked: createAliasedField('isLiked', isLiked),
    })
    .from(posts)
    .leftJoin(users, eq(users.id, posts.authorId));
}

export function toPost({ config }: ServerContext, row: PostRow): Post {
  const imageKey = row.status === 'visible' ? row.imageKey : null;
  return Object.assign(row, { imageUrl: imageKey && createPhotoUrl(config, imageKey) });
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
