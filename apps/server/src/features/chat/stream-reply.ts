import type { ReplyPlan } from '@steadykin/assistant/replies';
import { selectLocalized } from '@steadykin/domain';
import { messageSchema } from '@steadykin/domain/chat';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { ClientSocket } from '../../platform/socket/events';
import type { AbortReason, ActiveReply } from './active-replies';
import type { MessageRow, NewMessage } from './messages';
import { requestCrisisOpinion, requestFollowUps } from './model-requests';
import { prepareReply, type ReplyInputs } from './reply-inputs';
import { streamReplyText, type ReplyDelta } from './reply-text';
import { messages } from './tables';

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
  origin: ReplyDelta['origin']
): Promise<Partial<NewMessage>> {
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

async function generateReply(context: ServerContext, job: ReplyJob): Promise<Partial<NewMessage>> {
  const { socket, reply, question, inputs } = job;
  let origin: ReplyDelta['origin'] | undefined;
  try {
    const { request, plan } = await prepareReply(context, inputs, question);
    for await (const delta of streamReplyText(
      context,
      request,
      plan,
      inputs.history,
      reply.signal
    )) {
      reply.signal.throwIfAborted();
      const isFirstDelta = origin === undefined;
      origin = delta.origin;
      reply.text += delta.text;
      if (delta.text) socket.emit('chat:chunk', { messageId: reply.id, delta: delta.text });
      // After the first chunk, so that the two requests do not compete for the model.
      if (isFirstDelta) void requestCrisisOpinion(context, socket, question);
    }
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
  result: Partial<NewMessage>
): Promise<MessageRow | undefined> {
  const text = reply.text.toWellFormed();
  try {
    const rows = await db
      .update(messages)
      .set({ ...result, text })
      .where(eq(messages.id, reply.id))
      .returning();
    return rows[0];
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
