import { combineSlices, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import type { AppServices } from '../platform/services';
import { api } from './api';
import { connectionSlice } from './connection';
import { createRequestSender } from './http';
import { outboxSlice } from './outbox';
import { createPersistence } from './persistence';
import { preferencesSlice } from './preferences';
import { retainCachedQueries } from './retain-cached-queries';
import { accountStateLoaded, sessionSlice } from './session';
import { expireSession } from './session-thunks';
import { createSocket } from './socket';
import type { AppState, AppStore, ThunkExtra } from './store-types';

export interface FeatureSlice {
  reducerPath: string;
  // `never` accepts a reducer of any state type.
  reducer(state: never, action: never): unknown;
  /** Persists each key of the slice's state as its own record. */
  isStoredPerKey?: boolean;
}

export interface StoreHandle {
  store: AppStore & Store<AppState>;
  extra: ThunkExtra;
}

/** Both kinds of feature slice are reset when the account changes. */
export function createStore(
  services: AppServices,
  persistedSlices: FeatureSlice[],
  transientSlices: FeatureSlice[],
  selectHasUnqueuedWrites?: (state: AppState) => boolean
): StoreHandle {
  const featureReducers = Object.fromEntries(
    [...persistedSlices, ...transientSlices].map(slice => [
      slice.reducerPath,
      slice.reducer as Reducer,
    ])
  );
  const combinedReducer = combineSlices(
    api,
    connectionSlice,
    outboxSlice,
    preferencesSlice,
    sessionSlice,
    featureReducers
  ) as unknown as Reducer<AppState>;

  const rootReducer: Reducer<AppState> = (state, action) => {
    if (!state || !accountStateLoaded.match(action)) return combinedReducer(state, action);
    const { api: apiState, connection, preferences } = state;
    return combinedReducer(
      { ...action.payload.slices, api: apiState, connection, preferences } as AppState,
      action
    );
  };

  let socket = services.socket;
  const extra: ThunkExtra = {
    services,
    // A getter, so that Socket.IO is not evaluated before the first frame.
    get socket() {
      return (socket ??= createSocket(services.apiUrl));
    },
    persistence: createPersistence(() => store, persistedSlices),
    hasUnsentWrites: () =>
      store.getState().outbox.length > 0 || Boolean(selectHasUnqueuedWrites?.(store.getState())),
    sendRequest: createRequestSender(
      services,
      () => store.getState().session.token,
      () => void store.dispatch(expireSession())
    ),
  };
  const store: StoreHandle['store'] = configureStore({
    reducer: rootReducer,
    devTools: false,
    // Both checks walk the whole cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(retainCachedQueries, api.middleware),
  });
  return { store, extra };
}
