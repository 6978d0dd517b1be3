import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createAccount, launchApp, press, restartApp, setOnline, typeText } from '../app/e2e';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const STEP_INTERVAL_MS = 750;

test('a routine can be built and run to its end', async () => {
  await launchApp({ account: await createAccount(), path: 'routines' });
  await press('New routine');
  await press('Step-by-step routine');
  await typeText('Routine name', 'Going out');
  await press('Change picture: Step 1');
  await press('Shoes on');
  await press('Add a step');
  await typeText('Step 2', 'Wave to the cat');
  await press('Move up: Step 2');
  await press('Save');
  await press('Start');
  await press('Done: Wave to the cat');
  await new Promise(resolve => setTimeout(resolve, STEP_INTERVAL_MS));
  await press('Done: Shoes on');
  await screen.findByText('All done!');
  await act(async () => fireEvent(screen.getByLabelText('Hold to leave'), 'longPress'));
  expect(await screen.findByRole('heading', { name: 'Going out' })).toBeOnTheScreen();
});

test("a step's photo syncs and still shows offline after a restart", async () => {
  const account = await createAccount();
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ assets: [{ base64: PNG_BASE64, type: 'image/png' }] });
  await launchApp({ account, path: 'routines/edit/first-then' });
  await press('Change picture: Then');
  await press('Add photo');
  await press('Save');
  const schedule = await waitFor(async () => {
    const { data } = await account.api.get('/visual-schedules');
    expect(data.items).toHaveLength(1);
    return data.items[0];
  });
  await setOnline(false);
  await restartApp(`routines/view/${schedule.id}`);
  await screen.findByLabelText('Start');
  expect(JSON.stringify(screen.toJSON())).toContain('data:image/');
});
