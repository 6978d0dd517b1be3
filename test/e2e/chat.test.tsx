import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  launchApp,
  openDeepLink,
  pressControl,
  queryDatabase,
  restartApp,
  setOnline,
  typeText,
} from '../app/e2e';

const QUESTION = 'How do I handle meltdowns?';

async function sendMessage(text: string) {
  await typeText('Ask anything', text);
  await pressControl('Send');
}

test('acceptance check 1: an applicant finishes onboarding and Home shows a tip and path step 1', async () => {
  await launchApp({ account: await createAccount({ termsAcceptedAt: null, role: 'other' }) });
  await typeText('What should we call you?', 'Alex');
  await pressControl(/^RBT applicant/);
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl(/^I agree/);
  await pressControl('Get started');
  expect(await screen.findByText("Today's tip")).toBeOnTheScreen();
  expect(screen.getByText(/^Continue · Step 1 of/)).toBeOnTheScreen();
});

test('acceptance check 2: a reply streams, three follow-ups appear, and tapping one sends it', async () => {
  await launchApp({ account: await createAccount(), path: 'ask' });
  await pressControl('New chat');
  await sendMessage(QUESTION);
  await screen.findByText(/^A meltdown happens/);
  await screen.findByLabelText('Guide: During a meltdown');
  expect(screen.getAllByTestId('suggestion')).toHaveLength(3);
  await pressControl('What do I do afterward?');
  expect(await screen.findByLabelText('Guide: After a meltdown')).toBeOnTheScreen();
});

test('acceptance check 3: the 21st message opens the Paywall and is not stored', async () => {
  const account = await createAccount();
  await queryDatabase(
    `insert into message_usage values ($1, (now() at time zone 'utc')::date, now() + interval '1 hour', 20)`,
    [account.user.id]
  );
  await launchApp({ account, path: 'conversation' });
  await sendMessage(QUESTION);
  expect(await screen.findByLabelText(/^Subscribe/)).toBeOnTheScreen();
  const rows = await queryDatabase(
    'select 1 from messages join conversations c on c.id = conversation_id where c.user_id = $1',
    [account.user.id]
  );
  expect(rows).toEqual([]);
});

test('acceptance check 11: offline, Home shows the cached tip and Send is disabled', async () => {
  const account = await createAccount();
  const { tip } = (await account.api.get('/home')).data;
  await launchApp({ account });
  await screen.findByText(tip.text);
  await setOnline(false);
  await restartApp();
  expect(screen.getByText(tip.text)).toBeOnTheScreen();
  await openDeepLink('conversation');
  await typeText('Ask anything', QUESTION);
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a draft survives a restart', async () => {
  await launchApp({ account: await createAccount(), path: 'conversation' });
  await typeText('Ask anything', 'Half a thought');
  await restartApp('conversation');
  expect(await screen.findByLabelText('Ask anything')).toHaveDisplayValue('Half a thought');
});

test('deleting a conversation removes it from the list', async () => {
  const account = await createAccount();
  const { data } = await account.api.post('/conversations', {});
  await account.api.patch(`/conversations/${data.id}`, { title: 'Bedtime' });
  await launchApp({ account, path: 'ask' });
  await pressControl('Options for Bedtime');
  await pressControl('Delete');
  await screen.findByText('Delete this chat?');
  await pressControl('Delete');
  expect(await screen.findByText('Ask your first question')).toBeOnTheScreen();
});

test('guides can be searched offline after a restart', async () => {
  await launchApp({ account: await createAccount(), path: 'guides' });
  await screen.findByText('During a meltdown');
  await setOnline(false);
  await restartApp('guides');
  await typeText('Search guides', 'haircut');
  await waitFor(() => expect(screen.queryByText('During a meltdown')).toBeNull());
  await pressControl(/^Haircuts/);
  expect(await screen.findByText('When to get help')).toBeOnTheScreen();
});
