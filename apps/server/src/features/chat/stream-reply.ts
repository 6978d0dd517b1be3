import { planReply, type ReplyPlan } from '@steadykin/assistant/replies';
import { selectLocalized } from '@steadykin/domain';
import { messageSchema } from '@steadykin/domain/chat';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { ClientSocket } from '../../platform/socket/events';
import type { AbortReason, ActiveReply } from './active-replies';
import type { MessageRow, NewMessage } from './messages';
import { requestCrisisOpinion, requestFollowUps } from './model-requests';
import { createReplyRequest, type ReplyInputs } from './reply-inputs';
import { streamReplyText, type ReplyDelta } from './reply-text';
import { messages } from './tables';

interface ReplyJob {
  socket: ClientSocket;
  reply: ActiveReply;
  question: MessageRow;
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
      ? await requestFollowUps(context, question, reply.text)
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
    const request = await createReplyRequest(context, inputs, question);
    const plan = planReply(request);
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

/** Streams the reply to the socket, stores how it ended, and then reports that. */
export async function streamReply(context: ServerContext, job: ReplyJob): Promise<void> {
  const { socket, reply } = job;
  const result = await generateReply(context, job);
  const [row] = await context.db
    .update(messages)
    .set({ ...result, text: reply.text.toWellFormed() })
    .where(eq(messages.id, reply.id))
    .returning();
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
