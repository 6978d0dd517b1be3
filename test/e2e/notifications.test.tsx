import { notificationCenter } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createAccount, launchApp, press, queryDatabase, setOnline } from '../app/e2e';

afterEach(() => notificationCenter.reset());

const listScheduledTips = () =>
  [...notificationCenter.triggers.values()].filter(({ notification }) =>
    notification.id.startsWith('tip:')
  );

async function launchWithAlertsOn() {
  await launchApp({ account: await createAccount(), path: 'notifications/settings' });
  await press('Turn on alerts');
  await waitFor(() => expect(listScheduledTips().length).toBeGreaterThanOrEqual(7));
}

test('an inbox row opens its subject and becomes read', async () => {
  const account = await createAccount();
  const [{ id }] = await queryDatabase(
    `insert into notifications (user_id, kind, dedupe_id, title, body, path)
     values ($1, 'system', 'e2e', 'New lessons', 'Take a look', 'videos') returning id`,
    [account.user.id]
  );
  await launchApp({ account });
  await press(/^Notifications, \d unread/);
  await press(/^New, New lessons/);
  expect(await screen.findByLabelText(/^Giving time to answer/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await queryDatabase('select read from notifications where id = $1', [id])).toEqual([
      { read: true },
    ])
  );
});

test('a tip that the device scheduled opens offline', async () => {
  await launchWithAlertsOn();
  const { notification } = listScheduledTips().at(-1);
  await setOnline(false);
  await act(async () => notificationCenter.pressNotification(notification));
  expect(await screen.findByText(notification.body)).toBeOnTheScreen();
});

test('muting the daily tip cancels its scheduled alerts', async () => {
  await launchWithAlertsOn();
  await press(/^Daily tip/);
  await waitFor(() => expect(listScheduledTips()).toEqual([]));
});
