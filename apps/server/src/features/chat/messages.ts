import type { Page, PageQuery } from '@steadykin/domain';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { cacheStatement } from '../../platform/database/statements';
import { createPage, decodeCursor } from '../../platform/pagination';
import { messages } from './tables';

export type MessageRow = typeof messages.$inferSelect;
export type NewMessage = typeof messages.$inferInsert;
/** The columns that the end of a reply sets, besides its text. */
export type ReplyOutcome = Partial<
  Pick<MessageRow, 'status' | 'origin' | 'followUps' | 'sources' | 'showsCrisisLink' | 'replyState'>
>;

export const HEARTBEAT_INTERVAL_MS = 500;
const HEARTBEAT_TIMEOUT_MS = 5 * HEARTBEAT_INTERVAL_MS;

const sequenceCursorSchema = z.tuple([z.number().int()]);

/** Marks as failed the replies whose process has died. They keep the text of their last heartbeat. */
export async function failAbandonedReplies(db: Database, conversationId: string): Promise<void> {
  await db
    .update(messages)
    .set({ status: 'failed' })
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.status, 'streaming'),
        lt(messages.heartbeatAt, sql`now() - ${HEARTBEAT_TIMEOUT_MS} * interval '1 ms'`)
      )
    );
}

export async function writeHeartbeats(
  db: Database,
  replies: { id: string; text: string }[]
): Promise<void> {
  await db
    .update(messages)
    .set({ text: sql`reply.text`, heartbeatAt: sql`now()` })
    .from(sql`json_to_recordset(${JSON.stringify(replies)}) as reply(id uuid, text text)`)
    .where(and(eq(messages.id, sql`reply.id`), eq(messages.status, 'streaming')));
}

/** The first page holds the newest messages. Each page is in chronological order. */
export async function listMessages(
  db: Database,
  conversationId: string,
  query: PageQuery
): Promise<Page<MessageRow>> {
  const cursor = decodeCursor(sequenceCursorSchema, query.cursor);
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(eq(messages.conversationId, conversationId), cursor && lt(messages.sequence, cursor[0]))
    )
    .orderBy(desc(messages.sequence))
    .limit(query.limit + 1);
  const page = createPage(rows, query.limit, row => [row.sequence]);
  return { ...page, items: page.items.reverse() };
}

export async function hasMessage(
  db: Database,
  conversationId: string,
  id: string
): Promise<boolean> {
  const isMessage = and(eq(messages.conversationId, conversationId), eq(messages.id, id));
  return (await db.$count(messages, isMessage)) > 0;
}

/** The columns of a reply before its first chunk. */
export const EMPTY_REPLY = {
  sender: 'assistant',
  text: '',
  status: 'streaming',
  showsCrisisLink: true,
} as const;

const getFinishStatement = cacheStatement(db =>
  db
    .update(messages)
    .set({
      text: sql`${sql.placeholder('text')}`,
      status: sql`${sql.placeholder('status')}`,
      origin: sql`${sql.placeholder('origin')}`,
      followUps: sql`${sql.placeholder('followUps')}`,
      sources: sql`${sql.placeholder('sourcesJson')}`,
      showsCrisisLink: sql`${sql.placeholder('showsCrisisLink')}`,
      replyState: sql`${sql.placeholder('replyStateJson')}`,
    })
    .where(eq(messages.id, sql.placeholder('id')))
    .returning({ id: messages.id })
    .prepare('finish_chat_reply')
);

/** Stores the text and `ReplyOutcome` of `reply`. Returns undefined if it was deleted meanwhile. */
export async function finishReply(
  db: Database,
  reply: MessageRow
): Promise<MessageRow | undefined> {
  const rows = await getFinishStatement(db).execute({
    ...reply,
    sourcesJson: JSON.stringify(reply.sources),
    replyStateJson: reply.replyState && JSON.stringify(reply.replyState),
  });
  return rows.length > 0 ? reply : undefined;
}

/** Returns undefined unless `messageId` is a failed or stopped reply, so a double retry starts one. */
export function replaceReply(
  db: Database,
  messageId: string,
  reply: NewMessage
): Promise<MessageRow | undefined> {
  return db.transaction(async transaction => {
    const deletedRows = await transaction
      .delete(messages)
      .where(and(eq(messages.id, messageId), inArray(messages.status, ['failed', 'stopped'])))
      .returning({ id: messages.id });
    if (deletedRows.length === 0) return undefined;
    return (await transaction.insert(messages).values(reply).returning())[0];
  });
}
