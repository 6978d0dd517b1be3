import { act, fireEvent, screen } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import {
  pressControl,
  pressAndroidBack,
  renderScreen,
  setAppState,
} from '../../../../../../test/app/component';

const STEP = { id: 'step', label: 'Read', symbol: 'book', photoId: null, durationMin: 10 };
const SCHEDULE = { id: 'saved', title: 'Evening', kind: 'sequence', steps: [STEP] };

test('the timer accounts for time spent in the background', async () => {
  const getTimeMs = jest.spyOn(Date, 'now').mockReturnValue(0);
  try {
    await renderScreen('routines/play/saved', {
      routes: { 'GET /visual-schedules': { items: [SCHEDULE], nextCursor: null } },
    });
    await screen.findByText('10:00');
    await setAppState('background');
    getTimeMs.mockReturnValue(7 * 60_000);
    await setAppState('active');
    expect(screen.getByText('3:00')).toBeOnTheScreen();
  } finally {
    getTimeMs.mockRestore();
  }
});

test("neither a tap nor Android's back button leaves the player", async () => {
  await renderScreen('routines/play/morning');
  await pressControl('Hold to leave');
  await pressAndroidBack();
  expect(screen.getByLabelText('Done: Wake up')).toBeOnTheScreen();
});

test("a guide's template speaks its first step once speech is on", async () => {
  await renderScreen('routines?templateId=first-then');
  await pressControl('Say each step aloud');
  await pressControl('Start');
  expect(speak).toHaveBeenCalledWith('First, Shoes on', expect.anything());
});

test("Help now opens from the child's view", async () => {
  await renderScreen('routines/play/morning');
  await pressControl('Help now');
  expect(await screen.findByLabelText(/^Call 911/)).toBeOnTheScreen();
});

test("VoiceOver's double tap leaves the player", async () => {
  await renderScreen('routines/play/morning');
  await act(async () => fireEvent(screen.getByLabelText('Hold to leave'), 'accessibilityTap'));
  expect(screen.queryByLabelText('Done: Wake up')).toBeNull();
});
