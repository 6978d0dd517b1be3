import notifee, { AlarmType, AuthorizationStatus, notificationCenter } from '@notifee/react-native';
import { DEFAULT_NOTIFICATION_PREFERENCES } from '@steadykin/domain/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  FakeApiError,
  pressControl,
  renderScreen,
  setAppState,
} from '../../../../../../test/app/component';

const REPLY = {
  id: 'reply',
  kind: 'community',
  title: 'Alex replied',
  body: 'We saw that at age three too.',
  path: null,
  read: false,
  createdAt: '2027-01-10T12:00:00.000Z',
};
const TIP = { id: 'tip', text: 'Count to ten.', audience: 'all', date: '2099-01-01' };

afterEach(() => notificationCenter.reset());

async function renderWithEmptyInbox(path: string, preferences: object = {}) {
  const { api, socket } = await renderScreen(path, {
    routes: {
      'GET /notifications/summary': { unreadCount: 0, latestUnread: null },
      'GET /notification-preferences': { ...DEFAULT_NOTIFICATION_PREFERENCES, ...preferences },
      'GET /tips/daily': { items: [TIP], nextCursor: null },
    },
  });
  async function deliverReply() {
    api.routes['GET /notifications/summary'] = { unreadCount: 1, latestUnread: REPLY };
    await act(async () => socket.emitFromServer('notifications:changed'));
  }
  return { api, deliverReply };
}

async function turnAlertsOn() {
  await pressControl('Turn on alerts');
  await waitFor(() => expect(notificationCenter.triggers.size).toBe(1));
}

test("the unread count follows the server's signal", async () => {
  const { deliverReply } = await renderWithEmptyInbox('');
  await screen.findByLabelText('Notifications');
  await deliverReply();
  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

test('a reply that arrives in the background is displayed without its text', async () => {
  const { deliverReply } = await renderWithEmptyInbox('notifications/settings', {
    hasQuietHours: false,
  });
  await turnAlertsOn();
  await setAppState('background');
  await deliverReply();
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  expect(JSON.stringify(notifee.displayNotification.mock.calls)).not.toMatch(/Alex|age three/);
  await setAppState('active');
});

test('a reminder in quiet hours is scheduled, inexactly, for their end', async () => {
  await renderWithEmptyInbox('notifications/settings', { tipMinute: 6 * 60 });
  await turnAlertsOn();
  expect(notificationCenter.triggers.get('tip:2099-01-01')).toMatchObject({
    notification: { body: TIP.text, android: { smallIcon: 'ic_notification' } },
    trigger: {
      timestamp: Date.parse('2099-01-01T07:00:00Z'),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  });
});

test('a denied permission offers the system settings and schedules nothing', async () => {
  notificationCenter.authorizationStatus = AuthorizationStatus.DENIED;
  await renderWithEmptyInbox('notifications/settings');
  await pressControl('Turn on alerts');
  expect(await screen.findByLabelText('Open Settings')).toBeOnTheScreen();
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('the end of the session cancels scheduled alerts', async () => {
  const { api } = await renderWithEmptyInbox('notifications/settings');
  await turnAlertsOn();
  api.routes['PUT /notification-preferences'] = () => {
    throw new FakeApiError(401, 'unauthorized');
  };
  await pressControl(/^Replies/);
  await waitFor(() => expect(notificationCenter.triggers.size).toBe(0));
});

test('a preference that fails to save is restored', async () => {
  await renderWithEmptyInbox('notifications/settings');
  await pressControl(/^Replies/);
  await screen.findByText(/can't reach Steadykin/);
  expect(screen.getByLabelText(/^Replies/)).toBeChecked();
});
