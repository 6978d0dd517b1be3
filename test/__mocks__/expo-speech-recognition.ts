import { EventEmitter } from 'node:events';

/** Lets a test emit the native module's events and see whether it is recognizing. */
export const fakeRecognizer = { events: new EventEmitter(), isRunning: false };

export const ExpoSpeechRecognitionModule = {
  addListener(name, listener) {
    fakeRecognizer.events.on(name, listener);
    return { remove: () => fakeRecognizer.events.off(name, listener) };
  },
  start: jest.fn(() => {
    fakeRecognizer.isRunning = true;
    fakeRecognizer.events.emit('start');
  }),
  abort: jest.fn(() => {
    fakeRecognizer.isRunning = false;
  }),
  supportsOnDeviceRecognition: jest.fn(() => true),
  getSupportedLocales: jest.fn(async () => ({ locales: ['en-US'], installedLocales: ['en-US'] })),
  androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_success' })),
};
