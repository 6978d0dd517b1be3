import { QueryStatus } from '@reduxjs/toolkit/query';
import type { AppState, AppStore } from './store-types';

function selectPendingRequestIds(state: AppState, endpointNames: readonly string[]): string[] {
  return Object.values(state.api.queries).flatMap(query =>
    query?.status === QueryStatus.pending && endpointNames.includes(query.endpointName)
      ? [query.requestId]
      : []
  );
}

/**
 * Runs the idempotent `updateCache` now, and again as each request in flight for `endpointNames`
 * settles: its response may predate the write, and would otherwise undo it.
 */
export function applyCacheUpdate(
  store: AppStore,
  endpointNames: readonly string[],
  updateCache: () => void
): void {
  const ownerId = store.getState().session.user?.id;
  let staleRequestIds = selectPendingRequestIds(store.getState(), endpointNames);
  updateCache();
  if (staleRequestIds.length === 0) return;

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const remainingIds = selectPendingRequestIds(state, endpointNames).filter(id =>
      staleRequestIds.includes(id)
    );
    if (remainingIds.length === staleRequestIds.length) return;
    staleRequestIds = remainingIds;
    if (remainingIds.length === 0) unsubscribe();
    if (state.session.user?.id === ownerId) updateCache();
  });
}
