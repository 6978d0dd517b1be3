import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { JournalEntry } from '@steadykin/domain/journal';

/** The `childId` of an entry that was logged while the device knew of no child profile. */
export const UNASSIGNED_CHILD_ID = 'unassigned';

declare module '../../sync/store-types' {
  interface AppState {
    unassignedJournalEntries: JournalEntry[];
  }
}

export const unassignedEntriesSlice = createSlice({
  name: 'unassignedJournalEntries',
  initialState: [] as JournalEntry[],
  reducers: {
    unassignedEntrySaved: (entries, { payload: entry }: PayloadAction<JournalEntry>) => [
      ...entries.filter(({ id }) => id !== entry.id),
      entry,
    ],
    unassignedEntryRemoved: (entries, { payload: entryId }: PayloadAction<string>) =>
      entries.filter(({ id }) => id !== entryId),
  },
});

export const { unassignedEntrySaved, unassignedEntryRemoved } = unassignedEntriesSlice.actions;
