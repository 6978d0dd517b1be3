import type { NotificationKind } from '@steadykin/domain/notifications';
import { raiseNotification } from '@steadykin/server/src/features/notifications/raise-notification';
import type { Scene, SceneTools } from '../scene';

const INBOX_CONTENT: [NotificationKind, string, string][] = [
  ['order', 'Your order is paid', 'We will tell you when it ships.'],
  ['tip', 'Your daily tip', 'Offer earmuffs before you walk into a loud place.'],
  ['community', 'Alex replied to your post', 'A picture schedule helped our mornings too.'],
];

async function fillInbox({ api, server: { context }, userId }: SceneTools): Promise<string> {
  for (const [kind, title, body] of INBOX_CONTENT) {
    const event = { userId, kind, dedupeKey: 'scene', getText: () => ({ title, body }) };
    await raiseNotification(context, context.db, event);
    if (kind === 'order') await api.post('/notifications/read-all');
  }
  return 'notifications';
}

export const scenes: Scene[] = [
  { name: 'notifications-inbox', user: {}, path: fillInbox },
  { name: 'notifications-empty', user: {}, path: 'notifications' },
  { name: 'notifications-settings', user: {}, path: 'notifications/settings' },
  {
    name: 'notifications-time',
    user: {},
    path: 'notifications/settings',
    interact: ({ pressControl }) => pressControl('notifications:settings.tipMinute'),
  },
];
