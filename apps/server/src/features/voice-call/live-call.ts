import { advanceDialogue, OPENING_TURN } from '@steadykin/assistant/call';
import type { CallAudio, CallTurn } from '@steadykin/domain/protocol';
import {
  MAX_TURN_TEXT_LENGTH,
  type CallerInput,
  type DialogueContext,
} from '@steadykin/domain/voice-call';
import { ApiError } from '../../platform/api-error';
import type { Logger } from '../../platform/logger';
import { decodePcm, resampleForSpeech } from '../../platform/pcm';
import type { ClientSocket } from '../../platform/socket/events';
import type { Transcriber } from '../../platform/transcription';
import type { VoiceActivityDetector } from '../../platform/voice-activity';
import type { ReplyWriter } from './reply-writer';
import { TurnRecorder } from './turn-recorder';

export interface SpeechRecognition {
  detector: VoiceActivityDetector;
  transcriber: Transcriber;
}

interface LiveCallOptions {
  socket: ClientSocket;
  dialogueContext: DialogueContext;
  recognition: SpeechRecognition | undefined;
  replyWriter: ReplyWriter;
  logger: Logger;
}

function createTranscriptionError(): ApiError {
  return new ApiError(503, 'transcription_unavailable', 'This call has no working transcription');
}

/** The turns of one call. Audio and transcripts exist only in this object's memory. */
export class LiveCall {
  private turn: CallTurn = { turnId: 0, state: OPENING_TURN.state };
  private turnController = new AbortController();
  private recorder: TurnRecorder | undefined;
  private isListening = true;

  constructor(private readonly options: LiveCallOptions) {}

  async startTurn(turn: CallTurn): Promise<void> {
    this.cancelTurn();
    this.turn = turn;
    this.turnController = new AbortController();
    this.isListening = !turn.input;
    if (turn.input) await this.sendReply(turn.input, this.turnController.signal);
  }

  addAudio({ turnId = this.turn.turnId, data, sampleRate }: CallAudio): void {
    const { recognition, dialogueContext } = this.options;
    if (!recognition) throw createTranscriptionError();
    if (!this.isListening || turnId !== this.turn.turnId) return;
    this.recorder ??= new TurnRecorder({
      detector: recognition.detector,
      transcribeAudio: (samples, signal) =>
        recognition.transcriber.transcribeAudio(samples, dialogueContext.language, signal),
      onTurnEnded: transcript => void this.answerSpeech(transcript),
      onError: error => this.reportFailure(error),
    });
    this.recorder.addSamples(resampleForSpeech(decodePcm(data), sampleRate));
  }

  cancelTurn(): void {
    this.isListening = false;
    this.turnController.abort();
    this.recorder?.cancel();
    this.recorder = undefined;
  }

  private reportFailure(error: unknown): void {
    this.cancelTurn();
    this.options.logger.warn({ error }, 'call transcription failed');
    this.options.socket.emit('call:error', { error: createTranscriptionError().toDetail() });
  }

  private async answerSpeech(transcript: Promise<string>): Promise<void> {
    const { socket } = this.options;
    const { turnId } = this.turn;
    const { signal } = this.turnController;
    this.isListening = false;
    socket.emit('call:thinking', { turnId });
    try {
      const text = (await transcript).slice(0, MAX_TURN_TEXT_LENGTH);
      if (signal.aborted) return;
      socket.emit('call:transcript', { speaker: 'user', turnId, text });
      await this.sendReply({ source: 'speech', text }, signal);
    } catch (error) {
      if (!signal.aborted) this.reportFailure(error);
    }
  }

  private async sendReply(input: CallerInput, signal: AbortSignal): Promise<void> {
    const { socket, dialogueContext, replyWriter } = this.options;
    const { turnId, isQuiet = false } = this.turn;
    const { state, lineKeys } = advanceDialogue(this.turn.state, input, dialogueContext);
    if (input.source !== 'tap' && input.text) replyWriter.rememberCallerText(input.text);

    const sentences = replyWriter.writeSentences(lineKeys, isQuiet, signal);
    for (const [sentenceIndex, pendingSentence] of sentences.entries()) {
      const sentence = await pendingSentence;
      if (signal.aborted) return;
      const isFinal = sentenceIndex === sentences.length - 1;
      socket.emit('call:transcript', {
        speaker: 'assistant',
        turnId,
        sentenceIndex,
        isFinal,
        ...sentence,
      });
    }
    // Audio that is still in flight carries the previous `turnId` and is discarded.
    await this.startTurn({ turnId: turnId + 1, state, isQuiet });
  }
}
