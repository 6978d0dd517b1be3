import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

declare module '../../sync/store-types' {
  interface AppState {
    schedulePlayer: { isSpeechEnabled: boolean };
  }
}

export const schedulePlayerSlice = createSlice({
  name: 'schedulePlayer',
  initialState: { isSpeechEnabled: false },
  reducers: {
    speechToggled(state, { payload }: PayloadAction<boolean>) {
      state.isSpeechEnabled = payload;
    },
  },
});

export const { speechToggled } = schedulePlayerSlice.actions;
