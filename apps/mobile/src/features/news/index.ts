import type { AppFeature } from '../../ui/feature';
import { NewsItemScreen } from './NewsItemScreen';
import { NewsScreen } from './NewsScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    News: undefined;
    NewsItem: { id: string };
  }
}

export const newsFeature: AppFeature = {
  screens: {
    News: { path: 'news', getComponent: () => NewsScreen },
    NewsItem: { path: 'news/:id', getComponent: () => NewsItemScreen },
  },
};
