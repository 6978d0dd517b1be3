import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const WAV_HEADER_BYTES = 44;
export const PCM_BYTES_PER_MS = 32;

type SpeechFixture = 'everyone-is-safe' | 'no' | 'ready' | 'meltdown-in-store';

/** 16 kHz, 16-bit PCM of the `rms` voice of CMU's flite, with no leading or trailing silence. */
export function readSpeechPcm(name: SpeechFixture): Buffer {
  return readFileSync(resolve(`test/fixtures/speech/${name}.wav`)).subarray(WAV_HEADER_BYTES);
}

export function createSilencePcm(durationMs: number): Buffer {
  return Buffer.alloc(durationMs * PCM_BYTES_PER_MS);
}

export function splitPcm(pcm: Buffer, chunkBytes = 100 * PCM_BYTES_PER_MS): Buffer[] {
  return Array.from({ length: Math.ceil(pcm.length / chunkBytes) }, (_value, index) =>
    pcm.subarray(index * chunkBytes, (index + 1) * chunkBytes)
  );
}
