import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    HelpCenter: undefined;
    Feedback: undefined;
    Legal: { document: 'terms' | 'privacy' };
  }
}

export const helpCenterFeature: AppFeature = {};
