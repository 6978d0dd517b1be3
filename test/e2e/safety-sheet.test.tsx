import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  launchApp,
  pressControl,
  queryDatabase,
  restartApp,
  setOnline,
  typeText,
} from '../app/e2e';

const PHOTO_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

test('a first sheet creates the child profile with it', async () => {
  const account = await createAccount();
  await launchApp({ account, path: 'safety-sheet' });
  await pressControl('Make a safety sheet');
  await typeText('Nickname', 'Mia');
  await typeText('Where they may go', 'The pond');
  await pressControl('Save');
  await screen.findByText('The pond');
  await waitFor(async () =>
    expect((await account.api.get('/safety-sheets')).data.items).toMatchObject([
      { likelyLocations: 'The pond' },
    ])
  );
});

test('the sheet and its photo open offline after the token has expired', async () => {
  const account = await createAccount();
  const { data: child } = await account.api.post('/child-profiles', {
    nickname: 'Mia',
    calmingStrategies: 'Humming',
  });
  await account.api.put(`/child-profiles/${child.id}/safety-sheet`, {
    photoDataUri: PHOTO_DATA_URI,
  });
  await launchApp({ account, path: 'safety-sheet' });
  await screen.findByLabelText('Photo of Mia');
  await queryDatabase(`update sessions set last_used_at = '2020-01-01' where user_id = $1`, [
    account.user.id,
  ]);
  await restartApp();
  await screen.findByLabelText('Send me a code');
  await setOnline(false);
  await restartApp();
  await pressControl('Help now');
  await pressControl(/safety sheet/i);
  expect(await screen.findByLabelText('Photo of Mia')).toBeOnTheScreen();
  expect(screen.getByText('Humming')).toBeOnTheScreen();
});
