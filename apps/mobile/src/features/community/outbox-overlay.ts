import { createSelector } from '@reduxjs/toolkit';
import type { Comment, Post } from '@steadykin/domain/community';
import type { OutboxEntry } from '../../sync/outbox';
import { reportWrite } from '../moderation/report-write';
import {
  createCommentWrite,
  createPostWrite,
  deleteCommentWrite,
  deletePostWrite,
  likeWrite,
} from './writes';

/** The marks that the outbox adds to a post or comment. */
export interface PendingState {
  /** The entry that creates the record, until the server has it. */
  createEntry?: OutboxEntry;
  pendingWrite?: 'like' | 'report';
}

export type DisplayedPost = Post & PendingState;
export type DisplayedComment = Comment & PendingState;

function getWaitingPayloads<Payload>(entries: OutboxEntry<Payload>[]): Payload[] {
  return entries.filter(entry => !entry.rejection).map(entry => entry.payload);
}

export const selectUnsentWrites = createSelector(
  createPostWrite.selectEntries,
  createCommentWrite.selectEntries,
  deletePostWrite.selectEntries,
  deleteCommentWrite.selectEntries,
  likeWrite.selectEntries,
  reportWrite.selectEntries,
  (postEntries, commentEntries, postDeletions, commentDeletions, likes, reports) => ({
    postEntries,
    commentEntries,
    deletedPostIds: getWaitingPayloads(postDeletions).map(({ id }) => id),
    deletedComments: getWaitingPayloads(commentDeletions),
    likes: getWaitingPayloads(likes),
    reportedIds: getWaitingPayloads(reports).map(({ targetId }) => targetId),
  })
);

export type UnsentWrites = ReturnType<typeof selectUnsentWrites>;

/** Keeps each id's first position. A record is in both lists once its response has been lost. */
function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Returns the same object when nothing is queued for the post, so that its row does not render again. */
function overlayPost(post: DisplayedPost, writes: UnsentWrites): DisplayedPost {
  const like = writes.likes.filter(({ postId }) => postId === post.id).at(-1);
  const isReported = writes.reportedIds.includes(post.id);
  const commentDifference =
    getWaitingPayloads(writes.commentEntries).filter(({ postId }) => postId === post.id).length -
    writes.deletedComments.filter(({ postId, isCounted }) => isCounted && postId === post.id)
      .length;
  if (!like && !isReported && commentDifference === 0) return post;

  const isLiked = like?.isLiked ?? post.isLiked;
  return {
    ...post,
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    commentCount: Math.max(0, post.commentCount + commentDifference),
    pendingWrite: isReported ? 'report' : like && 'like',
  };
}

/** Puts the queued posts that pass `includesPost` first, and applies every other queued write. */
export function overlayPosts(
  posts: Post[],
  writes: UnsentWrites,
  includesPost: (post: Post) => boolean
): DisplayedPost[] {
  const queuedPosts = writes.postEntries
    .filter(entry => includesPost(entry.payload))
    .map(entry => ({ ...entry.payload, createEntry: entry }))
    .reverse();
  return removeDuplicates<DisplayedPost>([...queuedPosts, ...posts])
    .filter(post => post.status !== 'deleted' && !writes.deletedPostIds.includes(post.id))
    .map(post => overlayPost(post, writes));
}

export function overlayComments(
  comments: Comment[],
  writes: UnsentWrites,
  postId: string
): DisplayedComment[] {
  const queuedComments = writes.commentEntries
    .filter(entry => entry.payload.postId === postId)
    .map(entry => ({ ...entry.payload, createEntry: entry }));
  // A sent comment is appended to the last loaded page, which may not be the last page.
  const sortedComments = [...comments].sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt)
  );
  return removeDuplicates<DisplayedComment>([...sortedComments, ...queuedComments])
    .filter(comment => !writes.deletedComments.some(({ id }) => id === comment.id))
    .map(comment =>
      writes.reportedIds.includes(comment.id) ? { ...comment, pendingWrite: 'report' } : comment
    );
}
