import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    RbtStudy: undefined;
    Flashcards: undefined;
  }
}

export const rbtStudyFeature: AppFeature = {};
