import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    News: undefined;
    NewsItem: { id: string };
  }
}

export const newsFeature: AppFeature = {};
