import {
  advanceDialogue,
  formatLine,
  OPENING_TURN,
  preloadDialogue,
  type LineKey,
} from '@steadykin/assistant/call';
import type { CallEndReason } from '@steadykin/domain/protocol';
import {
  MAX_CALL_DURATION_SEC,
  type CallerInput,
  type DialogueContext,
} from '@steadykin/domain/voice-call';
import { createId } from '../../platform/ids';
import type { AppServices, AppSocket } from '../../platform/services';
import type { RecognitionFailure } from '../../platform/voice';
import type { CallSnapshot, CallStatus } from './call-snapshot';
import { ServerConnection } from './server-connection';
import { speakSentence } from './speak-sentence';
import type { SpeechInput } from './speech-input';
import { SpeechInputSelector } from './speech-input-selector';

/** Lets the app's own voice die away before the microphone opens. */
const ECHO_DELAY_MS = 200;
const MAX_EXCHANGE_COUNT = 200;

interface CallOptions {
  services: AppServices;
  socket: AppSocket;
  context: DialogueContext;
  isQuiet: boolean;
  onEnded(call: CallController): void;
}

/**
 * Runs one call. It does one activity at a time, speaking or listening, and starting an activity
 * aborts the previous one. The microphone is therefore never open while the app speaks.
 */
export class CallController {
  readonly id = createId();
  readonly startedAtMs = Date.now();
  durationSec = 0;
  context: DialogueContext;
  private snapshot: CallSnapshot = {
    status: 'speaking',
    state: OPENING_TURN.state,
    exchanges: [],
    partialText: '',
    isMuted: false,
  };
  private readonly listeners = new Set<() => void>();
  private readonly connection: ServerConnection;
  private readonly inputSelector: SpeechInputSelector;
  private activityController = new AbortController();
  private activeInput: SpeechInput | undefined;
  private limitTimer: ReturnType<typeof setTimeout> | undefined;
  private isQuiet: boolean;
  private isVisible = true;

  constructor(private readonly options: CallOptions) {
    const { services, socket, context, isQuiet } = options;
    this.context = context;
    this.isQuiet = isQuiet;
    this.connection = new ServerConnection(socket, this.id, {
      onChange: () => this.handleConnectionChange(),
      onCallEnded: reason => this.endCall(reason),
    });
    this.inputSelector = new SpeechInputSelector(services, this.connection, context.language);
  }

  readonly getSnapshot = (): CallSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  startCall(): void {
    this.connection.subscribe();
    this.limitTimer = setTimeout(() => this.endCall('time_limit'), MAX_CALL_DURATION_SEC * 1000);
    void this.deliverReply(undefined, OPENING_TURN.lineKeys, false);
    void this.refreshSpeechInput().then(() => preloadDialogue(this.context));
  }

  endCall(endReason?: CallEndReason): void {
    if (this.snapshot.status === 'ended') return;
    clearTimeout(this.limitTimer);
    const elapsedSec = Math.round((Date.now() - this.startedAtMs) / 1000);
    this.durationSec = Math.min(Math.max(elapsedSec, 0), MAX_CALL_DURATION_SEC);
    this.startActivity('ended');
    this.connection.close();
    this.updateSnapshot({ endReason, exchanges: [] });
    this.options.onEnded(this);
  }

  updateConnection(isConnected: boolean, calmingAid: string | undefined): void {
    if (this.snapshot.status === 'ended') return;
    this.context = { ...this.context, calmingAid };
    if (isConnected) this.connection.joinCall(this.context);
    else this.connection.handleFailure();
  }

  /** Submits a tapped or typed reply. */
  submitInput(input: CallerInput): void {
    const usesServer = Boolean(this.connection.capabilities?.enhancesReplies);
    if (usesServer)
      this.connection.startTurn({ state: this.snapshot.state, input, isQuiet: this.isQuiet });
    this.answerInput(input, usesServer);
  }

  interruptSpeech(): void {
    if (this.snapshot.status === 'speaking') this.awaitCaller();
  }

  setMuted(isMuted: boolean): void {
    this.updateSnapshot({ isMuted });
    if (this.isCallersTurn()) this.awaitCaller();
  }

  setQuiet(isQuiet: boolean): void {
    this.isQuiet = isQuiet;
    if (isQuiet) this.interruptSpeech();
  }

  setVisible(isVisible: boolean): void {
    if (isVisible === this.isVisible || this.snapshot.status === 'ended') return;
    this.isVisible = isVisible;
    // Android reports the background state while its permission prompt is open.
    if (!isVisible && !this.inputSelector.isRequestingPermission) this.startActivity('paused');
    else if (this.isCallersTurn()) this.awaitCaller();
  }

