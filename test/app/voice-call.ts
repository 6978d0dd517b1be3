import { setTimeout as sleep } from 'node:timers/promises';
import { act, waitFor } from '@testing-library/react-native';
import { fakeMicrophone } from 'expo-audio';
import { fakeRecognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { pressControl } from './device';

/** Longer than the interval in which the reply buttons ignore a second tap. */
const REPLY_INTERVAL_MS = 450;

export function setAndroidApiLevel(apiLevel: number) {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  setAndroidApiLevel(34);
  Object.assign(fakeMicrophone, { pendingPcm: new Uint8Array(), isStalled: false });
});

export async function pressReplies(...labels: string[]) {
  for (const label of labels) {
    await pressControl(label);
    await sleep(REPLY_INTERVAL_MS);
  }
}

export const waitForRecognizer = () => waitFor(() => expect(fakeRecognizer.isRunning).toBe(true));
export const waitForMicrophone = () =>
  waitFor(() => expect(fakeMicrophone.openStreamCount).toBe(1));

export async function emitRecognizerEvent(name: string, payload?: object) {
  await waitForRecognizer();
  await act(async () => void fakeRecognizer.events.emit(name, payload));
}

export const emitRecognizedText = (transcript: string, isFinal = false) =>
  emitRecognizerEvent('result', { isFinal, results: [{ transcript }] });
