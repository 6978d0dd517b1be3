import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Page } from '@steadykin/domain';
import type { ConnectionState } from './connection';
import { toApiFailure, type ApiFailure, type ApiRequest } from './http';
import { accountStateLoaded } from './session';
import type { AppState, ThunkExtra } from './store-types';

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (
  request,
  queryApi,
  options
) => {
  const { extra, signal, type, getState } = queryApi;
  const getConnection = (): ConnectionState => (getState() as AppState).connection;
  const initialConnection = getConnection();
  try {
    return { data: await (extra as ThunkExtra).sendRequest({ signal, ...request }) };
  } catch (error) {
    const failure = toApiFailure(error);
    // `refetchOnReconnect` and `refetchOnFocus` skip a query in flight, even one that then times out.
    const hasMissedRefetch =
      type === 'query' &&
      failure.kind === 'network' &&
      !signal.aborted &&
      getConnection().isOnline &&
      getConnection() !== initialConnection;
    return hasMissedRefetch ? sendQuery(request, queryApi, options) : { error: failure };
  }
};

/**
 * Features add endpoints with `injectEndpoints`. A query that provides the `Offline` tag is
 * persisted: it shows at once after a restart and is refetched in the background.
 */
export const api = createApi({
  baseQuery: sendQuery,
  tagTypes: ['Offline', 'Home', 'User', 'Premium'],
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  extractRehydrationInfo: action =>
    accountStateLoaded.match(action)
      ? ({
          queries: action.payload.queries,
          mutations: {},
          provided: { tags: {}, keys: {} },
        } as never)
      : undefined,
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for a list that the server pages by cursor. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};
