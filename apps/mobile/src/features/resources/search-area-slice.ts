import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '@steadykin/domain/resources';
import type { LocationResult } from '../../platform/location';

export interface SearchArea extends Coordinates {
  name: string;
  country?: string;
}

/** Kept in memory only, so the device's location is never stored. */
export interface SearchAreaState {
  /** Null until the device has answered once since the app started. */
  deviceLocation: LocationResult | null;
  /** An area that the user entered. It overrides the device's location. */
  enteredArea: SearchArea | null;
}

declare module '../../sync/store-types' {
  interface AppState {
    searchArea: SearchAreaState;
  }
}

const initialState: SearchAreaState = { deviceLocation: null, enteredArea: null };

export const searchAreaSlice = createSlice({
  name: 'searchArea',
  initialState,
  reducers: {
    searchAreaChanged: (state, { payload }: PayloadAction<Partial<SearchAreaState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { searchAreaChanged } = searchAreaSlice.actions;
