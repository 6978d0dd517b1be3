import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Programmes: undefined;
    SavedResources: undefined;
  }
}

export const resourcesFeature: AppFeature = {};
