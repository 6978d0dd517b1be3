import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    CrisisSupport: undefined;
  }
}

export const crisisSupportFeature: AppFeature = {};
