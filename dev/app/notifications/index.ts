import type { PushMessage } from '@steadykin/domain/notifications';
import { createId } from '@steadykin/mobile/src/platform/ids';
import type { NotificationServices, Push } from '@steadykin/mobile/src/platform/notifications';
import axios from 'axios';

const POLL_INTERVAL_MS = 5000;

/** Polls the development server for the inbox notifications that it "pushed" to this token. */
function createFakePush(apiUrl: string): Push {
  let token: string | undefined;

  async function fetchMessages(): Promise<PushMessage[]> {
    if (!token) return [];
    const response = await axios
      .get<PushMessage[]>(`${apiUrl}/dev/push/${token}`)
      .catch(() => undefined);
    return response?.data ?? [];
  }

  return {
    requestPermission: async () => true,
    getToken: async () => (token ??= `fake-${createId()}`),
    onMessage(listener) {
      const timer = setInterval(
        () => void fetchMessages().then(messages => messages.forEach(listener)),
        POLL_INTERVAL_MS
      );
      return () => clearInterval(timer);
    },
  };
}

export function createFakeNotificationServices(apiUrl: string): Partial<NotificationServices> {
  return { push: createFakePush(apiUrl) };
}
