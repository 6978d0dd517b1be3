import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useAppStore } from '../../sync/store-types';
import { selectChildProfiles, selectSyncedProfiles } from '../child-profiles/endpoints';
import { journalApi, resetCachedJournal, selectCachedChildIds } from './endpoints';
import { assignJournalEntries } from './thunks';

/** Waits for the profile list, so that a new device does not add a profile beside an existing one. */
function useEntryAssignment(): void {
  const { t } = useTranslation('child-profiles');
  const dispatch = useAppDispatch();
  const canAssignEntries = useAppSelector(
    state =>
      state.unassignedJournalEntries.length > 0 &&
      (selectSyncedProfiles(state) !== undefined || selectChildProfiles(state).length > 0)
  );
  useEffect(() => {
    if (canAssignEntries) dispatch(assignJournalEntries(t('defaultNickname')));
  }, [canAssignEntries, dispatch, t]);
}

function ChildJournalSync({ childId }: { childId: string }): null {
  journalApi.useListJournalEntriesInfiniteQuery(childId, { refetchOnFocus: false });
  return null;
}

/** Stores each child's recent entries for offline use, and erases those of a deleted child. */
export function JournalSync(): ReactElement {
  const store = useAppStore();
  const profiles = useAppSelector(selectSyncedProfiles);
  useEntryAssignment();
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
