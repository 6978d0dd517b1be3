import { randomUUID } from 'node:crypto';
import { preloadDialogue } from '@steadykin/assistant/call';
import { resolveLanguage, type Language } from '@steadykin/domain';
import type { CallEndReason, CallStart } from '@steadykin/domain/protocol';
import { MAX_CALL_DURATION_SEC, type CallSession } from '@steadykin/domain/voice-call';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getUserRoom, type ClientSocket } from '../../platform/socket/events';
import { createSpeechSynthesizer, type SpeechSynthesizer } from '../../platform/speech-synthesis';
import { createTranscriber, type Transcriber } from '../../platform/transcription';
import {
  createVoiceActivityDetector,
  type VoiceActivityDetector,
} from '../../platform/voice-activity';
import { closeCallSession, getElapsedSec, openCallSession } from './call-sessions';
import { LiveCall, type SpeechRecognition } from './live-call';
import { createReplyWriter } from './reply-writer';

interface ActiveCall {
  socket: ClientSocket;
  session: CallSession;
  call: LiveCall;
  isTranscribed: boolean;
  limitTimer: NodeJS.Timeout;
}

/** The calls in progress on this process, at most one for each user. */
export class CallRegistry {
  private readonly callsByUserId = new Map<string, ActiveCall>();
  /** The latest `call:start` of each socket, until it is superseded or the call ends. */
  private readonly latestStarts = new WeakMap<ClientSocket, CallStart>();
  private clients: Promise<[Transcriber | undefined, SpeechSynthesizer | undefined]> | undefined;
  private detector: VoiceActivityDetector | undefined;

  constructor(private readonly context: ServerContext) {}

  async startCall(socket: ClientSocket, request: CallStart): Promise<void> {
    const { context } = this;
    const { user } = socket.data;
    this.latestStarts.set(socket, request);
    this.clients ??= Promise.all([
      createTranscriber(context.config),
      createSpeechSynthesizer(context.config),
    ]);
    const [transcriber, synthesizer] = await this.clients;
    const session = await openCallSession(context, user.id, request.id ?? randomUUID());
    if (this.latestStarts.get(socket) !== request) return closeCallSession(context, session);

    this.replacePreviousCall(socket, session);
    const language = request.language ?? resolveLanguage(user.language);
    const dialogueContext = { language, calmingAid: request.calmingAid };
    const recognition = transcriber && this.allocateRecognition(socket, language, transcriber);
    const replyWriter = createReplyWriter(context, dialogueContext, synthesizer);
    const remainingSec = MAX_CALL_DURATION_SEC - getElapsedSec(context, session);
    this.callsByUserId.set(user.id, {
      socket,
      session,
      call: new LiveCall({
        socket,
        dialogueContext,
        recognition,
        replyWriter,
        logger: context.logger,
      }),
      isTranscribed: Boolean(recognition),
      limitTimer: setTimeout(() => void this.endCall(socket, 'time_limit'), remainingSec * 1000),
    });

    const enhancesReplies = Boolean(context.chatModel ?? synthesizer);
    if (recognition || enhancesReplies) preloadDialogue(dialogueContext);
    socket.emit('call:ready', {
      id: session.id,
      canTranscribe: Boolean(recognition),
      enhancesReplies,
    });
  }

  getCall(socket: ClientSocket): LiveCall {
    const activeCall = this.callsByUserId.get(socket.data.user.id);
    if (activeCall?.socket !== socket)
      throw new ApiError(409, 'call_not_started', 'This event requires a preceding call:start');
    return activeCall.call;
  }

  /** Does nothing when the socket has no call, and never rejects. */
  async endCall(socket: ClientSocket, reason?: CallEndReason): Promise<void> {
    this.latestStarts.delete(socket);
    const activeCall = this.callsByUserId.get(socket.data.user.id);
    if (activeCall?.socket !== socket) return;
    this.releaseCall(activeCall);
    if (reason) socket.emit('call:end', { reason });
    await this.closeSession(activeCall.session);
  }

  async close(): Promise<void> {
    await Promise.all([...this.callsByUserId.values()].map(({ socket }) => this.endCall(socket)));
    this.detector?.close();
  }

  private releaseCall({ session, call, limitTimer }: ActiveCall): void {
    this.callsByUserId.delete(session.userId);
    clearTimeout(limitTimer);
    call.cancelTurn();
  }

  private closeSession(session: CallSession): Promise<void> {
    return closeCallSession(this.context, session).catch((error: unknown) =>
      this.context.logger.error({ error }, 'closing a call session failed')
    );
  }

  /** The newest call wins, because its caller is the one who needs help now. */
  private replacePreviousCall(socket: ClientSocket, session: CallSession): void {
    const previousCall = this.callsByUserId.get(session.userId);
    if (previousCall) this.releaseCall(previousCall);
    if (previousCall && previousCall.session.id !== session.id)
      void this.closeSession(previousCall.session);
    // The room also reaches the user's devices on other processes.
    socket.to(getUserRoom(session.userId)).emit('call:end', { reason: 'replaced' });
  }

  private allocateRecognition(
    socket: ClientSocket,
    language: Language,
    transcriber: Transcriber
  ): SpeechRecognition | undefined {
    const { config, services } = this.context;
    const isAllowed = services.transcriptionPolicy?.(socket, language) ?? true;
    const callCount = [...this.callsByUserId.values()].filter(call => call.isTranscribed).length;
    // All calls share the VAD worker's one core. Those over the limit use the phone's recognizer.
    const isAtLimit = callCount >= config.STEADYKIN_MAX_TRANSCRIBED_CALLS;
    if (!config.STEADYKIN_VAD_MODEL_PATH || !isAllowed || isAtLimit) return undefined;
    this.detector ??= createVoiceActivityDetector(config.STEADYKIN_VAD_MODEL_PATH);
    this.detector.preloadModel();
    return { detector: this.detector, transcriber };
  }
}
