import { ServerConnection } from '../server-connection';
import { SpeechInputSelector } from '../speech-input-selector';

/** A phone with no recognizer, and a server that has not answered. */
async function createSelector() {
  const connection = new ServerConnection({ on: jest.fn() }, 'call-id', { onChange: jest.fn() });
  connection.subscribe();
  const selector = new SpeechInputSelector({}, connection, 'en');
  await selector.refreshAvailability();
  return selector;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('no problem is reported while the server may still offer to transcribe', async () => {
  expect((await createSelector()).getProblem()).toBeUndefined();
});

test('speech is unavailable once the server has timed out', async () => {
  const selector = await createSelector();
  jest.runOnlyPendingTimers();
  expect(selector.getProblem()).toBe('unavailable');
});
