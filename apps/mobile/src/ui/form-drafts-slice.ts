import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unsaved form values, by draft key. */
type FormDraftsState = Record<string, object | undefined>;

declare module '../sync/store-types' {
  interface AppState {
    formDrafts: FormDraftsState;
  }
}

export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState: {} as FormDraftsState,
  reducers: {
    formDraftSaved(drafts, { payload }: PayloadAction<{ draftKey: string; values: object }>) {
      drafts[payload.draftKey] = payload.values;
    },
    formDraftRemoved(drafts, { payload: draftKey }: PayloadAction<string>) {
      delete drafts[draftKey];
    },
  },
});

export const { formDraftSaved, formDraftRemoved } = formDraftsSlice.actions;
