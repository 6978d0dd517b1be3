import { notificationCenter } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  openDeepLink,
  pressControl,
  pressAndroidBack,
  renderScreen,
  TEST_USER,
  typeText,
} from '../../../../../test/app/component';

const SIGN_IN_ROUTES = {
  'POST /auth/code': { challengeId: TEST_USER.id },
  'POST /auth/verify': { token: 'token', user: TEST_USER },
};

async function signIn() {
  await typeText('Email address', TEST_USER.authId);
  await pressControl('Send me a code');
  await typeText('6-digit code', '123456');
}

test('a link that launches the app while signed out opens after sign-in', async () => {
  await renderScreen('tools', { user: null, routes: SIGN_IN_ROUTES });
  await signIn();
  expect(await screen.findByText('Moments journal')).toBeOnTheScreen();
});

test('a link that arrives on the Welcome screen opens after sign-in', async () => {
  await renderScreen('welcome', { user: null, routes: SIGN_IN_ROUTES });
  // React Navigation reports, in development, that no screen handles the link yet.
  const reportError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await openDeepLink('tools');
  reportError.mockRestore();
  await signIn();
  expect(await screen.findByText('Moments journal')).toBeOnTheScreen();
});

test('a notification pressed while signed out opens after sign-in', async () => {
  await AsyncStorage.setItem('notifier/hasOptedIn', 'true');
  await renderScreen('welcome', { user: null, routes: SIGN_IN_ROUTES });
  notificationCenter.pressNotification({ data: { path: 'tools' } });
  await signIn();
  expect(await screen.findByText('Moments journal')).toBeOnTheScreen();
});

test('a launch link that the system reports late still opens', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 1500, 'steadykin://tools')));
  await renderScreen('');
  expect(await screen.findByText('Moments journal')).toBeOnTheScreen();
});

test('going back from a launch link shows Home', async () => {
  await renderScreen('tools');
  await (Platform.OS === 'android' ? pressAndroidBack() : pressControl('Back'));
  expect(await screen.findByText('Having a hard moment?')).toBeOnTheScreen();
});
