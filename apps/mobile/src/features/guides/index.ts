import type { AppFeature } from '../../ui/feature';
import { GuideListScreen } from './GuideListScreen';
import { GuideScreen } from './GuideScreen';
import { GuideSync } from './GuideSync';

declare module '../../ui/navigation' {
  interface RouteParams {
    Guides: undefined;
    /** `id` is a guide's id or slug. */
    Guide: { id: string };
  }
}

export const guidesFeature: AppFeature = {
  screens: {
    Guides: { path: 'guides', getComponent: () => GuideListScreen },
    Guide: { path: 'guides/:id', getComponent: () => GuideScreen },
  },
  SessionEffects: GuideSync,
};
