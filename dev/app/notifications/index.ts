import type { NotificationServices } from '@steadykin/mobile/src/platform/notifications';

export function createFakeNotificationServices(_apiUrl: string): Partial<NotificationServices> {
  return {};
}
