import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  FakeApiError,
  pressControl,
  renderScreen,
  typeText,
} from '../../../../../../test/app/component';

async function openCodeScreen(verifyCode = () => ({})) {
  const { api } = await renderScreen('welcome', {
    user: null,
    routes: { 'POST /auth/code': { challengeId: 'challenge' }, 'POST /auth/verify': verifyCode },
  });
  await typeText('Email address', 'sam@example.com');
  await pressControl('Send me a code');
  await screen.findByLabelText('6-digit code');
  return api;
}

function rejectCode() {
  throw new FakeApiError(400, 'code_incorrect');
}

test('Welcome explains a malformed address at its field', async () => {
  await renderScreen('welcome', { user: null });
  await typeText('Email address', 'sam@');
  await pressControl('Send me a code');
  expect(await screen.findByText("That doesn't look like an email address.")).toBeOnTheScreen();
});

test('Welcome keeps the address when the request fails', async () => {
  await renderScreen('welcome', { user: null });
  await typeText('Email address', 'sam@example.com');
  await pressControl('Send me a code');
  await screen.findByText(/We can't reach Steadykin/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
});

test('Welcome offers no text message option when the server has only e-mail', async () => {
  await renderScreen('welcome', {
    user: null,
    routes: { 'GET /auth/providers': { items: ['email'], nextCursor: null } },
  });
  expect(screen.queryByLabelText('Text message')).toBeNull();
});

test('the code screen explains an incorrect code', async () => {
  await openCodeScreen(rejectCode);
  await typeText('6-digit code', '123 456');
  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('the code screen accepts Arabic-Indic digits', async () => {
  const api = await openCodeScreen(rejectCode);
  await typeText('6-digit code', '١٢٣٤٥٦');
  expect(api.requests.at(-1).body.code).toBe('123456');
});

test('the code field is inside a scroll view, for large text sizes', async () => {
  await openCodeScreen();
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  expect(scrollView.findAllByProps({ 'aria-label': '6-digit code' })).not.toHaveLength(0);
});
