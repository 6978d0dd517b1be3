import type { NotificationServices } from '@steadykin/mobile/src/platform/notifications';

export const browserNotificationServices: NotificationServices = {
  notifier: { requestPermission: async () => false },
};
