import { skipToken } from '@reduxjs/toolkit/query';
import { getEntryDate, type JournalEntry } from '@steadykin/domain/journal';
import { useEffect, useMemo } from 'react';
import { selectIsOnline } from '../../sync/connection';
import { applyWrites, listWrites } from '../../sync/record-writes';
import { useAppSelector } from '../../sync/store-types';
import { selectSyncedProfiles, useChildProfilesStatus } from '../child-profiles/endpoints';
import { journalApi, journalWriter } from './endpoints';
import { UNASSIGNED_CHILD_ID } from './unassigned-entries-slice';

interface Journal {
  /** Newest first, with the unsent changes applied. */
  entries: JournalEntry[];
  /** False while the server may hold entries on or after `fromDate` that are not in `entries`. */
  isComplete: boolean;
  /** True while missing entries are being fetched. */
  isLoading: boolean;
  /** Set only when the device has no copy of the journal. */
  error: unknown;
  pagination: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
  refetch(): unknown;
}

function compareNewestFirst(left: JournalEntry, right: JournalEntry): number {
  if (left.localDateTime === right.localDateTime) return left.id < right.id ? 1 : -1;
  return left.localDateTime < right.localDateTime ? 1 : -1;
}

/** With `fromDate`, loads older pages until every entry since that date is present. */
export function useJournal(childId: string | undefined, fromDate?: string): Journal {
  const isOnline = useAppSelector(selectIsOnline);
  const profilesStatus = useChildProfilesStatus();
  const unsentEntries = useAppSelector(journalWriter.selectEntries);
  const unassignedEntries = useAppSelector(state => state.unassignedJournalEntries);
  const syncedChildId = useAppSelector(selectSyncedProfiles)?.find(({ id }) => id === childId)?.id;
  const query = journalApi.useListJournalEntriesInfiniteQuery(syncedChildId ?? skipToken);
  const { currentData, isFetching, isError, fetchNextPage } = query;

  const entries = useMemo(() => {
    const cachedEntries = currentData?.pages.flatMap(page => page.items) ?? [];
    return applyWrites([...cachedEntries, ...unassignedEntries], listWrites(unsentEntries))
      .filter(entry => entry.childId === childId || entry.childId === UNASSIGNED_CHILD_ID)
      .sort(compareNewestFirst);
  }, [currentData, unsentEntries, unassignedEntries, childId]);

  const lastPage = currentData?.pages.at(-1);
  const oldestEntry = lastPage?.items.at(-1);
  const isFirstPageMissing = syncedChildId !== undefined && !lastPage;
  const isOlderPageMissing =
    fromDate !== undefined &&
    Boolean(lastPage?.nextCursor) &&
    (!oldestEntry || getEntryDate(oldestEntry) >= fromDate);
  const canFetch = isOnline && !isError;

  useEffect(() => {
    if (isOlderPageMissing && canFetch && !isFetching) void fetchNextPage();
  }, [isOlderPageMissing, canFetch, isFetching, fetchNextPage, lastPage]);

  const isComplete = !isFirstPageMissing && !isOlderPageMissing;
  return {
    entries,
    isComplete,
    isLoading: profilesStatus.isLoading || (!isComplete && canFetch),
    error: profilesStatus.error ?? (isFirstPageMissing ? query.error : undefined),
    pagination: query,
    refetch: () => Promise.all([profilesStatus.refetch(), syncedChildId && query.refetch()]),
  };
}
