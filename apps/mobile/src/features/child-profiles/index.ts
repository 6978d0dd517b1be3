import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    ChildProfiles: undefined;
    ChildProfileEditor: { id?: string } | undefined;
  }
}

export const childProfilesFeature: AppFeature = {};
