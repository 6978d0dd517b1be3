import { childProfileInputSchema } from '@steadykin/domain/child-profiles';
import { screen } from '@testing-library/react-native';
import {
  FakeApiError,
  openDeepLink,
  pressControl,
  renderScreen,
  setAppState,
} from '../../../../../../test/app/component';

const CHILD = { id: 'child', ...childProfileInputSchema.parse({ nickname: 'Mia' }) };
const PROFILE_ROUTES = { 'GET /child-profiles': { items: [CHILD], nextCursor: null } };

test('the editor offers no empty form in place of a sheet that failed to load', async () => {
  await renderScreen('safety-sheet/edit', { routes: PROFILE_ROUTES });
  await screen.findByText(/We can't reach Steadykin/);
  expect(screen.queryByLabelText('Save')).toBeNull();
});

async function expireToken() {
  const { api } = await renderScreen('children', { routes: { ...PROFILE_ROUTES } });
  await screen.findByText('Mia');
  api.routes['GET /child-profiles'] = () => {
    throw new FakeApiError(401, 'unauthorized');
  };
  await openDeepLink('journal');
  await screen.findByLabelText('Send me a code');
}

test('with an expired token, the sheet survives a return to the foreground', async () => {
  await expireToken();
  await setAppState('background');
  await setAppState('active');
  await openDeepLink('safety-sheet');
  expect(await screen.findByText(/^May be autistic/)).toBeOnTheScreen();
});

test('with an expired token, the sheet can be removed from the device', async () => {
  await expireToken();
  await openDeepLink('safety-sheet');
  await pressControl('Remove my data from this phone');
  await pressControl('Sign out');
  expect(await screen.findByText(/^There is no safety sheet on this phone/)).toBeOnTheScreen();
});
