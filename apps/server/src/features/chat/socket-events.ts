import { detectCrisis } from '@steadykin/assistant/crisis';
import { messageSchema } from '@steadykin/domain/chat';
import {
  chatRetrySchema,
  chatSendSchema,
  chatStopSchema,
  type ChatRetry,
  type ChatSend,
} from '@steadykin/domain/protocol';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import {
  getErrorCode,
  SQLSTATE_FOREIGN_KEY_VIOLATION,
  SQLSTATE_UNIQUE_VIOLATION,
} from '../../platform/database/errors';
import type { RateLimit } from '../../platform/rate-limits';
import {
  defineSocketEvent,
  type ClientSocket,
  type SocketEvent,
} from '../../platform/socket/events';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import type { ActiveReplies, ActiveReply } from './active-replies';
import { insertExchange, type Exchange } from './exchanges';
import { getMessageAllowance } from './message-limit';
import {
  EMPTY_REPLY,
  failAbandonedReplies,
  hasMessage,
  replaceReply,
  type MessageRow,
} from './messages';
import { createReplyInputLoader, detectMessageLanguage } from './reply-inputs';
import { streamReply } from './stream-reply';

const CHAT_EVENT_LIMIT: RateLimit = { name: 'chat events', maxCount: 240, windowSec: 60 };
// Retry does not spend the daily allowance, so it needs a limit of its own.
const RETRY_LIMIT: RateLimit = { name: 'chat retries', maxCount: 60, windowSec: 3600 };

function emitStart(socket: ClientSocket, conversationId: string, rows: MessageRow[]): void {
  socket.emit('chat:start', {
    conversationId,
    messages: rows.map(row => messageSchema.parse(row)),
  });
}

export function createChatSocketEvents(
  context: ServerContext,
  activeReplies: ActiveReplies
): SocketEvent[] {
  const { db, io } = context;
  const loadReplyInputs = createReplyInputLoader(context);

  async function sendMessage(
    socket: ClientSocket,
    reply: ActiveReply,
    payload: ChatSend
  ): Promise<void> {
    const { conversationId, text, id = crypto.randomUUID() } = payload;
    // Before anything that can fail or refuse.
    const crisis = detectCrisis(text);
    if (crisis) socket.emit('chat:safety', { conversationId, messageId: id, ...crisis });

    const [inputs, isPremium] = await Promise.all([
      loadReplyInputs(socket.data.token, reply.userId, conversationId),
      hasPremiumAccess(context, reply.userId),
    ]);
    if (inputs.history.some(message => message.id === id))
      return emitStart(socket, conversationId, inputs.history);

    const { user } = inputs;
    const language = detectMessageLanguage(inputs, text, payload.language);
    let exchange: Exchange | undefined;
    try {
      exchange = await insertExchange(context, {
        user,
        isPremium,
        question: { id, conversationId, text, language, crisis },
        replyId: reply.id,
      });
    } catch (error) {
      return handleInsertError(socket, conversationId, id, error);
    }
    if (!exchange) {
      const { resetsAt } = await getMessageAllowance(db, user, context.getNow());
      return void socket.emit('chat:limit', { conversationId, resetsAt });
    }
    const [question, emptyReply] = exchange;
    emitStart(socket, conversationId, exchange);
    await streamReply(context, { socket, reply, question, emptyReply, inputs });
  }

  /** Answers a replay that the loaded history did not show, and throws for any other failure. */
  async function handleInsertError(
    socket: ClientSocket,
    conversationId: string,
    id: string,
    error: unknown
  ): Promise<void> {
    const code = getErrorCode(error);
    if (code === SQLSTATE_FOREIGN_KEY_VIOLATION)
      throw createNotFoundError('Conversation', conversationId);
    if (code !== SQLSTATE_UNIQUE_VIOLATION) throw error;
    if (!(await hasMessage(db, conversationId, id)))
      throw new ApiError(409, 'id_conflict', `id must be unused; received ${id}`);
    const { history } = await loadReplyInputs(
      socket.data.token,
      socket.data.user.id,
      conversationId
    );
    emitStart(socket, conversationId, history);
  }

  async function retryReply(
    socket: ClientSocket,
    reply: ActiveReply,
    { conversationId, messageId }: ChatRetry
  ): Promise<void> {
    await context.consumeRateLimit(RETRY_LIMIT, reply.userId);
    const inputs = await loadReplyInputs(socket.data.token, reply.userId, conversationId);
    await failAbandonedReplies(db, conversationId);
    const question = inputs.history.at(-2);
    const isLatestReply = inputs.history.at(-1)?.id === messageId && question?.sender === 'user';
    const row = isLatestReply
      ? await replaceReply(db, messageId, {
          ...EMPTY_REPLY,
          id: reply.id,
          conversationId,
          language: question.language,
        })
      : undefined;
    if (!question || !row)
      throw new ApiError(
        409,
        'not_retryable',
        `messageId must be the latest reply, failed or stopped; received ${messageId}`
      );
    emitStart(socket, conversationId, [question, row]);
    await streamReply(context, {
      socket,
      reply,
      question,
      emptyReply: row,
      inputs: { ...inputs, history: inputs.history.slice(0, -2) },
    });
  }

  function stopReplies(
    userId: string,
    target: { conversationId?: string; messageId?: string }
  ): void {
    activeReplies.abortReplies(
      'stopped',
      reply =>
        reply.userId === userId &&
        reply.conversationId === (target.conversationId ?? reply.conversationId) &&
        reply.id === (target.messageId ?? reply.id)
    );
  }
  io.on('chat:stop', stopReplies);

  function defineReplyEvent<Payload extends { conversationId: string }>(
    name: 'chat:send' | 'chat:retry',
    payloadSchema: SocketEvent<Payload>['payload'],
    produceReply: (socket: ClientSocket, reply: ActiveReply, payload: Payload) => Promise<void>
  ): SocketEvent {
    return defineSocketEvent({
      name,
      payload: payloadSchema,
      errorEvent: 'chat:error',
      rateLimit: CHAT_EVENT_LIMIT,
      handle: (socket, payload) =>
        activeReplies.runReply(
          {
            userId: socket.data.user.id,
            conversationId: payload.conversationId,
            socketId: socket.id,
          },
          reply => produceReply(socket, reply, payload)
        ),
    });
  }

  return [
    defineReplyEvent('chat:send', chatSendSchema, sendMessage),
    defineReplyEvent('chat:retry', chatRetrySchema, retryReply),
    defineSocketEvent({
      name: 'chat:stop',
      payload: chatStopSchema,
      errorEvent: 'chat:error',
      rateLimit: CHAT_EVENT_LIMIT,
      handle(socket, target) {
        stopReplies(socket.data.user.id, target);
        io.serverSideEmit('chat:stop', socket.data.user.id, target);
      },
    }),
  ];
}
