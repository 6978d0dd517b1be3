import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native/pure';
import React from 'react';
import { AppState, DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';
import WebSocket from 'ws';
import XMLHttpRequest from 'xhr2';

Object.assign(globalThis, { XMLHttpRequest, WebSocket });
Object.assign(globalThis, { requestIdleCallback: jest.fn(), cancelIdleCallback: jest.fn() });
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });
// React captures a stack for each element until this counter passes a limit: an eighth of the run time.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set: () => undefined }
);
// The preset's mock would record each of the scheduler's calls.
performance.now = () => Date.now();
// Each test closes its app in `closeApp`, after the rendered tree has been checked.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`appState:${type}`, listener)
  );
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
jest.mocked(Linking.openURL).mockResolvedValue(true);

// Responses and socket events arrive on real timers, outside any `act` scope.
const reportError = console.error;
console.error = (...args) => {
  if (!/not wrapped in act|not configured to support act/.test(String(args[0])))
    reportError(...args);
};
