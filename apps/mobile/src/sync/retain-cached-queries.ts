import { createAction, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api } from './api';
import type { AppState, AppThunk } from './store-types';

type QueryIdentifier = Parameters<typeof api.internalActions.removeQueryResult>[0];

const cachedQueryDiscarded = createAction<QueryIdentifier>('cache/queryDiscarded');

/** Removes a cached query and its offline copy, which invalidating a tag does not. */
export function discardCachedQuery(endpointName: string, arg: string): AppThunk {
  return (dispatch, getState) => {
    for (const [queryCacheKey, query] of Object.entries(getState().api.queries)) {
      if (query?.endpointName === endpointName && query.originalArgs === arg)
        dispatch(cachedQueryDiscarded({ queryCacheKey } as QueryIdentifier));
    }
  };
}

function isOfflineCopy({ api: cache }: AppState, { queryCacheKey }: QueryIdentifier): boolean {
  const tags = cache.provided.keys[queryCacheKey];
  // A query that was restored from storage has no tags until it is refetched.
  const isPersisted = !tags || tags.some(({ type }) => type === 'Offline');
  return isPersisted && cache.queries[queryCacheKey]?.data !== undefined;
}

/**
 * RTK Query removes a query without a subscriber on focus, on reconnection and on invalidation, or
 * once its running request settles after one of them. This keeps every offline copy, and on focus
 * and reconnection every other query too; they are refetched on mount. Must precede `api.middleware`.
 */
export const retainCachedQueries: Middleware = store => next => {
  const { onFocus, onOnline, removeQueryResult } = api.internalActions;
  const isRefetchTrigger = isAnyOf(onFocus, onOnline);
  let isHandlingTrigger = false;
  return action => {
    if (cachedQueryDiscarded.match(action)) return next(removeQueryResult(action.payload));
    if (removeQueryResult.match(action)) {
      const isRetained =
        isHandlingTrigger || isOfflineCopy(store.getState() as AppState, action.payload);
      return isRetained ? action : next(action);
    }
    if (!isRefetchTrigger(action)) return next(action);
    isHandlingTrigger = true;
    try {
      return next(action);
    } finally {
      isHandlingTrigger = false;
    }
  };
};
