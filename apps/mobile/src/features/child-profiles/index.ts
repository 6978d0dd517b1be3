import type { AppFeature } from '../../ui/feature';
import { formDraftsSlice } from '../../ui/form-drafts-slice';
import { ChildProfileEditorScreen } from './ChildProfileEditorScreen';
import { ChildProfilesScreen } from './ChildProfilesScreen';
import { ChildProfilesSync, childProfileWriter } from './endpoints';

declare module '../../ui/navigation' {
  interface RouteParams {
    ChildProfiles: undefined;
    ChildProfileEditor: { id?: string } | undefined;
  }
}

export const childProfilesFeature: AppFeature = {
  screens: {
    ChildProfiles: { path: 'children', getComponent: () => ChildProfilesScreen },
    ChildProfileEditor: {
      path: 'children/edit/:id?',
      getComponent: () => ChildProfileEditorScreen,
    },
  },
  persistedSlices: [formDraftsSlice],
  getOutboxHandlers: () => [childProfileWriter.handler],
  SessionEffects: ChildProfilesSync,
};
