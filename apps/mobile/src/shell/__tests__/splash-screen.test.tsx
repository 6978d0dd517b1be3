import { screen, waitFor } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { renderScreen } from '../../../../../test/app/component';
import { deviceSecureStorage } from '../../platform/secure-storage';
import { writeRecords } from '../../sync/record-storage';
import { DARK_PALETTE } from '../../ui/palette';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

test('the splash screen stays while the stored session loads', async () => {
  let resolveToken: (token: string) => void;
  const getItem = jest.fn(() => new Promise(resolve => (resolveToken = resolve)));
  const started = renderScreen('', {
    services: { secureStorage: { ...deviceSecureStorage, getItem } },
  });
  while (getItem.mock.calls.length === 0) await new Promise(resolve => setTimeout(resolve, 10));
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  resolveToken('token');
  await started;
});

test('the splash screen hides once, with the first screen rendered', async () => {
  jest.mocked(hide).mockImplementation(() => screen.queryByLabelText('Help now') !== null);
  await renderScreen('');
  await waitFor(() => expect(hide).toHaveBeenCalledTimes(1));
  expect(hide).toHaveReturnedWith(true);
});

test("the native root view takes the chosen theme's background", async () => {
  await writeRecords([['device/preferences', { theme: 'dark' }]]);
  await renderScreen('');
  await waitFor(() => expect(setBackgroundColorAsync).toHaveBeenCalled());
  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([[DARK_PALETTE.background]]);
});
