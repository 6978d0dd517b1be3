import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Admin: undefined;
  }
}

export const adminFeature: AppFeature = {};
