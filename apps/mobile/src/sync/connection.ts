import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOnline: boolean;
  isSocketConnected: boolean;
  isForeground: boolean;
  /** True while the latest write to device storage has failed. */
  hasStorageFailure: boolean;
}

const initialState: ConnectionState = {
  isOnline: true,
  isSocketConnected: false,
  isForeground: true,
  hasStorageFailure: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsSocketConnected: state => state.isOnline && state.isSocketConnected,
    selectIsForeground: state => state.isForeground,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsSocketConnected, selectIsForeground } =
  connectionSlice.selectors;
