import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    VisualSchedules: { templateId?: string } | undefined;
  }
}

export const visualSchedulesFeature: AppFeature = {};
