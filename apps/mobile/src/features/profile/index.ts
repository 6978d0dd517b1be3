import type { AppFeature } from '../../ui/feature';
import { AboutScreen } from './AboutScreen';
import { DevicesScreen } from './DevicesScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Profile: undefined;
    ProfileEditor: undefined;
    Devices: undefined;
    About: undefined;
  }
}

export const profileFeature: AppFeature = {
  screens: {
    Profile: { path: 'profile', getComponent: () => ProfileScreen },
    ProfileEditor: { path: 'profile/edit', getComponent: () => ProfileEditorScreen },
    Devices: { path: 'profile/devices', getComponent: () => DevicesScreen },
    About: { path: 'about', getComponent: () => AboutScreen },
  },
};
