import type { CallEndReason } from '@steadykin/domain/protocol';
import type { CallerInput, DialogueState } from '@steadykin/domain/voice-call';
import type { SpeechProblem } from './speech-input-selector';

/** `waiting` is the caller's turn while the microphone is closed. */
export type CallStatus = 'speaking' | 'listening' | 'thinking' | 'waiting' | 'paused' | 'ended';

/** One turn of each side. The first exchange has no `input`. */
export interface Exchange {
  input?: CallerInput;
  sentences: string[];
}

export interface CallSnapshot {
  status: CallStatus;
  state: DialogueState;
  exchanges: Exchange[];
  /** What the recognizer has heard of the turn in progress. */
  partialText: string;
  isMuted: boolean;
  speechProblem?: SpeechProblem;
  endReason?: CallEndReason;
}
