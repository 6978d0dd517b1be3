import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    DataControls: undefined;
  }
}

export const privacyFeature: AppFeature = {};
