import type { ReplyPlan } from '@steadykin/assistant/replies';
import { selectLocalized } from '@steadykin/domain';
import { messageSchema } from '@steadykin/domain/chat';
import type { ServerContext } from '../../platform/context';
import type { ClientSocket } from '../../platform/socket/events';
import type { AbortReason, ActiveReply } from './active-replies';
import { finishReply, type MessageRow, type ReplyOutcome } from './messages';
import { requestCrisisOpinion, requestFollowUps } from './model-requests';
import { prepareReply, type ReplyInputs } from './reply-inputs';
import { streamReplyText, type ReplyOrigin } from './reply-text';

interface ReplyJob {
  socket: ClientSocket;
  reply: ActiveReply;
  question: MessageRow;
  /** The reply as it was stored before its first chunk. */
  emptyReply: MessageRow;
  /** `history` must end before `question`. */
  inputs: ReplyInputs;
}

async function describeCompletedReply(
  context: ServerContext,
  { question, reply }: ReplyJob,
  plan: ReplyPlan,
  origin: ReplyOrigin
): Promise<ReplyOutcome> {
  const modelFollowUps =
    origin === 'model' && !plan.guide
      ? await requestFollowUps(context, question, reply)
      : undefined;
  return {
    status: 'complete',
    followUps: modelFollowUps ?? plan.state.followUps.map(followUp => followUp.question),
    sources: plan.guide
      ? [{ id: plan.guide.id, title: selectLocalized(plan.guide.content, question.language).title }]
      : [],
    showsCrisisLink: plan.showsCrisisLink,
    replyState: plan.state,
  };
}

async function generateReply(context: ServerContext, job: ReplyJob): Promise<ReplyOutcome> {
  const { socket, reply, question, inputs } = job;
  let origin: ReplyOrigin | null = null;

  function sendDelta(delta: string, deltaOrigin: ReplyOrigin): void {
    reply.signal.throwIfAborted();
    const isFirstDelta = origin === null;
    origin = deltaOrigin;
    reply.text += delta;
    if (delta) socket.emit('chat:chunk', { messageId: reply.id, delta });
    // After the first chunk, so that the two requests do not compete for the model.
    if (isFirstDelta) void requestCrisisOpinion(context, socket, question);
  }

  try {
    const { request, plan } = await prepareReply(context, inputs, question);
    const output = { signal: reply.signal, sendDelta };
    await streamReplyText(context, request, plan, inputs.history, output);
    return { origin, ...(await describeCompletedReply(context, job, plan, origin ?? 'guide')) };
  } catch (error) {
    if (reply.signal.aborted) return { origin, status: reply.signal.reason as AbortReason };
    context.logger.warn({ error }, 'reply failed');
    return { origin, status: 'failed' };
  }
}

/** If the write fails, returns the reply as failed, which is how it is read once its heartbeat expires. */
async function storeReply(
  { db, logger }: ServerContext,
  { reply, emptyReply }: ReplyJob,
  outcome: ReplyOutcome
): Promise<MessageRow | undefined> {
  const text = reply.text.toWellFormed();
  try {
    return await finishReply(db, { ...emptyReply, ...outcome, text });
  } catch (error) {
    logger.error({ error }, 'storing the reply failed');
    return { ...emptyReply, text, status: 'failed' };
  }
}

/** Streams the reply to the socket, stores how it ended, and then reports that. */
export async function streamReply(context: ServerContext, job: ReplyJob): Promise<void> {
  const { socket } = job;
  const row = await storeReply(context, job, await generateReply(context, job));
  // The conversation was deleted meanwhile.
  if (!row) return;

  const message = messageSchema.parse(row);
  if (message.status === 'failed') {
    socket.emit('chat:error', {
      messageId: message.id,
      message,
      error: { code: 'reply_failed', message: `Reply ${message.id} ended before it was complete` },
    });
  } else {
    socket.emit('chat:done', {
      messageId: message.id,
      followUps: message.followUps,
      sources: message.sources,
      message,
    });
  }
}
