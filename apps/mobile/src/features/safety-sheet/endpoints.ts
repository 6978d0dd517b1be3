import { createSelector } from '@reduxjs/toolkit';
import type { Page } from '@steadykin/domain';
import type { SafetySheet } from '@steadykin/domain/safety-sheet';
import { useEffect } from 'react';
import { api } from '../../sync/api';
import {
  applyWrites,
  defineRecordWriter,
  isRefetchNeeded,
  listWrites,
} from '../../sync/record-writes';
import { useAppDispatch, useAppSelector, type AppState } from '../../sync/store-types';
import { toAppSelector } from '../../sync/to-app-selector';
import { selectSyncedProfiles } from '../child-profiles/endpoints';

export const safetySheetsApi = api
  .enhanceEndpoints({ addTagTypes: ['SafetySheets'] })
  .injectEndpoints({
    endpoints: build => ({
      listSafetySheets: build.query<SafetySheet[], void>({
        query: () => ({ url: '/safety-sheets' }),
        transformResponse: (page: Page<SafetySheet>) => page.items,
        providesTags: ['Offline', 'SafetySheets'],
      }),
    }),
  });

const selectSheetsQuery = toAppSelector(safetySheetsApi.endpoints.listSafetySheets.select());

export const safetySheetWriter = defineRecordWriter<SafetySheet>({
  kind: 'safety-sheet/write',
  getUrl: sheet => `/child-profiles/${sheet.id}/safety-sheet`,
  updateCache(write, { dispatch, getState }) {
    const { upsertQueryEntries, invalidateTags } = safetySheetsApi.util;
    const query = selectSheetsQuery(getState());
    const value = applyWrites(query.data ?? [], [write]);
    dispatch(upsertQueryEntries([{ endpointName: 'listSafetySheets', arg: undefined, value }]));
    if (isRefetchNeeded(query)) dispatch(invalidateTags(['SafetySheets']));
  },
});

/** Reads only stored state, so it works offline and with an expired token. */
export const selectSafetySheets = createSelector(
  [(state: AppState) => selectSheetsQuery(state).data, safetySheetWriter.selectEntries],
  (sheets, unsentEntries) => applyWrites(sheets ?? [], listWrites(unsentEntries))
);

/** Stores the sheets before they are needed, and erases the sheet of a deleted child. */
export function SafetySheetsSync(): null {
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectSyncedProfiles);
  safetySheetsApi.useListSafetySheetsQuery(undefined, { skip: !profiles?.length });
  useEffect(() => {
    if (!profiles) return;
    dispatch(
      safetySheetsApi.util.updateQueryData('listSafetySheets', undefined, sheets => {
        const remainingSheets = sheets.filter(sheet => profiles.some(({ id }) => id === sheet.id));
        return remainingSheets.length < sheets.length ? remainingSheets : undefined;
      })
    );
  }, [profiles, dispatch]);
  return null;
}
