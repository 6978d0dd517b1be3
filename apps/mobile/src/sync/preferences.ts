import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@steadykin/domain';
import { getDeviceCountry, getDeviceLanguage } from '../platform/device-locale';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of the device, which apply while signed out too. */
export interface PreferencesState {
  theme: ThemePreference;
  language: Language;
  /** Selects the emergency numbers. */
  country: string | null;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    theme: 'system',
    language: getDeviceLanguage(),
    country: getDeviceCountry(),
  }),
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
