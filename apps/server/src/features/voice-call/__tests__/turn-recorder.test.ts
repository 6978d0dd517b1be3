import { setImmediate as flushTasks } from 'node:timers/promises';
import { MAX_TURN_DURATION_MS } from '@steadykin/domain/voice-call';
import { expect, test, vi } from 'vitest';
import { TurnRecorder } from '../turn-recorder';

/** The stub detector reads a frame's first sample as its speech probability. */
function createRecorder() {
  const transcribeAudio = vi.fn(async (_samples: Float32Array, _signal: AbortSignal) => 'text');
  const onTurnEnded = vi.fn();
  const recorder = new TurnRecorder({
    detector: {
      scoreFrames: async frames => ({ probabilities: frames.map(frame => frame[0]) }) as never,
    },
    transcribeAudio,
    onTurnEnded,
    onError: vi.fn(),
  });
  async function addAudio(kind: 'speech' | 'silence', durationMs: number) {
    recorder.addSamples(new Float32Array(durationMs * 16).fill(kind === 'speech' ? 1 : 0));
    await flushTasks();
  }
  return { recorder, addAudio, transcribeAudio, onTurnEnded };
}

test('starts transcribing before the silence timeout', async () => {
  const { addAudio, transcribeAudio, onTurnEnded } = createRecorder();
  await addAudio('speech', 320);
  await addAudio('silence', 320);
  expect(transcribeAudio).toHaveBeenCalledOnce();
  expect(onTurnEnded).not.toHaveBeenCalled();
});

test('discards the early transcription when the caller continues', async () => {
  const { addAudio, transcribeAudio } = createRecorder();
  await addAudio('speech', 320);
  await addAudio('silence', 320);
  await addAudio('speech', 320);
  expect(transcribeAudio.mock.calls[0]![1].aborted).toBe(true);
});

test('ends a turn of constant speech at the maximum duration', async () => {
  const { addAudio, onTurnEnded } = createRecorder();
  for (let elapsedMs = 0; elapsedMs <= MAX_TURN_DURATION_MS; elapsedMs += 1000)
    await addAudio('speech', 1000);
  expect(onTurnEnded).toHaveBeenCalledOnce();
});

test('ignores a short burst', async () => {
  const { addAudio, transcribeAudio } = createRecorder();
  await addAudio('speech', 64);
  await addAudio('silence', 2000);
  expect(transcribeAudio).not.toHaveBeenCalled();
});

test('retains only a short pre-roll of a long silence', async () => {
  const { addAudio, transcribeAudio } = createRecorder();
  await addAudio('silence', 8000);
  await addAudio('speech', 320);
  await addAudio('silence', 800);
  expect(transcribeAudio.mock.calls[0]![0].length).toBeLessThan(16_000);
});

test('refuses audio that arrives faster than it is scored', () => {
  const { recorder } = createRecorder();
  expect(() => {
    for (let index = 0; index < 20; index++) recorder.addSamples(new Float32Array(16_000));
  }).toThrow(/Unprocessed audio/);
});
