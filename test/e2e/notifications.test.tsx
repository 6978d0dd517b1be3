import { notificationCenter } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createAccount, launchApp, pressControl, queryDatabase, setOnline } from '../app/e2e';

afterEach(() => notificationCenter.reset());

const listScheduledTips = () =>
  [...notificationCenter.triggers.values()].filter(({ notification }) =>
    notification.id.startsWith('tip:')
  );

async function launchWithAlertsOn() {
  const account = await createAccount();
  await launchApp({ account, path: 'notifications/settings' });
  await pressControl('Turn on alerts');
  await waitFor(() => expect(listScheduledTips().length).toBeGreaterThanOrEqual(7));
  return account;
}

async function insertNotification(userId: string, title: string, path: string | null) {
  const [{ id }] = await queryDatabase(
    `insert into notifications (user_id, kind, dedupe_id, title, body, path)
     values ($1, 'system', $2, $2, 'Take a look', $3) returning id`,
    [userId, title, path]
  );
  return id;
}

const waitUntilRead = (id: string) =>
  waitFor(async () =>
    expect(await queryDatabase('select read from notifications where id = $1', [id])).toEqual([
      { read: true },
    ])
  );

test('an inbox row opens its subject and becomes read', async () => {
  const account = await createAccount();
  const id = await insertNotification(account.user.id, 'New lessons', 'videos');
  await launchApp({ account });
  await pressControl(/^Notifications, \d unread/);
  await pressControl(/^New, New lessons/);
  expect(await screen.findByLabelText(/^Giving time to answer/)).toBeOnTheScreen();
  await waitUntilRead(id);
});

test('a row that was read offline is marked read on reconnection', async () => {
  const account = await createAccount();
  const id = await insertNotification(account.user.id, 'Holiday hours', null);
  await launchApp({ account, path: 'notifications' });
  await screen.findByLabelText(/^New, Holiday hours/);
  await setOnline(false);
  await pressControl(/^New, Holiday hours/);
  expect(screen.getByLabelText(/^Holiday hours/)).toBeOnTheScreen();
  await setOnline(true);
  await waitUntilRead(id);
});

test("pressing a scheduled tip marks the tip's inbox row read", async () => {
  const { user } = await launchWithAlertsOn();
  const { notification } = listScheduledTips().at(-1);
  const id = await insertNotification(user.id, 'Tip', notification.data.path);
  await act(async () => notificationCenter.pressNotification(notification));
  await waitUntilRead(id);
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
  await pressControl(/^Daily tip/);
  await waitFor(() => expect(listScheduledTips()).toEqual([]));
});
