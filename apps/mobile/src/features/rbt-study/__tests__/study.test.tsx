import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press, renderScreen } from '../../../../../../test/app/component';
import * as monotonicClock from '../../../platform/monotonic-clock';
import * as questionViewModule from '../QuestionView';
import { DOUBLE_TAP_WINDOW_MS } from '../use-flashcard-round';

const CARDS = ['Latency', 'Duration'].map(front => ({
  id: front,
  domain: 'A',
  taskCode: 'A.1',
  front,
  back: `${front} explained`,
}));
const CARD_ROUTES = {
  'GET /flashcards': { items: CARDS },
  'GET /flashcards/states': { items: [] },
};

function createAttempt(mode: string) {
  const keys =
    mode === 'practice'
      ? { correctIndex: 1, optionExplanations: ['Why not A', 'Why B', 'Why not C', 'Why not D'] }
      : {};
  const questions = ['First stem', 'Second stem'].map(stem => ({
    id: stem,
    domain: 'A',
    taskCode: 'A.1',
    stem,
    options: ['Count', 'Rate', 'Mean', 'Sum'],
    graph: { xLabel: 'Session', yLabel: 'Requests', values: [2, 5] },
    review: null,
    ...keys,
  }));
  return {
    id: 'attempt',
    mode,
    state: 'in_progress',
    questions,
    answers: [null, null],
    answerTimes: [null, null],
    startedAt: '2020-01-01T00:00:00.000Z',
    serverTime: '2020-01-01T00:00:00.000Z',
    endsAt: mode === 'mock' ? '2020-01-01T01:30:00.000Z' : null,
  };
}

/** Every request but the first read fails, as it does without a connection. */
async function openAttempt(mode: string) {
  await renderScreen('rbt/attempts/attempt', {
    routes: { 'GET /exams/attempt': createAttempt(mode) },
  });
  await screen.findByText('First stem');
}

let monotonicMs = 0;
beforeEach(() => {
  jest.spyOn(monotonicClock, 'getMonotonicMs').mockImplementation(() => monotonicMs);
});

async function pressAfterPause(name: string | RegExp) {
  monotonicMs += DOUBLE_TAP_WINDOW_MS;
  await press(name);
}

describe('flashcards', () => {
  beforeEach(async () => {
    await renderScreen('rbt/flashcards', { routes: CARD_ROUTES });
    await pressAfterPause('Show answer');
  });

  test('a double tap never both flips and grades a card', async () => {
    await press('I know it');
    expect(screen.getByText('Latency explained')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 known')).toBeOnTheScreen();
  });

  test('a swipe to the right marks the card known', async () => {
    monotonicMs += DOUBLE_TAP_WINDOW_MS;
    await act(async () =>
      fireGestureHandler(getByGestureTestId('flashcard-swipe'), [
        { state: State.ACTIVE, translationX: 150 },
        { state: State.END, translationX: 150 },
      ])
    );
    expect(await screen.findByText('1 of 2 known')).toBeOnTheScreen();
  });

  test('undo brings the card back ungraded', async () => {
    await pressAfterPause('I know it');
    await pressAfterPause('Undo');
    expect(screen.getByText('Latency explained')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 known')).toBeOnTheScreen();
  });

  test('an unknown card returns at the end of the round', async () => {
    await pressAfterPause('Not yet');
    await pressAfterPause('Show answer');
    await pressAfterPause('I know it');
    expect(screen.getByText('Latency')).toBeOnTheScreen();
  });
});

test('a practice answer shows why each option is right or wrong', async () => {
  await openAttempt('practice');
  await press('A. Count');
  expect(screen.getAllByText(/^Why /)).toHaveLength(4);
});

test('"Ask about this" opens chat with the question', async () => {
  await openAttempt('practice');
  await press('A. Count');
  await press('Ask about this');
  expect(
    await screen.findByDisplayValue(/First stem\s+Requests \(Session\): 2, 5\s+A\. Count/)
  ).toBeOnTheScreen();
});

test("a question's graph has a text equivalent", async () => {
  await openAttempt('practice');
  expect(screen.getByLabelText('Requests, Session. 1: 2; 2: 5')).toBeOnTheScreen();
});

describe('a mock exam', () => {
  test('moves to the next question with no response from the server', async () => {
    await openAttempt('mock');
    await press('A. Count');
    await press('Next');
    expect(screen.getByText('Second stem')).toBeOnTheScreen();
  });

  test("counts down on the server's clock, and a tick renders no question", async () => {
    const renderSpy = jest.spyOn(questionViewModule, 'QuestionView');
    await openAttempt('mock');
    await screen.findByText('90:00');
    const renderCount = renderSpy.mock.calls.length;
    monotonicMs += 1000;
    await screen.findByText('89:59');
    expect(renderCount).toBeGreaterThan(0);
    expect(renderSpy).toHaveBeenCalledTimes(renderCount);
  });

  test('shows a flag in the review grid', async () => {
    await openAttempt('mock');
    await press('Flag this question');
    await press('All questions');
    expect(await screen.findByLabelText('Question 1, not answered, flagged')).toBeOnTheScreen();
  });
});
