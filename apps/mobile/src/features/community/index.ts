import type { AppFeature } from '../../ui/feature';
import { CommunityRulesScreen } from './CommunityRules';
import { CommunityScreen } from './CommunityScreen';
import { communityDraftsSlice, postDraftPhotoSlice } from './drafts-slice';
import { NewPostScreen } from './NewPostScreen';
import { PostScreen } from './PostScreen';
import { COMMUNITY_WRITES } from './writes';

declare module '../../ui/navigation' {
  interface RouteParams {
    Post: { id: string };
    NewPost: undefined;
    CommunityRules: undefined;
  }
}

export const communityFeature: AppFeature = {
  screens: {
    Community: { path: 'community', getComponent: () => CommunityScreen },
    Post: { path: 'posts/:id', getComponent: () => PostScreen },
    NewPost: { path: 'new-post', getComponent: () => NewPostScreen },
    CommunityRules: { path: 'community-rules', getComponent: () => CommunityRulesScreen },
  },
  persistedSlices: [communityDraftsSlice, postDraftPhotoSlice],
  getOutboxHandlers: () => COMMUNITY_WRITES,
};
