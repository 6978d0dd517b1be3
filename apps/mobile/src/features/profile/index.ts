import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Profile: undefined;
  }
}

export const profileFeature: AppFeature = {};
