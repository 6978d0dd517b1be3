import type { Page, PageQuery } from '@steadykin/domain';
import type {
  Comment,
  CommentCount,
  CreateCommentRequest,
  CreatedComment,
} from '@steadykin/domain/community';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { detectLanguage } from '../../platform/language-detection';
import { createMessageFormatter } from '../../platform/messages';
import { orderByCreation, selectPage } from '../../platform/pagination';
import type { RateLimit } from '../../platform/rate-limits';
import { users } from '../account/tables';
import { closeReports, createAutomaticReport } from '../moderation/reports';
import { assertNotSuspended } from '../moderation/suspensions';
import { lockTarget } from '../moderation/targets';
import { raiseNotification } from '../notifications/raise-notification';
import { addToCommentCount, setCommentStatus } from './content-status';
import { mayPromoteDangerousTreatment } from './dangerous-treatments';
import messages from './messages.json';
import { getReadablePostRow } from './post-rows';
import { comments, posts } from './tables';
import { matchReadable } from './visibility';

const COMMENT_RATE_LIMIT: RateLimit = { name: 'comments', maxCount: 30, windowSec: 60 };

const formatMessage = createMessageFormatter(messages);

async function findOwnComment(
  db: Database,
  author: Caller,
  id: string
): Promise<CreatedComment | undefined> {
  const [row] = await db
    .select({ ...getTableColumns(comments), postCommentCount: posts.commentCount })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(and(eq(comments.id, id), eq(comments.authorId, author.id)));
  return row && { ...row, authorName: author.displayName };
}

/** Oldest first. */
export async function listComments(
  { db }: ServerContext,
  viewerId: string,
  postId: string,
  query: PageQuery
): Promise<Page<Comment>> {
  await getReadablePostRow(db, viewerId, postId);
  return selectPage(
    db
      .select({
        ...getTableColumns(comments),
        authorName: users.displayName,
        sortKey: comments.createdAt,
      })
      .from(comments)
      .leftJoin(users, eq(users.id, comments.authorId)),
    and(eq(comments.postId, postId), matchReadable(comments, viewerId)),
    orderByCreation(comments, 'oldest'),
    query
  );
}

async function publishComment(
  context: ServerContext,
  author: Caller,
  { id, postId, body }: Pick<Comment, 'id' | 'postId' | 'body'>
): Promise<void> {
  await assertNotSuspended(context.db, author.id);
  await context.consumeRateLimit(COMMENT_RATE_LIMIT, author.id);
  const language = detectLanguage(body, author.language);
  await context.db.transaction(async transaction => {
    const post = await getReadablePostRow(transaction, author.id, postId);
    const { rowCount } = await transaction
      .insert(comments)
      .values({ id, postId, body, language, authorId: author.id, authorRole: author.role })
      .onConflictDoNothing();
    if (!rowCount) return;

    await addToCommentCount(transaction, postId, 1);
    if (mayPromoteDangerousTreatment(body))
      await createAutomaticReport(
        transaction,
        { targetType: 'comment', targetId: id },
        'false_cure'
      );
    if (!post.authorId || post.authorId === author.id) return;
    // No name or text: the notification outlives a removed comment and a deleted account.
    await raiseNotification(context, transaction, {
      userId: post.authorId,
      kind: 'community',
      dedupeKey: `comment:${id}`,
      path: `posts/${postId}`,
      getText: recipientLanguage => ({
        title: formatMessage('commentTitle', recipientLanguage),
        body: formatMessage('commentBody', recipientLanguage),
      }),
    });
  });
}

/** A replay returns the stored comment in its current status, and is not rate limited. */
export async function createComment(
  context: ServerContext,
  author: Caller,
  postId: string,
  { id = crypto.randomUUID(), body }: CreateCommentRequest
): Promise<CreatedComment> {
  const replayedComment = await findOwnComment(context.db, author, id);
  if (replayedComment) return replayedComment;
  await publishComment(context, author, { id, postId, body });
  const comment = await findOwnComment(context.db, author, id);
  if (!comment) throw new ApiError(409, 'conflict', `id ${id} belongs to another user's comment`);
  return comment;
}

export function deleteComment(
  { db }: ServerContext,
  author: Caller,
  id: string
): Promise<CommentCount> {
  return db.transaction(async transaction => {
    await lockTarget(transaction, id);
    const comment = await findOwnComment(transaction, author, id);
    if (!comment) throw createNotFoundError('Comment', id);
    await setCommentStatus(transaction, id, 'deleted');
    await closeReports(transaction, { targetType: 'comment', targetId: id }, 'actioned');
    return { postCommentCount: comment.postCommentCount - Number(comment.status === 'visible') };
  });
}
