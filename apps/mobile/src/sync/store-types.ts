import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppServices, AppSocket } from '../platform/services';
import type { api } from './api';
import type { ConnectionState } from './connection';
import type { SendRequest } from './http';
import type { OutboxState } from './outbox';
import type { Persistence } from './persistence';
import type { PreferencesState } from './preferences';
import type { SessionState } from './session';

/** A feature adds its slice by declaration merging. */
export interface AppState {
  api: ReturnType<typeof api.reducer>;
  connection: ConnectionState;
  outbox: OutboxState;
  preferences: PreferencesState;
  session: SessionState;
}

export interface ThunkExtra {
  services: AppServices;
  sendRequest: SendRequest;
  socket: AppSocket;
  persistence: Persistence;
  /** Whether signing out would lose saved data that the server does not have. */
  hasUnsentWrites(): boolean;
}

export type AppDispatch = ThunkDispatch<AppState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkExtra, UnknownAction>;

export interface AppStore {
  dispatch: AppDispatch;
  getState(): AppState;
  subscribe(listener: () => void): () => void;
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useAppStore(): AppStore {
  return useStore() as unknown as AppStore;
}
