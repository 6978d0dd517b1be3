import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Questionnaire: undefined;
  }
}

export const questionnaireFeature: AppFeature = {};
