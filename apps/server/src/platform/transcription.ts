import type { Language } from '@steadykin/domain';
import { z } from 'zod';
import { createAudioServerClient, runWithTimeout } from './audio-server-client';
import type { Config } from './config';
import { encodeWav } from './pcm';
import type { ClientSocket } from './socket/events';

const TRANSCRIPTION_TIMEOUT_MS = 5000;
/** Recognizers describe other sounds in brackets, as in "[crying]". */
const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|（[^）]*）|\*[^*]*\*|♪/g;

// A server may answer bad audio with a success status and an `error` object.
const transcriptionSchema = z.object({ text: z.string() });

export interface Transcriber {
  /** Resolves to an empty string when the audio holds no words. */
  transcribeAudio(samples: Float32Array, language: Language, signal: AbortSignal): Promise<string>;
}

/** Limits which calls use the transcription server. By default all do. */
export type TranscriptionPolicy = (socket: ClientSocket, language: Language) => boolean;

export async function createTranscriber(config: Config): Promise<Transcriber | undefined> {
  if (!config.STEADYKIN_TRANSCRIPTION_URL) return undefined;
  const client = await createAudioServerClient(config.STEADYKIN_TRANSCRIPTION_URL);
  return {
    async transcribeAudio(samples, language, callerSignal) {
      const file = new File([encodeWav(samples)], 'turn.wav', { type: 'audio/wav' });
      const model = config.STEADYKIN_TRANSCRIPTION_MODEL;
      const response = await runWithTimeout(TRANSCRIPTION_TIMEOUT_MS, callerSignal, signal =>
        client.audio.transcriptions.create({ file, model, language, temperature: 0 }, { signal })
      );
      return transcriptionSchema.parse(response).text.replace(SOUND_ANNOTATION, '').trim();
    },
  };
}