  resumeCall(): void {
    this.submitInput({ source: 'tap', choice: 'repeat' });
    void this.refreshSpeechInput();
  }

  async refreshSpeechInput(): Promise<void> {
    await this.inputSelector.refreshAvailability();
    await this.prepareSpeechInput();
  }

  private updateSnapshot(changes: Partial<CallSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach(listener => listener());
  }

  private startActivity(status: CallStatus): AbortSignal {
    this.activityController.abort();
    this.activityController = new AbortController();
    this.activeInput = undefined;
    this.updateSnapshot({ status, partialText: '' });
    return this.activityController.signal;
  }

  private isCallersTurn(): boolean {
    return this.snapshot.status === 'listening' || this.snapshot.status === 'waiting';
  }

  private async prepareSpeechInput(): Promise<void> {
    if (this.snapshot.status === 'ended') return;
    await this.inputSelector.ensurePermission();
    this.updateSnapshot({ speechProblem: this.inputSelector.getProblem() });
    if (this.snapshot.status === 'waiting') this.awaitCaller();
  }

  private handleConnectionChange(): void {
    if (this.activeInput?.location === 'server') {
      // The server no longer has this turn. If the caller had finished speaking, ask again.
      if (this.snapshot.status === 'thinking')
        this.answerInput({ source: 'tap', choice: 'repeat' }, false);
      else this.awaitCaller();
    }
    void this.prepareSpeechInput();
  }

  private answerInput(input: CallerInput, usesServer: boolean): void {
    if (this.snapshot.status === 'ended') return;
    const { state, lineKeys } = advanceDialogue(this.snapshot.state, input, this.context);
    this.updateSnapshot({ state });
    if (lineKeys.length === 0) return this.awaitCaller();
    // Emergency guidance never waits for the network.
    void this.deliverReply(input, lineKeys, usesServer && state.phase !== 'emergency');
  }

  private async deliverReply(
    input: CallerInput | undefined,
    lineKeys: LineKey[],
    usesServer: boolean
  ): Promise<void> {
    const signal = this.startActivity('thinking');
    const earlierExchanges = this.snapshot.exchanges.slice(-MAX_EXCHANGE_COUNT);
    const sentences = lineKeys.map(lineKey => formatLine(lineKey, this.context));
    this.updateSnapshot({ exchanges: [...earlierExchanges, { input, sentences: [] }] });

    for (const [index, lineKey] of lineKeys.entries()) {
      const serverSentence = usesServer
        ? await this.connection.waitForSentence(index, lineKey, signal)
        : undefined;
      if (signal.aborted) return;
      const sentence = serverSentence ?? { text: formatLine(lineKey, this.context) };
      sentences[index] = sentence.text;
      const exchanges = [...earlierExchanges, { input, sentences: [...sentences] }];
      this.updateSnapshot({ status: 'speaking', exchanges });
      if (!this.isQuiet)
        await speakSentence(this.options.services, sentence, this.context.language, signal);
      if (signal.aborted) return;
    }
    this.awaitCaller();
  }

  private awaitCaller(): void {
    if (this.snapshot.state.phase === 'closed') return this.endCall();
    const canListen = this.isVisible && !this.snapshot.isMuted;
    const input = canListen ? this.inputSelector.getInput() : undefined;
    const signal = this.startActivity(input ? 'listening' : 'waiting');
    if (!input) return;
    this.activeInput = input;
    const timer = setTimeout(() => this.listenForTurn(input, signal), ECHO_DELAY_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
  }

  private listenForTurn(input: SpeechInput, signal: AbortSignal): void {
    input.listenForTurn(
      { state: this.snapshot.state, isQuiet: this.isQuiet },
      {
        onPartialText: partialText => this.updateSnapshot({ partialText }),
        onTurnEnded: () => this.updateSnapshot({ status: 'thinking' }),
        onTranscript: text =>
          input.location === 'server'
            ? this.answerInput({ source: 'speech', text }, true)
            : this.submitInput({ source: 'speech', text }),
        onFailure: failure => this.handleInputFailure(input, failure),
      },
      signal
    );
  }

  /** The input stays disabled until the caller resumes, so the buttons work without further pauses. */
  private handleInputFailure(input: SpeechInput, failure: RecognitionFailure): void {
    this.inputSelector.disableInput(input);
    this.updateSnapshot({ speechProblem: this.inputSelector.getProblem() });
    if (failure === 'interrupted') this.startActivity('paused');
    else this.awaitCaller();
  }
}
