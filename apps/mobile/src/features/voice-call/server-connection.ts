import type { LineKey } from '@steadykin/assistant/call';
import type {
  AssistantSentence,
  CallEndReason,
  CallReady,
  CallerTranscript,
  CallTurn,
} from '@steadykin/domain/protocol';
import type { DialogueContext } from '@steadykin/domain/voice-call';
import type { AppSocket } from '../../platform/services';
import type { AudioChunk } from '../../platform/voice';

/** Longer than the server's rewording and synthesis timeouts combined. */
const SENTENCE_TIMEOUT_MS = 4500;
/** After this long without `call:ready`, the server is reported as unavailable. */
const JOIN_TIMEOUT_MS = 5000;

interface ConnectionListener {
  /** `capabilities` or `isJoining` changed. */
  onChange(): void;
  onCallEnded(reason: CallEndReason): void;
}

export interface TranscriptListener {
  onTurnEnded(): void;
  onTranscript(text: string): void;
}

/** The call's side of the socket. Everything it offers is optional: the phone can run a call alone. */
export class ServerConnection {
  /** Undefined until the server accepts the call, and again after any failure. */
  capabilities: CallReady | undefined;
  /** True at the start of a call, while the server may still offer to transcribe. */
  isJoining = true;
  private joinTimer: ReturnType<typeof setTimeout> | undefined;
  private turnId = 0;
  private sentences: AssistantSentence[] = [];
  private transcriptListener: TranscriptListener | undefined;
  private onSentence: (() => void) | undefined;

  constructor(
    private readonly socket: AppSocket,
    private readonly callId: string,
    private readonly listener: ConnectionListener
  ) {}

  subscribe(): void {
    this.joinTimer = setTimeout(this.handleJoinTimeout, JOIN_TIMEOUT_MS);
    this.socket.on('call:ready', this.handleReady);
    this.socket.on('call:thinking', this.handleThinking);
    this.socket.on('call:transcript', this.handleTranscript);
    this.socket.on('call:error', this.handleFailure);
    this.socket.on('call:end', this.handleEnd);
  }

  close(): void {
    clearTimeout(this.joinTimer);
    this.socket.off('call:ready', this.handleReady);
    this.socket.off('call:thinking', this.handleThinking);
    this.socket.off('call:transcript', this.handleTranscript);
    this.socket.off('call:error', this.handleFailure);
    this.socket.off('call:end', this.handleEnd);
    if (this.socket.connected) this.socket.emit('call:end', {});
    this.capabilities = undefined;
  }

  /** Also rejoins after a reconnection, and replaces the context of a call in progress. */
  joinCall(context: DialogueContext): void {
    this.socket.emit('call:start', { id: this.callId, ...context });
  }

  startTurn(turn: Omit<CallTurn, 'turnId'>, transcriptListener?: TranscriptListener): void {
    this.turnId++;
    this.sentences = [];
    this.transcriptListener = transcriptListener;
    this.socket.emit('call:turn', { turnId: this.turnId, ...turn });
  }

  sendAudio(chunk: AudioChunk): void {
    // Socket.IO would buffer audio without limit while disconnected.
    if (this.socket.connected) this.socket.emit('call:audio', { turnId: this.turnId, ...chunk });
  }

  /** Resolves to undefined when the sentence is late or expresses another line than the phone chose. */
  waitForSentence(
    sentenceIndex: number,
    lineKey: LineKey,
    signal: AbortSignal
  ): Promise<AssistantSentence | undefined> {
    return new Promise(resolve => {
      const timer = setTimeout(this.handleFailure, SENTENCE_TIMEOUT_MS);
      const checkSentence = (): void => {
        const sentence = this.sentences[sentenceIndex];
        const isExpected = this.capabilities && !this.sentences.at(-1)?.isFinal;
        if (!sentence && isExpected && !signal.aborted) return;
        clearTimeout(timer);
        signal.removeEventListener('abort', checkSentence);
        resolve(sentence?.lineKey === lineKey ? sentence : undefined);
      };
      this.onSentence = checkSentence;
      signal.addEventListener('abort', checkSentence);
      checkSentence();
    });
  }

  /** Stops using the server until the next `joinCall`. */
  readonly handleFailure = (): void => {
    if (!this.capabilities) return;
    this.capabilities = undefined;
    this.onSentence?.();
    this.listener.onChange();
  };

  private readonly handleJoinTimeout = (): void => {
    this.isJoining = false;
    this.listener.onChange();
  };

  private readonly handleReady = (capabilities: CallReady): void => {
    if (capabilities.id !== this.callId) return;
    clearTimeout(this.joinTimer);
    this.isJoining = false;
    this.capabilities = capabilities;
    this.listener.onChange();
  };

  private readonly handleThinking = ({ turnId }: { turnId: number }): void => {
    if (turnId === this.turnId) this.transcriptListener?.onTurnEnded();
  };

  private readonly handleTranscript = (transcript: CallerTranscript | AssistantSentence): void => {
    if (transcript.turnId !== this.turnId) return;
    if (transcript.speaker === 'user')
      return this.transcriptListener?.onTranscript(transcript.text);
    this.sentences.push(transcript);
    this.onSentence?.();
  };

  private readonly handleEnd = ({ reason }: { reason: CallEndReason }): void =>
    this.listener.onCallEnded(reason);
}
