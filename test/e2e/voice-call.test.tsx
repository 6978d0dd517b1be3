import { screen, waitFor } from '@testing-library/react-native';
import { fakeMicrophone } from 'expo-audio';
import { io } from 'socket.io-client';
import {
  createAccount,
  launchApp,
  openDeepLink,
  pressControl,
  queryDatabase,
  SERVER_URL,
  setOnline,
} from '../app/e2e';
import { emitRecognizedText, pressReplies, waitForMicrophone } from '../app/voice-call';
import { readSpeechPcm } from '../server/speech-fixtures';

const TAPPED_CALL = ["Yes, we're safe", 'Ready', 'Hitting others', 'No', 'Better', 'Finish'];

async function playSpeech(name: Parameters<typeof readSpeechPcm>[0], expectedReply: RegExp) {
  await waitForMicrophone();
  fakeMicrophone.pendingPcm = readSpeechPcm(name);
  await screen.findByText(expectedReply);
}

async function recognizeSpeech(text: string, expectedReply: RegExp) {
  await emitRecognizedText(text);
  await screen.findByText(expectedReply);
}

test('speech audio, through Silero and the transcription server, takes the matching branch', async () => {
  const socket = io(SERVER_URL, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    query: { transcription: 'local' },
  });
  await launchApp({
    account: await createAccount(),
    path: 'call',
    services: { socket, speechRecognizer: undefined },
  });
  await playSpeech('everyone-is-safe', /I heard that everyone is safe/);
  await playSpeech('ready', /what is happening/);
  await playSpeech('meltdown-in-store', /A meltdown in public is hard/);
});

test('a call completes offline on the on-device recognizer and is stored afterwards', async () => {
  const account = await createAccount();
  await launchApp({ account });
  await setOnline(false);
  await openDeepLink('call');
  await recognizeSpeech('yes we are safe', /I heard that everyone is safe/);
  await recognizeSpeech("she's gone silent under her blanket", /sounds like a shutdown/);
  await recognizeSpeech('no', /stop all questions/);
  await recognizeSpeech('a little better', /okay to finish/);
  await recognizeSpeech('yes thank you', /^Call ended$/);

  await setOnline(true);
  await waitFor(async () =>
    expect(
      await queryDatabase('select summary from call_sessions where user_id = $1', [account.user.id])
    ).toEqual([{ summary: null }])
  );
});

test('a call completes by tapping, with no account and no recognizer', async () => {
  await launchApp({ path: 'call', services: { speechRecognizer: undefined } });
  await pressReplies(...TAPPED_CALL);
  expect(await screen.findByText('Your child was hitting or hurting someone.')).toBeOnTheScreen();
});

test('the saved summary appears in Chat', async () => {
  await launchApp({ account: await createAccount(), path: 'call' });
  await pressReplies(...TAPPED_CALL);
  await pressControl('Save summary to Ask');
  await pressControl('Saved. Open summary');
  await waitFor(() => expect(screen.queryByText('Call ended')).toBeNull());
  expect(await screen.findByText(/Step out of reach/)).toBeOnTheScreen();
});
