import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: AppFeature = {};
