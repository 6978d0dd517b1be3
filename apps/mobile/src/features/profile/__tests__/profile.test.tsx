import { screen } from '@testing-library/react-native';
import { press, renderScreen, TEST_USER, typeText } from '../../../../../../test/app/component';

test('saving the profile returns to Profile with the new name', async () => {
  await renderScreen('profile', {
    routes: { 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) },
  });
  await press(/^Edit profile/);
  await typeText('What should we call you?', 'Morgan');
  await press('Save');
  expect(await screen.findByLabelText('Edit profile, Morgan')).toBeOnTheScreen();
});
