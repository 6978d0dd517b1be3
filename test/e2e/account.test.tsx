import { randomUUID } from 'node:crypto';
import { listRecordKeys } from '@steadykin/mobile/src/sync/record-storage';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import {
  createAccount,
  launchApp,
  pressControl,
  queryDatabase,
  restartApp,
  SERVER_URL,
  typeText,
} from '../app/e2e';

async function signInWithNewAddress() {
  const address = `${randomUUID()}@example.com`;
  await typeText('Email address', address);
  await pressControl('Send me a code');
  await screen.findByLabelText('6-digit code');
  const { data: messages } = await axios.get(`${SERVER_URL}/dev/inbox.json`);
  await typeText(
    '6-digit code',
    messages.find(message => message.to === address).text.match(/\d{6}/)[0]
  );
}

test('a new address signs in with the mailed code and reaches onboarding', async () => {
  await launchApp();
  await signInWithNewAddress();
  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('onboarding resumes at the same step after a restart', async () => {
  await launchApp({ account: await createAccount({ termsAcceptedAt: null }) });
  await typeText('What should we call you?', 'Alex');
  await pressControl(/^Caregiver/);
  await pressControl('Continue');
  await restartApp();
  expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
});

test('an expired token returns to Welcome', async () => {
  const account = await createAccount();
  await queryDatabase(`update sessions set last_used_at = '2020-01-01' where user_id = $1`, [
    account.user.id,
  ]);
  await launchApp({ account });
  expect(await screen.findByLabelText('Send me a code')).toBeOnTheScreen();
});

test('deleting the account on another device wipes this one', async () => {
  const account = await createAccount();
  const listStoredKeys = () => listRecordKeys(`account/${account.user.id}/`);
  await launchApp({ account });
  await waitFor(async () => expect(await listStoredKeys()).not.toEqual([]));
  await account.api.delete('/me');
  await waitFor(async () => expect(await listStoredKeys()).toEqual([]));
});
