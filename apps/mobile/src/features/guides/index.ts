import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Guides: undefined;
    Guide: { id: string };
  }
}

export const guidesFeature: AppFeature = {};
