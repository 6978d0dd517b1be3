import { setTimeout as sleep } from 'node:timers/promises';
import { collectCompletion } from '@steadykin/assistant/model';
import {
  buildCrisisRequest,
  buildFollowUpRequest,
  parseCrisisOpinion,
  parseFollowUps,
} from '@steadykin/assistant/replies';
import { createOutputFilter, mentionsUnsafeTreatment } from '@steadykin/assistant/safety';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { ClientSocket } from '../../platform/socket/events';
import type { ActiveReply } from './active-replies';
import type { MessageRow } from './messages';
import { messages } from './tables';

// Lets the replies of a burst start before their second opinions compete with them.
const CRISIS_OPINION_DELAY_MS = 500;
const FOLLOW_UP_TIMEOUT_MS = 5000;

/** Raises an alert that the local detector missed. It never lowers one, and never rejects. */
export async function requestCrisisOpinion(
  { chatModel, db, logger }: ServerContext,
  socket: ClientSocket,
  question: MessageRow
): Promise<void> {
  if (!chatModel || question.crisis?.level === 'alert') return;
  try {
    await sleep(CRISIS_OPINION_DELAY_MS);
    const kind = parseCrisisOpinion(
      await collectCompletion(chatModel, buildCrisisRequest(question.text))
    );
    if (!kind) return;
    const crisis = { kind, level: 'alert' } as const;
    socket.emit('chat:safety', {
      conversationId: question.conversationId,
      messageId: question.id,
      ...crisis,
    });
    await db.update(messages).set({ crisis }).where(eq(messages.id, question.id));
  } catch (error) {
    logger.debug({ error }, 'crisis opinion failed');
  }
}

/** Resolves to undefined when the model gives no usable answer in time. */
export async function requestFollowUps(
  { chatModel, logger }: ServerContext,
  question: MessageRow,
  reply: ActiveReply
): Promise<string[] | undefined> {
  if (!chatModel) return undefined;
  try {
    const request = buildFollowUpRequest(question.text, reply.text, question.language);
    const followUps = parseFollowUps(
      await collectCompletion(chatModel, {
        ...request,
        signal: AbortSignal.any([reply.signal, AbortSignal.timeout(FOLLOW_UP_TIMEOUT_MS)]),
      })
    );
    if (followUps.some(mentionsUnsafeTreatment)) return undefined;
    const filter = createOutputFilter({ phoneNumber: '…', dose: '…' });
    return followUps.map(followUp => filter.pushDelta(followUp) + filter.flush());
  } catch (error) {
    logger.debug({ error }, 'follow-up request failed');
    return undefined;
  }
}
