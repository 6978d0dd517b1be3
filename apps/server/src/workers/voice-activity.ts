import { on } from 'node:events';
import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { concatenateSamples, SPEECH_SAMPLE_RATE } from '../platform/pcm';
import {
  VAD_FRAME_LENGTH,
  type VadRequest,
  type VadResult,
  type VadState,
} from '../platform/voice-activity-protocol';

const PRECEDING_SAMPLE_COUNT = 64;
const INITIAL_STATE: VadState = {
  recurrent: new Float32Array(2 * 128),
  precedingSamples: new Float32Array(PRECEDING_SAMPLE_COUNT),
};

// Subscribes before the model loads, so that early requests are queued.
const messages = on(process, 'message') as AsyncIterable<[VadRequest]>;
process.once('disconnect', () => process.exit());

env.wasm.numThreads = 1;
const session = await InferenceSession.create(await readFile(process.argv[2] ?? ''));
const sampleRate = new Tensor('int64', [BigInt(SPEECH_SAMPLE_RATE)], []);

async function scoreFrames({ id, frames, state = INITIAL_STATE }: VadRequest): Promise<VadResult> {
  const probabilities: number[] = [];
  for (const frame of frames) {
    const input = concatenateSamples([state.precedingSamples, frame]);
    const { output, stateN } = await session.run({
      input: new Tensor('float32', input, [1, input.length]),
      state: new Tensor('float32', state.recurrent, [2, 1, 128]),
      sr: sampleRate,
    });
    if (!output || !stateN) throw new Error('STEADYKIN_VAD_MODEL_PATH must name Silero VAD v6');
    probabilities.push(Number(output.data[0]));
    state = {
      recurrent: stateN.data as Float32Array,
      precedingSamples: frame.slice(-PRECEDING_SAMPLE_COUNT),
    };
  }
  return { id, probabilities, state };
}

// The first inference is slow because it compiles the kernels.
await scoreFrames({ id: -1, frames: [new Float32Array(VAD_FRAME_LENGTH)] });
for await (const [request] of messages) process.send?.(await scoreFrames(request));
