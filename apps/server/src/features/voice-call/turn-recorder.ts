import { MAX_TURN_DURATION_MS, SILENCE_TIMEOUT_MS } from '@steadykin/domain/voice-call';
import { ApiError } from '../../platform/api-error';
import { concatenateSamples, SPEECH_SAMPLE_RATE } from '../../platform/pcm';
import type { VoiceActivityDetector } from '../../platform/voice-activity';
import {
  VAD_FRAME_DURATION_MS,
  VAD_FRAME_LENGTH,
  type VadState,
} from '../../platform/voice-activity-protocol';

const SPEECH_PROBABILITY = 0.5;
/** A shorter burst, such as a bang, is not a turn. */
const MIN_SPEECH_FRAME_COUNT = 3;
/** The VAD reacts late, so the recording starts this many frames before the first speech frame. */
const PRE_ROLL_FRAME_COUNT = 10;
/** Transcription starts after this much silence and is discarded if the caller continues. */
const EARLY_TRANSCRIPTION_DELAY_MS = 128;
/** Phones deliver audio in chunks of about this duration. */
const CHUNK_DURATION_MS = 100;
const MAX_BACKLOG_SEC = 10;

export interface TurnRecorderOptions {
  detector: Pick<VoiceActivityDetector, 'scoreFrames'>;
  transcribeAudio(samples: Float32Array, signal: AbortSignal): Promise<string>;
  onTurnEnded(transcript: Promise<string>): void;
  onError(error: unknown): void;
}

/** Records one spoken turn: finds where it starts and ends, and has it transcribed. */
export class TurnRecorder {
  private backlog: Float32Array = new Float32Array();
  private recordedFrames: Float32Array[] = [];
  private vadState: VadState | undefined;
  private speechFrameCount = 0;
  private silenceMs = 0;
  private isScoring = false;
  private isClosed = false;
  private endTimer: NodeJS.Timeout | undefined;
  private transcription: { text: Promise<string>; controller: AbortController } | undefined;

  constructor(private readonly options: TurnRecorderOptions) {}

  addSamples(samples: Float32Array): void {
    if (this.isClosed) return;
    if (this.backlog.length + samples.length > MAX_BACKLOG_SEC * SPEECH_SAMPLE_RATE) {
      this.cancel();
      throw new ApiError(
        429,
        'audio_overflow',
        `Unprocessed audio must be at most ${MAX_BACKLOG_SEC} s`
      );
    }
    this.backlog = concatenateSamples([this.backlog, samples]);
    if (this.isScoring) return;
    this.scoreBacklog().catch((error: unknown) => {
      if (this.isClosed) return;
      this.cancel();
      this.options.onError(error);
    });
  }

  cancel(): void {
    this.discardTranscription();
    this.close();
  }

  private close(): void {
    this.isClosed = true;
    clearTimeout(this.endTimer);
    this.backlog = new Float32Array();
    this.recordedFrames = [];
  }

  private takeFrames(): Float32Array[] {
    const frameCount = Math.floor(this.backlog.length / VAD_FRAME_LENGTH);
    const frames = Array.from({ length: frameCount }, (_value, index) =>
      this.backlog.slice(index * VAD_FRAME_LENGTH, (index + 1) * VAD_FRAME_LENGTH)
    );
    this.backlog = this.backlog.slice(frameCount * VAD_FRAME_LENGTH);
    return frames;
  }

  private async scoreBacklog(): Promise<void> {
    this.isScoring = true;
    while (this.backlog.length >= VAD_FRAME_LENGTH) {
      const frames = this.takeFrames();
      const { probabilities, state } = await this.options.detector.scoreFrames(
        frames,
        this.vadState
      );
      this.vadState = state;
      for (const [index, frame] of frames.entries()) {
        if (!this.isClosed) this.addFrame(frame, (probabilities[index] ?? 0) >= SPEECH_PROBABILITY);
      }
    }
    this.isScoring = false;
    this.scheduleEnd();
  }

  private addFrame(frame: Float32Array, isSpeech: boolean): void {
    clearTimeout(this.endTimer);
    this.recordedFrames.push(frame);
    if (isSpeech) {
      this.speechFrameCount++;
      this.silenceMs = 0;
      this.discardTranscription();
    } else {
      this.silenceMs += VAD_FRAME_DURATION_MS;
    }

    if (this.speechFrameCount < MIN_SPEECH_FRAME_COUNT) {
      if (this.silenceMs >= EARLY_TRANSCRIPTION_DELAY_MS) {
        this.speechFrameCount = 0;
        this.recordedFrames = this.recordedFrames.slice(-PRE_ROLL_FRAME_COUNT);
      }
      return;
    }
    const durationMs = this.recordedFrames.length * VAD_FRAME_DURATION_MS;
    if (this.silenceMs >= SILENCE_TIMEOUT_MS || durationMs >= MAX_TURN_DURATION_MS) this.endTurn();
    else if (this.silenceMs >= EARLY_TRANSCRIPTION_DELAY_MS) void this.startTranscription();
  }

  /** Ends the turn on a timer when the timeout falls before the next chunk would arrive. */
  private scheduleEnd(): void {
    if (this.isClosed || !this.transcription) return;
    const backlogMs = (1000 * this.backlog.length) / SPEECH_SAMPLE_RATE;
    const remainingMs = SILENCE_TIMEOUT_MS - this.silenceMs - backlogMs;
    clearTimeout(this.endTimer);
    if (remainingMs < CHUNK_DURATION_MS)
      this.endTimer = setTimeout(() => this.endTurn(), remainingMs);
  }

  private startTranscription(): Promise<string> {
    if (!this.transcription) {
      const controller = new AbortController();
      const samples = concatenateSamples(this.recordedFrames);
      const text = this.options.transcribeAudio(samples, controller.signal);
      // A failure matters only if this transcription is used, and `onTurnEnded` then receives it.
      text.catch(() => undefined);
      this.transcription = { text, controller };
    }
    return this.transcription.text;
  }

  private discardTranscription(): void {
    this.transcription?.controller.abort();
    this.transcription = undefined;
  }

  private endTurn(): void {
    const transcript = this.startTranscription();
    this.close();
    this.options.onTurnEnded(transcript);
  }
}
