import type { Page } from '@steadykin/domain';
import { JOURNAL_PAGE_SIZE, type JournalEntry } from '@steadykin/domain/journal';
import { api, cursorPagination } from '../../sync/api';
import { defineRecordWriter, isRefetchNeeded } from '../../sync/record-writes';
import type { AppThunk } from '../../sync/store-types';
import { toAppSelector } from '../../sync/to-app-selector';

export const journalApi = api.enhanceEndpoints({ addTagTypes: ['Journal'] }).injectEndpoints({
  endpoints: build => ({
    listJournalEntries: build.infiniteQuery<Page<JournalEntry>, string, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: childId, pageParam }) => ({
        url: `/child-profiles/${childId}/journal-entries`,
        params: { cursor: pageParam ?? undefined, limit: JOURNAL_PAGE_SIZE },
      }),
      providesTags: (_result, _error, childId) => ['Offline', { type: 'Journal', id: childId }],
    }),
  }),
});

export const selectCachedChildIds = toAppSelector(state =>
  journalApi.util.selectCachedArgsForQuery(state, 'listJournalEntries')
);

export function resetCachedJournal(childId: string): AppThunk {
  const value = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
  return dispatch =>
    void dispatch(
      journalApi.util.upsertQueryEntries([
        { endpointName: 'listJournalEntries', arg: childId, value },
      ])
    );
}

export const journalWriter = defineRecordWriter<JournalEntry>({
  kind: 'journal/write',
  getUrl: entry => `/child-profiles/${entry.childId}/journal-entries/${entry.id}`,
  updateCache({ operation, record }, { dispatch, getState }) {
    const { childId } = record;
    const query = toAppSelector(journalApi.endpoints.listJournalEntries.select(childId))(
      getState()
    );
    if (!query.data) dispatch(resetCachedJournal(childId));
    // An edit may have moved the entry from another child's journal.
    for (const cachedChildId of selectCachedChildIds(getState())) {
      dispatch(
        journalApi.util.updateQueryData('listJournalEntries', cachedChildId, ({ pages }) => {
          for (const page of pages) page.items = page.items.filter(({ id }) => id !== record.id);
          if (operation === 'save' && cachedChildId === childId) pages[0]?.items.unshift(record);
        })
      );
    }
    if (isRefetchNeeded(query))
      dispatch(journalApi.util.invalidateTags([{ type: 'Journal', id: childId }]));
  },
});
