import { createSelector } from '@reduxjs/toolkit';
import type { Page } from '@steadykin/domain';
import type { ChildProfile } from '@steadykin/domain/child-profiles';
import { api } from '../../sync/api';
import { selectIsOnline } from '../../sync/connection';
import {
  applyWrites,
  defineRecordWriter,
  isRefetchNeeded,
  listWrites,
} from '../../sync/record-writes';
import { selectIsSignedIn } from '../../sync/session';
import { useAppSelector, type AppState } from '../../sync/store-types';
import { toAppSelector } from '../../sync/to-app-selector';

const childProfilesApi = api.enhanceEndpoints({ addTagTypes: ['ChildProfiles'] }).injectEndpoints({
  endpoints: build => ({
    listChildProfiles: build.query<ChildProfile[], void>({
      query: () => ({ url: '/child-profiles' }),
      transformResponse: (page: Page<ChildProfile>) => page.items,
      providesTags: ['Offline', 'ChildProfiles'],
    }),
  }),
});

const selectProfilesQuery = toAppSelector(childProfilesApi.endpoints.listChildProfiles.select());

/** The profiles that the server has. Requests about any other child would answer 404. */
export function selectSyncedProfiles(state: AppState): ChildProfile[] | undefined {
  return selectProfilesQuery(state).data;
}

export const childProfileWriter = defineRecordWriter<ChildProfile>({
  kind: 'child-profiles/write',
  getUrl: profile => `/child-profiles/${profile.id}`,
  updateCache(write, { dispatch, getState }) {
    const { upsertQueryEntries, invalidateTags } = childProfilesApi.util;
    const query = selectProfilesQuery(getState());
    const value = applyWrites(query.data ?? [], [write]);
    dispatch(upsertQueryEntries([{ endpointName: 'listChildProfiles', arg: undefined, value }]));
    if (isRefetchNeeded(query)) dispatch(invalidateTags(['ChildProfiles']));
  },
});

export const selectChildProfiles = createSelector(
  [selectSyncedProfiles, childProfileWriter.selectEntries],
  (profiles, unsentEntries): ChildProfile[] =>
    applyWrites(profiles ?? [], listWrites(unsentEntries))
);

/** The stored profiles with the unsent changes applied. Works offline and with an expired token. */
export function useChildProfiles(): ChildProfile[] {
  return useAppSelector(selectChildProfiles);
}

interface ChildProfilesStatus {
  /** True only during a first load that could still reveal a profile. */
  isLoading: boolean;
  /** Set only when the device has no copy of the list. */
  error: unknown;
  refetch(): unknown;
}

/** Refreshes the profiles when the calling screen opens. */
export function useChildProfilesStatus(): ChildProfilesStatus {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  const query = childProfilesApi.useListChildProfilesQuery(undefined, { skip: !isSignedIn });
  const isUnknown = useChildProfiles().length === 0 && query.data === undefined;
  return {
    isLoading: isUnknown && isOnline && query.isLoading,
    error: isUnknown ? query.error : undefined,
    refetch: query.refetch,
  };
}

/** Keeps the device's copy current for every screen that reads it. */
export function ChildProfilesSync(): null {
  childProfilesApi.useListChildProfilesQuery();
  return null;
}
