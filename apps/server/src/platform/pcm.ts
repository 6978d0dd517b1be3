/** The sample rate of the VAD model and of audio sent for transcription. */
export const SPEECH_SAMPLE_RATE = 16_000;
export const WAV_HEADER_BYTES = 44;

const INT16_SCALE = 32_768;

/** Decodes signed 16-bit little-endian PCM to samples between -1 and 1. */
export function decodePcm(data: Uint8Array): Float32Array {
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  const samples = new Float32Array(data.byteLength / 2);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = view.getInt16(index * 2, true) / INT16_SCALE;
  }
  return samples;
}

/** Averages the input samples that each output sample covers, which also limits aliasing. */
export function resampleForSpeech(samples: Float32Array, sampleRate: number): Float32Array {
  if (sampleRate === SPEECH_SAMPLE_RATE) return samples;
  const output = new Float32Array(Math.round((samples.length * SPEECH_SAMPLE_RATE) / sampleRate));
  const ratio = samples.length / output.length;
  for (let index = 0; index < output.length; index++) {
    const startIndex = Math.floor(index * ratio);
    const window = samples.subarray(startIndex, Math.max(startIndex + 1, (index + 1) * ratio));
    output[index] = window.reduce((sum, sample) => sum + sample, 0) / window.length;
  }
  return output;
}

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const output = new Float32Array(parts.reduce((count, part) => count + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    output.set(part, offset);
    offset += part.length;
  }
  return output;
}

/** Encodes mono samples at `SPEECH_SAMPLE_RATE` as a 16-bit WAV file. */
export function encodeWav(samples: Float32Array): Buffer<ArrayBuffer> {
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Format: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SPEECH_SAMPLE_RATE, 24);
  wav.writeUInt32LE(SPEECH_SAMPLE_RATE * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per sample
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  const view = new DataView(wav.buffer, wav.byteOffset + WAV_HEADER_BYTES);
  samples.forEach((sample, index) => view.setInt16(index * 2, sample * (INT16_SCALE - 1), true));
  return wav;
}
