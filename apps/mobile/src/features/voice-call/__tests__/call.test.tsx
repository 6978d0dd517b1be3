import { act, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, fakeMicrophone, requestRecordingPermissionsAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { ExpoSpeechRecognitionModule, fakeRecognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import {
  closeApp,
  pressControl,
  renderScreen,
  setAppState,
} from '../../../../../../test/app/component';
import {
  emitRecognizedText,
  emitRecognizerEvent,
  setAndroidApiLevel,
  waitForMicrophone,
  waitForRecognizer,
} from '../../../../../../test/app/voice-call';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

async function renderServerCall(capabilities = { canTranscribe: true, enhancesReplies: false }) {
  const { socket } = await renderScreen('call');
  const { id } = socket.sentEvents.find(event => event.name === 'call:start').payload;
  await act(async () => socket.emitFromServer('call:ready', { id, ...capabilities }));
  return socket;
}

test('the microphone stays closed until the caller interrupts the voice', async () => {
  jest.mocked(speak).mockImplementationOnce(() => undefined);
  await renderScreen('call');
  await waitFor(() => expect(requestRecordingPermissionsAsync).toHaveBeenCalled());
  expect(ExpoSpeechRecognitionModule.start).not.toHaveBeenCalled();
  await pressControl('Tap to interrupt');
  await waitForRecognizer();
});

test('Mute stops capture', async () => {
  await renderScreen('call');
  await waitForRecognizer();
  await pressControl('Mute');
  expect(fakeRecognizer.isRunning).toBe(false);
});

test('quiet mode is remembered for the next call', async () => {
  await renderScreen('call');
  await pressControl('Quiet');
  await closeApp();
  jest.mocked(speak).mockClear();
  await renderScreen('call');
  await waitForRecognizer();
  expect(speak).not.toHaveBeenCalled();
});

test('leaving the app pauses the call and releases the microphone', async () => {
  await renderScreen('call');
  await waitForRecognizer();
  await setAppState('background');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(fakeRecognizer.isRunning).toBe(false);
});

test('a stream that stalls, as during a phone call, pauses the call', async () => {
  await renderServerCall();
  await waitForMicrophone();
  fakeMicrophone.isStalled = true;
  await screen.findByText('Paused');
  expect(fakeMicrophone.openStreamCount).toBe(0);
});

test('a lost connection moves the call to the on-device recognizer', async () => {
  const socket = await renderServerCall();
  await waitForMicrophone();
  await act(async () => socket.disconnect());
  await waitForRecognizer();
  expect(fakeMicrophone.openStreamCount).toBe(0);
});

test("a sentence from the server plays in the server's voice", async () => {
  const socket = await renderServerCall({ canTranscribe: false, enhancesReplies: true });
  await pressControl("Yes, we're safe");
  const { turnId } = socket.sentEvents.at(-1).payload;
  const audioUri = 'data:audio/mpeg;base64,AAAA';
  const sentence = {
    speaker: 'assistant',
    turnId,
    lineKey: 'ask.steady',
    text: 'Breathe.',
    audioUri,
  };
  await act(async () => socket.emitFromServer('call:transcript', { ...sentence, isFinal: true }));
  await waitFor(() =>
    expect(createAudioPlayer).toHaveBeenCalledWith({ uri: audioUri }, expect.anything())
  );
});

test('a denied permission is explained', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await renderScreen('call');
  expect(await screen.findByText(/The microphone is off/)).toBeOnTheScreen();
});

test('the permission notice gives way to a caption after the first reply', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await renderScreen('call');
  await screen.findByText(/The microphone is off/);
  await pressControl("Yes, we're safe");
  expect(await screen.findByText(/I can't hear you right now/)).toBeOnTheScreen();
});

test('a word that vanishes from the final result still counts', async () => {
  await renderScreen('call');
  await emitRecognizedText('no');
  await emitRecognizedText('', true);
  expect(await screen.findByText(/call emergency services now/)).toBeOnTheScreen();
});

test("the iOS patch's error leaves the buttons, and recognition is not retried", async () => {
  await renderScreen('call');
  await emitRecognizerEvent('error', { error: 'language-not-supported' });
  await pressControl("Yes, we're safe");
  await screen.findByText('Your turn');
  expect(jest.mocked(ExpoSpeechRecognitionModule.start).mock.calls).toEqual([
    [expect.objectContaining({ requiresOnDeviceRecognition: true })],
  ]);
});

testOnAndroid('Android 12 gets no recognition', async () => {
  setAndroidApiLevel(32);
  await renderScreen('call');
  await screen.findByText(/I can't hear you right now/);
  expect(ExpoSpeechRecognitionModule.start).not.toHaveBeenCalled();
});

testOnAndroid('a missing language pack can be downloaded', async () => {
  const { getSupportedLocales } = jest.mocked(ExpoSpeechRecognitionModule);
  getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: [] });
  await renderScreen('call');
  await screen.findByLabelText('Download speech pack');
  getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: ['en-US'] });
  await pressControl('Download speech pack');
  await waitForRecognizer();
});
