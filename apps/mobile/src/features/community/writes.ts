import type {
  Comment,
  CommentCount,
  CreatedComment,
  LikeState,
  Post,
} from '@steadykin/domain/community';
import { defineOutboxWrite, ignoreNotFound } from '../../sync/outbox';
import {
  addCachedComment,
  addCachedPost,
  applyCommunityUpdate,
  removeCachedComment,
  removeCachedPost,
  updateCachedPost,
} from './cache-updates';

const UPLOAD_TIMEOUT_MS = 90_000;

/** The payload is the post as it shows until the server answers, with the photo's data URI as `imageUrl`. */
export const createPostWrite = defineOutboxWrite<Post, Post>({
  kind: 'community/createPost',
  send: ({ id, topic, body, imageUrl }, sendRequest) =>
    sendRequest({
      method: 'post',
      url: '/posts',
      data: { id, topic, body, photo: imageUrl },
      timeout: imageUrl ? UPLOAD_TIMEOUT_MS : undefined,
    }),
  onSent: (_payload, post, store) =>
    applyCommunityUpdate(store, () =>
      post.status === 'deleted' ? removeCachedPost(store, post.id) : addCachedPost(store, post)
    ),
});

export const deletePostWrite = defineOutboxWrite<{ id: string }, unknown>({
  kind: 'community/deletePost',
  send: ({ id }, sendRequest) =>
    sendRequest({ method: 'delete', url: `/posts/${id}` }).catch(ignoreNotFound),
  onSent: ({ id }, _result, store) =>
    applyCommunityUpdate(store, () => removeCachedPost(store, id)),
});

export const likeWrite = defineOutboxWrite<
  { postId: string; isLiked: boolean },
  LikeState | undefined
>({
  kind: 'community/like',
  send: ({ postId, isLiked }, sendRequest) =>
    sendRequest<LikeState>({
      method: isLiked ? 'put' : 'delete',
      url: `/posts/${postId}/like`,
    }).catch(ignoreNotFound),
  onSent: ({ postId }, likeState, store) =>
    applyCommunityUpdate(store, () =>
      likeState ? updateCachedPost(store, postId, likeState) : removeCachedPost(store, postId)
    ),
});

export const createCommentWrite = defineOutboxWrite<Comment, CreatedComment>({
  kind: 'community/createComment',
  send: ({ id, postId, body }, sendRequest) =>
    sendRequest({ method: 'post', url: `/posts/${postId}/comments`, data: { id, body } }),
  onSent: (_payload, { postCommentCount, ...comment }, store) =>
    applyCommunityUpdate(store, () => {
      if (comment.status !== 'deleted') addCachedComment(store, comment);
      updateCachedPost(store, comment.postId, { commentCount: postCommentCount });
    }),
});

export const deleteCommentWrite = defineOutboxWrite<
  /** `isCounted` is true when the post's cached `commentCount` includes the comment. */
  { id: string; postId: string; isCounted: boolean },
  CommentCount | undefined
>({
  kind: 'community/deleteComment',
  send: ({ id }, sendRequest) =>
    sendRequest<CommentCount>({ method: 'delete', url: `/comments/${id}` }).catch(ignoreNotFound),
  onSent: ({ id, postId }, result, store) =>
    applyCommunityUpdate(store, () => {
      removeCachedComment(store, postId, id);
      if (result) updateCachedPost(store, postId, { commentCount: result.postCommentCount });
    }),
});

export const COMMUNITY_WRITES = [
  createPostWrite,
  deletePostWrite,
  likeWrite,
  createCommentWrite,
  deleteCommentWrite,
];
