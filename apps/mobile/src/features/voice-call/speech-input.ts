import type { Language } from '@steadykin/domain';
import {
  MAX_TURN_DURATION_MS,
  MAX_TURN_TEXT_LENGTH,
  SILENCE_TIMEOUT_MS,
  type DialogueState,
} from '@steadykin/domain/voice-call';
import type { Microphone, RecognitionFailure, SpeechRecognizer } from '../../platform/voice';
import type { ServerConnection } from './server-connection';

/** A stream that goes this long without a chunk has lost the microphone, as to a phone call. */
const CAPTURE_TIMEOUT_MS = 3000;
/** Longer than the server's transcription timeout. */
const TRANSCRIPT_TIMEOUT_MS = 6000;

interface TurnListener {
  onPartialText(text: string): void;
  /** The caller has finished and the transcript is pending. */
  onTurnEnded(): void;
  /** `text` is empty when the sound held no words. */
  onTranscript(text: string): void;
  onFailure(failure: RecognitionFailure): void;
}

export interface SpeechInput {
  location: 'server' | 'device';
  /** Listens for one turn. Aborting `signal` releases the microphone and silences `listener`. */
  listenForTurn(
    turn: { state: DialogueState; isQuiet: boolean },
    listener: TurnListener,
    signal: AbortSignal
  ): void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

export function createServerSpeechInput(
  microphone: Microphone,
  connection: ServerConnection
): SpeechInput {
  return {
    location: 'server',
    listenForTurn(turn, listener, signal) {
      const captureController = new AbortController();
      let timer: Timer;

      function restartTimer(onTimeout: () => void, timeoutMs: number): void {
        clearTimeout(timer);
        if (!signal.aborted) timer = setTimeout(onTimeout, timeoutMs);
      }
      function reportInterruption(): void {
        listener.onFailure('interrupted');
      }

      signal.addEventListener('abort', () => {
        clearTimeout(timer);
        captureController.abort();
      });
      connection.startTurn(turn, {
        onTurnEnded() {
          if (signal.aborted) return;
          captureController.abort();
          restartTimer(connection.handleFailure, TRANSCRIPT_TIMEOUT_MS);
          listener.onTurnEnded();
        },
        onTranscript(text) {
          if (!signal.aborted) listener.onTranscript(text);
        },
      });
      restartTimer(reportInterruption, CAPTURE_TIMEOUT_MS);
      microphone
        .captureAudio(chunk => {
          restartTimer(reportInterruption, CAPTURE_TIMEOUT_MS);
          connection.sendAudio(chunk);
        }, captureController.signal)
        .catch(() => {
          if (!signal.aborted) listener.onFailure('unavailable');
        });
    },
  };
}

export function createDeviceSpeechInput(
  recognizer: SpeechRecognizer,
  language: Language
): SpeechInput {
  return {
    location: 'device',
    listenForTurn(_turn, listener, signal) {
      let transcript = '';
      let silenceTimer: Timer;
      let durationTimer: Timer;

      function endTurn(): void {
        listener.onTranscript(transcript.slice(0, MAX_TURN_TEXT_LENGTH));
      }
      function updateTranscript(text: string): void {
        if (!text || text === transcript) return;
        transcript = text;
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(endTurn, SILENCE_TIMEOUT_MS);
        durationTimer ??= setTimeout(endTurn, MAX_TURN_DURATION_MS);
        listener.onPartialText(text);
      }

      signal.addEventListener('abort', () => {
        clearTimeout(silenceTimer);
        clearTimeout(durationTimer);
      });
      recognizer
        .recognizeSpeech(
          language,
          { onText: updateTranscript, onEnd: endTurn, onFailure: listener.onFailure },
          signal
        )
        .catch(() => {
          if (!signal.aborted) listener.onFailure('unavailable');
        });
    },
  };
}
