import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { printAsync } from 'expo-print';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  createAccount,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../app/e2e';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const STEP_INTERVAL_MS = 750;

test('a routine can be built and run to its end', async () => {
  await launchApp({ account: await createAccount(), path: 'routines' });
  await pressControl('New routine');
  await pressControl('Step-by-step routine');
  await typeText('Routine name', 'Going out');
  await pressControl('Change picture: Step 1');
  await pressControl('Shoes on');
  await pressControl('Add a step');
  await typeText('Step 2', 'Wave to the cat');
  await pressControl('Move up: Step 2');
  await pressControl('Save');
  await pressControl('Start');
  await pressControl('Done: Wave to the cat');
  await new Promise(resolve => setTimeout(resolve, STEP_INTERVAL_MS));
  await pressControl('Done: Shoes on');
  await screen.findByText('All done!');
  await act(async () => fireEvent(screen.getByLabelText('Hold to leave'), 'longPress'));
  expect(await screen.findByRole('heading', { name: 'Going out' })).toBeOnTheScreen();
});

test("a step's photo reaches the server", async () => {
  const account = await createAccount();
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ assets: [{ base64: PNG_BASE64, type: 'image/png' }] });
  await launchApp({ account, path: 'routines/edit/first-then' });
  await pressControl('Change picture: Then');
  await pressControl('Add photo');
  await pressControl('Save');
  await waitFor(async () => {
    const { data } = await account.api.get('/visual-schedules');
    expect(data.items).toMatchObject([
      { steps: [{ photoId: null }, { photoId: expect.any(String) }] },
    ]);
  });
});

test('a photo added on another device prints offline after a restart', async () => {
  const account = await createAccount();
  const [id, photoId] = [randomUUID(), randomUUID()];
  await account.api.put(`/visual-schedules/${id}`, {
    title: 'Visit',
    kind: 'sequence',
    steps: [{ id: randomUUID(), label: 'See Grandma', symbol: 'car', photoId }],
    photos: { [photoId]: `data:image/png;base64,${PNG_BASE64}` },
  });
  await launchApp({ account, path: 'routines' });
  await waitFor(() => screen.UNSAFE_getByType(Image));
  await setOnline(false);
  await restartApp(`routines/view/${id}`);
  await pressControl('Print');
  expect(jest.mocked(printAsync).mock.lastCall[0].html).toContain('<img src="data:image/jpeg');
});
