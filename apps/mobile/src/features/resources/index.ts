import type { AppFeature } from '../../ui/feature';
import { ProgrammeScreen } from './ProgrammeScreen';
import { ProgrammesScreen } from './ProgrammesScreen';
import { ResourceScreen } from './ResourceScreen';
import { ResourcesScreen } from './ResourcesScreen';
import { savedResourceWrite } from './saved-resource-write';
import { SavedResourcesScreen } from './SavedResourcesScreen';
import { SavedResourcesSync } from './SavedResourcesSync';
import { searchAreaSlice } from './search-area-slice';

declare module '../../ui/navigation' {
  interface RouteParams {
    Resource: { id: string };
    Programmes: undefined;
    Programme: { id: string; country?: string };
    SavedResources: undefined;
  }
}

export const resourcesFeature: AppFeature = {
  screens: {
    Resources: { path: 'resources', getComponent: () => ResourcesScreen },
    Resource: { path: 'resources/:id', getComponent: () => ResourceScreen },
    Programmes: { path: 'programmes', getComponent: () => ProgrammesScreen },
    Programme: { path: 'programmes/:id', getComponent: () => ProgrammeScreen },
    SavedResources: { path: 'saved-resources', getComponent: () => SavedResourcesScreen },
  },
  transientSlices: [searchAreaSlice],
  getOutboxHandlers: () => [savedResourceWrite],
  SessionEffects: SavedResourcesSync,
};
