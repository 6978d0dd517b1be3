import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Post: { id: string };
  }
}

export const communityFeature: AppFeature = {};
