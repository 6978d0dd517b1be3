import { childProfileInputSchema } from '@steadykin/domain/child-profiles';
import { screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  pressControl,
  renderScreen,
  typeText,
} from '../../../../../../test/app/component';

const PROFILE = { id: 'child', ...childProfileInputSchema.parse({ nickname: 'Mia' }) };

function openProfiles() {
  return renderScreen('children', {
    routes: {
      'GET /child-profiles': { items: [PROFILE], nextCursor: null },
      'PUT /child-profiles/child': {},
    },
  });
}

test('switching the assistant off saves the flag', async () => {
  const { api } = await openProfiles();
  await pressControl(/^Let the assistant use this profile/);
  await waitFor(() =>
    expect(api.requests.find(({ route }) => route === 'PUT /child-profiles/child')?.body).toEqual({
      ...PROFILE,
      isSharedWithAssistant: false,
    })
  );
});

test('a deleted profile disappears before the server is reached', async () => {
  await openProfiles();
  await pressControl('Edit Mia');
  await pressControl('Delete this profile');
  await pressControl('Delete');
  expect(await screen.findByText('Tell us about your child')).toBeOnTheScreen();
});

test('an unsaved profile is restored after a restart', async () => {
  await renderScreen('children/edit');
  await typeText('Nickname', 'Leo');
  await closeApp();
  await renderScreen('children/edit');
  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Leo');
});
