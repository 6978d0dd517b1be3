import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    BlockedUsers: undefined;
  }
}

export const moderationFeature: AppFeature = {};
