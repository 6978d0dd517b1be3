import { screen } from '@testing-library/react-native';
import {
  pressControl,
  renderScreen,
  TEST_USER,
  typeText,
} from '../../../../../../test/app/component';

test('saving the profile returns to Profile with the new name', async () => {
  await renderScreen('profile', {
    routes: { 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) },
  });
  await pressControl(/^Edit profile/);
  await typeText('What should we call you?', 'Morgan');
  await pressControl('Save');
  expect(await screen.findByLabelText('Edit profile, Morgan')).toBeOnTheScreen();
});
