import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  closeApp,
  pressControl,
  renderScreen,
  TEST_USER,
  typeText,
} from '../../../../../test/app/component';
import { deviceSecureStorage } from '../../platform/secure-storage';
import { readRecords, writeRecords } from '../../sync/record-storage';

const ACCOUNT_PREFIX = `account/${TEST_USER.id}/`;
const COMPOSER_LABEL = 'Ask anything';

async function storeChatDraft() {
  await renderScreen('conversation');
  await typeText(COMPOSER_LABEL, 'Half a question');
  await closeApp();
}

test('a corrupt record loses no other record', async () => {
  await storeChatDraft();
  await AsyncStorage.setItem(`${ACCOUNT_PREFIX}query/getHome(undefined)`, '{"version":1,"val');
  await renderScreen('conversation');
  expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
});

test('a failed batch read falls back to single records', async () => {
  await writeRecords([['device/user', TEST_USER]]);
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));
  expect(await readRecords('device/')).toEqual(new Map([['device/user', TEST_USER]]));
});

test('a failed keychain read loses neither the session nor a draft', async () => {
  await storeChatDraft();
  const secureStorage = {
    ...deviceSecureStorage,
    getItem: () => Promise.reject(new Error('Locked')),
  };
  await renderScreen('welcome', { user: null, services: { secureStorage } });
  await closeApp();
  await renderScreen('conversation', { user: null });
  expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
});

test('a failed storage read does not sign the user out of the next start', async () => {
  await storeChatDraft();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database is locked'));
  await renderScreen('welcome', { user: null });
  await closeApp();
  await renderScreen('conversation', { user: null });
  expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
});

describe('after a render error', () => {
  let reportError: jest.SpyInstance;
  beforeEach(() => {
    reportError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => reportError.mockRestore());

  const MALFORMED_HOME = { 'GET /home': { news: [], tip: {}, upcomingTips: null } };

  test('the screen offers the emergency call', async () => {
    await renderScreen('', { routes: MALFORMED_HOME });
    await pressControl('Call 911');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  });

  test('the other tabs still open', async () => {
    await renderScreen('', { routes: MALFORMED_HOME });
    await screen.findByText('Something went wrong');
    await pressControl('Learn');
    expect(await screen.findByText('RBT path')).toBeOnTheScreen();
  });

  test('outside any screen, the app still offers the emergency call', async () => {
    const layoutDirection = {
      isRtl: () => false,
      setRtlAtNextStart() {
        throw new Error('I18nManager failed');
      },
    };
    await renderScreen('', { services: { layoutDirection } });
    await pressControl('Call 911');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  });
});
