import { screen, waitFor } from '@testing-library/react-native';
import { createAccount, launchApp, pressControl, restartApp, setOnline } from '../app/e2e';

test('the path is readable offline, and a step marked there is saved on reconnecting', async () => {
  const account = await createAccount({ role: 'rbt_applicant' });
  await launchApp({ account, path: 'rbt/path' });
  await screen.findByText('0 of 12 steps done');
  await setOnline(false);
  await restartApp('rbt/path');
  await pressControl('Mark done');
  expect(await screen.findByText('1 of 12 steps done')).toBeOnTheScreen();
  await setOnline(true);
  await waitFor(async () =>
    expect((await account.api.get('/path-steps')).data.items[0].doneAt).not.toBeNull()
  );
});
