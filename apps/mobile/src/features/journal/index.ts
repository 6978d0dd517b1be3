import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Journal: undefined;
    JournalEntryEditor: { id?: string; kind?: string; note?: string } | undefined;
  }
}

export const journalFeature: AppFeature = {};
