import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Videos: undefined;
    Video: { id: string };
  }
}

export const videosFeature: AppFeature = {};
