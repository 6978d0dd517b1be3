import type { Comment, Contribution, Post } from '@steadykin/domain/community';
import { createId } from '../../platform/ids';
import { outboxEntryRemoved } from '../../sync/outbox';
import type { AppState, AppThunk } from '../../sync/store-types';
import { commentDraftChanged, postDraftPublished } from './drafts-slice';
import { createCommentWrite, createPostWrite, deleteCommentWrite, deletePostWrite } from './writes';

function createContribution({ session, preferences }: AppState, body: string): Contribution {
  return {
    id: createId(),
    authorId: session.user?.id ?? null,
    authorName: session.user?.displayName ?? null,
    authorRole: session.user?.role ?? null,
    body,
    language: preferences.language,
    status: 'visible',
    createdAt: new Date().toISOString(),
  };
}

/** Moves the draft to the outbox. Returns undefined when a double tap has already done so. */
export function publishPostDraft(): AppThunk<Post | undefined> {
  return (dispatch, getState) => {
    const state = getState();
    const { topic, body } = state.communityDrafts.post;
    if (!body) return undefined;
    const post: Post = {
      ...createContribution(state, body.trim()),
      topic,
      imageUrl: state.postDraftPhoto.dataUri,
      likeCount: 0,
      isLiked: false,
      commentCount: 0,
    };
    dispatch(createPostWrite.enqueue(post));
    dispatch(postDraftPublished());
    return post;
  };
}

/** Moves the draft to the outbox. Returns undefined when a double tap has already done so. */
export function publishCommentDraft(postId: string): AppThunk<Comment | undefined> {
  return (dispatch, getState) => {
    const body = getState().communityDrafts.commentByPostId[postId];
    if (!body) return undefined;
    const comment = { ...createContribution(getState(), body.trim()), postId };
    dispatch(createCommentWrite.enqueue(comment));
    dispatch(commentDraftChanged({ postId, body: '' }));
    return comment;
  };
}

/** The deletion is sent even for a queued post, whose response may have been lost. */
export function deletePost(id: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const obsoleteEntries = [
      ...createPostWrite.selectEntries(state).filter(({ payload }) => payload.id === id),
      ...createCommentWrite.selectEntries(state).filter(({ payload }) => payload.postId === id),
    ];
    // Last first, so that a comment never becomes the next entry to send.
    obsoleteEntries.reverse().forEach(entry => dispatch(outboxEntryRemoved(entry.id)));
    dispatch(deletePostWrite.enqueue({ id }));
  };
}

export function deleteComment({ id, postId, status }: Comment): AppThunk {
  return (dispatch, getState) => {
    const entry = createCommentWrite
      .selectEntries(getState())
      .find(({ payload }) => payload.id === id);
    if (entry) dispatch(outboxEntryRemoved(entry.id));
    dispatch(deleteCommentWrite.enqueue({ id, postId, isCounted: !entry && status === 'visible' }));
  };
}
