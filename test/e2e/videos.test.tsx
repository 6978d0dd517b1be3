import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  launchApp,
  pressControl,
  restartApp,
  setAppState,
  setOnline,
} from '../app/e2e';

const findNativeVideo = () => screen.findByTestId('native-video');

async function playUntil(currentTime: number) {
  await pressControl('Play');
  const { props } = await findNativeVideo();
  await act(async () => props.onProgress({ currentTime }));
}

async function openFirstLesson() {
  const account = await createAccount();
  await launchApp({ account, path: 'videos' });
  await pressControl(/^Giving time to answer/);
  return account;
}

test('a lesson that was left resumes at the same position', async () => {
  await openFirstLesson();
  await playUntil(32.4);
  await pressControl('Back');
  await screen.findByLabelText(/^Giving time to answer, 0:\d\d left/);

  await restartApp('videos');
  await pressControl(/^Giving time to answer/);
  expect((await findNativeVideo()).props.source.startPosition).toBe(32_000);
});

test('moving to the background pauses the lesson and saves its position', async () => {
  const { api } = await openFirstLesson();
  await playUntil(20);
  await setAppState('background');
  expect((await findNativeVideo()).props.paused).toBe(true);
  await waitFor(async () => {
    const { data } = await api.get('/videos?category=communication');
    expect(data.items[0].positionSec).toBe(20);
  });
  await setAppState('active');
});

test('a position reached offline survives a restart and is sent on reconnection', async () => {
  const { api } = await openFirstLesson();
  await findNativeVideo();
  await setOnline(false);
  await playUntil(25);
  await pressControl('Pause');
  await restartApp('videos');
  await screen.findByLabelText(/^Giving time to answer, 0:\d\d left/);

  await setOnline(true);
  await waitFor(async () => {
    const { data } = await api.get('/videos?category=communication');
    expect(data.items[0].positionSec).toBe(25);
  });
});

test('a lesson that played to its end is marked as watched in the list', async () => {
  await openFirstLesson();
  await playUntil(60);
  const { props } = await findNativeVideo();
  await act(async () => props.onEnd());
  await pressControl('Back');
  expect(await screen.findByLabelText(/^Giving time to answer.*Watched$/)).toBeOnTheScreen();
});

test('a locked lesson opens the Paywall', async () => {
  await launchApp({ account: await createAccount(), path: 'videos' });
  await pressControl(/Premium, locked$/);
  expect(await screen.findByLabelText(/^Restore/)).toBeOnTheScreen();
});
