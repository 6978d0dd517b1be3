import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    RbtPath: undefined;
  }
}

export const rbtPathFeature: AppFeature = {};
