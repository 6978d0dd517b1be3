import type { Language } from '@steadykin/domain';

export interface AudioChunk {
  /** Mono, signed 16-bit, little-endian PCM. */
  data: Uint8Array;
  sampleRate: number;
}

export interface Microphone {
  /** Prompts unless the permission is already granted. */
  requestPermission(): Promise<boolean>;
  /** Captures until `signal` aborts. Rejects when capture cannot start. */
  captureAudio(onChunk: (chunk: AudioChunk) => void, signal: AbortSignal): Promise<void>;
}

export type RecognizerAvailability = 'available' | 'missing_language' | 'unsupported';
export type RecognitionFailure = 'interrupted' | 'unavailable';

export interface RecognitionListener {
  /** Receives all the text recognized so far. */
  onText(text: string): void;
  /** The recognizer stopped by itself. */
  onEnd(): void;
  onFailure(failure: RecognitionFailure): void;
}

/** A recognizer that is certain to keep audio on the device. */
export interface SpeechRecognizer {
  getAvailability(language: Language): Promise<RecognizerAvailability>;
  downloadLanguage(language: Language): Promise<void>;
  /** Recognizes until `signal` aborts. */
  recognizeSpeech(
    language: Language,
    listener: RecognitionListener,
    signal: AbortSignal
  ): Promise<void>;
}

export interface SpeechPlayer {
  /** Returns the audio route to playback, which capture takes over on iOS. */
  preparePlayback(): Promise<void>;
  /** Resolves to true when the clip has played, and to false when it failed or `signal` aborted. */
  playClip(uri: string, signal: AbortSignal): Promise<boolean>;
}

export interface VoiceServices {
  microphone: Microphone;
  speechRecognizer?: SpeechRecognizer;
  speechPlayer: SpeechPlayer;
}
