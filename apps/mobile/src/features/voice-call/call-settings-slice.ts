import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface CallSettings {
  /** Shows the assistant's words without speaking them. */
  isQuiet: boolean;
}

declare module '../../sync/store-types' {
  interface AppState {
    callSettings: CallSettings;
  }
}

const initialState: CallSettings = { isQuiet: false };

export const callSettingsSlice = createSlice({
  name: 'callSettings',
  initialState,
  reducers: {
    quietModeChanged(state, { payload: isQuiet }: PayloadAction<boolean>) {
      state.isQuiet = isQuiet;
    },
  },
});

export const { quietModeChanged } = callSettingsSlice.actions;
