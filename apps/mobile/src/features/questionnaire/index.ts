import type { AppFeature } from '../../ui/feature';
import { questionnaireSlice } from './draft-slice';
import { ItemScreen } from './ItemScreen';
import { QuestionnaireScreen } from './QuestionnaireScreen';
import { ResultScreen } from './ResultScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Questionnaire: undefined;
    QuestionnaireItem: undefined;
    QuestionnaireResult: { id: string };
  }
}

export const questionnaireFeature: AppFeature = {
  screens: {
    Questionnaire: { path: 'questionnaire', getComponent: () => QuestionnaireScreen },
    QuestionnaireItem: { path: 'questionnaire/questions', getComponent: () => ItemScreen },
    QuestionnaireResult: { path: 'questionnaire/results/:id', getComponent: () => ResultScreen },
  },
  persistedSlices: [questionnaireSlice],
};
