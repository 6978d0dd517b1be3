import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl, renderScreen } from '../../../../../../test/app/component';

const VIDEO = {
  id: 'lesson',
  title: 'Waiting',
  summary: null,
  category: 'communication',
  durationSec: 70,
  url: 'http://127.0.0.1/media/lesson.mp4?signature=first',
  posterUrl: null,
  presenterName: null,
  presenterCredentials: null,
  isModelWritten: true,
  premium: false,
  locked: false,
  positionSec: 0,
  completed: false,
  publishedAt: '2027-01-01T00:00:00.000Z',
  captionLanguage: 'en',
  cues: [
    { startSec: 0, endSec: 5, text: 'Say it once.' },
    { startSec: 5, endSec: 70, text: 'Then wait.' },
  ],
};

const getPlayerProps = () => screen.getByTestId('native-video').props;

async function renderPlayer() {
  const result = await renderScreen('videos/lesson', { routes: { 'GET /videos/lesson': VIDEO } });
  await screen.findByTestId('native-video');
  return result;
}

test('synthetic narration is silent until the user turns it on', async () => {
  await renderPlayer();
  expect(getPlayerProps().muted).toBe(true);
  await pressControl('Voice');
  expect(getPlayerProps().muted).toBe(false);
});

test('the caption follows playback', async () => {
  await renderPlayer();
  await pressControl('Play');
  await act(async () => getPlayerProps().onProgress({ currentTime: 6 }));
  expect(screen.getByTestId('caption')).toHaveTextContent('Then wait.');
});

test('a failed video keeps its transcript, and Retry loads a new URL', async () => {
  const { api } = await renderPlayer();
  await act(async () => getPlayerProps().onError());
  expect(screen.getByText('Then wait.')).toBeOnTheScreen();

  const url = VIDEO.url.replace('first', 'second');
  api.routes['GET /videos/lesson'] = { ...VIDEO, url };
  await pressControl('Retry');
  await waitFor(() =>
    expect(getPlayerProps()).toMatchObject({ source: { uri: url }, paused: false })
  );
});

async function dragSeekBar(endFraction: number, endState: State) {
  const width = 200;
  const x = endFraction * width;
  await act(async () =>
    fireEvent(screen.getByLabelText('Position in the lesson'), 'layout', {
      nativeEvent: { layout: { width } },
    })
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId('seek-drag'), [
      { state: State.BEGAN, x: 0 },
      { state: State.ACTIVE, x },
      { state: endState, x },
    ])
  );
}

test('dragging the seek bar seeks to where the drag ends', async () => {
  await renderPlayer();
  await dragSeekBar(0.5, State.END);
  expect(screen.getByLabelText('Position in the lesson')).toHaveAccessibilityValue({ now: 35 });
});

test('a cancelled drag leaves the position', async () => {
  await renderPlayer();
  await dragSeekBar(0.5, State.CANCELLED);
  expect(screen.getByLabelText('Position in the lesson')).toHaveAccessibilityValue({ now: 0 });
});

test('playback continues from its position in full screen', async () => {
  await renderPlayer();
  await pressControl('Play');
  await act(async () => getPlayerProps().onProgress({ currentTime: 6 }));
  await pressControl('Full screen');
  expect(getPlayerProps()).toMatchObject({ source: { startPosition: 6000 }, paused: false });
});

test.each([
  ['landscape', { width: 844, height: 390 }],
  ['portrait', { width: 390, height: 844 }],
])('Help now opens from a lesson that plays in full screen, in %s', async (_name, size) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...size } });
  await renderPlayer();
  await pressControl('Play');
  await pressControl('Full screen');
  await pressControl('Help now');
  expect(await screen.findByLabelText(/^Call 911/)).toBeOnTheScreen();
});
