import AsyncStorage from '@react-native-async-storage/async-storage';
import '@react-native-community/netinfo';
import type { SignInResult } from '@steadykin/domain/account';
import type { AppServices } from '@steadykin/mobile/src/platform/services';
import { createApp } from '@steadykin/mobile/src/shell/create-app';
import { writeRecords } from '@steadykin/mobile/src/sync/record-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { keychain, setItemAsync } from 'expo-secure-store';
import { DeviceEventEmitter, Linking } from 'react-native';
import { checkRenderedTree } from './rendered-tree';

let isMounted = false;

export async function storeSession({ token, user }: SignInResult) {
  await setItemAsync('sessionToken', token);
  await writeRecords([['device/user', user]]);
}

/** Starts the whole app from what the device has stored, optionally through a deep link. */
export async function mountApp(services: AppServices, path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `steadykin://${path}` : null);
  const App = createApp(services);
  render(<App />);
  isMounted = true;
  // With a cold cache, the first start also transforms every module that it loads.
  await screen.findAllByRole('heading', {}, { timeout: 150_000 });
}

export async function closeApp() {
  if (!isMounted) return;
  isMounted = false;
  try {
    checkRenderedTree();
  } finally {
    screen.unmount();
    // Lets the queued storage write finish.
    await new Promise(resolve => setTimeout(resolve, 20));
  }
}

/** Waits until the control with this accessible name is enabled, then presses it. */
export async function pressControl(name: string | RegExp) {
  const control = await waitFor(() => {
    const match = screen
      .getAllByLabelText(name)
      .filter(element => element.props.onClick)
      .at(-1);
    expect(match).toBeEnabled();
    return match;
  });
  checkRenderedTree();
  await act(async () => void fireEvent.press(control));
}

export async function typeText(label: string | RegExp, text: string) {
  const input = (await screen.findAllByLabelText(label))
    .filter(element => element.type === 'TextInput')
    .at(-1);
  await act(async () => void fireEvent.changeText(input, text));
}

async function emitDeviceEvent(name: string, payload?: unknown) {
  await act(async () => void DeviceEventEmitter.emit(name, payload));
}

export const openDeepLink = (path: string) =>
  emitDeviceEvent('url', { url: `steadykin://${path}` });
export const pressAndroidBack = () => emitDeviceEvent('hardwareBackPress');
export const setAppState = (status: 'active' | 'background') =>
  emitDeviceEvent('appState:change', status);
/** Changes what NetInfo reports. It cuts no traffic. */
export const reportNetworkState = (isOnline: boolean) => emitDeviceEvent('networkChange', isOnline);

afterEach(async () => {
  try {
    await closeApp();
  } finally {
    await AsyncStorage.clear();
    keychain.clear();
    DeviceEventEmitter.emit('networkChange', true);
    jest.clearAllMocks();
  }
});
