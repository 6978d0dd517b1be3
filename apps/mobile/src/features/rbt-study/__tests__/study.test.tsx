import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { recordCounts } from '../../../../../../bench/record-counts';
import {
  pressControl,
  renderScreen,
  reportNetworkState,
  setAppState,
} from '../../../../../../test/app/component';
import * as monotonicClock from '../../../platform/monotonic-clock';
import * as timerModule from '../ExamTimer';
import * as mockRunnerModule from '../MockRunner';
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
  const { api } = await renderScreen('rbt/attempts/attempt', {
    routes: { 'GET /exams/attempt': createAttempt(mode) },
  });
  await screen.findByText('First stem');
  return api;
}

function waitForRequestBody(api: Awaited<ReturnType<typeof openAttempt>>, route: string) {
  return waitFor(() => {
    const request = api.requests.find(candidate => candidate.route === route);
    expect(request).toBeDefined();
    return request!.body;
  });
}

let monotonicMs = 0;
beforeEach(() => {
  jest.spyOn(monotonicClock, 'getMonotonicMs').mockImplementation(() => monotonicMs);
});

async function pressAfterPause(name: string | RegExp) {
  monotonicMs += DOUBLE_TAP_WINDOW_MS;
  await pressControl(name);
}

describe('flashcards', () => {
  beforeEach(async () => {
    await renderScreen('rbt/flashcards', { routes: CARD_ROUTES });
    await pressAfterPause('Show answer');
  });

  test('a double tap never both flips and grades a card', async () => {
    await pressControl('I know it');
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

describe('flashcards on a bad connection', () => {
  const LAST_SEEN = '2020-01-01T00:00:00.000Z';
  const createKnownState = (cardId: string) => ({
    cardId,
    known: true,
    lastSeen: LAST_SEEN,
    dueAt: '2999-01-01T00:00:00.000Z',
  });

  /** Opens the deck and leaves a refetch of the card states in flight. */
  async function openDeckWithPendingFetch() {
    const { api } = await renderScreen('rbt/flashcards', { routes: { ...CARD_ROUTES } });
    await screen.findByText('0 of 2 known');
    const response = {} as { resolve(page: object): void; reject(error: Error): void };
    api.routes['GET /flashcards/states'] = () =>
      new Promise((resolve, reject) => Object.assign(response, { resolve, reject }));
    await setAppState('background');
    await setAppState('active');
    await waitFor(() => expect(response.resolve).toBeDefined());
    return { api, response };
  }

  test("a response that predates a sent review merges with another device's", async () => {
    const { api, response } = await openDeckWithPendingFetch();
    api.routes['POST /flashcards/Latency/reviews'] = { state: createKnownState('Latency') };
    await pressAfterPause('Show answer');
    await pressAfterPause('I know it');
    await waitForRequestBody(api, 'POST /flashcards/Latency/reviews');
    await act(async () => response.resolve({ items: [createKnownState('Duration')] }));
    expect(await screen.findByText('2 of 2 known')).toBeOnTheScreen();
  });

  test('a fetch that fails after the connection has returned is repeated', async () => {
    const { api, response } = await openDeckWithPendingFetch();
    await reportNetworkState(false);
    await reportNetworkState(true);
    api.routes['GET /flashcards/states'] = { items: [createKnownState('Duration')] };
    await act(async () => response.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)));
    expect(await screen.findByText('1 of 2 known')).toBeOnTheScreen();
  });
});

test('a question reported offline is sent when the connection returns', async () => {
  const api = await openAttempt('practice');
  await reportNetworkState(false);
  await pressControl('Report a problem with this question');
  await pressControl("It's wrong");
  await pressControl('Send report');
  await reportNetworkState(true);
  expect(await waitForRequestBody(api, 'POST /reports')).toMatchObject({
    targetType: 'question',
    targetId: 'First stem',
    reason: 'incorrect',
  });
});

test('the review of a set finished offline stays open when the connection returns', async () => {
  const api = await openAttempt('practice');
  await reportNetworkState(false);
  for (const name of ['A. Count', 'Next', 'A. Count', 'Finish', 'Review every question'])
    await pressControl(name);
  const attempt = createAttempt('practice');
  let resolveSubmit: (attempt: object) => void;
  Object.assign(api.routes, {
    'PUT /exams/attempt/answers/0': attempt,
    'PUT /exams/attempt/answers/1': attempt,
    'POST /exams/attempt/submit': () => new Promise(resolve => (resolveSubmit = resolve)),
  });
  await reportNetworkState(true);
  await waitForRequestBody(api, 'POST /exams/attempt/submit');
  delete api.routes['GET /exams/attempt'];
  await act(async () => resolveSubmit({ ...attempt, state: 'submitted', answers: [0, 0] }));
  expect(screen.getByLabelText(/^Question 1, /)).toBeOnTheScreen();
});

test('a practice answer shows why each option is right or wrong', async () => {
  await openAttempt('practice');
  await pressControl('A. Count');
  expect(screen.getAllByText(/^Why /)).toHaveLength(4);
});

test('"Ask about this" opens chat with the question', async () => {
  await openAttempt('practice');
  await pressControl('A. Count');
  await pressControl('Ask about this');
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
    await pressControl('A. Count');
    await pressControl('Next');
    expect(screen.getByText('Second stem')).toBeOnTheScreen();
  });

  test("counts down on the server's clock", async () => {
    await openAttempt('mock');
    expect(await screen.findByText('90:00')).toBeOnTheScreen();
  });

  test('a tick renders only the timer', async () => {
    const spies = [
      jest.spyOn(timerModule, 'ExamTimer'),
      jest.spyOn(mockRunnerModule, 'MockRunner'),
      jest.spyOn(questionViewModule, 'QuestionView'),
    ];
    await openAttempt('mock');
    await screen.findByText('90:00');
    for (const spy of spies) {
      expect(spy).toHaveBeenCalled();
      spy.mockClear();
    }
    monotonicMs += 1000;
    await screen.findByText('89:59');
    const [timer, screenCount, question] = spies.map(spy => spy.mock.calls.length);
    recordCounts({ timer: timer!, screen: screenCount!, question: question! });
    expect([screenCount, question]).toEqual([0, 0]);
  });

  test('can be continued offline after the timer reaches zero, with the age of each answer', async () => {
    const api = await openAttempt('mock');
    await screen.findByText('90:00');
    await reportNetworkState(false);
    monotonicMs += 90 * 60_000;
    await pressControl('Keep going');
    await pressControl('A. Count');
    monotonicMs += 5000;
    await reportNetworkState(true);
    expect(await waitForRequestBody(api, 'PUT /exams/attempt/answers/0')).toMatchObject({
      ageMs: 5000,
    });
  });

  test('sends no age for an answer given before the app was in the background', async () => {
    const api = await openAttempt('mock');
    await reportNetworkState(false);
    await pressControl('A. Count');
    await setAppState('background');
    await setAppState('active');
    await reportNetworkState(true);
    expect(await waitForRequestBody(api, 'PUT /exams/attempt/answers/0')).not.toHaveProperty(
      'ageMs'
    );
  });

  test('shows a flag in the review grid', async () => {
    await openAttempt('mock');
    await pressControl('Flag this question');
    await pressControl('All questions');
    expect(await screen.findByLabelText('Question 1, not answered, flagged')).toBeOnTheScreen();
  });
});
