import { createAudioServerClient, runWithTimeout } from './audio-server-client';
import type { Config } from './config';

const SYNTHESIS_TIMEOUT_MS = 2000;
const MAX_CLIP_BYTES = 512 * 1024;

export interface SpeechSynthesizer {
  /** Resolves to a data URI of the spoken sentence. */
  synthesizeSpeech(text: string, signal: AbortSignal): Promise<string>;
}

async function readClip(response: Response): Promise<string> {
  const mimeType = response.headers.get('content-type')?.split(';')[0];
  if (!mimeType?.startsWith('audio/') || !response.body) {
    await response.body?.cancel();
    throw new Error(`content-type of the speech response must be audio/*; received ${mimeType}`);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_CLIP_BYTES)
      throw new Error(`The speech response must be at most ${MAX_CLIP_BYTES} bytes`);
    chunks.push(chunk);
  }
  return `data:${mimeType};base64,${Buffer.concat(chunks).toString('base64')}`;
}

export async function createSpeechSynthesizer(
  config: Config
): Promise<SpeechSynthesizer | undefined> {
  if (!config.STEADYKIN_SPEECH_URL) return undefined;
  const client = await createAudioServerClient(config.STEADYKIN_SPEECH_URL);
  const { STEADYKIN_SPEECH_MODEL: model, STEADYKIN_SPEECH_VOICE: voice } = config;
  return {
    synthesizeSpeech: (input, callerSignal) =>
      runWithTimeout(SYNTHESIS_TIMEOUT_MS, callerSignal, async signal =>
        readClip(
          await client.audio.speech.create(
            { input, model, voice, response_format: 'mp3' },
            { signal }
          )
        )
      ),
  };
}
