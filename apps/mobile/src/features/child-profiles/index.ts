import type { AppFeature } from '../../ui/feature';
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
  getOutboxHandlers: () => [childProfileWriter.handler],
  SessionEffects: ChildProfilesSync,
};
