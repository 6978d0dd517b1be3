import { observeStore } from '../../sync/observe-store';
import { selectIsSignedIn } from '../../sync/session';
import type { AppStore, ThunkExtra } from '../../sync/store-types';
import type { AppFeature } from '../../ui/feature';
import { NotificationEffects } from './NotificationEffects';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { readWrite } from './read-write';

declare module '../../ui/navigation' {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

function cancelAlertsOnSignOut(store: AppStore, { services }: ThunkExtra): () => void {
  let wasSignedIn = false;
  return observeStore(store, selectIsSignedIn, isSignedIn => {
    if (wasSignedIn && !isSignedIn) void services.notifier.cancelAllAlerts();
    wasSignedIn = isSignedIn;
  });
}

export const notificationsFeature: AppFeature = {
  screens: {
    Notifications: { path: 'notifications', getComponent: () => NotificationsScreen },
    NotificationSettings: {
      path: 'notifications/settings',
      getComponent: () => NotificationSettingsScreen,
    },
  },
  getOutboxHandlers: () => [readWrite],
  startListeners: cancelAlertsOnSignOut,
  SessionEffects: NotificationEffects,
};
