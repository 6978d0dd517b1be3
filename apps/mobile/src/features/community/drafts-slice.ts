import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Topic } from '@steadykin/domain/community';

export interface PostDraft {
  topic: Topic;
  body: string;
}

interface CommunityDraftsState {
  hasAcceptedRules: boolean;
  publishedPostCount: number;
  post: PostDraft;
  commentByPostId: Record<string, string>;
}

declare module '../../sync/store-types' {
  interface AppState {
    communityDrafts: CommunityDraftsState;
    postDraftPhoto: { dataUri: string | null };
  }
}

const initialState: CommunityDraftsState = {
  hasAcceptedRules: false,
  publishedPostCount: 0,
  post: { topic: 'general', body: '' },
  commentByPostId: {},
};

export const postDraftPublished = createAction('communityDrafts/postDraftPublished');

export const communityDraftsSlice = createSlice({
  name: 'communityDrafts',
  initialState,
  reducers: {
    rulesAccepted(state) {
      state.hasAcceptedRules = true;
    },
    postDraftChanged(state, { payload }: PayloadAction<Partial<PostDraft>>) {
      Object.assign(state.post, payload);
    },
    commentDraftChanged(state, { payload }: PayloadAction<{ postId: string; body: string }>) {
      if (payload.body) state.commentByPostId[payload.postId] = payload.body;
      else delete state.commentByPostId[payload.postId];
    },
  },
  extraReducers: builder =>
    builder.addCase(postDraftPublished, state => {
      state.post = initialState.post;
      state.publishedPostCount += 1;
    }),
});

/** A separate slice, so that typing does not rewrite the photo in storage. */
export const postDraftPhotoSlice = createSlice({
  name: 'postDraftPhoto',
  initialState: { dataUri: null as string | null },
  reducers: {
    postDraftPhotoChanged: (_state, { payload }: PayloadAction<string | null>) => ({
      dataUri: payload,
    }),
  },
  extraReducers: builder => builder.addCase(postDraftPublished, () => ({ dataUri: null })),
});

export const { rulesAccepted, postDraftChanged, commentDraftChanged } =
  communityDraftsSlice.actions;
export const { postDraftPhotoChanged } = postDraftPhotoSlice.actions;
