import type { NotificationServices } from '.';

export const deviceNotificationServices: NotificationServices = {
  notifier: { requestPermission: async () => false },
};
