import { screen } from '@testing-library/react-native';
import {
  closeApp,
  openDeepLink,
  pressControl,
  renderScreen,
  typeText,
} from '../../../../../../test/app/component';

const EDITOR_PATH = 'routines/edit/haircut';

test('an unsaved routine is restored after a restart', async () => {
  await renderScreen(EDITOR_PATH);
  await typeText('Step 1', 'Drive to Sam');
  await pressControl('Move down: Step 1');
  await closeApp();
  await renderScreen(EDITOR_PATH);
  expect(await screen.findByLabelText('Step 2')).toHaveDisplayValue('Drive to Sam');
});

test('a discarded routine is not restored', async () => {
  await renderScreen(EDITOR_PATH);
  await typeText('Step 1', 'Drive to Sam');
  await pressControl('Back');
  await pressControl('Discard changes');
  await openDeepLink(EDITOR_PATH);
  expect(await screen.findByLabelText('Step 1')).not.toHaveDisplayValue('Drive to Sam');
});
