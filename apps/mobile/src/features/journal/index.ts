import type { AppFeature } from '../../ui/feature';
import { journalWriter } from './endpoints';
import { JournalEntryEditorScreen } from './JournalEntryEditorScreen';
import { JournalPatternsScreen } from './JournalPatternsScreen';
import { JournalReportScreen } from './JournalReportScreen';
import { JournalScreen } from './JournalScreen';
import { JournalSync } from './JournalSync';
import { unassignedEntriesSlice } from './unassigned-entries-slice';

declare module '../../ui/navigation' {
  interface RouteParams {
    Journal: undefined;
    /** Without `id`, `kind` and `note` prefill a new entry. */
    JournalEntryEditor: { id?: string; childId?: string; kind?: string; note?: string } | undefined;
    JournalPatterns: { childId?: string } | undefined;
    JournalReport: { childId?: string } | undefined;
  }
}

export const journalFeature: AppFeature = {
  screens: {
    Journal: { path: 'journal', getComponent: () => JournalScreen },
    JournalEntryEditor: {
      path: 'journal/entry/:id?',
      getComponent: () => JournalEntryEditorScreen,
    },
    JournalPatterns: { path: 'journal/patterns', getComponent: () => JournalPatternsScreen },
    JournalReport: { path: 'journal/report', getComponent: () => JournalReportScreen },
  },
  persistedSlices: [unassignedEntriesSlice],
  getOutboxHandlers: () => [journalWriter.handler],
  selectHasUnqueuedWrites: state => state.unassignedJournalEntries.length > 0,
  SessionEffects: JournalSync,
};
