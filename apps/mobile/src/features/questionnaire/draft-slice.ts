import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface QuestionnaireDraft {
  /** The id of the result, which makes a repeated submission idempotent. */
  resultId: string;
  childAgeMonths: number;
  itemIndex: number;
  /** Keyed by item id, so that a resumed draft never applies an answer to another item. */
  answers: Record<string, boolean>;
}

interface QuestionnaireState {
  draft: QuestionnaireDraft | null;
}

declare module '../../sync/store-types' {
  interface AppState {
    questionnaire: QuestionnaireState;
  }
}

const initialState: QuestionnaireState = { draft: null };

export const questionnaireSlice = createSlice({
  name: 'questionnaire',
  initialState,
  reducers: {
    draftStarted(
      state,
      { payload }: PayloadAction<Pick<QuestionnaireDraft, 'resultId' | 'childAgeMonths'>>
    ) {
      state.draft = { ...payload, itemIndex: 0, answers: {} };
    },
    /** A changed answer takes a new `resultId`, in case the earlier answers did reach the server. */
    itemAnswered(
      { draft },
      { payload }: PayloadAction<{ itemId: string; answer: boolean; resultId: string }>
    ) {
      if (!draft || draft.answers[payload.itemId] === payload.answer) return;
      draft.answers[payload.itemId] = payload.answer;
      draft.resultId = payload.resultId;
    },
    itemOpened({ draft }, { payload: itemIndex }: PayloadAction<number>) {
      if (draft) draft.itemIndex = itemIndex;
    },
    draftCleared: () => initialState,
  },
});

export const { draftStarted, itemAnswered, itemOpened, draftCleared } = questionnaireSlice.actions;
