import { and, eq, ne } from 'drizzle-orm';
import type { ReportTargetHandler } from '../moderation/targets';
import { setCommentStatus, setPostStatus } from './content-status';
import { comments, posts } from './tables';

export const postReportTarget: ReportTargetHandler = {
  async findTarget(db, id) {
    const [post] = await db
      .select()
      .from(posts)
      .where(and(eq(posts.id, id), ne(posts.status, 'deleted')));
    return (
      post && {
        text: post.body,
        authorId: post.authorId,
        imageKey: post.imageKey,
        isHidden: post.status === 'hidden',
        path: `posts/${id}`,
      }
    );
  },
  setStatus: setPostStatus,
};

export const commentReportTarget: ReportTargetHandler = {
  async findTarget(db, id) {
    const [comment] = await db
      .select()
      .from(comments)
      .where(and(eq(comments.id, id), ne(comments.status, 'deleted')));
    return (
      comment && {
        text: comment.body,
        authorId: comment.authorId,
        isHidden: comment.status === 'hidden',
        path: `posts/${comment.postId}`,
      }
    );
  },
  setStatus: setCommentStatus,
};
