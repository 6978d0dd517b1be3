import fc from 'fast-check';
import { outboxEntryRemoved } from '../outbox';
import {
  createSimulation,
  NETWORK_LATENCY_MS,
  STORAGE_LATENCY_MS,
  type Outcome,
  type Simulation,
} from './outbox-simulation';

const MAX_RETRY_DELAY_MS = 60_000;
// The longest time from a dispatch to its write: a flushWrites in progress, then the next one's write.
const DURABILITY_DELAY_MS = 3 * STORAGE_LATENCY_MS;

let simulation: Simulation;

async function startSimulation(outcomes?: Outcome[]): Promise<void> {
  simulation?.close();
  simulation = createSimulation(outcomes);
  await simulation.launch();
  await simulation.signIn();
  await simulation.flushStorage();
}

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
const getDeliveredIds = () => simulation.deliveries.map(({ id }) => id);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  simulation.close();
  jest.useRealTimers();
});

const eventArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constant('enqueue' as const) },
  { weight: 5, arbitrary: fc.constantFrom(5, 10, 15, 25, 1000, 5000) },
  {
    weight: 5,
    arbitrary: fc.constantFrom(
      ...(['enqueueInvalid', 'offline', 'online', 'crash', 'expireToken', 'signIn'] as const)
    ),
  }
);
const outcomeArbitrary = fc.constantFrom<Outcome>(
  'success',
  'success',
  'requestLost',
  'responseLost',
  'serverError'
);

test('under lost responses, crashes and expired tokens, no write is lost, doubled or reordered', async () => {
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(outcomeArbitrary, { maxLength: 12, size: 'max' }),
    async (events, outcomes) => {
      await startSimulation(outcomes);
      let writes: { id: number; isValid: boolean; enqueuedAtMs: number }[] = [];

      for (const [id, event] of events.entries()) {
        if (typeof event === 'number') await advanceTime(event);
        else if (event === 'enqueue' || event === 'enqueueInvalid') {
          if (!simulation.isSignedIn()) continue;
          const isValid = event === 'enqueue';
          writes.push({ id, isValid, enqueuedAtMs: Date.now() });
          simulation.enqueue({ id, isValid });
        } else if (event === 'crash') {
          await simulation.launch();
          // Only a write that had no time to reach the disk may be lost.
          const survivingIds = [
            ...simulation.getOutbox().map(({ payload }) => payload.id),
            ...getDeliveredIds(),
          ];
          writes = writes.filter(
            write =>
              Date.now() - write.enqueuedAtMs > DURABILITY_DELAY_MS ||
              survivingIds.includes(write.id)
          );
        } else if (event === 'expireToken') simulation.expireTokens();
        else if (event === 'signIn') {
          if (!simulation.isSignedIn()) await simulation.signIn();
        } else simulation.setOnline(event === 'online');
      }

      simulation.setOnline(true);
      for (let attemptIndex = 0; attemptIndex <= outcomes.length + 2; attemptIndex++) {
        if (!simulation.isSignedIn()) await simulation.signIn();
        await advanceTime(MAX_RETRY_DELAY_MS);
      }

      // A replay has the same id and directly follows its original, so the server applies it once.
      const appliedIds = getDeliveredIds().filter((id, index, ids) => id !== ids[index - 1]);
      expect(appliedIds).toEqual(writes.filter(write => write.isValid).map(({ id }) => id));
      expect(simulation.getOutbox()).toMatchObject(
        writes
          .filter(write => !write.isValid)
          .map(({ id }) => ({ payload: { id }, rejection: { status: 400 } }))
      );
    }
  );
  await fc.assert(property, { seed: 20270110, numRuns: 300 });
});

test('a sent entry that a crash leaves in storage is replayed before a newer one', async () => {
  await startSimulation();
  simulation.enqueue({ id: 1, isValid: true });
  simulation.enqueue({ id: 2, isValid: true });
  await advanceTime(2 * (STORAGE_LATENCY_MS + NETWORK_LATENCY_MS) - 1);
  // Keeps the disk busy, so that one flushWrites both adds entry 3 and removes entry 2.
  simulation.dispatch({ type: 'session/userUpdated', payload: { id: 'first' } });
  await advanceTime(1);
  simulation.enqueue({ id: 3, isValid: true });
  await advanceTime(2 * STORAGE_LATENCY_MS);
  await simulation.launch();
  await advanceTime(1000);
  expect(getDeliveredIds()).toEqual([1, 2, 2, 3]);
});

test('an entry discarded during its storage write is not sent', async () => {
  await startSimulation();
  simulation.dispatch(outboxEntryRemoved(simulation.enqueue({ id: 1, isValid: true }).payload.id));
  await advanceTime(1000);
  expect(getDeliveredIds()).toEqual([]);
});

test('retries back off', async () => {
  await startSimulation(Array(10).fill('responseLost'));
  simulation.enqueue({ id: 1, isValid: true });
  await advanceTime(8000);
  expect(getDeliveredIds()).toHaveLength(4);
});

test("an expired account's entry waits for that account, not the next one", async () => {
  await startSimulation();
  simulation.expireTokens();
  simulation.enqueue({ id: 1, isValid: true });
  await advanceTime(100);
  await simulation.signIn('second');
  await advanceTime(MAX_RETRY_DELAY_MS);
  await simulation.signIn('first');
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(simulation.deliveries).toEqual([{ id: 1, userId: 'first' }]);
});
