import type { JournalEntry } from '@steadykin/domain/journal';
import { createId } from '../../platform/ids';
import type { AppThunk } from '../../sync/store-types';
import { mergeChildProfile } from '../child-profiles/child-profile';
import { childProfileWriter, selectChildProfiles } from '../child-profiles/endpoints';
import { journalWriter } from './endpoints';
import {
  UNASSIGNED_CHILD_ID,
  unassignedEntryRemoved,
  unassignedEntrySaved,
} from './unassigned-entries-slice';

export function saveJournalEntry(entry: JournalEntry): AppThunk {
  return dispatch => {
    if (entry.childId === UNASSIGNED_CHILD_ID) dispatch(unassignedEntrySaved(entry));
    else dispatch(journalWriter.saveRecord(entry));
  };
}

export function deleteJournalEntry(entry: JournalEntry): AppThunk {
  return dispatch => {
    if (entry.childId === UNASSIGNED_CHILD_ID) dispatch(unassignedEntryRemoved(entry.id));
    else dispatch(journalWriter.deleteRecord(entry));
  };
}

/** Queues the unassigned entries for the first profile, which is created if the account has none. */
export function assignJournalEntries(defaultNickname: string): AppThunk {
  return (dispatch, getState) => {
    const entries = getState().unassignedJournalEntries;
    if (entries.length === 0) return;
    let [child] = selectChildProfiles(getState());
    if (!child) {
      child = mergeChildProfile(undefined, { id: createId(), nickname: defaultNickname });
      dispatch(childProfileWriter.saveRecord(child));
    }
    for (const entry of entries) {
      dispatch(journalWriter.saveRecord({ ...entry, childId: child.id }));
      dispatch(unassignedEntryRemoved(entry.id));
    }
  };
}
