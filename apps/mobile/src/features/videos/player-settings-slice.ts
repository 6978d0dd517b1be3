import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Video } from '@steadykin/domain/videos';

export interface PlayerSettings {
  rate: number;
  showsCaptions: boolean;
  /** For lessons with a synthetic voice, which are silent until the user asks. */
  hasNarration: boolean;
  /** For lessons with a presenter. */
  hasSound: boolean;
}

declare module '../../sync/store-types' {
  interface AppState {
    playerSettings: PlayerSettings;
  }
}

const initialState: PlayerSettings = {
  rate: 1,
  showsCaptions: true,
  hasNarration: false,
  hasSound: true,
};

export const playerSettingsSlice = createSlice({
  name: 'playerSettings',
  initialState,
  reducers: {
    playerSettingsChanged: (state, { payload }: PayloadAction<Partial<PlayerSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { playerSettingsChanged } = playerSettingsSlice.actions;

export function getSoundSetting(video: Video): 'hasNarration' | 'hasSound' {
  return video.isModelWritten ? 'hasNarration' : 'hasSound';
}
