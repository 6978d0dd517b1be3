import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openDeepLink, pressControl, renderScreen } from '../../../../../test/app/component';

const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
const getFocusedProps = () => sendEvent.mock.lastCall?.[0].props;

async function openSignOutDialog() {
  await renderScreen('profile');
  await pressControl('Sign out');
  await waitFor(() => expect(sendEvent).toHaveBeenCalled());
}

test('a sheet moves the screen reader to its title', async () => {
  await openSignOutDialog();
  expect(getFocusedProps().role).toBe('heading');
});

test('a sheet hides the screen behind it from the screen reader', async () => {
  await openSignOutDialog();
  expect(screen.queryByLabelText('Help now')).toBeNull();
});

test('closing a sheet returns the screen reader to the control that opened it', async () => {
  await openSignOutDialog();
  await pressControl('Cancel');
  await waitFor(() => expect(getFocusedProps().accessibilityLabel).toBe('Sign out'));
});

test('closing a sheet does not move the screen reader to a covered screen', async () => {
  await openSignOutDialog();
  await openDeepLink('help-now');
  sendEvent.mockClear();
  await pressControl('Cancel');
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  expect(sendEvent).not.toHaveBeenCalled();
});
