import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    SafetySheet: { childId?: string } | undefined;
  }
}

export const safetySheetFeature: AppFeature = {};
