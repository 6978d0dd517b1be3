import { createCallSummary, formatSummaryMarkdown } from '@steadykin/assistant/call';
import {
  MAX_CALL_DURATION_SEC,
  type CallSession,
  type SaveCallRequest,
  type SavedCall,
} from '@steadykin/domain/voice-call';
import { and, eq, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { saveCallSummary } from '../chat/call-summary';
import { callSessions } from './tables';

/** Creates the session, or reopens it when the phone reconnects during the call. */
export async function openCallSession(
  context: ServerContext,
  userId: string,
  id: string
): Promise<CallSession> {
  const [session] = await context.db
    .insert(callSessions)
    .values({ id, userId, startedAt: context.getNow().toISOString() })
    .onConflictDoUpdate({
      target: callSessions.id,
      set: { endedAt: null },
      setWhere: eq(callSessions.userId, userId),
    })
    .returning();
  if (!session) throw createNotFoundError('CallSession', id);
  return session;
}

export function getElapsedSec(context: ServerContext, session: CallSession): number {
  const elapsedSec = Math.round(
    (context.getNow().getTime() - Date.parse(session.startedAt)) / 1000
  );
  return Math.min(Math.max(elapsedSec, 0), MAX_CALL_DURATION_SEC);
}

/** Leaves a session alone if the phone has already reported its end. */
export async function closeCallSession(
  context: ServerContext,
  session: CallSession
): Promise<void> {
  await context.db
    .update(callSessions)
    .set({ endedAt: context.getNow().toISOString(), durationSec: getElapsedSec(context, session) })
    .where(and(eq(callSessions.id, session.id), sql`${callSessions.endedAt} is null`));
}

/** Stores the phone's record of a call, which may have run offline. A replay changes nothing. */
export function saveCall(
  context: ServerContext,
  userId: string,
  id: string,
  { startedAt, durationSec, outcome }: SaveCallRequest
): Promise<SavedCall> {
  const summary = outcome && createCallSummary(outcome.state, outcome.context);
  const text = summary && formatSummaryMarkdown(summary);
  const endedAt = new Date(Date.parse(startedAt) + durationSec * 1000).toISOString();
  const fields = { startedAt, endedAt, durationSec, summary: text };

  return context.db.transaction(async transaction => {
    const [session] = await transaction
      .insert(callSessions)
      .values({ id, userId, ...fields })
      .onConflictDoUpdate({
        target: callSessions.id,
        set: fields,
        setWhere: eq(callSessions.userId, userId),
      })
      .returning();
    if (!session) throw createNotFoundError('CallSession', id);
    if (!summary || !text) return { ...session, conversationId: null };

    const { language } = outcome.context;
    const conversationId = await saveCallSummary(transaction, {
      id,
      userId,
      title: summary.title,
      text,
      language,
    });
    return { ...session, conversationId };
  });
}
