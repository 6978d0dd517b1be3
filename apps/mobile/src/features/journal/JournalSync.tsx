import { useEffect, type ReactElement } from 'react';
import { useAppSelector, useAppStore } from '../../sync/store-types';
import { selectSyncedProfiles } from '../child-profiles/endpoints';
import { toAppSelector } from '../child-profiles/record-writes';
import { journalApi, resetCachedJournal } from './endpoints';

const selectCachedChildIds = toAppSelector(state =>
  journalApi.util.selectCachedArgsForQuery(state, 'listJournalEntries')
);

function ChildJournalSync({ childId }: { childId: string }): null {
  journalApi.useListJournalEntriesInfiniteQuery(childId, { refetchOnFocus: false });
  return null;
}

/** Stores each child's recent entries for offline use, and erases those of a deleted child. */
export function JournalSync(): ReactElement {
  const store = useAppStore();
  const profiles = useAppSelector(selectSyncedProfiles);
  useEffect(() => {
    if (!profiles) return;
    for (const childId of selectCachedChildIds(store.getState())) {
      if (!profiles.some(({ id }) => id === childId)) store.dispatch(resetCachedJournal(childId));
    }
  }, [profiles, store]);
  return (
    <>
      {profiles?.map(({ id }) => (
        <ChildJournalSync key={id} childId={id} />
      ))}
    </>
  );
}
