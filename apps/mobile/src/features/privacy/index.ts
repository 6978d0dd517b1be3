import type { AppFeature } from '../../ui/feature';
import { DataControlsScreen } from './DataControlsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { startDeletedAccountCheck } from './deleted-accounts';

declare module '../../ui/navigation' {
  interface RouteParams {
    DataControls: undefined;
    DeleteAccount: undefined;
  }
}

export const privacyFeature: AppFeature = {
  screens: {
    DataControls: { path: 'profile/data', getComponent: () => DataControlsScreen },
    DeleteAccount: { path: 'profile/delete', getComponent: () => DeleteAccountScreen },
  },
  startSocketListeners: store => startDeletedAccountCheck(store),
};
