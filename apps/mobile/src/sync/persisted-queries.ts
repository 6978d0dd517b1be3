import { QueryStatus } from '@reduxjs/toolkit/query';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { api } from './api';
import type { AppState } from './store-types';

const MAX_QUERIES_PER_ENDPOINT = 30;
const MAX_PERSISTED_PAGE_COUNT = 3;

type CachedQuery = NonNullable<AppState['api']['queries'][string]>;

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** The stored form of a query: its last good data, whatever has failed since. */
export function toStoredQuery(query: CachedQuery): object {
  const { endpointName, originalArgs, requestId, startedTimeStamp, fulfilledTimeStamp } = query;
  const data = isInfiniteData(query.data)
    ? {
        pages: query.data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: query.data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : query.data;
  return {
    status: QueryStatus.fulfilled,
    endpointName,
    originalArgs,
    requestId,
    startedTimeStamp,
    fulfilledTimeStamp,
    data,
  };
}

/**
 * Returns the newest queries of each endpoint that are tagged `Offline` or were restored from
 * storage; a restored query has no tags until it is refetched.
 */
export function selectPersistedQueries(
  state: AppState,
  isStored: (cacheKey: string) => boolean
): [string, CachedQuery][] {
  const taggedKeys = new Set(
    api.util.selectInvalidatedBy(state, ['Offline']).map(({ queryCacheKey }) => queryCacheKey)
  );
  const countByEndpoint = new Map<string | undefined, number>();
  return (Object.entries(state.api.queries) as [string, CachedQuery][])
    .filter(([key, query]) => query.data !== undefined && (taggedKeys.has(key) || isStored(key)))
    .sort(([, left], [, right]) => (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0))
    .filter(([, { endpointName }]) => {
      const queryCount = (countByEndpoint.get(endpointName) ?? 0) + 1;
      countByEndpoint.set(endpointName, queryCount);
      return queryCount <= MAX_QUERIES_PER_ENDPOINT;
    });
}
