import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Area, Role } from '@steadykin/domain/account';

/** Persisted, because choosing Arabic restarts the app in the middle of onboarding. */
export interface OnboardingDraft {
  stepIndex: number;
  role: Role | null;
  displayName: string;
  area: Pick<Area, 'name' | 'lat' | 'lng'> | null;
  interests: string[];
  wantsNotifications: boolean;
}

declare module '../../sync/store-types' {
  interface AppState {
    onboarding: OnboardingDraft;
  }
}

const initialState: OnboardingDraft = {
  stepIndex: 0,
  role: null,
  displayName: '',
  area: null,
  interests: [],
  wantsNotifications: false,
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    onboardingChanged: (state, { payload }: PayloadAction<Partial<OnboardingDraft>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { onboardingChanged } = onboardingSlice.actions;
