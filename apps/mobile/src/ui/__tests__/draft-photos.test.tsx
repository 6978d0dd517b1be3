import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  closeApp,
  pressControl,
  renderScreen,
  TEST_USER,
  typeText,
} from '../../../../../test/app/component';
import { writeRecords } from '../../sync/record-storage';

const PHOTO_BASE64 = 'UEhPVE8=';
const PHOTO_URI = `data:image/jpeg;base64,${PHOTO_BASE64}`;
const ROUTINE_PATH = 'routines/edit/haircut';
const SAFETY_SHEET_PATH = 'safety-sheet/edit';
const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const routes = { 'GET /child-profiles': { items: [], nextCursor: null } };

async function choosePhoto(base64 = PHOTO_BASE64) {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ base64 }] });
  await pressControl('Add photo');
}

async function addStepPhoto(stepNumber: number, base64?: string) {
  await pressControl(`Change picture: Step ${stepNumber}`);
  await choosePhoto(base64);
}

async function readStoredRows() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, json]) => json);
}

async function expectImageShown(uri: string) {
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image).map(image => image.props.source)).toContainEqual({
      uri,
    })
  );
}

test("a restored routine is saved with its new step's photo", async () => {
  await renderScreen(ROUTINE_PATH);
  await addStepPhoto(1);
  await closeApp();
  const { api } = await renderScreen(ROUTINE_PATH);
  await pressControl('Save');
  const { steps, photos } = await waitFor(
    () => api.requests.find(({ route }) => route.startsWith('PUT /visual-schedules/')).body
  );
  expect(photos[steps[0].photoId]).toBe(PHOTO_URI);
});

test("large photos keep every stored row below Android's limit", async () => {
  await renderScreen(ROUTINE_PATH);
  for (const stepNumber of [1, 2, 3, 4])
    await addStepPhoto(stepNumber, String(stepNumber).repeat(590_000));
  await closeApp();
  const rowLengths = (await readStoredRows()).map(json => json.length);
  expect(rowLengths.reduce((sum, length) => sum + length)).toBeGreaterThan(ANDROID_MAX_ROW_BYTES);
  expect(Math.max(...rowLengths)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('a discarded draft leaves no photo in storage', async () => {
  await renderScreen(ROUTINE_PATH);
  await addStepPhoto(1);
  await pressControl('Back');
  await pressControl('Discard changes');
  await closeApp();
  expect((await readStoredRows()).join()).not.toContain(PHOTO_BASE64);
});

test('typing does not rewrite the photo', async () => {
  await renderScreen(SAFETY_SHEET_PATH, { routes });
  await choosePhoto();
  await waitFor(async () => expect((await readStoredRows()).join()).toContain(PHOTO_BASE64));
  jest.mocked(AsyncStorage.multiSet).mockClear();
  await typeText(/^Full name/, 'Mia Example');
  await closeApp();
  const writtenJson = JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls);
  expect(writtenJson).toContain('Mia Example');
  expect(writtenJson).not.toContain(PHOTO_BASE64);
});

test('a safety sheet draft reopens with its photo', async () => {
  await renderScreen(SAFETY_SHEET_PATH, { routes });
  await choosePhoto();
  await closeApp();
  await renderScreen(SAFETY_SHEET_PATH, { routes });
  await expectImageShown(PHOTO_URI);
});

test('a draft that holds its photo inline opens with it', async () => {
  const drafts = { 'safety-sheet/new': { sheet: { photoDataUri: PHOTO_URI, contacts: [] } } };
  await writeRecords([[`account/${TEST_USER.id}/slice/formDrafts`, drafts]]);
  await renderScreen(SAFETY_SHEET_PATH, { routes });
  await expectImageShown(PHOTO_URI);
});

test('a post draft reopens with its photo', async () => {
  await renderScreen('new-post');
  await pressControl('I agree');
  await choosePhoto();
  await closeApp();
  await renderScreen('new-post');
  await expectImageShown(PHOTO_URI);
});

test('an Admin draft reopens with its uploaded image', async () => {
  const upload = { key: 'image.jpg', url: 'http://127.0.0.1/media/image.jpg' };
  const options = { user: { isStaff: true }, routes: { 'POST /admin/uploads/image': upload } };
  await renderScreen('admin/new/products', options);
  await choosePhoto();
  await expectImageShown(upload.url);
  await closeApp();
  await renderScreen('admin/new/products', options);
  await expectImageShown(upload.url);
});
