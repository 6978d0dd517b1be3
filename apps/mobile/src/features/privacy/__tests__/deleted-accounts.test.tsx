import { screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  FakeApiError,
  renderScreen,
  reportNetworkState,
  TEST_USER,
} from '../../../../../../test/app/component';
import { listRecordKeys, writeRecords } from '../../../sync/record-storage';

const STATUS_ROUTE = `GET /accounts/${TEST_USER.id}/status`;
const DRAFT_KEY = `account/${TEST_USER.id}/slice/chatDrafts`;

function refuseToken() {
  throw new FakeApiError(401, 'unauthorized');
}

async function startWithRefusedToken(routes = {}) {
  const { api } = await renderScreen('', { routes: { 'GET /me': refuseToken, ...routes } });
  await screen.findByLabelText('Send me a code');
  await waitFor(() => expect(api.requests.map(({ route }) => route)).toContain(STATUS_ROUTE));
  return api;
}

async function expectAccountWiped() {
  await waitFor(async () => expect(await listRecordKeys(`account/${TEST_USER.id}/`)).toEqual([]));
}

beforeEach(() => writeRecords([[DRAFT_KEY, { new: 'A private question' }]]));

test('an account that was deleted on another device is wiped', async () => {
  await startWithRefusedToken({ [STATUS_ROUTE]: { isDeleted: true } });
  await expectAccountWiped();
});

test('an account whose token only expired is kept', async () => {
  await startWithRefusedToken({ [STATUS_ROUTE]: { isDeleted: false } });
  await closeApp();
  expect(await listRecordKeys(DRAFT_KEY)).toEqual([DRAFT_KEY]);
});

test('a failed check is repeated when the connection returns', async () => {
  const api = await startWithRefusedToken();
  api.routes[STATUS_ROUTE] = { isDeleted: true };
  await reportNetworkState(false);
  await reportNetworkState(true);
  await expectAccountWiped();
});

test('a deleted account is wiped while another one is signed in', async () => {
  const routes = { [STATUS_ROUTE]: { isDeleted: true } };
  await renderScreen('', { user: { id: 'other' }, routes });
  await expectAccountWiped();
  expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
});
