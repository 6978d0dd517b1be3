import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api } from './api';

/**
 * On focus and on reconnection, RTK Query removes every query that has no subscriber, which would
 * erase the offline copies. They are refetched on mount anyway. Must precede `api.middleware`.
 */
export const retainCachedQueries: Middleware = () => next => {
  const { onFocus, onOnline, removeQueryResult } = api.internalActions;
  const isRefetchTrigger = isAnyOf(onFocus, onOnline);
  let isHandlingTrigger = false;
  return action => {
    if (isHandlingTrigger && removeQueryResult.match(action)) return action;
    if (!isRefetchTrigger(action)) return next(action);
    isHandlingTrigger = true;
    try {
      return next(action);
    } finally {
      isHandlingTrigger = false;
    }
  };
};
