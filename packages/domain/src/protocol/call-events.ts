import { z } from 'zod';
import type { ErrorDetail } from '../errors';
import { idSchema } from '../primitives';
import { callerInputSchema, dialogueContextSchema, dialogueStateSchema } from '../voice-call';

/** One second of 16-bit audio at the highest sample rate. */
const MAX_AUDIO_CHUNK_BYTES = 96_000;

const turnIdSchema = z.number().int().min(0);

export const callStartSchema = dialogueContextSchema.extend({ id: idSchema }).partial().default({});
export type CallStart = z.infer<typeof callStartSchema>;

/** Opens a turn. The phone's state is authoritative, so a call survives the loss of the server. */
export const callTurnSchema = z.object({
  turnId: turnIdSchema,
  state: dialogueStateSchema,
  /** Absent when the caller's audio follows. */
  input: callerInputSchema.optional(),
  /** Skips speech synthesis. */
  isQuiet: z.boolean().optional(),
});
export type CallTurn = z.infer<typeof callTurnSchema>;

export const callAudioSchema = z.object({
  /** Audio of a turn that has ended is discarded. */
  turnId: turnIdSchema.optional(),
  sampleRate: z.number().int().min(8000).max(48_000),
  /** Mono, signed 16-bit, little-endian PCM. */
  data: z
    .custom<Uint8Array>(value => ArrayBuffer.isView(value), 'must be binary')
    .refine(
      data => data.byteLength % 2 === 0 && data.byteLength <= MAX_AUDIO_CHUNK_BYTES,
      `byteLength must be even and at most ${MAX_AUDIO_CHUNK_BYTES}`
    ),
});
export type CallAudio = z.infer<typeof callAudioSchema>;

export interface CallReady {
  id: string;
  canTranscribe: boolean;
  /** True when the server rewords or voices replies, which makes them worth waiting for. */
  enhancesReplies: boolean;
}

export interface CallerTranscript {
  speaker: 'user';
  turnId: number;
  /** Empty when the sound held no words. */
  text: string;
}

export interface AssistantSentence {
  speaker: 'assistant';
  turnId: number;
  sentenceIndex: number;
  /** The key of the script line that `text` expresses. */
  lineKey: string;
  text: string;
  isFinal: boolean;
  /** A data URI, when a speech server is configured and answered in time. */
  audioUri?: string;
}

export type CallEndReason = 'replaced' | 'time_limit';

export interface CallClientEvents {
  'call:start': (payload: CallStart) => void;
  'call:turn': (payload: CallTurn) => void;
  'call:audio': (payload: CallAudio) => void;
  'call:end': (payload: object) => void;
}

export interface CallServerEvents {
  'call:ready': (payload: CallReady) => void;
  /** The caller's turn has ended and its transcript is pending. */
  'call:thinking': (payload: { turnId: number }) => void;
  'call:transcript': (payload: CallerTranscript | AssistantSentence) => void;
  'call:end': (payload: { reason: CallEndReason }) => void;
  'call:error': (payload: { error: ErrorDetail }) => void;
}
